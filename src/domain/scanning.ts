const REPEAT_WINDOW_MS = 2000;

interface Decode {
  value: string;
  timeMs: number;
  isPaused: boolean;
}

/**
 * Returns a predicate that accepts a value once, and again only after it has been out of view for
 * 2 s. A decode during a pause extends that window, but a new value stays eligible for later.
 */
export function createDecodeFilter(): (decode: Decode) => boolean {
  const lastSeenTimesMs = new Map<string, number>();

  return ({ value, timeMs, isPaused }) => {
    const lastSeenMs = lastSeenTimesMs.get(value);
    const isRepeat = lastSeenMs !== undefined && timeMs - lastSeenMs < REPEAT_WINDOW_MS;
    const isAccepted = !isRepeat && !isPaused;

    if (isRepeat || isAccepted) {
      lastSeenTimesMs.set(value, timeMs);
    }
    return isAccepted;
  };
}

/** Removes the line endings and group separators that scanners add, for display. */
export function formatScannedValue(value: string): string {
  return value.replace(/\p{Cc}+/gu, ' ').trim();
}
