// Metro defers named imports until their first use, which keeps the library out of start-up.
import {
  degrees,
  Duplex,
  grayscale,
  PDFDocument,
  type PDFImage,
  type PDFPage,
  PrintScaling,
} from '@cantoo/pdf-lib';
import { fromByteArray } from 'base64-js';

import type { Box } from '../../domain/labels/geometry';
import type { PageLayout } from '../../domain/paper/pageLayout';

const POINTS_PER_MM = 72 / 25.4;
const CUT_LINE_WIDTH_POINTS = 0.25;
const CUT_LINE_GREY_LEVEL = 0.7;

interface LabelPdf {
  /** Fills the next `copyCount` placements. The image is embedded once. */
  addLabel: (base64Jpeg: string, copyCount: number) => Promise<void>;
  encodeAsBase64: () => Promise<string>;
}

/** PDF coordinates are in points, from the bottom left corner of the page. */
function convertToPdfRectangle(box: Box, page: PDFPage) {
  return {
    x: box.xMm * POINTS_PER_MM,
    y: page.getHeight() - (box.yMm + box.heightMm) * POINTS_PER_MM,
    width: box.widthMm * POINTS_PER_MM,
    height: box.heightMm * POINTS_PER_MM,
  };
}

function drawLabel(page: PDFPage, image: PDFImage, box: Box, pageLayout: PageLayout): void {
  const rectangle = convertToPdfRectangle(box, page);
  const { x, y, width, height } = rectangle;

  // An image turns about its bottom left corner, which a clockwise turn moves to the top left.
  const rotatedRectangle = { x, y: y + height, width: height, height: width, rotate: degrees(-90) };
  page.drawImage(image, pageLayout.isRotated ? rotatedRectangle : rectangle);

  if (pageLayout.hasCutLines) {
    page.drawRectangle({
      ...rectangle,
      borderWidth: CUT_LINE_WIDTH_POINTS,
      borderColor: grayscale(CUT_LINE_GREY_LEVEL),
    });
  }
}

/** Creates a PDF with the blank pages of `pageLayout`. */
export async function createLabelPdf(title: string, pageLayout: PageLayout): Promise<LabelPdf> {
  const { pageSize, pageCount } = pageLayout;
  const freePlacements = [...pageLayout.placements];

  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Tagbeam');

  const viewerPreferences = pdf.catalog.getOrCreateViewerPreferences();
  viewerPreferences.setPrintScaling(PrintScaling.None);
  viewerPreferences.setDuplex(Duplex.Simplex);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.addPage([pageSize.widthMm * POINTS_PER_MM, pageSize.heightMm * POINTS_PER_MM]);
  }

  return {
    async addLabel(base64Jpeg, copyCount) {
      const image = await pdf.embedJpg(base64Jpeg);

      for (const placement of freePlacements.splice(0, copyCount)) {
        drawLabel(pdf.getPage(placement.pageIndex), image, placement, pageLayout);
      }
    },

    // `saveAsBase64` appends one character at a time, which is too slow for tens of megabytes.
    encodeAsBase64: async () => fromByteArray(await pdf.save()),
  };
}
