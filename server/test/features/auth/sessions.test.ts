import { beforeEach, describe, expect, it } from 'vitest';
import { backdateSignIn, disableUser, expireTokens } from '../../support/accounts.js';
import { createClient, requestSignIn } from '../../support/apiClient.js';
import { holdTransaction, waitForBlockedStatement } from '../../support/faults.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();
const { pool } = api.database;

let user;
let accessToken;

beforeEach(async () => {
  ({ user, accessToken } = await api.createTenant());
});

const requestProfile = token => createClient(api.url, token).get('/me');
const requestRefresh = token => createClient(api.url, token).post('/auth/refresh');
const requestSignOut = token => createClient(api.url, token).post('/auth/sign-out');

async function refreshToken(token) {
  const { body } = await requestRefresh(token).expect(200);
  return body.accessToken;
}

describe('refresh', () => {
  it('exchanges a token that expired 13 days ago for a valid one', async () => {
    await expireTokens(pool, user.id, '13 days');

    const newToken = await refreshToken(accessToken);

    await requestProfile(newToken).expect(200);
  });

  it('refuses a token that expired 15 days ago', async () => {
    await expireTokens(pool, user.id, '15 days');

    await requestRefresh(accessToken).expect(401);
  });

  it.each([
    ['89 days', 200],
    ['91 days', 401],
  ])('answers %s after the sign-in with %i', async (age, expectedStatus) => {
    await backdateSignIn(pool, user.id, age);

    await requestRefresh(accessToken).expect(expectedStatus);
  });

  it.each([undefined, 'unknown'])('refuses the token %s', async token => {
    await requestRefresh(token).expect(401);
  });

  it('refuses a disabled account', async () => {
    await disableUser(pool, user.id);

    await requestRefresh(accessToken).expect(403);
  });

  it('can be repeated after a lost response', async () => {
    await refreshToken(accessToken);

    const retriedToken = await refreshToken(accessToken);

    await requestProfile(retriedToken).expect(200);
  });

  it('gives each of 8 concurrent requests a token that can be refreshed', async () => {
    const tokens = await Promise.all(Array.from({ length: 8 }, () => refreshToken(accessToken)));

    const responses = await Promise.all(tokens.map(requestRefresh));

    expect(responses.map(response => response.status)).toEqual(Array(8).fill(200));
  });

  it('refuses a token once its successor has been refreshed', async () => {
    const successor = await refreshToken(accessToken);
    await refreshToken(successor);

    await requestRefresh(accessToken).expect(401);
  });

  it('issues no token for a session that is revoked while the request is in flight', async () => {
    const commitRevocation = await holdTransaction(pool, 'DELETE FROM sessions');

    const [response] = await Promise.all([
      requestRefresh(accessToken),
      waitForBlockedStatement(pool).then(commitRevocation),
    ]);

    expect(response.status).toBe(401);
  });
});

describe('sign-out', () => {
  it('revokes the token and its predecessor', async () => {
    const successor = await refreshToken(accessToken);

    await requestSignOut(successor).expect(204);

    await requestProfile(successor).expect(401);
    await requestRefresh(accessToken).expect(401);
  });

  it('ends the session of an expired token', async () => {
    await expireTokens(pool, user.id);

    await requestSignOut(accessToken).expect(204);

    await requestRefresh(accessToken).expect(401);
  });

  it("keeps the user's session on another phone", async () => {
    const { body: otherSession } = await requestSignIn(api.url, user.email);

    await requestSignOut(accessToken);

    await requestProfile(otherSession.accessToken).expect(200);
  });

  it('can be repeated', async () => {
    await requestSignOut(accessToken);

    await requestSignOut(accessToken).expect(204);
  });

  it('refuses a request without a token', async () => {
    await requestSignOut(undefined).expect(401);
  });
});
