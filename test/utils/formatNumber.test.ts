import { formatCost, formatPercentage } from '../../src/utils/formatNumber';

const { NumberFormat } = Intl;

it.each([
  ['en-GB', '1249.5', 'GBP', '£1,249.50'],
  ['de-DE', '1249.5', 'EUR', '1.249,50\u00a0€'],
  ['en-GB', '0', 'GBP', '£0.00'],
  ['de-DE', '1249.5', null, '1.249,50'],
])('in the locale %s formats %s %s as %s', (deviceLocale, cost, currency, expected) => {
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementationOnce((locale, options) => new NumberFormat(locale ?? deviceLocale, options));

  expect(formatCost(cost, currency)).toBe(expected);
});

it.each([
  [0, '0%'],
  [1, '<1%'],
  [684, '68%'],
])('formats %i of 1,000 as %s', (count, expected) => {
  expect(formatPercentage(count, 1000)).toBe(expected);
});
