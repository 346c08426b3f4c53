import type { ApiClient, RequestContext } from '../../src/services/api/ApiClient';
import { TODAY } from './support/assets';
import { expect, test } from './support/fixtures';

const UNAUTHORIZED = { kind: 'unauthorized' };

async function refreshSession(api: ApiClient, session: RequestContext) {
  const { accessToken } = await api.refreshToken(session);
  return { ...session, accessToken };
}

test('refuses a request without a token', async ({ api, anonymous }) => {
  await expect(api.getStats(anonymous, TODAY)).rejects.toMatchObject(UNAUTHORIZED);
});

test('refuses an expired token', async ({ api, backend, session }) => {
  await backend.expireTokens();

  await expect(api.getProfile(session)).rejects.toMatchObject(UNAUTHORIZED);
});

test('exchanges an expired token for a valid one', async ({ api, backend, session }) => {
  await backend.expireTokens();

  const newSession = await refreshSession(api, session);

  expect(await api.getProfile(newSession)).toMatchObject({ email: backend.credentials.email });
});

test('repeats a refresh whose response was lost', async ({ api, backend, session }) => {
  await refreshSession(api, session);

  const newSession = await refreshSession(api, session);

  expect(await api.getProfile(newSession)).toMatchObject({ email: backend.credentials.email });
});

test('revokes a token once its successor is refreshed', async ({ api, session }) => {
  const successor = await refreshSession(api, session);

  await refreshSession(api, successor);

  await expect(api.refreshToken(session)).rejects.toMatchObject(UNAUTHORIZED);
});

test('revokes a token and its predecessor on sign-out', async ({ api, session }) => {
  const successor = await refreshSession(api, session);

  await api.signOut(successor);

  await expect(api.refreshToken(successor)).rejects.toMatchObject(UNAUTHORIZED);
  await expect(api.refreshToken(session)).rejects.toMatchObject(UNAUTHORIZED);
});

test('keeps the account’s other session on sign-out', async ({
  api,
  backend,
  anonymous,
  session,
}) => {
  const { accessToken } = await api.signIn(anonymous, backend.credentials);

  await api.signOut({ ...anonymous, accessToken });

  expect(await api.getProfile(session)).toMatchObject({ email: backend.credentials.email });
});

for (const endpoint of ['getProfile', 'refreshToken'] as const) {
  test(`refuses ${endpoint} once the account is disabled`, async ({ api, backend, session }) => {
    await backend.disableAccount();

    await expect(api[endpoint](session)).rejects.toMatchObject({ kind: 'account_disabled' });
  });
}
