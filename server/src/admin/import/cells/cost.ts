import { MAX_COST_FRACTION_DIGITS, MAX_COST_INTEGER_DIGITS } from '../../../domain/fields.js';
import { findCurrencyCode, isCurrencyUnit } from './currency.js';
import { InvalidCellError } from './InvalidCellError.js';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** Captures the prefix, the number and the suffix. In "Rs.50" the point is part of the prefix. */
const COST_PATTERN = /^(\D*?)((?<!\p{L})[.,]\d+|\d(?:.*\d)?)(\D*)$/u;

/** Groups of three, or of two and then three as in India. A first group never starts with 0. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(\d{2,3}\1)*\d{3}$/;

/** Returns a plain decimal string, or undefined when `text` is no amount with that separator. */
export function parseCost(text: string, decimalSeparator: DecimalSeparator): string | undefined {
  const { sign, unit, digits } = splitCost(text);
  if (unit !== '' && !isCurrencyUnit(unit)) {
    return undefined;
  }

  const [, mantissa = '', exponent] = /^(.*?)(E[+-]?\d{1,2})?$/is.exec(digits) ?? [];
  const decimal = parseDecimal(mantissa, decimalSeparator);
  if (decimal === undefined) {
    return undefined;
  }
  return exponent === undefined ? sign + decimal : formatCost(Number(sign + decimal + exponent));
}

export function formatCost(cost: number): string {
  return cost.toFixed(MAX_COST_FRACTION_DIGITS);
}

export function checkCostRange(cost: string): string {
  if (Math.abs(Number(cost)) >= 10 ** MAX_COST_INTEGER_DIGITS) {
    throw new InvalidCellError(`has more than ${MAX_COST_INTEGER_DIGITS} integer digits.`);
  }
  return cost;
}

/** Returns the currency code of a cost such as "€149" or "149 CHF". */
export function findCostCurrency(text: string): string | undefined {
  return findCurrencyCode(splitCost(text).unit);
}

function splitCost(text: string): { sign: string; unit: string; digits: string } {
  const [, prefix = '', digits = '', suffix = ''] = COST_PATTERN.exec(text) ?? [];

  return {
    sign: /[-−]/.test(prefix) ? '-' : '',
    unit: `${prefix.replace(/[-−]/, '')} ${suffix}`.trim(),
    digits,
  };
}

function parseDecimal(text: string, decimalSeparator: DecimalSeparator): string | undefined {
  const [integer = '', fraction = '0', ...extraParts] = text.split(decimalSeparator);

  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer);
  if (text === '' || !isValidInteger || !/^\d+$/.test(fraction) || extraParts.length > 0) {
    return undefined;
  }
  return `${integer.replace(/\D/g, '')}.${fraction}`;
}
