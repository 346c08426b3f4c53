import { ConfigurationError } from './ConfigurationError.js';

/** Runs an entry point, and reports a ConfigurationError as one line with exit code 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
