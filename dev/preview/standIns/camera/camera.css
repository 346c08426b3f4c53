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
    position: absolute;
    inset: 0;
    max-width: min(250px, 64vw);
    max-height: min(190px, 21vh);
    margin: auto;
    border-radius: 10px;
    box-shadow: 0 6px 18px rgb(0 0 0 / 30%);
    rotate: -4deg;
  }
}

/* Just below the centre of the app's viewfinder. */
.sample-label-button {
  position: absolute;
  top: 45%;
  left: 50%;
  translate: -50%;

  .chip {
    padding: 13px 16px;
    white-space: nowrap;
  }
}
