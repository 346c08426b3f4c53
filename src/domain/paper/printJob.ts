import type { Margins, Point } from '../labels/geometry';
import type { LabelContent } from '../labels/labelContent';
import { canEncode } from '../labels/scannability';
import type { LabelDesign } from '../templates/labelTemplate';
import { createPageLayout, type PageLayout } from './pageLayout';
import type { Paper } from './paper';
import { fitsPaper } from './paperFit';

export const MAX_LABEL_COUNT = 500;

interface PrintOptions {
  design: LabelDesign;
  paper: Paper;
  margins: Margins;
  copyCount: number;
  startIndex: number;
  sheetOffset: Point;
}

export interface PrintJob extends PrintOptions {
  /** One per asset whose code the design can encode. */
  printableContents: LabelContent[];
  skippedAssetCount: number;
  /** Includes copies. */
  labelCount: number;
  /** Null when the design is larger than the paper's cells. */
  pageLayout: PageLayout | null;
}

export function createPrintJob(contents: LabelContent[], options: PrintOptions): PrintJob {
  const { design, paper, copyCount, startIndex, sheetOffset } = options;
  const printableContents = contents.filter(({ code }) => canEncode(design.codeType, code));
  const labelCount = printableContents.length * copyCount;

  return {
    ...options,
    printableContents,
    skippedAssetCount: contents.length - printableContents.length,
    labelCount,
    pageLayout: fitsPaper(design, paper)
      ? createPageLayout({ paper, labelSize: design, labelCount, startIndex, sheetOffset })
      : null,
  };
}
