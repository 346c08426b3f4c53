import { expect, it } from 'vitest';
import { setUpCli } from '../support/cli.js';

const { importCsv } = await setUpCli();

function buildRows(rowCount, getCell) {
  return Array.from({ length: rowCount }, (_, index) => `A-${index},${getCell(index)}`);
}

it('reports all problems at once, each with its row, column and value', async () => {
  const { stderr } = await importCsv(['Tag,Price,Purchased', 'A-1,free,soon', 'A-1,149,']);

  expect(stderr.split('\n')).toEqual([
    'error: Nothing was imported. The file has 3 problems:',
    '  Row 2, column "Price": "free" is not a valid amount.',
    '  Row 2, column "Purchased": "soon" is not a valid date.',
    '  Row 3, column "Tag": "A-1" is also the code in row 2.',
    '',
  ]);
});

it('lists five rows of one cause and counts the rest', async () => {
  const { stderr } = await importCsv(['code,cost', ...buildRows(8, () => 'free')]);

  expect(stderr.match(/is not a valid amount/g)).toHaveLength(5);
  expect(stderr).toContain('…and the same in 3 more rows.');
});

it('lists 50 causes and counts the rest', async () => {
  const { stderr } = await importCsv(['code,status', ...buildRows(60, index => `Stage ${index}`)]);

  expect(stderr).toContain('…and 10 other problems.');
});

it('stops reading at 1,000 problems', async () => {
  const { stderr } = await importCsv(['code,cost', ...buildRows(1500, () => 'free')]);

  expect(stderr).toContain('The file has at least 1,000 problems:');
});

it('shortens a long value', async () => {
  const { stderr } = await importCsv(['code,name', `A-1,${'x'.repeat(300)}`]);

  expect(stderr).toContain(`: "${'x'.repeat(60)}…" is longer`);
});
