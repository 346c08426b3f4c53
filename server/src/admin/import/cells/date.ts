import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import { InvalidCellError } from './InvalidCellError.js';

export const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const UTC_TIMESTAMP_PATTERN = z.regexes.datetime({});

/** Captures the time after a date, as in "T14:30:00+02:00" or ", 2:30 PM". */
const TIME_SUFFIX_PATTERN = /(?:T|,? )(\d{1,2}:[\d:.]+ ?([AP]M)? ?(Z|UTC|GMT|[+-][\d:]+)?)$/i;

/** The date-fns patterns that do not depend on the date order, keyed by `getShape`. */
const UNAMBIGUOUS_PATTERNS = {
  'year number number': 'yyyy M d',
  'year month number': 'yyyy MMMM d',
  'number month year': 'd MMMM yyyy',
  'number month number': 'd MMMM yy',
  'month number year': 'MMMM d yyyy',
  'month number number': 'MMMM d yy',
};

const PATTERNS: Record<DateOrder, Record<string, string>> = {
  'day-first': {
    ...UNAMBIGUOUS_PATTERNS,
    'number number year': 'd M yyyy',
    'number number number': 'd M yy',
  },
  'month-first': {
    ...UNAMBIGUOUS_PATTERNS,
    'number number year': 'M d yyyy',
    'number number number': 'M d yy',
  },
  'year-first': { ...UNAMBIGUOUS_PATTERNS, 'number number number': 'yy M d' },
};

/**
 * Returns the date as YYYY-MM-DD, or undefined when `text` is not a date in that order. A time of
 * day is dropped, and a two-digit year is the one within 50 years of today.
 */
export function parseDate(text: string, order: DateOrder): string | undefined {
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  if (z.regexes.date.test(dateText)) {
    return dateText.startsWith('0000') ? undefined : dateText;
  }

  const parts = splitDate(dateText);
  const pattern = PATTERNS[order][getShape(parts)];
  if (pattern === undefined) {
    return undefined;
  }

  const date = parse(parts.join(' '), pattern, new Date());
  return isValid(date) ? formatISO(date, { representation: 'date' }) : undefined;
}

/** Returns an ISO 8601 instant. A time with no offset is in this process's time zone. */
export function parseTimestamp(text: string, order: DateOrder): string | undefined {
  const date = parseDate(text, order);
  if (date === undefined) {
    return undefined;
  }
  if (UTC_TIMESTAMP_PATTERN.test(text)) {
    return text;
  }

  const time = TIME_SUFFIX_PATTERN.exec(text)?.[1] ?? '00:00';
  const timestamp = new Date(`${date} ${time.replace(/(?=[AP]M)/i, ' ')}`);
  return isValid(timestamp) ? timestamp.toISOString() : undefined;
}

/** A spreadsheet shows a date as a count of days, such as 45352, when its format is lost. */
export function checkNotSerialDate(text: string): string {
  if (/^\d+$/.test(text)) {
    throw new InvalidCellError('is a number, not a date. Format the column as dates.');
  }
  return text;
}

/** Returns the day, month and year in their written order. */
function splitDate(text: string): string[] {
  return text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .split(/[\s,./-]+/)
    .filter(part => part !== '');
}

function getShape(parts: string[]): string {
  return parts.map(getPartKind).join(' ');
}

function getPartKind(part: string): 'year' | 'month' | 'number' {
  if (/^\d{4}$/.test(part)) {
    return 'year';
  }
  // date-fns would also accept a month's initial, which is ambiguous.
  return /^[a-z]{3,}$/i.test(part) ? 'month' : 'number';
}
