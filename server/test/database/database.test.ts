import { pino } from 'pino';
import { afterAll, expect, it } from 'vitest';
import { openDatabase } from '../../src/database/database.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const INSUFFICIENT_PRIVILEGE = '42501';

const { url: ownerUrl } = await setUpTestDatabase();
const database = openDatabase(ownerUrl, 1, pino({ level: 'silent' }));
afterAll(() => database.close());

it.each([
  `INSERT INTO assets (code) VALUES ('A-1')`,
  `UPDATE assets SET name = 'Changed'`,
  'DELETE FROM assets',
  'TRUNCATE assets',
  'DROP TABLE assets',
  'UPDATE status_count_deltas SET delta = 0',
  'DELETE FROM warranty_count_deltas',
  `UPDATE organisations SET name = 'Changed'`,
  `INSERT INTO users (email) VALUES ('new@example.com')`,
  `UPDATE users SET role = 'admin'`,
  'UPDATE users SET active = true',
  `UPDATE users SET password_hash = ''`,
  'DELETE FROM users',
])("refuses %s, even with the owner's login", async text => {
  await expect(database.query({ text })).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
});
