.phone {
  position: relative;
  flex: none;
  border: 11px solid #05080d;
  border-radius: 58px;
  background: #05080d;
  box-shadow:
    0 0 0 2px #46505e,
    0 24px 60px rgb(15 25 35 / 35%);

  iframe {
    display: block;
    border: 0;
    border-radius: 47px;
  }
}

.phone-status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  height: 47px;
  color: #ffffff;
  font:
    16px Inter-SemiBold,
    sans-serif;
  place-items: center;
  pointer-events: none;
}

.phone-sensor {
  width: 112px;
  height: 29px;
  border-radius: 15px;
  background: #000000;
}

.phone-home-indicator {
  position: absolute;
  inset: auto 128px 7px;
  height: 5px;
  border-radius: 3px;
  background: #858f9e;
  pointer-events: none;
}
