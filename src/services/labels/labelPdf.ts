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

import type { Box } from '../../domain/labels/geometry';
import type { PageLayout } from '../../domain/paper/pageLayout';

const POINTS_PER_MM = 72 / 25.4;
const CUT_LINE_WIDTH_POINTS = 0.25;
const CUT_LINE_GREY_LEVEL = 0.7;

interface LabelPdfOptions {
  title: string;
  pageLayout: PageLayout;
  /** One base64-encoded JPEG per asset. */
  images: string[];
  /** The number of consecutive placements that each image fills. */
  copyCount: number;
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

/** Resolves to the base64-encoded PDF. Each image is embedded once, whatever `copyCount` is. */
export async function createLabelPdf(options: LabelPdfOptions): Promise<string> {
  const { title, pageLayout, images, copyCount } = options;
  const { pageSize, pageCount, placements } = pageLayout;

  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Tagbeam');

  const viewerPreferences = pdf.catalog.getOrCreateViewerPreferences();
  viewerPreferences.setPrintScaling(PrintScaling.None);
  viewerPreferences.setDuplex(Duplex.Simplex);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.addPage([pageSize.widthMm * POINTS_PER_MM, pageSize.heightMm * POINTS_PER_MM]);
  }

  for (const [imageIndex, jpeg] of images.entries()) {
    const image = await pdf.embedJpg(jpeg);
    const firstIndex = imageIndex * copyCount;

    for (const placement of placements.slice(firstIndex, firstIndex + copyCount)) {
      drawLabel(pdf.getPage(placement.pageIndex), image, placement, pageLayout);
    }
  }

  return pdf.saveAsBase64();
}
