import { create as createQrCode } from 'qrcode';

import type { CodeType } from '../templates/labelTemplate';
import { encodeCode128 } from './code128';
import { floorToGrid, type Margins, type Size } from './geometry';

export const QR_ERROR_CORRECTION_LEVEL = 'M';

/** Two dots at 203 dpi. Narrower modules do not print reliably. */
export const MIN_MODULE_MM = 0.25;

export const QUIET_ZONE_MODULES: Record<CodeType, number> = { qr: 4, code128: 10 };

/** `moduleCount` is the symbol's width, without quiet zones. */
export type EncodedSymbol =
  | { codeType: 'qr'; moduleCount: number; value: string }
  | { codeType: 'code128'; moduleCount: number; runLengths: number[] };

export function encodeSymbol(codeType: CodeType, value: string): EncodedSymbol {
  if (codeType === 'code128') {
    const runLengths = encodeCode128(value);
    const moduleCount = runLengths.reduce((total, runLength) => total + runLength, 0);
    return { codeType, moduleCount, runLengths };
  }

  // react-native-qrcode-svg uses the same encoder but does not report the size. The size is the
  // same for every mask, and naming one skips the search for the best, which is most of the work.
  const { modules } = createQrCode(value, {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
    maskPattern: 0,
  });
  return { codeType, moduleCount: modules.size, value };
}

export function countModulesWithQuietZones(symbol: EncodedSymbol): number {
  return symbol.moduleCount + 2 * QUIET_ZONE_MODULES[symbol.codeType];
}

/** A quiet zone is blank, so it may extend into a margin. The symbol may not. */
export function getMaxModuleMm(symbol: EncodedSymbol, size: Size, margins: Margins): number {
  const fitModule = (lengthMm: number, marginMm: number) =>
    Math.min(
      lengthMm / countModulesWithQuietZones(symbol),
      (lengthMm - 2 * marginMm) / symbol.moduleCount,
    );

  const moduleMm = Math.min(
    fitModule(size.widthMm, margins.horizontalMm),
    symbol.codeType === 'qr' ? fitModule(size.heightMm, margins.verticalMm) : Infinity,
  );

  return moduleMm < MIN_MODULE_MM ? moduleMm : floorToGrid(moduleMm);
}

/** Returns the shortest label side, in whole millimetres, on which `symbol` prints reliably. */
export function getRequiredLengthMm(symbol: EncodedSymbol, margins: Margins): number {
  const edgeMm = Math.max(
    QUIET_ZONE_MODULES[symbol.codeType] * MIN_MODULE_MM,
    margins.horizontalMm,
    symbol.codeType === 'qr' ? margins.verticalMm : 0,
  );

  return Math.ceil(symbol.moduleCount * MIN_MODULE_MM + 2 * edgeMm);
}
