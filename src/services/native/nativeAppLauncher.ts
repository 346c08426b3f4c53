import { Linking } from 'react-native';

import type { AppLauncher } from '../device/AppLauncher';

export const nativeAppLauncher: AppLauncher = {
  // openURL rejects when nothing handles the URL. Unlike canOpenURL, it needs no manifest entry.
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),
};
