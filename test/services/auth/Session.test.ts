import { restoreSession, startSession } from '../../../src/services/auth/sessionFactory';
import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { PASSWORD, SERVER_URL, STAFF_PROFILE } from '../../fakes/records';
import { captureConsoleErrors } from '../../support/captureConsoleErrors';

jest.useFakeTimers();

async function setUpSession() {
  const dependencies = createFakeDependencies();
  const credentials = { email: STAFF_PROFILE.email, password: PASSWORD };
  const { session } = await startSession(dependencies, SERVER_URL, credentials);
  const onEnd = jest.fn();
  session.addEndListener(onEnd);

  const getProfile = () => session.callApi((api, context) => api.getProfile(context));
  return { ...dependencies, dependencies, session, onEnd, getProfile };
}

describe('refresh', () => {
  it('refreshes an expired token before sending the request', async () => {
    const { apiClient, getProfile } = await setUpSession();
    jest.advanceTimersByTime(3_600_000);

    await getProfile();

    expect(apiClient.getRequests('getProfile')).toMatchObject([{ accessToken: 'token-2' }]);
  });

  it('retries a request with a new token after a 401', async () => {
    const { apiClient, getProfile } = await setUpSession();
    apiClient.accounts.expireTokens();

    await expect(getProfile()).resolves.toEqual(STAFF_PROFILE);
  });

  it('retries only once', async () => {
    const { apiClient, getProfile } = await setUpSession();
    apiClient.setFault('getProfile', { error: 'unauthorized' });

    await expect(getProfile()).rejects.toMatchObject({ kind: 'unauthorized' });

    expect(apiClient.getRequests('getProfile')).toHaveLength(2);
  });

  it('shares one refresh between concurrent requests', async () => {
    const { apiClient, getProfile } = await setUpSession();
    apiClient.accounts.expireTokens();

    await Promise.all([getProfile(), getProfile(), getProfile()]);

    expect(apiClient.getRequests('refreshToken')).toHaveLength(1);
  });

  it('stores the new token', async () => {
    const { apiClient, secureStorage, getProfile } = await setUpSession();
    apiClient.accounts.expireTokens();

    await getProfile();

    expect(secureStorage.value).toContain('token-2');
  });

  it.each([
    ['unauthorized', 'expired'],
    ['account_disabled', 'disabled'],
  ] as const)('ends the session when refresh fails with %s', async (error, expectedReason) => {
    const { apiClient, onEnd, getProfile } = await setUpSession();
    apiClient.accounts.expireTokens();
    apiClient.setFault('refreshToken', { error });

    await expect(getProfile()).rejects.toMatchObject({ kind: error });

    expect(onEnd.mock.calls).toEqual([[expectedReason]]);
  });

  it.each(['unreachable', 'server_error'] as const)(
    'survives a refresh that fails with %s',
    async error => {
      captureConsoleErrors();
      const { apiClient, getProfile } = await setUpSession();
      apiClient.accounts.expireTokens();
      apiClient.setFault('refreshToken', { error });
      await expect(getProfile()).rejects.toMatchObject({ kind: error });

      apiClient.clearFaults();

      await expect(getProfile()).resolves.toEqual(STAFF_PROFILE);
    },
  );
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const { apiClient, session } = await setUpSession();

    await session.signOut();

    expect(apiClient.getRequests('signOut')).toMatchObject([{ accessToken: 'token-1' }]);
  });

  it('removes the stored token while offline', async () => {
    const { network, secureStorage, session } = await setUpSession();
    network.setConnected(false);

    await session.signOut();

    expect(secureStorage.value).toBeNull();
  });

  it('removes temporary label files', async () => {
    const { temporaryFiles, session } = await setUpSession();
    await temporaryFiles.writeFile('label.png', 'AAAA');

    await session.signOut();

    expect(temporaryFiles.files.size).toBe(0);
  });

  it('discards a response that arrives afterwards', async () => {
    const { apiClient, network, session, getProfile } = await setUpSession();
    apiClient.setFault('getProfile', { delayMs: 1000 });
    const result = getProfile().catch(error => error);
    network.setConnected(false);

    await session.signOut();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await result).toMatchObject({ kind: 'cancelled' });
  });

  it('does not store a refreshed token that arrives afterwards', async () => {
    const { apiClient, network, secureStorage, session, getProfile } = await setUpSession();
    jest.advanceTimersByTime(3_600_000);
    apiClient.setFault('refreshToken', { delayMs: 1000 });
    const result = getProfile().catch(error => error);
    network.setConnected(false);

    await session.signOut();
    await jest.advanceTimersByTimeAsync(1000);
    await result;

    expect(secureStorage.value).toBeNull();
  });
});

it('does not restore a token for a server other than its issuer', async () => {
  const { dependencies } = await setUpSession();

  expect(await restoreSession(dependencies, 'https://other.example.com')).toBeNull();
});
