import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { nativeSecureStorage } from '../../../src/services/native/nativeSecureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'com.tagbeam.session';

it('stores the value for this device only, without a biometric prompt', async () => {
  await nativeSecureStorage.setValue('token');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
});

it('rejects when the library reports a failed write with false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(nativeSecureStorage.setValue('token')).rejects.toThrow('returned false');
});

it('reads the value from the password field of the entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce({ username: 'session', password: 'token' });

  expect(await nativeSecureStorage.getValue()).toBe('token');
  expect(getGenericPassword).toHaveBeenLastCalledWith({ service });
});

it('reads null when the library reports no entry with false', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await nativeSecureStorage.getValue()).toBeNull();
});

it('removes the entry of its own service', async () => {
  await nativeSecureStorage.removeValue();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
