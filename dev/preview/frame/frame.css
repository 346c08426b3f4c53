.preview-page {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dde2ec, #0b121b);
  color-scheme: light dark;
}

.control-panel {
  width: 340px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 8px 30px rgb(15 25 35 / 12%);

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 16px 20px;
  }

  section {
    display: grid;
    gap: 8px;
    padding: 16px 20px;
    border-top: 1px solid var(--inset);
  }

  h1 {
    font:
      18px Inter-ExtraBold,
      sans-serif;
  }

  h2 {
    color: var(--muted);
    font:
      11px Inter-Bold,
      sans-serif;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  p {
    color: var(--muted);
    font-size: 12px;
  }
}

.copyable-value {
  display: flex;
  align-items: center;
  justify-content: space-between;

  code {
    color: var(--accent);
    font:
      13px JetBrainsMono-SemiBold,
      monospace;
    user-select: all;
  }
}
