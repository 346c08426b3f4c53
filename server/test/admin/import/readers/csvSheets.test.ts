import { describe, expect, it } from 'vitest';
import { setUpCli } from '../../support/cli.js';

const { importCsv, importFile } = await setUpCli();

it.each([
  ['commas', 'code,name\nA-1,Dock\nA-2,Desk\n'],
  ['semicolons', 'code;name\nA-1;Dock\nA-2;Desk\n'],
  ['tabs', 'code\tname\nA-1\tDock\nA-2\tDesk\n'],
  ['a sep= line', 'sep=;\ncode;name\nA-1;Dock\nA-2;Desk\n'],
  ['every cell quoted', '"code";"name"\n"A-1";"Dock"\n"A-2";"Desk"\n'],
  ['spaces around cells', 'code, name \n A-1, "Dock" \nA-2 , Desk\n'],
  ['mixed line endings', 'code,name\r\nA-1,Dock\rA-2,Desk\n'],
  ['trailing delimiters', 'code,name,\nA-1,Dock,\nA-2,Desk,\n'],
])('reads a file with %s', async (_description, content) => {
  const { assets } = await importFile('assets.csv', content);

  expect(assets).toMatchObject([
    { code: 'A-1', name: 'Dock' },
    { code: 'A-2', name: 'Desk' },
  ]);
});

it('reads a file with a BOM, semicolons and a decimal comma', async () => {
  const { assets } = await importCsv(['\uFEFFcode;name;cost', 'A-1;Dock;149,00']);

  expect(assets).toMatchObject([{ code: 'A-1', name: 'Dock', purchase_cost: '149.0000' }]);
});

it('finds the delimiter when code is the only named column', async () => {
  const { assets } = await importCsv(['code;', 'A-1;']);

  expect(assets).toMatchObject([{ code: 'A-1' }]);
});

it('keeps the delimiters, quotes and line breaks inside a quoted cell', async () => {
  const { assets } = await importCsv(['code,name', 'A-1,"Monitor, 27""', 'with arm; black"']);

  expect(assets).toMatchObject([{ name: 'Monitor, 27"\nwith arm; black' }]);
});

it.each([
  ['an unquoted quote', 'A-2,Monitor 27"', 'Row 3 has a stray quote.'],
  ['an unclosed quote', 'A-2,"Monitor', 'Row 3 has a quote that is never closed.'],
  ['more than 128 KB', `A-2,${'x'.repeat(129 * 1024)}`, 'Row 3 is larger than 128 KB'],
])('refuses a row with %s', async (_description, row, expectedMessage) => {
  const { stderr } = await importCsv(['code,name', 'A-1,Dock', row, 'A-3,Desk']);

  expect(stderr).toContain(expectedMessage);
});

describe('encoding', () => {
  const WINDOWS_1252_FILE = Buffer.from('code,name\nA-1,Caf\xE9 \x80', 'latin1');
  const UTF_16_FILE = Buffer.from('\uFEFFcode\tname\nA-1\tCafé €', 'utf16le');

  it.each([
    ['windows-1252', WINDOWS_1252_FILE],
    ['utf-16le', UTF_16_FILE],
  ])('asks for --encoding when the file is %s', async (encoding, content) => {
    const { stderr } = await importFile('assets.csv', content);

    expect(stderr).toContain(`--encoding ${encoding}`);
  });

  it.each([
    ['windows-1252', WINDOWS_1252_FILE],
    ['utf-16le', UTF_16_FILE],
  ])('decodes with --encoding %s', async (encoding, content) => {
    const { assets } = await importFile('assets.csv', content, ['--encoding', encoding]);

    expect(assets).toMatchObject([{ name: 'Café €' }]);
  });

  it('asks for --encoding when the first invalid byte is far below the header', async () => {
    const rows = Array.from({ length: 2000 }, (_, index) => `A-${index},${'x'.repeat(200)}`);
    const content = Buffer.from(['code,name', ...rows, 'B-1,Caf\xE9s'].join('\n'), 'latin1');

    const { stderr } = await importFile('assets.csv', content);

    expect(stderr).toContain('The file is not utf-8 text.');
  });
});
