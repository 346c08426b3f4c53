import { describe, expect, it } from 'vitest';
import { getCodes } from '../../../support/apiClient.js';
import { buildNumberedAssets } from '../../../support/records.js';
import { setUpTestApi } from '../../../support/testApi.js';

const api = await setUpTestApi();

/** Looks `value` up in a new organisation that has `assets`, and returns the resulting codes. */
async function lookUpCodes(value, assets) {
  const { client, insertAssets } = await api.createTenant();
  await insertAssets(...assets);

  const { body } = await client.get('/assets/lookup').query({ value }).expect(200);
  return { items: getCodes(body.items), suggestions: getCodes(body.suggestions) };
}

describe('exact matches', () => {
  it.each([
    ['IT-00042\r\n', { code: 'IT-00042' }],
    ['\x02 IT-00042\0', { code: 'IT-00042' }],
    ['HQ/LT/011', { code: 'HQ/LT/011' }],
    ['A+B/50%#1', { code: 'A+B/50%#1' }],
    ['{"a",NULL}\\', { code: '{"a",NULL}\\' }],
    ['0012345678905', { code: 'A-1', barcode_values: ['012345678905'] }],
    ['012345678905', { code: 'A-1', barcode_values: ['0012345678905'] }],
    ['012345678905', { code: 'A-1', barcode_values: ['012345678905', '0012345678905'] }],
    ['A0002', { code: 'A0002', barcode_values: ['A0002', 'A0002'] }],
  ])('%j matches %j once', async (value, asset) => {
    expect(await lookUpCodes(value, [asset])).toEqual({ items: [asset.code], suggestions: [] });
  });

  it('distinguishes codes by their leading zeros', async () => {
    const result = await lookUpCodes('012345', [{ code: '012345' }, { code: '12345' }]);

    expect(result).toEqual({ items: ['012345'], suggestions: [] });
  });

  it('returns every asset that shares a serial, ordered by name', async () => {
    const { items } = await lookUpCodes('SN-0042', [
      { code: 'A-1', name: 'Monitor', serial_number: 'SN-0042' },
      { code: 'A-2', name: 'Dock', serial_number: 'SN-0042' },
    ]);

    expect(items).toEqual(['A-2', 'A-1']);
  });

  it('prefers a code to a barcode and a serial', async () => {
    const { items } = await lookUpCodes('X-1', [
      { code: 'A-1', serial_number: 'X-1' },
      { code: 'A-2', barcode_values: ['X-1'] },
      { code: 'X-1' },
    ]);

    expect(items).toEqual(['X-1']);
  });

  it('prefers a barcode to a serial', async () => {
    const { items } = await lookUpCodes('X-1', [
      { code: 'A-1', serial_number: 'X-1' },
      { code: 'A-2', barcode_values: ['X-1'] },
    ]);

    expect(items).toEqual(['A-2']);
  });

  it('prefers a URL that is stored as a barcode to the code at its end', async () => {
    const url = 'https://old.example/hardware/671';

    const { items } = await lookUpCodes(url, [
      { code: 'A-1', barcode_values: [url] },
      { code: '671' },
    ]);

    expect(items).toEqual(['A-1']);
  });

  it.each([{ serial_number: 'N/A' }, { barcode_values: ['N/A'] }])(
    'returns 50 of 51 assets with %j',
    async columns => {
      const { items } = await lookUpCodes('N/A', buildNumberedAssets(51, columns));

      expect(items).toHaveLength(50);
    },
  );
});

describe('suggestions', () => {
  it.each([
    ['012345', { code: '12345' }],
    ['42', { code: '00042' }],
    ['05012345678900', { code: 'A-1', barcode_values: ['5012345678900'] }],
    ['inv38260', { code: 'INV38260' }],
    ['inv38260', { code: 'A-1', barcode_values: ['INV38260'] }],
    ['inv38260', { code: 'INV38260', serial_number: 'INV38260' }],
    ['SC02TEST0001', { code: 'A-1', serial_number: 'C02TEST0001' }],
    ['\x1d010950600013435210LOT7\x1d21SN-0042', { code: 'A-1', serial_number: 'SN-0042' }],
    ['https://old.example/ht/IT-00042', { code: 'IT-00042' }],
  ])('%j only suggests %j', async (value, asset) => {
    expect(await lookUpCodes(value, [asset])).toEqual({ items: [], suggestions: [asset.code] });
  });

  it.each([
    ["another system's row id", 'https://old.example/components/12'],
    ['a prefix of the code', '1'],
    ['only whitespace', ' \r\n'],
    ['binary data', '1\x002'],
    ['the largest QR code', '7'.repeat(7089)],
  ])('finds nothing for %s', async (_description, value) => {
    expect(await lookUpCodes(value, [{ code: '12' }])).toEqual({ items: [], suggestions: [] });
  });

  it('never requests a scanned URL', async () => {
    await lookUpCodes(`${api.url}/ht/IT-00042`, [{ code: 'IT-00042' }]);

    const requestedPaths = api.logLines.map(line => JSON.parse(line).req?.url);
    expect(requestedPaths).not.toContain('/ht/IT-00042');
  });
});
