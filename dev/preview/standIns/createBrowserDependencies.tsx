import { createHttpApiClient } from '../../../src/services/api/httpApiClient';
import type { AppDependencies } from '../../../src/services/AppDependencies';
import { DeviceSwitches } from '../simulator/DeviceSwitches';
import { showSystemSheet } from '../simulator/systemSheet';
import { createCamera } from './camera/createCamera';
import { createFileDependencies } from './files';
import { createNetwork } from './network';
import { keyValueStorage, secureStorage } from './storage';
import { viewCapture } from './viewCapture';

const VIBRATION_PATTERNS_MS = { selection: [10], success: [30], warning: [30, 60, 30] };

export function createBrowserDependencies(): AppDependencies {
  return {
    ...createFileDependencies(),
    apiClient: createHttpApiClient(),
    appLauncher: {
      openUrl: url => {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
      openSettings: () => showSystemSheet('Phone settings', <DeviceSwitches />),
    },
    camera: createCamera(),
    clipboard: { copyText: text => void navigator.clipboard.writeText(text).catch(console.warn) },
    haptics: {
      // Safari and Firefox have no Vibration API.
      playFeedback: feedback => navigator.vibrate?.(VIBRATION_PATTERNS_MS[feedback]),
    },
    keyValueStorage,
    network: createNetwork(),
    secureStorage,
    serverConfig: { fixedUrl: null, defaultUrl: `${location.origin}/api`, allowsLocalHttp: true },
    systemAppearance: {
      applyTheme: theme => {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
    },
    viewCapture,
  };
}
