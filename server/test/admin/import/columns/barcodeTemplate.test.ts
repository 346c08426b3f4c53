import { expect, it } from 'vitest';
import { insertAsset } from '../../../support/records.js';
import { ORG_ID, setUpCli } from '../../support/cli.js';

const { pool, importCsv } = await setUpCli();

const TEMPLATE_OPTION = ['--barcode-template', 'https://old.example/hardware/{ID}'];

it('builds a barcode from any column', async () => {
  const { assets } = await importCsv(['id,code', '671,A-1'], TEMPLATE_OPTION);

  expect(assets[0].barcode_values).toEqual(['https://old.example/hardware/671']);
});

it('builds one barcode for each template', async () => {
  const options = ['--barcode-template', '{ID}/view', '--barcode-template', '{ID}:{code}'];

  const { assets } = await importCsv(['ID,code', '671,A-1'], options);

  expect(assets[0].barcode_values).toEqual(['671/view', '671:A-1']);
});

it('builds no barcode from an empty cell', async () => {
  const { assets } = await importCsv(['ID,code', ',A-1'], TEMPLATE_OPTION);

  expect(assets[0].barcode_values).toEqual([]);
});

it('adds to the stored barcodes when the file has no barcode column', async () => {
  await insertAsset(pool, ORG_ID, { code: 'A-1', barcode_values: ['111'] });

  const { assets } = await importCsv(['ID,code', '671,A-1'], TEMPLATE_OPTION);

  expect(assets[0].barcode_values).toEqual(['111', 'https://old.example/hardware/671']);
});

it('adds a barcode only once over two imports', async () => {
  await importCsv(['ID,code', '671,A-1'], TEMPLATE_OPTION);

  const { assets } = await importCsv(['ID,code', '671,A-1'], TEMPLATE_OPTION);

  expect(assets[0].barcode_values).toEqual(['https://old.example/hardware/671']);
});

it.each([
  ['hardware/{Key}', '--barcode-template names the column "Key", which the file lacks.'],
  ['hardware/ID', '--barcode-template "hardware/ID" must name a column, such as {ID}.'],
])('refuses the template %s', async (template, expectedMessage) => {
  const { stderr } = await importCsv(['ID,code', '671,A-1'], ['--barcode-template', template]);

  expect(stderr).toContain(expectedMessage);
});
