import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, preview } from 'vite';

import { probePort, waitForResponse } from '../environment/ports';
import { SERVER_DIRECTORY } from '../environment/serverCommands';

const VITE_CONFIG_PATH = path.resolve(__dirname, '../preview/vite.config.mts');

export interface RunningServer {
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

/** Builds the preview in production mode and serves it in front of the API at `apiUrl`. */
export async function startPreviewServer(apiUrl: string): Promise<RunningServer> {
  // The Vite configuration reads its proxy target from the environment.
  process.env.API_URL = apiUrl;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tagbeam-preview-'));
  const config = {
    configFile: VITE_CONFIG_PATH,
    build: { outDir: outputDirectory, emptyOutDir: false },
  };
  await build(config);

  const port = await probePort(0);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port, strictPort: true },
  });

  return {
    url: `http://127.0.0.1:${port}`,
    stop: async () => {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
