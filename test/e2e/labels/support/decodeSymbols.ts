import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { type PageRaster, rasterisePdf } from './rasterisePdf';

// Without this override, zxing-wasm downloads its binary from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Decodes a page raster or the content of a PNG file. */
export function decodeSymbols(image: PageRaster['image'] | Buffer) {
  return readBarcodes(image, { formats: ['QRCode', 'Code128'] });
}

export async function decodePdfValues(pdf: Buffer, dpi: number): Promise<string[]> {
  const pages = await rasterisePdf(pdf, dpi);
  const symbolsByPage = await Promise.all(pages.map(page => decodeSymbols(page.image)));

  return symbolsByPage.flat().map(symbol => symbol.text);
}
