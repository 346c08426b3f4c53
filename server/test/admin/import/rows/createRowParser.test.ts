import { describe, expect, it } from 'vitest';
import { setUpCli } from '../../support/cli.js';

const { importCsv } = await setUpCli();

describe('cell count', () => {
  it('refuses a row that an unquoted delimiter made longer than the header', async () => {
    const { stderr } = await importCsv(['code,cost,notes', 'A-1,149,50,']);

    expect(stderr).toContain('Row 2 has 4 cells, but the header has 3.');
  });

  it('refuses a row that ends before a mapped column', async () => {
    const { stderr } = await importCsv(['code,name,cost', 'A-1;Dock;149']);

    expect(stderr).toContain('Row 2 has 1 cell, but the header has 3.');
  });

  it('accepts a row that ends before an ignored column', async () => {
    const { assets } = await importCsv(['code,name,notes', 'A-1,Dock']);

    expect(assets).toMatchObject([{ code: 'A-1', name: 'Dock' }]);
  });
});

describe('barcodes', () => {
  it('collects the values of all barcode columns, each once', async () => {
    const { assets } = await importCsv([
      'code,barcode_values,Code128,Code39',
      'A-1,111|222,222,333',
    ]);

    expect(assets[0].barcode_values).toEqual(['111', '222', '333']);
  });

  it('keeps a "|" in any column other than barcode_values', async () => {
    const { assets } = await importCsv(['code,DataMatrix', 'A-1,LOT|7']);

    expect(assets[0].barcode_values).toEqual(['LOT|7']);
  });

  it('refuses more than 20 barcodes', async () => {
    const barcodes = Array.from({ length: 21 }, (_, index) => `B-${index}`);

    const { stderr } = await importCsv(['code,barcode_values', `A-1,${barcodes.join('|')}`]);

    expect(stderr).toContain('Row 2 has more than 20 barcodes.');
  });
});

describe('currency', () => {
  it('takes the currency from a cost that names it, ahead of --currency', async () => {
    const { assets } = await importCsv(['code,cost', 'A-1,€149'], ['--currency', 'GBP']);

    expect(assets).toMatchObject([{ currency: 'EUR' }]);
  });

  it('prefers the currency column to the sign of the cost', async () => {
    const { assets } = await importCsv(['code,currency,cost', 'A-1,EGP,£149']);

    expect(assets).toMatchObject([{ currency: 'EGP' }]);
  });
});
