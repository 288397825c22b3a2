import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** The date on this device's calendar, as `YYYY-MM-DD`. */
export function localDay(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** `parseISO` reads a bare date as local midnight, where `new Date` would read it as UTC. */
export function formatDay(day: string, pattern: string): string {
  return format(parseISO(day), pattern);
}

export function nameOfDay(day: string, today: string): string {
  const [date, now] = [parseISO(day), parseISO(today)];
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'EEEE, MMM d' : 'MMM d, yyyy');
}
