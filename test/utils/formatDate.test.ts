import { formatDate, formatDateTime, formatRelativeTime } from '../../src/utils/formatDate';

const NOW = new Date(2027, 0, 9, 10, 0);

it('formats a calendar date as that day', () => {
  expect(formatDate('2027-03-23')).toBe('23 Mar 2027');
});

it.each([
  ['just now', new Date(2027, 0, 9, 10, 2)],
  ['4 min ago', new Date(2027, 0, 9, 9, 56)],
  ['1 hour ago', new Date(2027, 0, 9, 8, 30)],
  ['yesterday', new Date(2027, 0, 8, 23, 0)],
  ['7 Jan 2027', new Date(2027, 0, 7, 12, 0)],
])('formats a relative time as %j', (expected, time) => {
  expect(formatRelativeTime(time.toISOString(), NOW)).toBe(expected);
});

it.each([
  ['Today, 08:12', new Date(2027, 0, 9, 8, 12)],
  ['24 Dec 2026, 17:05', new Date(2026, 11, 24, 17, 5)],
])('formats a date and time as %j', (expected, time) => {
  expect(formatDateTime(time.toISOString(), NOW)).toBe(expected);
});
