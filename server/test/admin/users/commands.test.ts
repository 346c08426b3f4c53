import { describe, expect, it } from 'vitest';
import { verifyPassword } from '../../../src/features/auth/passwords.js';
import { insertOrganisation, insertUser } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';
import { findPrintedPassword, findUser } from '../support/users.js';

const { pool, runAdmin } = await setUpCli();

const EMAIL = 'ada@acme.example';

describe('user create', () => {
  const CREATE_ADA = ['user', 'create', '--org', 'acme', '--email', EMAIL, '--name', 'Ada'];

  it('creates an active staff account by default', async () => {
    await runAdmin(CREATE_ADA);

    expect(await findUser(pool, EMAIL)).toMatchObject({
      org_id: ORG_ID,
      display_name: 'Ada',
      role: 'staff',
      active: true,
    });
  });

  it('stores the role and the department', async () => {
    await runAdmin([...CREATE_ADA, '--role', 'admin', '--department', 'IT']);

    expect(await findUser(pool, EMAIL)).toMatchObject({ role: 'admin', department: 'IT' });
  });

  it('prints the password that it generated', async () => {
    const { stdout } = await runAdmin(CREATE_ADA);

    const user = await findUser(pool, EMAIL);
    expect(await verifyPassword(user.password_hash, findPrintedPassword(stdout))).toBe(true);
  });

  it.each(['', '\n', '\r\n'])('reads a password that ends in %j from stdin', async lineEnding => {
    await runAdmin([...CREATE_ADA, '--password-stdin'], { input: ` pass phrase ${lineEnding}` });

    const user = await findUser(pool, EMAIL);
    expect(await verifyPassword(user.password_hash, ' pass phrase ')).toBe(true);
  });

  it('does not print a password from stdin', async () => {
    const { stdout } = await runAdmin([...CREATE_ADA, '--password-stdin'], {
      input: 'pass phrase',
    });

    expect(stdout).toBe('Created account ada@acme.example.\n');
  });

  it.each([
    ['is too short', 'secret', 'must have 8 to 256 characters, but it has 6'],
    ['is too long', 'x'.repeat(257), 'must have 8 to 256 characters, but it has 257'],
    ['has two lines', 'first line\nsecond line', 'must be a single line'],
  ])('refuses a password that %s', async (_description, input, expectedMessage) => {
    const { stderr } = await runAdmin([...CREATE_ADA, '--password-stdin'], { input });

    expect(stderr).toContain(expectedMessage);
  });

  it('refuses a malformed email', async () => {
    const { stderr } = await runAdmin([...CREATE_ADA, '--email', 'ada']);

    expect(stderr).toContain('It must be an email address.');
  });

  it('refuses an email that exists in another letter case', async () => {
    await insertUser(pool, ORG_ID, { email: EMAIL });

    const { stderr } = await runAdmin([...CREATE_ADA, '--email', 'ADA@acme.example']);

    expect(stderr).toBe('error: An account with the email "ada@acme.example" already exists.\n');
  });
});

describe('user update', () => {
  it('changes only the given values', async () => {
    await insertUser(pool, ORG_ID, { email: EMAIL, display_name: 'Ada', department: 'IT' });

    await runAdmin(['user', 'update', '--email', EMAIL, '--role', 'admin']);

    expect(await findUser(pool, EMAIL)).toMatchObject({
      display_name: 'Ada',
      department: 'IT',
      role: 'admin',
    });
  });

  it('removes the department when it is empty', async () => {
    await insertUser(pool, ORG_ID, { email: EMAIL, department: 'IT' });

    await runAdmin(['user', 'update', '--email', EMAIL, '--department', '']);

    expect(await findUser(pool, EMAIL)).toMatchObject({ department: null });
  });

  it('refuses to run with no value to change', async () => {
    const { stderr } = await runAdmin(['user', 'update', '--email', EMAIL]);

    expect(stderr).toContain('Nothing to update');
  });

  it('refuses an unknown email', async () => {
    const { stderr } = await runAdmin(['user', 'update', '--email', EMAIL, '--name', 'Ada']);

    expect(stderr).toContain('No account has the email "ada@acme.example".');
  });
});

describe('user list', () => {
  it("shows an account's role, department, state and last sign-in", async () => {
    await insertUser(pool, ORG_ID, {
      department: 'IT',
      active: false,
      last_sign_in_at: new Date(2027, 0, 9, 14, 30),
    });

    const { stdout } = await runAdmin(['user', 'list', '--org', 'acme']);

    expect(stdout).toMatch(/staff\W+IT\W+disabled\W+2027-01-09 14:30/);
  });

  it("omits another organisation's accounts", async () => {
    const otherOrganisation = await insertOrganisation(pool);
    await insertUser(pool, otherOrganisation.id);

    const { stdout } = await runAdmin(['user', 'list', '--org', 'acme']);

    expect(stdout).toBe('No accounts in acme yet. Add one with "user create".\n');
  });
});
