/** A fault in the machine's setup. The message says what to do, so it needs no stack trace. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}

export function reportFailure(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
