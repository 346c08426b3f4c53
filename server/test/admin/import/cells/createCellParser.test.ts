import { expect, it } from 'vitest';
import { setUpCli } from '../../support/cli.js';

const { importCsv } = await setUpCli();

async function importCell(field, cell, options = []) {
  const { assets, stderr } = await importCsv([`code;${field}`, `A-1;${cell}`], options);
  return { value: assets[0]?.[field], stderr };
}

it('keeps the leading zeros of a code', async () => {
  const { assets } = await importCsv(['code', '00042']);

  expect(assets).toMatchObject([{ code: '00042' }]);
});

it('refuses a row with no code', async () => {
  const { stderr } = await importCsv(['code,name', ',Dock']);

  expect(stderr).toContain('Row 2, column "code" is empty. Every asset needs a code.');
});

it.each(['12E345', 'N/A', '-'])('keeps the serial number %s as text', async cell => {
  const { value } = await importCell('serial_number', cell);

  expect(value).toBe(cell);
});

it.each([
  ['serial_number', '8.93901E+18'],
  ['barcode_values', '4,00638E+12'],
  ['order_ref', '1E+15'],
])('reports the %s %s as damaged by a spreadsheet', async (field, cell) => {
  const { stderr } = await importCell(field, cell);

  expect(stderr).toContain(`Row 2, column "${field}": "${cell}" was damaged by a spreadsheet`);
});

it.each([
  ['purchase_date', 'N/A'],
  ['warranty_end', '0000-00-00'],
  ['purchase_cost', '£ -'],
  ['condition', '—'],
])('reads the %s %s as missing', async (field, cell) => {
  const { value } = await importCell(field, cell);

  expect(value).toBeNull();
});

it.each([
  ['condition', 'GOOD', 'good'],
  ['condition', 'Not working', 'broken'],
  ['currency', 'eur', 'EUR'],
  ['currency', '£', 'GBP'],
  ['purchase_cost', '0', '0.0000'],
  ['purchase_cost', '１４９', '149.0000'],
])('stores the %s %s as %s', async (field, cell, expectedValue) => {
  const { value } = await importCell(field, cell);

  expect(value).toBe(expectedValue);
});

it.each([
  ['status', '--status-map', 'retired'],
  ['condition', '--condition-map', 'poor'],
])('maps an unknown %s with %s', async (field, option, target) => {
  const { value } = await importCell(field, 'Worn out', [option, `worn out=${target}`]);

  expect(value).toBe(target);
});

it.each([
  ['purchase_date', '45352', 'is a number, not a date.'],
  ['purchase_date', '30/02/2024', 'is not a valid date.'],
  ['purchase_cost', 'free', 'is not a valid amount.'],
  ['purchase_cost', '100000000000000', 'has more than 14 integer digits.'],
  ['currency', '$', 'is not a three-letter currency code'],
  ['condition', 'Worn', 'is not a known condition. Pass --condition-map "Worn=CONDITION"'],
  ['location', '#REF!', 'is the error of a spreadsheet formula.'],
  ['name', 'Do\0ck', 'contains a control character.'],
])('refuses the %s %j', async (field, cell, expectedReason) => {
  const { stderr } = await importCell(field, cell);

  expect(stderr).toContain(`column "${field}": ${JSON.stringify(cell)} ${expectedReason}`);
});

it('refuses text over the maximum length', async () => {
  const { stderr } = await importCell('name', 'x'.repeat(256));

  expect(stderr).toContain('is longer than 255 characters.');
});

it('counts an emoji as one character', async () => {
  const { value } = await importCell('name', '📦'.repeat(255));

  expect(value).toBe('📦'.repeat(255));
});
