import { expect, it } from 'vitest';
import { setUpCli } from '../../support/cli.js';

const { runAdmin, importCsv, importFile } = await setUpCli();

it.each([
  ['a title and an empty row', ['Asset register', '']],
  ['details that resemble a header', ['Location,London', 'Code,HQ']],
  ['a row of group names', ['Identity,,Purchase']],
])('finds the header below %s', async (_description, titleRows) => {
  const { assets } = await importCsv([...titleRows, 'code,name,cost', 'A-1,Dock,149']);

  expect(assets).toMatchObject([{ code: 'A-1', name: 'Dock' }]);
});

it('skips empty rows', async () => {
  const { assets } = await importCsv(['code,name', '', 'A-1,Dock', '  ', ',', 'A-2,Desk', '']);

  expect(assets).toMatchObject([{ code: 'A-1' }, { code: 'A-2' }]);
});

it('numbers rows as a spreadsheet does', async () => {
  const { stderr } = await importCsv(['Title', '', 'code,name', 'A-1,"Two\nlines"', '', ',Desk']);

  expect(stderr).toContain('Row 6, column "code"');
});

it.each([
  ['a no-break space', 'Meeting\u00A0room', 'Meeting room'],
  ['a decomposed accent', 'Cafe\u0301', 'Caf\u00E9'],
  ['a Windows line break', '"Two\r\nlines"', 'Two\nlines'],
  ['an escaped formula', "'-80 freezer", '-80 freezer'],
])('normalises a cell with %s', async (_description, cell, expectedName) => {
  const { assets } = await importCsv(['code,name', `A-1,${cell}`]);

  expect(assets).toMatchObject([{ name: expectedName }]);
});

it('refuses an empty file', async () => {
  const { stderr } = await importCsv([]);

  expect(stderr).toBe('error: The file has no header: its first 50 rows are empty.\n');
});

it('refuses a path with no file', async () => {
  const { stderr } = await runAdmin(['asset', 'import', 'missing.csv', '--org', 'acme']);

  expect(stderr).toMatch(/^error: There is no file at .*missing\.csv\.\n$/);
});

it('refuses another spreadsheet format', async () => {
  const { stderr } = await importFile('assets.xls', '');

  expect(stderr).toBe('error: .xls files are not supported. Save the file as .xlsx or CSV.\n');
});
