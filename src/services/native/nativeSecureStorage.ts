import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../device/SecureStorage';

const SERVICE_NAME = 'com.tagbeam.session';

/** The library stores a user name and password pair, and Android rejects an empty user name. */
const ACCOUNT_NAME = 'session';

export const nativeSecureStorage: SecureStorage = {
  async getValue() {
    const entry = await getGenericPassword({ service: SERVICE_NAME });
    return entry === false ? null : entry.password;
  },

  async setValue(value) {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: SERVICE_NAME,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword returned false for service "${SERVICE_NAME}"`);
    }
  },

  async removeValue() {
    await resetGenericPassword({ service: SERVICE_NAME });
  },
};
