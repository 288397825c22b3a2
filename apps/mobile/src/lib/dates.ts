// Every date and time that the app shows is worded here, in the device's locale. Nothing may use
// `Date`'s local getters: after a flight, Hermes keeps the old time zone for them, though not for `Intl`.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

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

const DAY_MS = 86_400_000;
const ZONE_FRESH_MS = 1000;
const NUMBERS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

// Creating a formatter costs far more than using one, so they and the zone are cached.
const formatters: Record<string, Intl.DateTimeFormat> = {};
let zone = { name: '', checkedAt: -Infinity };

function createFormatter(timeZone: string, options: Intl.DateTimeFormatOptions, locale?: string) {
  try {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone });
  } catch {
    // Hermes on Android refuses some zones that the phone itself reports, such as "GMT+05:30".
    return new Intl.DateTimeFormat(locale, options);
  }
}

function deviceZone(): string {
  if (Math.abs(Date.now() - zone.checkedAt) > ZONE_FRESH_MS) {
    zone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, checkedAt: Date.now() };
  }
  return zone.name;
}

/** `new Date` reads a day as midnight in UTC, so that is the zone to word it in. */
const isDay = (input: DateInput): input is string =>
  typeof input === 'string' && input.length === 10;

/** The date on this device's calendar, as `YYYY-MM-DD`. */
export function localDay(input: DateInput): string {
  if (isDay(input)) return input;
  const timeZone = deviceZone();
  const formatter = (formatters[timeZone] ??= createFormatter(timeZone, NUMBERS, 'en-US'));
  const [month, day, year] = formatter.format(new Date(input)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function formatDate(
  input: DateInput,
  style: keyof typeof STYLES,
  timeZone = isDay(input) ? 'UTC' : deviceZone(),
): string {
  const formatter = (formatters[`${style} ${timeZone}`] ??= createFormatter(
    timeZone,
    STYLES[style],
  ));
  return formatter.format(new Date(input));
}

export function formatClockTime(input: DateInput): string {
  return formatDate(input, 'time');
}

/** "Today", "Yesterday", then "Tuesday" or "Jan 15". A long one is "Tuesday, Jan 15". */
export function formatDay(input: DateInput, now: DateInput, length: 'short' | 'long' = 'short') {
  const [date, today] = [localDay(input), localDay(now)];
  const daysAgo = (Date.parse(today) - Date.parse(date)) / DAY_MS;
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (length === 'short' && daysAgo > 1 && daysAgo < 7) return formatDate(date, 'weekday');
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date, 'dateAndYear');
  return formatDate(date, length === 'short' ? 'date' : 'weekdayAndDate');
}

export function formatTimeOrDay(input: DateInput, now: DateInput): string {
  return localDay(input) === localDay(now) ? formatClockTime(input) : formatDay(input, now);
}

export function formatTimeAgo(input: DateInput, now: number): string {
  const date = new Date(input);
  // Also covers a device whose clock is behind the server's.
  if (now - date.getTime() < 60_000) return 'just now';
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** "Waiting 3 hours". */
export function formatWait(since: DateInput, now: number): string {
  const date = new Date(since);
  if (now - date.getTime() < 60_000) return 'Waiting a moment';
  return `Waiting ${formatDistanceStrict(date, now, { roundingMethod: 'floor' })}`;
}
