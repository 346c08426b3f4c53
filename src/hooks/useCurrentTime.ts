import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Keeps relative times and warranty badges correct on a screen that stays open. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
