import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Building a formatter costs far more than using one, so it is kept until the time zone changes. */
function formatter(options: Intl.DateTimeFormatOptions) {
  let kept: { offset: number; built: Intl.DateTimeFormat } | undefined;
  return {
    format(date: Date): string {
      const offset = new Date().getTimezoneOffset();
      if (kept?.offset !== offset) {
        kept = { offset, built: new Intl.DateTimeFormat(undefined, options) };
      }
      return kept.built.format(date);
    },
  };
}

const TIME = formatter({ hour: 'numeric', minute: '2-digit' });
const WEEKDAY = formatter({ weekday: 'long' });
const DATE = formatter({ day: 'numeric', month: 'short' });
const DATE_WITH_YEAR = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

type Moment = string | number;

export function timeOf(moment: Moment): string {
  return TIME.format(new Date(moment));
}

export function dayOf(moment: Moment, now: number): string {
  const date = new Date(moment);
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return WEEKDAY.format(date);
  const thisYear = date.getFullYear() === new Date(now).getFullYear();
  return (thisYear ? DATE : DATE_WITH_YEAR).format(date);
}

export function timeOrDayOf(moment: Moment, now: number): string {
  return differenceInCalendarDays(now, moment) === 0 ? timeOf(moment) : dayOf(moment, now);
}

export function timeSince(moment: Moment, now: number): string {
  // Also covers a device whose clock is behind the server's.
  if (now - new Date(moment).getTime() < 60_000) return 'just now';
  return formatDistanceStrict(moment, now, { addSuffix: true, roundingMethod: 'floor' });
}
