import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { SetupError } from './SetupError';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export function assertServerInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new SetupError("The server's packages are missing. Run: npm ci --prefix server");
  }
}

async function runServerScript(databaseUrl: string, args: string[], stdin?: string): Promise<void> {
  const execution = promisify(execFile)('npm', ['run', '--silent', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  execution.child.stdin?.end(stdin);
  await execution;
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runServerScript(databaseUrl, ['migrate']);
}

export function runAdminCommand(
  databaseUrl: string,
  args: string[],
  stdin?: string,
): Promise<void> {
  return runServerScript(databaseUrl, ['admin', '--', ...args], stdin);
}

/** Creates the organisation "bench" with generated assets. */
export function loadBenchmarkAssets(databaseUrl: string, assetCount: number): Promise<void> {
  return runServerScript(databaseUrl, ['bench:load', '--', String(assetCount)]);
}
