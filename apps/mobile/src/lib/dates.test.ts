import { expect, it } from 'vitest';

import { formatDay, formatTimeAgo } from './dates';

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
