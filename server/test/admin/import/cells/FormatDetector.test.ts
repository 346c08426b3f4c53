import { describe, expect, it } from 'vitest';
import { setUpCli } from '../../support/cli.js';

const { importCsv } = await setUpCli();

/** Imports one asset for each cell, and returns the stored values of `field`. */
async function importColumn(field, cells, options = []) {
  const rows = cells.map((cell, index) => `A-${index};${cell}`);
  const { assets, stderr } = await importCsv([`code;${field}`, ...rows], options);
  return { values: assets.map(asset => asset[field]), stderr };
}

describe('date order', () => {
  it('is settled by an earlier row', async () => {
    const { values } = await importColumn('purchase_date', ['31/12/2023', '03/04/2023']);

    expect(values).toEqual(['2023-12-31', '2023-04-03']);
  });

  it('is settled by a later row', async () => {
    const { values } = await importColumn('purchase_date', ['03/04/2023', '', '12/31/2023']);

    expect(values).toEqual(['2023-03-04', null, '2023-12-31']);
  });

  it('is settled for each column separately', async () => {
    const { assets } = await importCsv([
      'code,purchase_date,warranty_end',
      'A-1,03/04/2023,03/04/2026',
      'A-2,31/12/2023,12/31/2026',
    ]);

    expect(assets[0]).toMatchObject({ purchase_date: '2023-04-03', warranty_end: '2026-03-04' });
  });

  it('is not needed when both orders give the same date', async () => {
    const { values } = await importColumn('purchase_date', ['04/04/2023']);

    expect(values).toEqual(['2023-04-04']);
  });

  it('is asked for when no row settles it', async () => {
    const { stderr } = await importColumn('purchase_date', ['03/04/2023']);

    expect(stderr).toContain(
      'Row 2, column "purchase_date": "03/04/2023" is ambiguous. ' +
        'Pass --date-order day-first or --date-order month-first.',
    );
  });

  it('is asked for when a date with hyphens may start with its year', async () => {
    const { stderr } = await importColumn('purchase_date', ['24-03-01']);

    expect(stderr).toContain('Pass --date-order day-first or --date-order year-first.');
  });

  it('is set by --date-order', async () => {
    const { values } = await importColumn(
      'purchase_date',
      ['03/04/2023'],
      ['--date-order', 'day-first'],
    );

    expect(values).toEqual(['2023-04-03']);
  });

  it('must be the same in all rows', async () => {
    const { stderr } = await importColumn('purchase_date', ['31/12/2023', '12/31/2023']);

    expect(stderr).toContain(
      'Row 3, column "purchase_date": "12/31/2023" is not a valid date (day-first).',
    );
  });
});

describe('decimal separator', () => {
  it.each([
    ['151.97', 151.97],
    ['1.234,56', 1234.56],
  ])('is settled by %s itself', async (cell, expectedCost) => {
    const { values } = await importColumn('purchase_cost', [cell]);

    expect(values.map(Number)).toEqual([expectedCost]);
  });

  it('is settled by a later row', async () => {
    const { values } = await importColumn('purchase_cost', ['1,234', '151.97']);

    expect(values.map(Number)).toEqual([1234, 151.97]);
  });

  it('is asked for when no row settles it', async () => {
    const { stderr } = await importColumn('purchase_cost', ['1,234']);

    expect(stderr).toContain(
      'Row 2, column "purchase_cost": "1,234" is ambiguous. ' +
        'Pass --decimal-separator "." or --decimal-separator ",".',
    );
  });

  it('is set by --decimal-separator', async () => {
    const { values } = await importColumn('purchase_cost', ['1,234'], ['--decimal-separator', ',']);

    expect(values.map(Number)).toEqual([1.234]);
  });

  it('must be the same in all rows', async () => {
    const { stderr } = await importColumn('purchase_cost', ['151.97', '149,00']);

    expect(stderr).toContain('"149,00" is not a valid amount (decimal point).');
  });
});
