export const OFFLINE_MESSAGE = 'Internet connection required.';

/** Shown for a value that the record lacks. */
export const MISSING_VALUE = '—';
