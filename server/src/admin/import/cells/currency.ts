import { InvalidCellError } from './InvalidCellError.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

/** Only the signs that belong to one currency: $, ¥ and kr each stand for several. */
const CODES_BY_SIGN = new Map([
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['₫', 'VND'],
  ['US$', 'USD'],
]);

const SIGN_PATTERN = /^([A-Z]{0,2}\p{Sc}|kr|zł|Kč|Ft|Fr|Rs)\.?$/u;

/** Returns the ISO 4217 code that the text beside an amount stands for, if it identifies one. */
export function findCurrencyCode(unit: string): string | undefined {
  const code = unit.toUpperCase();
  return CURRENCY_CODES.has(code) ? code : CODES_BY_SIGN.get(unit);
}

export function isCurrencyUnit(unit: string): boolean {
  return SIGN_PATTERN.test(unit) || findCurrencyCode(unit) !== undefined;
}

export function parseCurrency(text: string): string {
  const code = /^[a-z]{3}$/i.test(text) ? text.toUpperCase() : CODES_BY_SIGN.get(text);
  if (code === undefined) {
    throw new InvalidCellError('is not a three-letter currency code such as GBP.');
  }
  return code;
}
