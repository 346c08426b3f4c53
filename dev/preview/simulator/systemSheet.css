.system-sheet[open] {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  box-sizing: border-box;
  width: 100%;
  max-width: 640px;
  margin-bottom: 0;
  padding: 18px 18px 40px;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: var(--surface);

  &::backdrop {
    background: rgb(4 9 16 / 58%);
  }

  h2 {
    font:
      17px Inter-Bold,
      sans-serif;
  }

  .chip {
    padding: 13px 18px;
    font-size: 14px;
  }

  :is(img, object) {
    box-sizing: border-box;
    width: 100%;
    border-radius: 12px;
    background: var(--inset);
  }

  img {
    max-height: 50vh;
    padding: 20px;
    object-fit: contain;
  }

  object {
    display: grid;
    height: 50vh;
    place-items: center;
  }
}

.system-sheet-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;

  p {
    color: var(--muted);
    overflow-wrap: anywhere;
  }
}
