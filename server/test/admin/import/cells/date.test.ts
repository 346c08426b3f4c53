import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { parseDate, parseTimestamp } from '../../../../src/admin/import/cells/date.js';

beforeEach(() => {
  vi.setSystemTime(new Date(2027, 0, 9));
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('parseDate', () => {
  it.each([
    '2024-09-03',
    '2024/9/3',
    '2024.09.03',
    '3 Sep 2024',
    '03-SEP-24',
    '3rd Sept 2024',
    'September 3, 2024',
    'Sep. 3, 24',
    'Tuesday, 3 September 2024',
  ])('reads %s the same in either order', text => {
    expect(parseDate(text, 'day-first')).toBe('2024-09-03');
    expect(parseDate(text, 'month-first')).toBe('2024-09-03');
  });

  it.each(['03/04/2023', '3.4.2023', '03-04-23'])('reads %s in the given order', text => {
    expect(parseDate(text, 'day-first')).toBe('2023-04-03');
    expect(parseDate(text, 'month-first')).toBe('2023-03-04');
  });

  it('reads a leading two-digit year in year-first order', () => {
    expect(parseDate('24-03-01', 'year-first')).toBe('2024-03-01');
  });

  it.each([
    ['31/12/98', '1998-12-31'],
    ['31/12/45', '2045-12-31'],
  ])('reads the two-digit year of %s as the nearest one', (text, expectedDate) => {
    expect(parseDate(text, 'day-first')).toBe(expectedDate);
  });

  it.each(['2024-03-23 23:30:00', '2024-03-23T23:30:00.000-10:00', '23/3/2024, 11:30 PM'])(
    'drops the time of %s',
    text => {
      expect(parseDate(text, 'day-first')).toBe('2024-03-23');
    },
  );

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('keeps the day in %s', timeZone => {
    vi.stubEnv('TZ', timeZone);

    expect(parseDate('23 March 2027', 'day-first')).toBe('2027-03-23');
  });

  it.each([
    '2023-02-29',
    '31/04/2023',
    '12/31/2023',
    '0000-01-01',
    '1/2/023',
    '3 J 2024',
    'March 2024',
    'soon',
  ])('refuses %s', text => {
    expect(parseDate(text, 'day-first')).toBeUndefined();
  });
});

describe('parseTimestamp', () => {
  it.each([
    '2024-03-23T13:30:00.000Z',
    '2024-03-23 03:30:00-10',
    '2024-03-23T19:00:00+05:30',
    '2024-03-23 14:30:00',
    '23/03/2024 2:30PM',
  ])('reads %s in Berlin as 13:30 UTC', text => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(parseTimestamp(text, 'day-first')).toBe('2024-03-23T13:30:00.000Z');
  });

  it('refuses an impossible time', () => {
    expect(parseTimestamp('2024-03-23 25:00', 'day-first')).toBeUndefined();
  });
});
