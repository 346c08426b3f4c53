/** A mistake in a command's arguments or input. Its message says how to correct it. */
export class CommandError extends Error {
  override name = 'CommandError';
}
