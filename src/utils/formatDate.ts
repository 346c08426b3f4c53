import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { capitaliseFirstLetter } from './capitaliseFirstLetter';
import { formatCount } from './formatNumber';

/** The device's calendar date, as the API takes it. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** `parseISO` reads a date without a time as local midnight, so no time zone shifts it. */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

export function formatDateTime(timestamp: string, now: Date): string {
  return `${capitaliseFirstLetter(formatDay(timestamp, now))}, ${format(parseISO(timestamp), 'HH:mm')}`;
}

export function formatRelativeTime(timestamp: string, now: Date): string {
  const time = parseISO(timestamp);
  const minuteCount = differenceInMinutes(now, time);

  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (differenceInCalendarDays(now, time) === 0) {
    return `${formatCount(differenceInHours(now, time), 'hour')} ago`;
  }
  return formatDay(timestamp, now);
}

export function formatRemainingDays(dayCount: number): string {
  if (dayCount < 0) {
    return 'Ended';
  }
  return dayCount === 0 ? 'Ends today' : `${formatCount(dayCount, 'day')} left`;
}

function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, parseISO(timestamp));
  if (dayCount === 0) {
    return 'today';
  }
  return dayCount === 1 ? 'yesterday' : formatDate(timestamp);
}
