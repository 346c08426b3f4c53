import type { CodeType, LabelDesign } from '../templates/labelTemplate';
import type { Margins } from './geometry';
import { encodeSymbol, getMaxModuleMm, getRequiredLengthMm, MIN_MODULE_MM } from './symbols';

export const MAX_CODE128_LENGTH = 40;

const PRINTABLE_ASCII_PATTERN = /^[\x20-\x7e]+$/;

type RefusalReason = 'tooLong' | 'unsupportedCharacter';

/** Lists the codes that will not scan. A code that it does not list scans. */
export interface ScannabilityReport {
  /** Codes that the code type cannot encode. They have no label. */
  refusedCodes: Record<RefusalReason, string[]>;
  /** Codes whose modules are too narrow to print reliably. They still have a label. */
  denseCodes: string[];
  /** The length at which every dense code scans: the width for Code 128, both sides for QR. */
  requiredLengthMm: number;
}

export function getRefusalReason(codeType: CodeType, code: string): RefusalReason | null {
  if (codeType === 'qr') {
    return null;
  }
  // bwip-js accepts other characters, but scanners decode them to a different value.
  if (!PRINTABLE_ASCII_PATTERN.test(code)) {
    return 'unsupportedCharacter';
  }
  return code.length > MAX_CODE128_LENGTH ? 'tooLong' : null;
}

export function canEncode(codeType: CodeType, code: string): boolean {
  return getRefusalReason(codeType, code) === null;
}

export function checkScannability(
  design: LabelDesign,
  codes: string[],
  margins: Margins,
): ScannabilityReport {
  const report: ScannabilityReport = {
    refusedCodes: { tooLong: [], unsupportedCharacter: [] },
    denseCodes: [],
    requiredLengthMm: 0,
  };

  for (const code of codes) {
    const refusalReason = getRefusalReason(design.codeType, code);
    if (refusalReason) {
      report.refusedCodes[refusalReason].push(code);
      continue;
    }

    const symbol = encodeSymbol(design.codeType, code);
    if (getMaxModuleMm(symbol, design, margins) < MIN_MODULE_MM) {
      const lengthMm = getRequiredLengthMm(symbol, margins);
      report.denseCodes.push(code);
      report.requiredLengthMm = Math.max(report.requiredLengthMm, lengthMm);
    }
  }

  return report;
}
