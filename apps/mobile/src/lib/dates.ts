// Every date and time that the app shows is worded here, in the device's locale.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A `Date`, milliseconds, an ISO timestamp, or a day on the local calendar as `YYYY-MM-DD`. */
export type DateInput = Date | number | string;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  date: { day: 'numeric', month: 'short' },
  longDate: { day: 'numeric', month: 'long' },
  weekdayAndDate: { weekday: 'long', day: 'numeric', month: 'short' },
  dateAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter costs far more than using one, so each is cached for its time zone offset.
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** `parseISO` reads a bare day as local midnight, where `new Date` would read it as UTC. */
const toDate = (input: DateInput) =>
  typeof input === 'string' ? parseISO(input) : new Date(input);

/** The date on this device's calendar, as `YYYY-MM-DD`. */
export function localDay(input: DateInput): string {
  return lightFormat(toDate(input), 'yyyy-MM-dd');
}

export function formatDate(input: DateInput, style: keyof typeof STYLES): string {
  const key = `${style} ${new Date().getTimezoneOffset()}`;
  formatters[key] ??= new Intl.DateTimeFormat(undefined, STYLES[style]);
  return formatters[key].format(toDate(input));
}

export function formatTime(input: DateInput): string {
  return formatDate(input, 'time');
}

/** "Today", "Yesterday", then "Tuesday" or "Jan 15". A long one is "Tuesday, Jan 15". */
export function formatDay(input: DateInput, now: DateInput, length: 'short' | 'long' = 'short') {
  const [date, today] = [toDate(input), toDate(now)];
  const daysAgo = differenceInCalendarDays(today, date);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (length === 'short' && daysAgo > 1 && daysAgo < 7) return formatDate(date, 'weekday');
  if (date.getFullYear() !== today.getFullYear()) return formatDate(date, 'dateAndYear');
  return formatDate(date, length === 'short' ? 'date' : 'weekdayAndDate');
}

export function formatTimeOrDay(input: DateInput, now: DateInput): string {
  return localDay(input) === localDay(now) ? formatTime(input) : formatDay(input, now);
}

export function formatTimeAgo(input: DateInput, now: number): string {
  const date = toDate(input);
  // Also covers a device whose clock is behind the server's.
  if (now - date.getTime() < 60_000) return 'just now';
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor' });
}
