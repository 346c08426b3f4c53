import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the library downloads its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const detector = new BarcodeDetector({
  formats: ['qr_code', 'code_128', 'code_39', 'ean_13', 'ean_8', 'upc_a', 'data_matrix'],
});

/** Resolves to the value of the first supported symbol in the frame, or null. */
export async function decodeFrame(
  source: HTMLImageElement | HTMLVideoElement,
): Promise<string | null> {
  if (source instanceof HTMLVideoElement && source.readyState < source.HAVE_CURRENT_DATA) {
    return null;
  }

  const [barcode] = await detector.detect(source);
  return barcode?.rawValue ?? null;
}
