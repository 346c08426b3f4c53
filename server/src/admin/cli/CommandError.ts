/** A failure that the administrator can correct. Its message says how. */
export class CommandError extends Error {
  override name = 'CommandError';
}
