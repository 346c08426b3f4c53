import { describe, expect, it } from 'vitest';
import { verifyPassword } from '../../../src/features/auth/passwords.js';
import { insertUser } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';
import { findPrintedPassword, findUser } from '../support/users.js';

const { pool, runAdmin } = await setUpCli();

async function insertSignedInUser(columns = {}) {
  const user = await insertUser(pool, ORG_ID, columns);
  await pool.query('INSERT INTO sessions (user_id) VALUES ($1)', [user.id]);
  return user;
}

async function countSessions(user) {
  const { rowCount } = await pool.query('SELECT FROM sessions WHERE user_id = $1', [user.id]);
  return rowCount;
}

describe('user disable', () => {
  it('deactivates the account', async () => {
    const { email } = await insertUser(pool, ORG_ID);

    await runAdmin(['user', 'disable', '--email', email]);

    expect(await findUser(pool, email)).toMatchObject({ active: false });
  });

  it('keeps the sessions, which the API needs to answer "Account disabled."', async () => {
    const user = await insertSignedInUser();

    await runAdmin(['user', 'disable', '--email', user.email]);

    expect(await countSessions(user)).toBe(1);
  });
});

describe('user enable', () => {
  it('activates the account', async () => {
    const { email } = await insertUser(pool, ORG_ID, { active: false });

    await runAdmin(['user', 'enable', '--email', email]);

    expect(await findUser(pool, email)).toMatchObject({ active: true });
  });

  it('revokes the sessions from before the account was disabled', async () => {
    const user = await insertSignedInUser({ active: false });

    await runAdmin(['user', 'enable', '--email', user.email]);

    expect(await countSessions(user)).toBe(0);
  });

  it('keeps the sessions of an account that is already active', async () => {
    const user = await insertSignedInUser();

    await runAdmin(['user', 'enable', '--email', user.email]);

    expect(await countSessions(user)).toBe(1);
  });
});

describe('user reset-password', () => {
  it('prints the password that it generated', async () => {
    const { email } = await insertUser(pool, ORG_ID);

    const { stdout } = await runAdmin(['user', 'reset-password', '--email', email]);

    const user = await findUser(pool, email);
    expect(await verifyPassword(user.password_hash, findPrintedPassword(stdout))).toBe(true);
  });

  it('reads the password from stdin', async () => {
    const { email } = await insertUser(pool, ORG_ID);

    await runAdmin(['user', 'reset-password', '--email', email, '--password-stdin'], {
      input: 'new pass phrase\n',
    });

    const user = await findUser(pool, email);
    expect(await verifyPassword(user.password_hash, 'new pass phrase')).toBe(true);
  });

  it("revokes the account's sessions", async () => {
    const user = await insertSignedInUser();

    await runAdmin(['user', 'reset-password', '--email', user.email]);

    expect(await countSessions(user)).toBe(0);
  });
});

describe('user revoke-sessions', () => {
  it('revokes the sessions of that account only', async () => {
    const user = await insertSignedInUser();
    const otherUser = await insertSignedInUser();

    await runAdmin(['user', 'revoke-sessions', '--email', user.email]);

    expect(await countSessions(user)).toBe(0);
    expect(await countSessions(otherUser)).toBe(1);
  });
});
