import { serverConfig } from '../../config/serverConfig';
import { createHttpApiClient } from '../api/httpApiClient';
import type { AppDependencies } from '../AppDependencies';
import { nativeAppLauncher } from './nativeAppLauncher';
import { nativeCamera } from './nativeCamera';
import { nativeClipboard } from './nativeClipboard';
import { nativeHaptics } from './nativeHaptics';
import { nativeKeyValueStorage } from './nativeKeyValueStorage';
import { createNativeNetwork } from './nativeNetwork';
import { nativePrinter } from './nativePrinter';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSystemAppearance } from './nativeSystemAppearance';
import { nativeTemporaryFiles } from './nativeTemporaryFiles';
import { nativeViewCapture } from './nativeViewCapture';

export function createNativeDependencies(): AppDependencies {
  return {
    apiClient: createHttpApiClient(),
    appLauncher: nativeAppLauncher,
    camera: nativeCamera,
    clipboard: nativeClipboard,
    haptics: nativeHaptics,
    keyValueStorage: nativeKeyValueStorage,
    network: createNativeNetwork(),
    printer: nativePrinter,
    secureStorage: nativeSecureStorage,
    serverConfig,
    shareSheet: nativeShareSheet,
    systemAppearance: nativeSystemAppearance,
    temporaryFiles: nativeTemporaryFiles,
    viewCapture: nativeViewCapture,
  };
}
