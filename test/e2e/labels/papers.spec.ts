import { expect, test } from '../../../dev/automation/fixtures';
import {
  openBatchPreview,
  selectPaper,
  storeTemplates,
} from '../../../dev/automation/labelActions';
import { featuredAssets } from '../../../dev/sampleData/featuredAssets';
import { STORE_ROOM } from '../../../dev/sampleData/generateAssets';
import { sampleAssets } from '../../../dev/sampleData/organisations';
import { decodePdfValues, decodeSymbols } from './support/decodeSymbols';
import { printPdf } from './support/exportFiles';
import { countBlackPixels, cropPage } from './support/rasterRegions';
import { type PageRaster, rasterisePdf } from './support/rasterisePdf';

const L7160_CELLS = Array.from({ length: 21 }, (_, index) => ({
  xMm: 7.21 + (index % 3) * 66.04,
  yMm: 15.15 + Math.floor(index / 3) * 38.1,
  widthMm: 63.5,
  heightMm: 38.1,
}));

/** The printable area of a Brother DK-11201 label, on its portrait page. */
const DK_11201_PRINTABLE_AREA = { xMm: 1.55, yMm: 3.05, widthMm: 25.9, heightMm: 83.9 };

async function decodeCell(page: PageRaster, cell) {
  const [symbol] = await decodeSymbols(cropPage(page, cell));
  return symbol?.text ?? null;
}

function countBlackPixelsOutside(page: PageRaster, boxes) {
  const insideCounts = boxes.map(box => countBlackPixels(cropPage(page, box)));
  return insideCounts.reduce((remainder, count) => remainder - count, countBlackPixels(page.image));
}

test.describe('2 assets on a 90 × 29 mm roll', () => {
  const { sharedSerialCamera, sharedSerialLens } = featuredAssets;

  test.beforeEach(async ({ app }) => {
    await storeTemplates(app, [
      { name: 'Full size', widthMm: 90, heightMm: 29, codeType: 'code128' },
    ]);
    await app.signIn();
    await app.searchAssets(sharedSerialCamera.serial_number);
    await app.pressButton('Select assets');
    await app.getAssetRows(sharedSerialCamera.code).click();
    await app.getAssetRows(sharedSerialLens.code).click();
    await app.pressButton('Label');
    await app.selectOption('Full size');
    await selectPaper(app, 'Brother DK-11201');
  });

  test('print as exactly 2 portrait pages of that size', async ({ app }) => {
    const pages = await rasterisePdf(await printPdf(app), 300);

    expect(pages.map(page => `${page.widthMm} × ${page.heightMm}`)).toEqual(['29 × 90', '29 × 90']);
  });

  test('decode after their rotation', async ({ app }) => {
    const values = await decodePdfValues(await printPdf(app), 300);

    expect(values).toEqual([sharedSerialCamera.code, sharedSerialLens.code]);
  });

  test('stay inside the printable area', async ({ app }) => {
    const pages = await rasterisePdf(await printPdf(app), 300);

    expect(pages.map(page => countBlackPixelsOutside(page, [DK_11201_PRINTABLE_AREA]))).toEqual([
      0, 0,
    ]);
  });
});

test.describe('60 assets on L7160 from cell 7', () => {
  test.beforeEach(async ({ app }) => {
    await storeTemplates(app, [{ name: 'Full size', widthMm: 63, heightMm: 38 }]);
    await app.signIn();
    await openBatchPreview(app, STORE_ROOM);
    await app.selectOption('Full size');
    await selectPaper(app, 'Avery L7160');
    await app.selectOption('Label 7');
  });

  test('fill 15, 21, 21 and 3 cells, each with its own code', async ({ app }) => {
    const storeRoomAssets = sampleAssets.filter(asset => asset.location === STORE_ROOM.location);

    const pages = await rasterisePdf(await printPdf(app), 300);

    const valuesByPage = await Promise.all(
      pages.map(page => Promise.all(L7160_CELLS.map(cell => decodeCell(page, cell)))),
    );
    const codesByPage = valuesByPage.map(values => values.filter(Boolean));
    expect(valuesByPage[0].findIndex(Boolean)).toBe(6);
    expect(codesByPage.map(codes => codes.length)).toEqual([15, 21, 21, 3]);
    expect(codesByPage.flat().toSorted()).toEqual(storeRoomAssets.map(asset => asset.code));
  });

  test('print nothing outside the cells', async ({ app }) => {
    const pages = await rasterisePdf(await printPdf(app), 300);

    expect(pages.map(page => countBlackPixelsOutside(page, L7160_CELLS))).toEqual([0, 0, 0, 0]);
  });
});
