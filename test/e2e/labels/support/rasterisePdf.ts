import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';

const MM_PER_INCH = 25.4;
const POINTS_PER_INCH = 72;

export interface PageRaster {
  widthMm: number;
  heightMm: number;
  /** RGBA pixels that are either black or white, as a thermal printer's dots are. */
  image: { width: number; height: number; data: Uint8ClampedArray };
}

async function rasterisePage(page: PDFiumPage, dpi: number): Promise<PageRaster> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const widthInches = originalWidth / POINTS_PER_INCH;
  const heightInches = originalHeight / POINTS_PER_INCH;

  const { width, height, data } = await page.render({
    render: 'bitmap',
    width: Math.round(widthInches * dpi),
    height: Math.round(heightInches * dpi),
  });
  const oneBitData = new Uint8ClampedArray(data).map(channel => (channel < 128 ? 0 : 255));

  return {
    widthMm: Number((widthInches * MM_PER_INCH).toFixed(2)),
    heightMm: Number((heightInches * MM_PER_INCH).toFixed(2)),
    image: { width, height, data: oneBitData },
  };
}

export async function rasterisePdf(pdf: Buffer, dpi: number): Promise<PageRaster[]> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);

  try {
    return await Promise.all([...document.pages()].map(page => rasterisePage(page, dpi)));
  } finally {
    document.destroy();
    library.destroy();
  }
}
