import type { ServerConfig } from '../config/serverConfig';
import type { ApiClient } from './api/ApiClient';
import type { AppLauncher } from './device/AppLauncher';
import type { Camera } from './device/Camera';
import type { Clipboard } from './device/Clipboard';
import type { Haptics } from './device/Haptics';
import type { KeyValueStorage } from './device/KeyValueStorage';
import type { Network } from './device/Network';
import type { Printer } from './device/Printer';
import type { SecureStorage } from './device/SecureStorage';
import type { ShareSheet } from './device/ShareSheet';
import type { SystemAppearance } from './device/SystemAppearance';
import type { TemporaryFiles } from './device/TemporaryFiles';
import type { ViewCapture } from './device/ViewCapture';

/** Everything outside the JavaScript process. The entry point supplies the implementations. */
export interface AppDependencies {
  apiClient: ApiClient;
  appLauncher: AppLauncher;
  camera: Camera;
  clipboard: Clipboard;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  network: Network;
  printer: Printer;
  secureStorage: SecureStorage;
  serverConfig: ServerConfig;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
  temporaryFiles: TemporaryFiles;
  viewCapture: ViewCapture;
}
