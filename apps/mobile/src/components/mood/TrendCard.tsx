import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TREND_PERIODS } from '@/constants/mood';
import type { LoggedMood } from '@/lib/mood/mood-log';
import { trendOf } from '@/lib/mood/trend';

import { TrendLine } from './TrendLine';

export function TrendCard({ moods, today }: { moods: LoggedMood[]; today: string }) {
  const [period, setPeriod] = useState<number>(TREND_PERIODS[0]);
  const trend = trendOf(moods, today, period);
  return (
    <Card className="gap-2 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-level={2} variant="heading">
          {trend.average ? `Average ${trend.average}` : 'No entries'}
        </Text>
        <View role="radiogroup" aria-label="Period" className="shrink flex-row flex-wrap gap-x-1">
          {TREND_PERIODS.map((days) => (
            <Chip
              key={days}
              role="radio"
              label={days === TREND_PERIODS.at(-1) ? `${days} days` : `${days}`}
              aria-label={`${days} days`}
              selected={days === period}
              onPress={() => setPeriod(days)}
            />
          ))}
        </View>
      </View>
      <TrendLine trend={trend} />
    </Card>
  );
}
