import './phoneFrame.css';

import { useSyncExternalStore, type ReactElement } from 'react';

const SCREEN_SIZE = { width: 390, height: 844 };

/** The screen, its bezel and a margin above and below. */
const FULL_SCALE_WINDOW_HEIGHT = SCREEN_SIZE.height + 56;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** The iframe gives the app a window of the phone's size, which also contains its modals. */
export function PhoneFrame(): ReactElement {
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const scale = Math.min(1, windowHeight / FULL_SCALE_WINDOW_HEIGHT);

  return (
    <div className="phone" style={{ transform: `scale(${scale})` }}>
      <iframe title="Tagbeam" src="/app" {...SCREEN_SIZE} />
      <div className="phone-status-bar" aria-hidden>
        <span>9:41</span>
        <span className="phone-sensor" />
        <StatusIcons />
      </div>
      <div className="phone-home-indicator" />
    </div>
  );
}

function StatusIcons(): ReactElement {
  return (
    <svg width="52" height="12" fill="currentColor">
      <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
      <rect x="26.5" y="0.5" width="22" height="11" rx="3" fill="none" stroke="currentColor" />
      <rect x="28.5" y="2.5" width="15" height="7" rx="1.5" />
      <rect x="50" y="4" width="1.5" height="4" rx="0.75" />
    </svg>
  );
}
