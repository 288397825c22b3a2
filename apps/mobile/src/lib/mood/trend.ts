import { addDays, formatDate } from '../dates';

interface TrendDay {
  day: string;
  /** Absent on a day with no entry. */
  score?: number;
}

export interface Trend {
  /** Every day of the period, oldest first. */
  days: TrendDay[];
  /** To one decimal place. Absent if nothing was logged. */
  average?: string;
}

export function trendOf(moods: Required<TrendDay>[], today: string, length: number): Trend {
  const scores = new Map(moods.map(({ day, score }) => [day, score]));
  const days = Array.from({ length }, (_, index) => {
    const day = addDays(today, index + 1 - length);
    return { day, score: scores.get(day) };
  });
  const logged = days.flatMap(({ score }) => score ?? []);
  if (logged.length === 0) return { days };
  // Rounded in tenths, because `toFixed` alone turns 3.05 into 3.0.
  const tenths = Math.round((logged.reduce((sum, score) => sum + score) * 10) / logged.length);
  return { days, average: (tenths / 10).toFixed(1) };
}

/** The chart in words, for someone who can't see it. */
export function describeTrend({ days, average }: Trend): string {
  const logged = days.filter(({ score }) => score);
  const period = `Mood over the last ${days.length} days`;
  if (!average) return `${period}: nothing logged.`;
  const count = logged.length === 1 ? '1 day' : `${logged.length} days`;
  const points = logged.map(({ day, score }) => `${formatDate(day, 'longDate')}: ${score}`);
  return `${period}: ${count} logged, average ${average} out of 5. ${points.join('. ')}.`;
}

/** The seven days before today that have no mood, latest first. */
export function missedDays(moods: Required<TrendDay>[], today: string): string[] {
  const pastWeek = trendOf(moods, today, 8).days.slice(0, -1).reverse();
  return pastWeek.filter(({ score }) => !score).map(({ day }) => day);
}
