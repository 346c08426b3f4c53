import { createPageLayout } from '../../../src/domain/paper/pageLayout';
import { getPaper } from '../../../src/domain/paper/paperCatalogue';

function layOutPages(paperId, overrides = {}) {
  return createPageLayout({
    paper: getPaper(paperId),
    labelSize: { widthMm: 50, heightMm: 25 },
    labelCount: 1,
    startIndex: 0,
    sheetOffset: { xMm: 0, yMm: 0 },
    ...overrides,
  });
}

function countLabelsByPage({ pageCount, placements }) {
  return Array.from(
    { length: pageCount },
    (_, index) => placements.filter(({ pageIndex }) => pageIndex === index).length,
  );
}

describe('label printer', () => {
  it('has one page of the label size per label', () => {
    const layout = layOutPages('label-printer', { labelCount: 3 });

    expect(layout).toMatchObject({
      pageCount: 3,
      pageSize: { widthMm: 50, heightMm: 25 },
      isLandscape: true,
    });
  });

  it('ignores the sheet offset', () => {
    const layout = layOutPages('label-printer', { sheetOffset: { xMm: 2, yMm: 2 } });

    expect(layout.placements[0]).toMatchObject({ xMm: 0, yMm: 0 });
  });
});

describe('roll', () => {
  it('centres a smaller label without scaling it', () => {
    const layout = layOutPages('brother-dk-11209');

    expect(layout.placements).toEqual([
      { pageIndex: 0, xMm: 6, yMm: 2, widthMm: 50, heightMm: 25 },
    ]);
  });

  it('rotates the page and the label when the roll feeds short edge first', () => {
    const layout = layOutPages('brother-dk-11201');

    expect(layout).toMatchObject({
      pageSize: { widthMm: 29, heightMm: 90 },
      isLandscape: false,
      placements: [{ xMm: 2, yMm: 20, widthMm: 25, heightMm: 50 }],
    });
  });
});

describe('sheet', () => {
  it('puts 60 labels from cell 7 of L7160 on pages of 15, 21, 21 and 3', () => {
    const layout = layOutPages('avery-l7160', { labelCount: 60, startIndex: 6 });

    expect(countLabelsByPage(layout)).toEqual([15, 21, 21, 3]);
  });

  it('adds no page when the labels fill the last one exactly', () => {
    const layout = layOutPages('avery-l7160', { labelCount: 42 });

    expect(countLabelsByPage(layout)).toEqual([21, 21]);
  });

  it('centres a label in the cell of column 2 and row 2', () => {
    const [placement] = layOutPages('avery-l7160', { startIndex: 4 }).placements;

    expect(placement.xMm).toBeCloseTo(7.21 + 66.04 + (63.5 - 50) / 2);
    expect(placement.yMm).toBeCloseTo(15.15 + 38.1 + (38.1 - 25) / 2);
  });

  it('moves a label by the sheet offset', () => {
    const [original] = layOutPages('avery-l7160').placements;

    const [moved] = layOutPages('avery-l7160', { sheetOffset: { xMm: 1.5, yMm: -2 } }).placements;

    expect(moved).toMatchObject({ xMm: original.xMm + 1.5, yMm: original.yMm - 2 });
  });

  it('rejects a label larger than the cell', () => {
    expect(() => layOutPages('avery-l7651')).toThrow(
      'labelSize 50 × 25 mm exceeds the cells of avery-l7651',
    );
  });

  it('rejects a startIndex past the last cell', () => {
    expect(() => layOutPages('avery-l7160', { startIndex: 21 })).toThrow(
      'startIndex 21 is outside the 21 cells of a page',
    );
  });
});

describe('plain paper', () => {
  it.each([
    ['plain-a4', { widthMm: 50, heightMm: 25 }, 30],
    ['plain-letter', { widthMm: 50, heightMm: 25 }, 27],
    ['plain-a4', { widthMm: 150, heightMm: 150 }, 1],
  ])('%s holds labels of %j %i to a page', (paperId, labelSize, expectedCount) => {
    const layout = layOutPages(paperId, { labelSize, labelCount: expectedCount + 1 });

    expect(countLabelsByPage(layout)).toEqual([expectedCount, 1]);
  });
});
