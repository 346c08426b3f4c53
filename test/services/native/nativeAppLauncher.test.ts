import { Linking } from 'react-native';

import { nativeAppLauncher } from '../../../src/services/native/nativeAppLauncher';

it('passes the URL to the system', async () => {
  await nativeAppLauncher.openUrl('tel:+442079460000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460000');
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(nativeAppLauncher.openUrl('tel:123')).rejects.toThrow('No Activity found');
});

it('opens the system settings page of the app', async () => {
  await nativeAppLauncher.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
