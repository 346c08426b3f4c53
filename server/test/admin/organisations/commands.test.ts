import { describe, expect, it } from 'vitest';
import { insertAsset, insertOrganisation, insertUser } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';

const { pool, runAdmin } = await setUpCli();

async function findOrganisation(slug) {
  const { rows } = await pool.query('SELECT * FROM organisations WHERE slug = $1', [slug]);
  return rows[0];
}

describe('org create', () => {
  const CREATE_GLOBEX = ['org', 'create', '--slug', 'globex', '--name', 'Globex'];

  it('stores the name and the label footer', async () => {
    await runAdmin([...CREATE_GLOBEX, '--label-footer', 'Return to IT']);

    expect(await findOrganisation('globex')).toMatchObject({
      name: 'Globex',
      label_footer: 'Return to IT',
    });
  });

  it('refuses a slug that exists', async () => {
    const { stderr } = await runAdmin(['org', 'create', '--slug', 'acme', '--name', 'Other']);

    expect(stderr).toBe('error: An organisation with the slug "acme" already exists.\n');
  });

  it.each([
    ['--slug', 'Globex Ltd', 'Use lowercase letters, digits and hyphens'],
    ['--name', ' ', 'It must not be empty.'],
    ['--label-footer', 'x'.repeat(101), 'It must have at most 100 characters.'],
  ])('refuses an invalid %s', async (option, value, expectedMessage) => {
    const { stderr } = await runAdmin([...CREATE_GLOBEX, option, value]);

    expect(stderr).toContain(expectedMessage);
  });
});

describe('org update', () => {
  it('changes only the given values', async () => {
    await insertOrganisation(pool, { slug: 'globex', label_footer: 'Return to IT' });

    await runAdmin(['org', 'update', '--slug', 'globex', '--name', 'Globex plc']);

    expect(await findOrganisation('globex')).toMatchObject({
      name: 'Globex plc',
      label_footer: 'Return to IT',
    });
  });

  it('removes the label footer when it is empty', async () => {
    await insertOrganisation(pool, { slug: 'globex', label_footer: 'Return to IT' });

    await runAdmin(['org', 'update', '--slug', 'globex', '--label-footer', '']);

    expect(await findOrganisation('globex')).toMatchObject({ label_footer: null });
  });

  it('refuses to run with no value to change', async () => {
    const { stderr } = await runAdmin(['org', 'update', '--slug', 'acme']);

    expect(stderr).toContain('Nothing to update');
  });
});

describe('org list', () => {
  it('shows the account and asset counts', async () => {
    await insertUser(pool, ORG_ID);
    await insertAsset(pool, ORG_ID, { code: 'A-1' });
    await insertAsset(pool, ORG_ID, { code: 'A-2' });

    const { stdout } = await runAdmin(['org', 'list']);

    expect(stdout).toMatch(/acme\W+Acme\W+1\W+2\W/);
  });

  it('names the next command when there are no organisations', async () => {
    await pool.query('DELETE FROM organisations');

    const { stdout } = await runAdmin(['org', 'list']);

    expect(stdout).toBe('No organisations yet. Add one with "org create".\n');
  });
});
