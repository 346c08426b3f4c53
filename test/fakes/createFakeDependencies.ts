import type { ServerConfig } from '../../src/config/serverConfig';
import type { AppDependencies } from '../../src/services/AppDependencies';
import type { CaptureOptions } from '../../src/services/device/ViewCapture';
import type { Asset, Profile } from '../../src/types/api';
import { FakeApi } from './FakeApi';
import { FakeCamera } from './FakeCamera';
import { FakeNetwork } from './FakeNetwork';
import { FakeKeyValueStorage, FakeSecureStorage, FakeTemporaryFiles } from './fakeStorage';
import { SERVER_URL } from './records';

/** One white pixel in each format, base64-encoded. */
const CAPTURED_IMAGES = {
  png: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NoAAAAggCB3UNq9AAAAABJRU5ErkJggg==',
  jpg: '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AR//Z',
};

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

export function createFakeDependencies(records?: { assets?: Asset[]; profiles?: Profile[] }) {
  const serverConfig: ServerConfig = {
    fixedUrl: null,
    defaultUrl: SERVER_URL,
    allowsLocalHttp: false,
  };

  return {
    apiClient: new FakeApi(records),
    appLauncher: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    camera: new FakeCamera(),
    clipboard: { copyText: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    keyValueStorage: new FakeKeyValueStorage(),
    network: new FakeNetwork(),
    printer: { printPdf: jest.fn(async () => {}) },
    secureStorage: new FakeSecureStorage(),
    serverConfig,
    shareSheet: { shareFile: jest.fn(async () => {}) },
    systemAppearance: { applyTheme: jest.fn() },
    temporaryFiles: new FakeTemporaryFiles(),
    viewCapture: {
      captureView: jest.fn(async (_view, { format }: CaptureOptions) => CAPTURED_IMAGES[format]),
    },
  } satisfies AppDependencies;
}
