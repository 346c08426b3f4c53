import { beforeEach, expect, it } from 'vitest';
import { requestSignIn } from '../../support/apiClient.js';
import { insertOrganisation, insertUser, TEST_PASSWORD } from '../../support/records.js';
import { startTestServer } from '../../support/testApi.js';
import { setUpTestDatabase } from '../../support/testDatabase.js';

const { url: databaseUrl, pool } = await setUpTestDatabase();
const organisation = await insertOrganisation(pool);

let server;
let user;

beforeEach(async () => {
  server = await startTestServer(databaseUrl, { TRUSTED_PROXIES: '127.0.0.1' });
  user = await insertUser(pool, organisation.id);
});

function signIn({ email = user.email, password = TEST_PASSWORD, forwardedFor = '192.0.2.1' } = {}) {
  return requestSignIn(server.url, email, password)
    .set('X-Forwarded-Proto', 'https')
    .set('X-Forwarded-For', forwardedFor);
}

function failSignIns(attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn({ password: 'wrong' })));
}

it('refuses even the correct password after 10 failures', async () => {
  await failSignIns(10);

  expect(await signIn()).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

it('sends Retry-After with at most 15 minutes', async () => {
  await failSignIns(10);

  const { headers } = await signIn();

  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  expect(Number(headers['retry-after'])).toBeLessThanOrEqual(900);
});

it('checks only 10 of 15 parallel guesses', async () => {
  const responses = await failSignIns(15);

  expect(responses.filter(response => response.status === 401)).toHaveLength(10);
});

it('counts every letter case of an email as that email', async () => {
  await failSignIns(10);

  await signIn({ email: user.email.toUpperCase() }).expect(429);
});

it('does not lock out a colleague behind the same address', async () => {
  const colleague = await insertUser(pool, organisation.id);
  await failSignIns(11);

  await signIn({ email: colleague.email }).expect(200);
});

it('does not lock out the same user at another address', async () => {
  await failSignIns(11);

  await signIn({ forwardedFor: '192.0.2.2' }).expect(200);
});

it('ignores X-Forwarded-For when no proxy is declared', async () => {
  server = await startTestServer(databaseUrl);
  await failSignIns(10);

  await signIn({ forwardedFor: '192.0.2.2' }).expect(429);
});

it('resets the count after a successful sign-in', async () => {
  await failSignIns(9);
  await signIn().expect(200);

  await signIn({ password: 'wrong' }).expect(401);
});

it('accepts a sign-in again when the window has ended', async () => {
  await failSignIns(10);
  await pool.query('UPDATE rate_limits SET expire = $1', [Date.now() - 1]);

  await signIn().expect(200);
});
