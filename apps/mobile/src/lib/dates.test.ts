import { expect, it, onTestFinished, vi } from 'vitest';

import { formatDay, formatClockTime, formatTimeAgo, localDay } from './dates';

const now = new Date(2030, 0, 10, 0, 30).getTime();

it.each([
  [new Date(2030, 0, 10), 'Today', 'Today'],
  [new Date(2030, 0, 9, 23, 59).toISOString(), 'Yesterday', 'Yesterday'],
  ['2030-01-08', 'Tuesday', 'Tuesday, Jan 8'],
  ['2030-01-03', 'Jan 3', 'Thursday, Jan 3'],
  ['2029-12-31', 'Dec 31, 2029', 'Dec 31, 2029'],
])('names %s by the calendar, not by hours', (day, short, long) => {
  expect([formatDay(day, now), formatDay(day, now, 'long')]).toEqual([short, long]);
});

it('never puts a request in the future', () => {
  expect(formatTimeAgo(new Date(2030, 0, 10, 0, 35), now)).toBe('just now');
  expect(formatTimeAgo(new Date(2030, 0, 9, 22), now)).toBe('2 hours ago');
});

it('follows a change of time zone that only Intl knows of, as on Hermes', () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const own = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const zone = vi.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  onTestFinished(() => void [vi.useRealTimers(), zone.mockRestore()]);
  const landIn = (timeZone) => {
    zone.mockReturnValue({ timeZone });
    vi.advanceTimersByTime(2000);
    const instant = '2030-01-15T23:30:00Z';
    return [
      localDay(instant),
      formatClockTime(instant).slice(0, 4),
      formatDay('2030-01-15', instant),
    ];
  };
  expect(landIn('Asia/Tokyo')).toEqual(['2030-01-16', '8:30', 'Yesterday']);
  expect(landIn('America/Los_Angeles')).toEqual(['2030-01-15', '3:30', 'Today']);
  // A zone that Intl refuses by name is still its default.
  expect(landIn('Unlisted/Zone')).toEqual(landIn(own));
});
