import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

export const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

async function readServerUrl(log: Readable): Promise<string> {
  for await (const line of createInterface(log)) {
    const url = /"url":"(https?:[^"]+)"/.exec(line)?.[1];
    if (url) {
      return url;
    }
  }
  throw new Error('The server process exited before it logged its URL');
}

/** Runs `node <nodeArguments>` on a free loopback port, and waits until it listens. */
export async function startServerProcess(
  nodeArguments: string[],
  settings: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>(resolve => child.once('exit', resolve));

  const url = await readServerUrl(child.stdout);
  // Discards the rest of the log, which would otherwise fill the pipe.
  child.stdout.removeAllListeners('data').resume();

  return {
    url,
    child,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
