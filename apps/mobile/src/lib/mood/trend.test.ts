import { afterEach, describe, expect, it, vi } from 'vitest';

import { formatDay, localDay } from '../dates';
import { describeTrend, trendOf } from './trend';

afterEach(() => vi.unstubAllEnvs());

describe('the mood trend', () => {
  it('leaves gaps, and averages only the days of the period that were logged', () => {
    const moods = [
      { day: '2030-03-02', score: 4 },
      { day: '2030-02-28', score: 3 },
      { day: '2030-02-24', score: 3 },
      { day: '2030-02-23', score: 1 },
    ];
    const trend = trendOf(moods, '2030-03-02', 7);
    const gap = undefined;
    expect(trend.days.map(({ score }) => score)).toEqual([3, gap, gap, gap, 3, gap, 4]);
    expect(describeTrend(trend)).toBe(
      'Mood over the last 7 days: 3 days logged, average 3.3 out of 5. February 24: 3. February 28: 3. March 2: 4.',
    );
  });

  it('rounds a half up', () => {
    const { days } = trendOf([], '2030-03-02', 20);
    const moods = days.map(({ day }, index) => ({ day, score: index === 0 ? 4 : 3 }));
    expect(trendOf(moods, '2030-03-02', 30).average).toBe('3.1');
  });

  it('has each day once where the clocks change at midnight', () => {
    vi.stubEnv('TZ', 'America/Santiago');
    const days = trendOf([], '2030-09-10', 7).days.map(({ day }) => day.slice(-2));
    expect(days).toEqual(['04', '05', '06', '07', '08', '09', '10']);
  });

  it('keeps a mood logged at 01:37 in UTC+2 on its date when viewed in UTC-8', () => {
    vi.stubEnv('TZ', 'Europe/Athens');
    const day = localDay(new Date('2030-01-15T01:37:00+02:00'));
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(day).toBe('2030-01-15');
    expect(formatDay(day, '2030-01-20', 'long')).toBe('Tuesday, Jan 15');
    expect(trendOf([{ day, score: 2 }], '2030-01-20', 7).days[1]).toEqual({ day, score: 2 });
  });
});
