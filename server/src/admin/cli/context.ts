import type { Readable, Writable } from 'node:stream';

/** Everything that a command takes from its process. */
export interface CliContext {
  env: NodeJS.ProcessEnv;
  /** Relative file paths are resolved against this directory. */
  workingDirectory: string;
  stdin: Readable;
  stdout: Writable;
  stderr: Writable;
}
