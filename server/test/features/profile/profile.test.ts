import { expect, it } from 'vitest';
import { createClient, requestSignIn } from '../../support/apiClient.js';
import { insertOrganisation, insertUser } from '../../support/records.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();
const { pool } = api.database;

it("returns the user's account with the organisation's name and label footer", async () => {
  const organisation = await insertOrganisation(pool, { name: 'Acme', label_footer: 'Call 123' });
  const user = await insertUser(pool, organisation.id, {
    email: 'ada@example.com',
    display_name: 'Ada Lovelace',
    role: 'admin',
    department: 'IT',
  });
  const { body: session } = await requestSignIn(api.url, user.email);

  const { body } = await createClient(api.url, session.accessToken).get('/me');

  expect(body).toEqual({
    userId: user.id,
    orgId: organisation.id,
    displayName: 'Ada Lovelace',
    email: 'ada@example.com',
    role: 'admin',
    department: 'IT',
    active: true,
    lastSignInAt: session.profile.lastSignInAt,
    organisation: { name: 'Acme', labelFooter: 'Call 123' },
  });
});
