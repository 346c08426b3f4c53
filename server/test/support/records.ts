import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/features/auth/passwords.js';

export const TEST_PASSWORD = 'correct horse battery';

const TEST_PASSWORD_HASH = await hashPassword(TEST_PASSWORD);

async function insertRow(pool, table, columns) {
  const names = Object.keys(columns);
  const placeholders = names.map((_name, index) => `$${index + 1}`);

  const { rows } = await pool.query(
    `INSERT INTO ${table} (${names.join()}) VALUES (${placeholders.join()}) RETURNING *`,
    Object.values(columns),
  );
  return rows[0];
}

export function insertOrganisation(pool, columns = {}) {
  return insertRow(pool, 'organisations', { slug: randomUUID(), name: 'Acme', ...columns });
}

export function insertUser(pool, orgId, columns = {}) {
  return insertRow(pool, 'users', {
    org_id: orgId,
    email: `${randomUUID()}@example.com`,
    display_name: 'Ada Lovelace',
    password_hash: TEST_PASSWORD_HASH,
    ...columns,
  });
}

export function insertAsset(pool, orgId, columns = {}) {
  return insertRow(pool, 'assets', {
    org_id: orgId,
    code: 'A-1',
    name: 'Item',
    category: 'Equipment',
    status: 'in_use',
    ...columns,
  });
}

/** Columns for `assetCount` assets with the codes and so on. */
export function buildNumberedAssets(assetCount, columns = {}) {
  return Array.from({ length: assetCount }, (_, index) => ({
    code: `A-${String(index + 1).padStart(3, '0')}`,
    ...columns,
  }));
}
