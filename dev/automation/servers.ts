import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { probePort, waitForResponse } from '../environment/ports';
import { SERVER_DIRECTORY } from '../environment/serverCommands';

const HOST = '127.0.0.1';
const PREVIEW_DIRECTORY = path.resolve(__dirname, '../preview');
const VITE_EXECUTABLE = path.resolve(__dirname, '../../node_modules/.bin/vite');

interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Waits for `healthPath` to respond, and stops the process if it never does. */
async function waitForServer(
  child: ChildProcess,
  port: string,
  healthPath: string,
): Promise<RunningServer> {
  const url = `http://${HOST}:${port}`;
  const exitPromise = once(child, 'exit');

  async function stopServer(): Promise<void> {
    child.kill();
    await exitPromise;
  }

  try {
    await waitForResponse(`${url}${healthPath}`);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, stop: stopServer };
}

export async function startApiServer(databaseUrl: string): Promise<RunningServer> {
  const port = String(await probePort(0));
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST, PORT: port, LOG_LEVEL: 'error' },
    stdio: 'inherit',
  });

  return waitForServer(child, port, '/health');
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(VITE_EXECUTABLE, ['build', '--outDir', outputDirectory], {
    cwd: PREVIEW_DIRECTORY,
  });
}

export async function startPreviewServer(
  buildDirectory: string,
  apiUrl: string,
): Promise<RunningServer> {
  const port = String(await probePort(0));
  const args = [
    'preview',
    '--outDir',
    buildDirectory,
    '--host',
    HOST,
    '--port',
    port,
    '--strictPort',
  ];
  const child = spawn(VITE_EXECUTABLE, args, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, API_URL: apiUrl },
    // Vite exits when its standard input ends, so it gets a pipe that stays open.
    stdio: ['pipe', 'inherit', 'inherit'],
  });

  return waitForServer(child, port, '/api/health');
}
