import { expect, it } from 'vitest';
import { setUpCli } from '../support/cli.js';

const { importCsv } = await setUpCli();

it('lists the mapped columns with their detected formats', async () => {
  const { stdout } = await importCsv(['Asset Tag,Purchased', 'A-1,31/12/2023']);

  expect(stdout).toMatch(/Asset Tag\W+code\W+Purchased\W+purchase_date \(day-first\)/);
});

it('lists unknown, repeated and unnamed columns as ignored', async () => {
  const { stdout } = await importCsv(['code,Notes,name,name,', 'A-1,,Dock,Hub,']);

  expect(stdout).toContain('Ignored columns: "Notes", another "name", 1 with no header.');
});

it('counts each fallback', async () => {
  const { stdout } = await importCsv(
    ['code,name,cost', 'A-1,Dock,149', 'A-2,,'],
    ['--currency', 'GBP'],
  );

  expect(stdout).toContain(
    [
      'No name for 1 asset: used the model or the code.',
      'No category for 2 assets: used "Uncategorised".',
      'No status for 2 assets: used in_use if assigned, otherwise in_storage.',
      'No currency for 1 asset: used --currency.',
    ].join('\n'),
  );
});

it('counts the created, updated, unchanged and absent assets', async () => {
  await importCsv(['code,name', 'A-1,Dock', 'A-2,Desk', 'A-3,Lamp']);

  const { stdout } = await importCsv(['code,name', 'A-1,Dock', 'A-2,Table', 'A-4,Fan', 'A-5,Bin']);

  expect(stdout).toContain(
    'Imported 4 assets into acme: 2 created, 1 updated, 1 unchanged, 1 absent.',
  );
});

it('says that --prune deleted the absent assets', async () => {
  await importCsv(['code', 'A-1', 'A-2']);

  const { stdout } = await importCsv(['code', 'A-1'], ['--prune']);

  expect(stdout).toContain('1 absent and deleted.');
});
