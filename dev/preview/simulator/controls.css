.controls {
  --surface: light-dark(#ffffff, #151f2c);
  --inset: light-dark(#eef1f6, #22303f);
  --outline: light-dark(#cdd3de, #3b4d63);
  --muted: light-dark(#5a6675, #9aa8ba);
  --accent: light-dark(#1a3c8f, #8fb3ff);

  color: light-dark(#0f1923, #f5f7fb);
  font:
    14px/1.4 Inter-Medium,
    sans-serif;

  :is(h1, h2, p) {
    margin: 0;
    font-weight: normal;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chip {
  position: relative;
  padding: 6px 11px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--surface);
  color: inherit;
  font:
    12px/16px Inter-SemiBold,
    sans-serif;
  text-decoration: none;
  cursor: pointer;

  &:hover,
  &:has(:focus-visible) {
    border-color: var(--accent);
    color: var(--accent);
  }

  input {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  cursor: pointer;

  input {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, #ffffff 9px, transparent 10px) left / 24px no-repeat #858f9e;
    cursor: inherit;
    transition: background 150ms;

    &:checked {
      background-color: #059669;
      background-position: right;
    }
  }
}
