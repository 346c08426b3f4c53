import { countCells, getCellBox } from '../../../src/domain/paper/cellGrid';
import { getPaper, SIZE_PRESETS } from '../../../src/domain/paper/paperCatalogue';
import { SHEETS } from '../../../src/domain/paper/sheets';
import { designSchema } from '../../../src/domain/templates/templateSchema';
import { buildDesign } from '../../support/labels/builders';

it.each([null, 'unknown-paper'])('uses the label printer for paperId %j', paperId => {
  expect(getPaper(paperId).kind).toBe('labelPrinter');
});

it('rounds a preset down to whole millimetres', () => {
  expect(SIZE_PRESETS).toContainEqual({ name: 'Dymo 99012', widthMm: 88, heightMm: 35 });
});

it.each(SIZE_PRESETS)('offers $name at a valid template size', ({ widthMm, heightMm }) => {
  expect(designSchema.validate(buildDesign({ widthMm, heightMm })).error).toBeUndefined();
});

it.each(SHEETS)('centres the cells of $name on the page', sheet => {
  const lastCell = getCellBox(sheet, countCells(sheet) - 1);

  const rightMarginMm = sheet.pageSize.widthMm - lastCell.xMm - lastCell.widthMm;
  const bottomMarginMm = sheet.pageSize.heightMm - lastCell.yMm - lastCell.heightMm;

  expect(rightMarginMm).toBeCloseTo(sheet.origin.xMm, 0);
  expect(bottomMarginMm).toBeCloseTo(sheet.origin.yMm, 0);
});
