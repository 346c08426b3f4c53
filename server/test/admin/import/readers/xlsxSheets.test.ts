import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { setUpCli } from '../../support/cli.js';

const { importFile } = await setUpCli();

const MEGABYTE = 1024 * 1024;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function importWorkbook(rowsBySheetName, options = []) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return importFile('assets.xlsx', await writeExcelFile(sheets).toBuffer(), options);
}

function importColumn(header, cells) {
  const rows = cells.map((cell, index) => [`A-${index}`, cell]);
  return importWorkbook({ Assets: [['code', header], ...rows] });
}

describe('cells', () => {
  it('reads a date cell without asking for its order', async () => {
    const { assets } = await importColumn('purchase_date', [new Date('2023-04-03')]);

    expect(assets).toMatchObject([{ purchase_date: '2023-04-03' }]);
  });

  it('reads a number cell as it is, whatever the text cells of its column use', async () => {
    const { assets } = await importColumn('cost', ['149,50', 1.234]);

    expect(assets.map(asset => Number(asset.purchase_cost))).toEqual([149.5, 1.234]);
  });

  it('keeps all digits of a barcode in a number cell', async () => {
    const { assets } = await importColumn('barcode', [4006381333931]);

    expect(assets).toMatchObject([{ barcode_values: ['4006381333931'] }]);
  });

  it('reports a serial number that is too long for a number cell', async () => {
    const { stderr } = await importColumn('serial', [8.93901e18]);

    expect(stderr).toContain('Row 2, column "serial": "8.93901E+18" was damaged by a spreadsheet');
  });

  it.each([
    ['00000', '00042'],
    ['"IT-"0000', 'IT-0042'],
  ])('reads the number 42 in the format %s as the code %s', async (format, expectedCode) => {
    const { assets } = await importWorkbook({ Assets: [['code'], [{ value: 42, format }]] });

    expect(assets).toMatchObject([{ code: expectedCode }]);
  });

  it('reports a formula error instead of reading it as an empty cell', async () => {
    // The library cannot write an error cell, so one replaces a number cell in the sheet's XML.
    const entries = unzipSync(
      await writeExcelFile([
        ['code', 'location'],
        ['A-1', 0],
      ]).toBuffer(),
    );
    const sheetXml = strFromU8(entries[SHEET_PATH]).replace(
      /<c r="B2".*?<\/c>/,
      '<c r="B2" t="e"><v>#N/A</v></c>',
    );

    const { stderr } = await importFile(
      'assets.xlsx',
      zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) }),
    );

    expect(stderr).toContain(
      'Row 2, column "location": "#N/A" is the error of a spreadsheet formula.',
    );
  });

  it('counts empty rows in row numbers', async () => {
    const { stderr } = await importWorkbook({
      Assets: [[], ['code', 'cost'], [], ['A-1', 'free']],
    });

    expect(stderr).toContain('Row 4, column "cost"');
  });
});

describe('sheets', () => {
  const TWO_SITES = { London: [['code'], ['L-1']], Leeds: [['code'], ['S-1']] };

  it('reads the only sheet that has a code column', async () => {
    const { assets } = await importWorkbook({
      Staff: [['Name', 'Department', 'Location']],
      Assets: [['code'], ['A-1']],
    });

    expect(assets).toMatchObject([{ code: 'A-1' }]);
  });

  it('asks for --sheet when several have one', async () => {
    const { stderr } = await importWorkbook(TWO_SITES);

    expect(stderr).toContain('in sheet "London" and sheet "Leeds". Choose one with --sheet.');
  });

  it('reads the sheet named by --sheet', async () => {
    const { assets } = await importWorkbook(TWO_SITES, ['--sheet', 'leeds']);

    expect(assets).toMatchObject([{ code: 'S-1' }]);
  });

  it('lists the sheets when --sheet names none of them', async () => {
    const { stderr } = await importWorkbook(TWO_SITES, ['--sheet', 'York']);

    expect(stderr).toContain('no sheet "York". It has "London", "Leeds".');
  });
});

describe('refused files', () => {
  it('refuses a file that is not a workbook', async () => {
    const { stderr } = await importFile('assets.xlsx', 'code\nA-1');

    expect(stderr).toContain('The file is not a readable workbook');
  });

  it('refuses a workbook over 10 MB', async () => {
    const { stderr } = await importFile('assets.xlsx', Buffer.alloc(10 * MEGABYTE + 1));

    expect(stderr).toContain('larger than 10 MB. Save it as CSV');
  });

  it('refuses a workbook that is over 50 MB when uncompressed', async () => {
    const archive = zipSync({ [SHEET_PATH]: Buffer.alloc(50 * MEGABYTE + 1) }, { level: 1 });

    const { stderr } = await importFile('assets.xlsx', archive);

    expect(stderr).toContain('larger than 50 MB when uncompressed');
  });
});
