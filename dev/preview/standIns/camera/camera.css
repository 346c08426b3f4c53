.camera {
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 35% 40%, #aab2be, #5c6470);

  &[data-torch='true'] {
    filter: brightness(1.3);
  }

  video {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  img {
    max-width: min(250px, 64%);
    max-height: min(190px, 26%);
    border-radius: 10px;
    box-shadow: 0 6px 18px rgb(0 0 0 / 30%);
    rotate: -4deg;
  }
}

.camera img,
.camera-picker {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
}

.camera-picker {
  display: grid;
  gap: 8px;
  width: 270px;
  color-scheme: light;
  text-align: center;

  .chips {
    justify-content: center;
    gap: 4px;
  }

  .chip {
    padding: 5px 9px;
  }
}
