import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { hashPassword } from '../../../src/features/auth/passwords.js';
import { createClient, requestSignIn } from '../../support/apiClient.js';
import { holdTransaction, waitForBlockedStatement } from '../../support/faults.js';
import { insertOrganisation, insertUser } from '../../support/records.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();
const { pool } = api.database;
const organisation = await insertOrganisation(pool);

function createUser(columns = {}) {
  return insertUser(pool, organisation.id, columns);
}

it('returns the profile that GET /me returns for the new token', async () => {
  const user = await createUser();

  const { body } = await requestSignIn(api.url, user.email);

  expect(body.profile.userId).toBe(user.id);
  await createClient(api.url, body.accessToken).get('/me').expect(200, body.profile);
});

it('issues a token that expires 1 hour after the sign-in', async () => {
  const user = await createUser();

  const { body } = await requestSignIn(api.url, user.email);

  expect(Date.parse(body.expiresAt) - Date.parse(body.profile.lastSignInAt)).toBe(3_600_000);
});

it('stores the token as its SHA-256 hash', async () => {
  const user = await createUser();

  const { body } = await requestSignIn(api.url, user.email);

  const { rows } = await pool.query('SELECT token_hash FROM access_tokens');
  expect(rows).toContainEqual({
    token_hash: createHash('sha256').update(body.accessToken).digest(),
  });
});

it('ignores letter case and surrounding whitespace in the email', async () => {
  await createUser({ email: 'grace@example.com' });

  await requestSignIn(api.url, ' Grace@Example.COM ').expect(200);
});

it('accepts a password whose accents are encoded differently', async () => {
  const user = await createUser({ password_hash: await hashPassword('caf\u00e9 au lait') });

  await requestSignIn(api.url, user.email, 'cafe\u0301 au lait').expect(200);
});

it('answers an unknown email and a wrong password alike', async () => {
  const user = await createUser();
  const expectedBody = { code: 'invalid_credentials', message: 'Email or password incorrect' };

  const unknownEmailResponse = await requestSignIn(api.url, 'nobody@example.com');
  const wrongPasswordResponse = await requestSignIn(api.url, user.email, 'wrong');

  expect(unknownEmailResponse).toMatchObject({ status: 401, body: expectedBody });
  expect(wrongPasswordResponse).toMatchObject({ status: 401, body: expectedBody });
});

it('reports a disabled account after the correct password', async () => {
  const user = await createUser({ active: false });

  const response = await requestSignIn(api.url, user.email);

  expect(response).toMatchObject({ status: 403, body: { code: 'account_disabled' } });
});

it('does not reveal a disabled account after a wrong password', async () => {
  const user = await createUser({ active: false });

  await requestSignIn(api.url, user.email, 'wrong').expect(401);
});

it('refuses a password that is reset while the sign-in is in flight', async () => {
  const user = await createUser();
  const commitReset = await holdTransaction(
    pool,
    `UPDATE users SET password_hash = 'new hash' WHERE id = $1`,
    [user.id],
  );

  const [response] = await Promise.all([
    requestSignIn(api.url, user.email),
    waitForBlockedStatement(pool).then(commitReset),
  ]);

  expect(response.status).toBe(401);
});

it('names the property that the body lacks', async () => {
  const response = await createClient(api.url).post('/auth/sign-in').send({ email: 'a@b.example' });

  expect(response.status).toBe(400);
  expect(response.body.message).toMatch(/^password: /);
});
