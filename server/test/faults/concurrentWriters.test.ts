import { expect, it } from 'vitest';
import { runWithClient } from '../../src/database/client.js';
import { ASSET_STATUSES } from '../../src/domain/fields.js';
import { insertAsset } from '../support/records.js';
import { setUpTestApi } from '../support/testApi.js';

const WRITER_COUNT = 8;
const TRANSACTION_COUNT = 20;

const api = await setUpTestApi();
const { pool } = api.database;
const tenant = await api.createTenant();

function getStatus(index) {
  return ASSET_STATUSES[index % ASSET_STATUSES.length];
}

/** Changes three statuses, in an order that differs between writers. */
async function changeAssets(client, writerIndex, transactionIndex) {
  const createAsset = (suffix, status) =>
    insertAsset(client, tenant.orgId, {
      code: `${writerIndex}-${transactionIndex}-${suffix}`,
      status,
      warranty_end: '2027-01-19',
    });

  const updatedAsset = await createAsset('updated', getStatus(writerIndex));
  const deletedAsset = await createAsset('deleted', getStatus(transactionIndex));

  await client.query('UPDATE assets SET status = $2 WHERE id = $1', [
    updatedAsset.id,
    getStatus(writerIndex + transactionIndex),
  ]);
  await client.query('DELETE FROM assets WHERE id = $1', [deletedAsset.id]);
}

/** Rolls every third transaction back. The first writer also truncates the table halfway. */
async function runWriter(client, writerIndex) {
  for (let transactionIndex = 0; transactionIndex < TRANSACTION_COUNT; transactionIndex += 1) {
    await client.query('BEGIN');
    await changeAssets(client, writerIndex, transactionIndex);
    await client.query(transactionIndex % 3 === 0 ? 'ROLLBACK' : 'COMMIT');

    await client.query('SELECT compact_count_deltas()');
    if (writerIndex === 0 && transactionIndex === TRANSACTION_COUNT / 2) {
      await client.query('TRUNCATE assets');
    }
  }
}

async function countAssets(statuses) {
  const { rowCount } = await pool.query('SELECT FROM assets WHERE status = ANY($1)', [statuses]);
  return rowCount;
}

it('keeps stats equal to the row counts under 8 writers, rollbacks and a TRUNCATE', async () => {
  await Promise.all(
    Array.from({ length: WRITER_COUNT }, (_, writerIndex) =>
      runWithClient(api.database.url, client => runWriter(client, writerIndex)),
    ),
  );

  const { body: stats } = await tenant.client.get('/stats?today=2027-01-09');
  expect(stats.total).toBeGreaterThan(0);
  expect(stats).toMatchObject({
    total: await countAssets(ASSET_STATUSES),
    byStatus: {
      in_use: await countAssets(['in_use']),
      in_storage: await countAssets(['in_storage']),
      under_repair: await countAssets(['under_repair']),
      retired: await countAssets(['retired']),
      lost: await countAssets(['lost']),
    },
    expiringWarrantyCount: await countAssets(['in_use', 'in_storage', 'under_repair']),
  });
});
