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

/* The centre of the app's viewfinder. */
.camera img,
.sample-label-button {
  position: absolute;
  top: 43%;
  left: 50%;
  translate: -50% -50%;
}

.sample-label-button .chip {
  padding: 13px 16px;
  white-space: nowrap;
}
