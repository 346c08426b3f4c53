import { expect, it } from 'vitest';
import { setUpCli } from '../../support/cli.js';

const { importCsv } = await setUpCli();

it('matches headers in any case, spacing and punctuation', async () => {
  const { assets } = await importCsv(['ASSET NO.,item-name,s/n', 'A-1,Dock,SN-1']);

  expect(assets).toMatchObject([{ code: 'A-1', name: 'Dock', serial_number: 'SN-1' }]);
});

it('prefers the more specific of two headers, in any column order', async () => {
  const { assets } = await importCsv(['code,Value,Purchase Cost', 'A-1,20,149']);

  expect(assets).toMatchObject([{ purchase_cost: '149.0000' }]);
});

it('reads the first of two columns with one header', async () => {
  const { assets } = await importCsv(['code,Location,Location', 'A-1,London,Leeds']);

  expect(assets).toMatchObject([{ location: 'London' }]);
});

it('asks for --map, and lists the headers, when no column is a code', async () => {
  const { stderr } = await importCsv(['Register', 'ID;Name', '671;Dock']);

  expect(stderr).toBe(
    'error: No column holds the asset code. Name it with --map "HEADER=code". Row 2 has "ID", "Name".\n',
  );
});

it('reads the columns named by --map', async () => {
  const { assets } = await importCsv(
    ['Код;Имя', 'A-1;Ноутбук'],
    ['--map', 'код=code', '--map', 'Имя=name'],
  );

  expect(assets).toMatchObject([{ code: 'A-1', name: 'Ноутбук' }]);
});

it('prefers a column named by --map to a recognised header', async () => {
  const { assets } = await importCsv(['Code,Sticker', 'GL-4000,A-1'], ['--map', 'Sticker=code']);

  expect(assets).toMatchObject([{ code: 'A-1' }]);
});

it('ignores a column that --map sets to ignore', async () => {
  const { assets } = await importCsv(['code,Value', 'A-1,20'], ['--map', 'Value=ignore']);

  expect(assets).toMatchObject([{ purchase_cost: null }]);
});

it('refuses a --map header that the file lacks', async () => {
  const { stderr } = await importCsv(['code,Site', 'A-1,Leeds'], ['--map', 'Sight=location']);

  expect(stderr).toContain('--map names the column "Sight", which the file lacks.');
});
