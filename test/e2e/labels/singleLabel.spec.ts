import { expect, test } from '../../../dev/automation/fixtures';
import { openLabelPreview } from '../../../dev/automation/labelActions';
import { featuredAssets } from '../../../dev/sampleData/featuredAssets';
import { decodePdfValues, decodeSymbols } from './support/decodeSymbols';
import { printPdf, sharePng } from './support/exportFiles';

const { code } = featuredAssets.laptop;

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await openLabelPreview(app, code);
});

test('the shared PNG decodes to the asset code', async ({ app }) => {
  const png = await sharePng(app);

  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect(await decodeSymbols(png)).toMatchObject([{ text: code }]);
});

test('the printed PDF decodes to the asset code', async ({ app }) => {
  const pdf = await printPdf(app);

  expect(await decodePdfValues(pdf, 300)).toEqual([code]);
});

test('each printed copy decodes to the asset code', async ({ app }) => {
  await app.pressButton('Increase copies');

  const pdf = await printPdf(app);

  expect(await decodePdfValues(pdf, 300)).toEqual([code, code]);
});

test('the shared PNG is the same in the dark theme', async ({ app, page }) => {
  const lightPng = await sharePng(app);
  await page.emulateMedia({ colorScheme: 'dark' });

  const darkPng = await sharePng(app);

  expect(darkPng.equals(lightPng)).toBe(true);
});
