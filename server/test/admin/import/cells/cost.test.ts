import { describe, expect, it } from 'vitest';
import { findCostCurrency, parseCost } from '../../../../src/admin/import/cells/cost.js';

describe('parseCost', () => {
  it.each([
    ['0', 0],
    ['151.97', 151.97],
    ['.5', 0.5],
    ['1,234', 1234],
    ['$1,234.50', 1234.5],
    ["CHF 1'234.50", 1234.5],
    ['Rs.1,23,456.78', 123456.78],
    ['-£20', -20],
    ['1.99E+02', 199],
  ])('reads %s with a decimal point as %d', (text, expectedCost) => {
    expect(Number(parseCost(text, '.'))).toBe(expectedCost);
  });

  it.each([
    ['149,00', 149],
    ['1,234', 1.234],
    ['1.234,56', 1234.56],
    ['1 234,56 €', 1234.56],
    ['1.234 kr.', 1234],
  ])('reads %s with a decimal comma as %d', (text, expectedCost) => {
    expect(Number(parseCost(text, ','))).toBe(expectedCost);
  });

  it('keeps digits that a floating-point number would lose', () => {
    expect(parseCost('12,345,678,901,234.5678', '.')).toBe('12345678901234.5678');
  });

  it.each([
    '149,00',
    '0,123',
    '1.2.3',
    '1.5k',
    'about 20',
    '10-20',
    '20-',
    '(20)',
    '15%',
    '£',
    'NaN',
  ])('refuses %s with a decimal point', text => {
    expect(parseCost(text, '.')).toBeUndefined();
  });
});

describe('findCostCurrency', () => {
  it.each([
    ['€149', 'EUR'],
    ['£ 149', 'GBP'],
    ['149 chf', 'CHF'],
  ])('reads %s as %s', (text, expectedCode) => {
    expect(findCostCurrency(text)).toBe(expectedCode);
  });

  it.each(['149', '$149', '149 kr'])('does not guess the currency of %s', text => {
    expect(findCostCurrency(text)).toBeUndefined();
  });
});
