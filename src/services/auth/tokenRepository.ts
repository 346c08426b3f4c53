import Joi from 'joi';

import type { TokenResponse } from '../../types/api';
import type { AppDependencies } from '../AppDependencies';

const ISSUER_STORAGE_KEY = 'tagbeam.tokenIssuer';

const tokenSchema = Joi.object<TokenResponse>({
  accessToken: Joi.string().required(),
  expiresAt: Joi.string().isoDate().required(),
});

type TokenStorage = Pick<AppDependencies, 'secureStorage' | 'keyValueStorage'>;

/**
 * Returns the stored token only if `serverUrl` issued it. The iOS Keychain survives a reinstall,
 * after which the app can be pointed at another server.
 */
export async function loadToken(
  { secureStorage, keyValueStorage }: TokenStorage,
  serverUrl: string,
): Promise<TokenResponse | null> {
  try {
    const json = await secureStorage.getValue();
    const issuerUrl = await keyValueStorage.getItem(ISSUER_STORAGE_KEY);
    if (json === null || issuerUrl !== serverUrl) {
      return null;
    }
    return Joi.attempt(JSON.parse(json), tokenSchema);
  } catch (error) {
    console.error('Failed to read the stored token', error);
    return null;
  }
}

/** A storage failure is not fatal: the session then lasts until the app is closed. */
export async function saveToken(
  { secureStorage, keyValueStorage }: TokenStorage,
  serverUrl: string,
  { accessToken, expiresAt }: TokenResponse,
): Promise<void> {
  try {
    await secureStorage.setValue(JSON.stringify({ accessToken, expiresAt }));
    await keyValueStorage.setItem(ISSUER_STORAGE_KEY, serverUrl);
  } catch (error) {
    console.error('Failed to store the token', error);
  }
}
