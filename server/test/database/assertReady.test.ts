import { expect, it } from 'vitest';
import { assertReady } from '../../src/database/assertReady.js';
import { runWithClient } from '../../src/database/client.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const database = await setUpTestDatabase();

/** The transaction is never committed, so the cluster keeps no role. */
function checkAsNewRole(roleOptions) {
  const roleName = `${database.name}_login`;

  return runWithClient(database.url, async client => {
    await client.query(`
      BEGIN;
      CREATE ROLE ${roleName} ${roleOptions};
      GRANT ${roleName} TO CURRENT_USER;
      SET ROLE ${roleName};`);
    await assertReady(client);
  });
}

it('accepts a login that has only the API role', async () => {
  await expect(checkAsNewRole('IN ROLE tagbeam_api')).resolves.toBeUndefined();
});

it('names the grant that a login without the API role needs', async () => {
  await expect(checkAsNewRole('')).rejects.toThrow('GRANT tagbeam_api TO <login>');
});
