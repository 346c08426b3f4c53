import { getPaper } from '../../../src/domain/paper/paperCatalogue';
import { fitsPaper, getLabelMargins, shrinkToPaper } from '../../../src/domain/paper/paperFit';

it.each([
  [63, 38, true],
  [64, 38, false],
  [63, 39, false],
])('fitsPaper for %i × %i mm on L7160 returns %s', (widthMm, heightMm, expectedResult) => {
  expect(fitsPaper({ widthMm, heightMm }, getPaper('avery-l7160'))).toBe(expectedResult);
});

it('shrinks only the side that exceeds the cell', () => {
  const size = shrinkToPaper({ widthMm: 70, heightMm: 28 }, getPaper('avery-l7160'));

  expect(size).toEqual({ widthMm: 63, heightMm: 28 });
});

it.each([
  ['brother-dk-11201', 90, 29, { horizontalMm: 3.125, verticalMm: 1.625 }],
  ['brother-dk-11209', 62, 29, { horizontalMm: 1.625, verticalMm: 3.125 }],
  ['brother-dk-11201', 50, 25, { horizontalMm: 1.5, verticalMm: 1.5 }],
  ['avery-l7160', 63, 38, { horizontalMm: 1.5, verticalMm: 1.5 }],
])('keeps content printable on %s at %i × %i mm', (paperId, widthMm, heightMm, expectedMargins) => {
  expect(getLabelMargins({ widthMm, heightMm }, getPaper(paperId))).toEqual(expectedMargins);
});
