import type { Profile, SignInRequest } from '../../types/api';
import { sendRequest } from '../api/sendRequest';
import type { AppDependencies } from '../AppDependencies';
import { Session } from './Session';
import { loadToken, saveToken } from './tokenRepository';

export async function startSession(
  dependencies: AppDependencies,
  serverUrl: string,
  credentials: SignInRequest,
): Promise<{ session: Session; profile: Profile }> {
  const { profile, ...token } = await sendRequest(dependencies.network, signal =>
    dependencies.apiClient.signIn({ serverUrl, signal }, credentials),
  );
  await saveToken(dependencies, serverUrl, token);

  return { session: new Session(dependencies, serverUrl, token), profile };
}

/** Sends no request, so that the app also opens offline. */
export async function restoreSession(
  dependencies: AppDependencies,
  serverUrl: string,
): Promise<Session | null> {
  const token = await loadToken(dependencies, serverUrl);
  return token === null ? null : new Session(dependencies, serverUrl, token);
}
