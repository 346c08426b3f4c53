import { describe, expect, it } from 'vitest';
import {
  ASSET_MAX_LENGTHS,
  MAX_BARCODE_COUNT,
  MAX_BARCODE_LENGTH,
} from '../../src/domain/fields.js';
import { insertAsset, insertOrganisation } from '../support/records.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const CHECK_VIOLATION = { code: '23514' };

const { pool } = await setUpTestDatabase();

async function createAsset(columns) {
  const organisation = await insertOrganisation(pool);
  return insertAsset(pool, organisation.id, columns);
}

/** Distinct 4-byte characters, which make the largest index entries. */
function buildWideText(length) {
  return String.fromCodePoint(...Array.from({ length }, (_, index) => 0x20000 + index * 67));
}

describe.each(Object.entries(ASSET_MAX_LENGTHS))('%s', (column, maxLength) => {
  it(`stores ${maxLength} characters`, async () => {
    const columns = { [column]: buildWideText(maxLength) };

    expect(await createAsset(columns)).toMatchObject(columns);
  });

  it.each([0, maxLength + 1])('refuses %i characters', async length => {
    await expect(createAsset({ [column]: 'x'.repeat(length) })).rejects.toMatchObject(
      CHECK_VIOLATION,
    );
  });
});

it('indexes an asset with every value at its maximum length', async () => {
  const textEntries = Object.entries(ASSET_MAX_LENGTHS).map(([column, maxLength]) => [
    column,
    buildWideText(maxLength),
  ]);
  const columns = {
    ...Object.fromEntries(textEntries),
    barcode_values: Array(MAX_BARCODE_COUNT).fill(buildWideText(MAX_BARCODE_LENGTH)),
  };

  expect(await createAsset(columns)).toMatchObject(columns);
});

it.each([
  ['an unknown status', { status: 'stolen' }],
  ['a lowercase currency', { currency: 'gbp' }],
  ['an infinite date', { warranty_end: 'infinity' }],
  ['a cost of NaN', { purchase_cost: 'NaN' }],
  ['a null barcode', { barcode_values: [null] }],
  ['a barcode that is too long', { barcode_values: ['x'.repeat(MAX_BARCODE_LENGTH + 1)] }],
  ['too many barcodes', { barcode_values: Array(MAX_BARCODE_COUNT + 1).fill('x') }],
])('refuses %s', async (_description, columns) => {
  await expect(createAsset(columns)).rejects.toMatchObject(CHECK_VIOLATION);
});

describe('updated_at', () => {
  const INITIAL_TIME = new Date('2020-01-01T00:00:00Z');

  async function getTimeAfterUpdate(assignments) {
    const { id } = await createAsset({ name: 'Dock', updated_at: INITIAL_TIME });
    const { rows } = await pool.query(
      `UPDATE assets SET ${assignments} WHERE id = $1 RETURNING updated_at`,
      [id],
    );
    return rows[0].updated_at;
  }

  it('advances when the content changes', async () => {
    const updatedAt = await getTimeAfterUpdate(`location = 'Room 1'`);

    expect(updatedAt.getTime()).toBeGreaterThan(INITIAL_TIME.getTime());
  });

  it('stays when an update changes nothing', async () => {
    expect(await getTimeAfterUpdate(`name = 'Dock'`)).toEqual(INITIAL_TIME);
  });

  it("takes the writer's own value", async () => {
    const updatedAt = await getTimeAfterUpdate(`name = 'Hub', updated_at = '2021-01-01T00:00:00Z'`);

    expect(updatedAt).toEqual(new Date('2021-01-01T00:00:00Z'));
  });
});
