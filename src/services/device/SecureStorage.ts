/** One value in the Keychain or Keystore. */
export interface SecureStorage {
  getValue: () => Promise<string | null>;
  setValue: (value: string) => Promise<void>;
  removeValue: () => Promise<void>;
}
