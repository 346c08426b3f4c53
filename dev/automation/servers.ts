import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { probePort, waitForResponse } from '../environment/ports';
import { SERVER_DIRECTORY } from '../environment/serverCommands';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../preview');

interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

export async function startApiServer(databaseUrl: string): Promise<RunningServer> {
  const port = await probePort(0);
  const url = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: 'error',
    },
    stdio: 'inherit',
  });
  const exitPromise = once(child, 'exit');

  async function stopServer(): Promise<void> {
    child.kill();
    await exitPromise;
  }

  try {
    await waitForResponse(`${url}/health`);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, stop: stopServer };
}

/** A static import would make tsx transpile Vite, which then writes a broken bundle. */
function loadVite() {
  return import('vite');
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  const { build } = await loadVite();
  await build({ root: PREVIEW_DIRECTORY, build: { outDir: outputDirectory, emptyOutDir: false } });
}

export async function startPreviewServer(
  buildDirectory: string,
  apiUrl: string,
): Promise<RunningServer> {
  const { preview } = await loadVite();
  const port = await probePort(0);
  const server = await preview({
    root: PREVIEW_DIRECTORY,
    build: { outDir: buildDirectory },
    server: { proxy: { '/api': { target: apiUrl } } },
    preview: { host: '127.0.0.1', port, strictPort: true },
  });

  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
