import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { SetupError } from '../environment/SetupError';

const EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLES;

  const executablePath = candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** The machine's own webcam is never used: Chromium has none, or plays the Y4M file in its place. */
export function getLaunchOptions(webcamVideoPath?: string): LaunchOptions {
  const webcamArgs = webcamVideoPath
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${webcamVideoPath}`]
    : ['--use-fake-device-for-media-stream=device-count=0'];

  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...webcamArgs],
  };
}
