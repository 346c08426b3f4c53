import type { KeyValueStorage } from '../../../src/services/device/KeyValueStorage';
import type { SecureStorage } from '../../../src/services/device/SecureStorage';

const SECURE_VALUE_KEY = 'keychain';

export const keyValueStorage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
};

/** A browser has no keychain, so the value is not encrypted. */
export const secureStorage: SecureStorage = {
  getValue: () => keyValueStorage.getItem(SECURE_VALUE_KEY),
  setValue: value => keyValueStorage.setItem(SECURE_VALUE_KEY, value),
  removeValue: () => Promise.resolve(localStorage.removeItem(SECURE_VALUE_KEY)),
};
