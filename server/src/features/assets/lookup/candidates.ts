import { extractGs1Serial } from './gs1.js';
import { extractUrlCodes } from './urlCodes.js';

// The length of a GTIN-14, the longest of the numeric retail codes.
const MAX_PADDED_LENGTH = 14;

// Bounds the work for a URL with very many parameters.
const MAX_CANDIDATE_COUNT = 30;

/** Removes the whitespace and control characters that scanners send around a value. */
export function trimScannedValue(scannedValue: string): string {
  return /[^\s\p{Cc}](.*[^\s\p{Cc}])?/su.exec(scannedValue)?.[0] ?? '';
}

/** Android reports a UPC-A symbol as 12 digits, and iOS as an EAN-13 with a leading zero. */
export function getExactCandidates(value: string): string[] {
  if (/^\d{12}$/.test(value)) {
    return [value, `0${value}`];
  }
  if (/^0\d{12}$/.test(value)) {
    return [value, value.slice(1)];
  }
  return [value];
}

function getZeroPaddedVariants(value: string): string[] {
  if (!/^\d+$/.test(value)) {
    return [];
  }

  const digits = value.replace(/^0+/, '');
  return Array.from({ length: MAX_PADDED_LENGTH }, (_, index) => digits.padStart(index + 1, '0'));
}

/** Shipping boxes put the data identifier "S" before the serial number. */
function extractBoxSerial(value: string): string | undefined {
  return /^S(.+)$/i.exec(value)?.[1];
}

/** The values that the user may have meant. The query ignores their letter case. */
export function getSuggestionCandidates(value: string): string[] {
  const candidates = new Set([
    value,
    extractBoxSerial(value),
    extractGs1Serial(value),
    ...getZeroPaddedVariants(value),
    ...extractUrlCodes(value),
  ]);

  return [...candidates].filter(candidate => candidate !== undefined).slice(0, MAX_CANDIDATE_COUNT);
}
