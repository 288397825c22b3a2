import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { Text } from '@/components/ui/Text';
import { MOOD_SCORES } from '@/constants/mood';
import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/usePalette';
import { formatDate } from '@/lib/dates';
import { describeTrend, type Trend } from '@/lib/mood/trend';

const STEP_HEIGHT = 26;
const SCALE_WIDTH = 20;

/** A week names each day. A longer period names its first, middle and last. */
function DayLabels({ days }: Trend) {
  const isWeek = days.length <= 7;
  const weekday = useLargeText() ? 'weekdayInitial' : 'shortWeekday';
  const named = isWeek ? days : [days[0]!, days[days.length >> 1]!, days.at(-1)!];
  return (
    <View className="flex-row justify-between" style={{ marginLeft: SCALE_WIDTH }}>
      {named.map(({ day }) => (
        <Text
          key={day}
          variant="small"
          tone="quiet"
          numberOfLines={1}
          className={isWeek ? 'flex-1 text-center' : 'shrink'}
        >
          {formatDate(day, isWeek ? weekday : 'date')}
        </Text>
      ))}
    </View>
  );
}

export function TrendLine({ trend }: { trend: Trend }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const plotWidth = width - SCALE_WIDTH;
  const margin = Math.max(plotWidth / trend.days.length / 2, 4);
  const isDense = trend.days.length > 7;
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend)}
      className="pointer-events-none"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      <View className="overflow-hidden" style={{ height: STEP_HEIGHT * MOOD_SCORES.length }}>
        {width > 0 && (
          <LineChart
            // It keeps measurements from its first render.
            key={`${width} ${trend.days.length}`}
            data={trend.days.map(({ score }) => ({ value: score }))}
            interpolateMissingValues={false}
            maxValue={MOOD_SCORES.length}
            noOfSections={MOOD_SCORES.length}
            stepHeight={STEP_HEIGHT}
            width={plotWidth}
            initialSpacing={margin}
            endSpacing={0}
            spacing={(plotWidth - 2 * margin) / (trend.days.length - 1)}
            disableScroll
            color={palette.action}
            thickness={isDense ? 1.5 : 2}
            dataPointsColor={palette.action}
            dataPointsRadius={isDense ? 2.5 : 4}
            rulesType="solid"
            rulesColor={palette.divider}
            xAxisThickness={0}
            yAxisThickness={0}
            hideOrigin
            yAxisLabelWidth={SCALE_WIDTH}
            yAxisTextStyle={{ color: palette.quiet, fontSize: 12 }}
            allowFontScaling={false}
          />
        )}
      </View>
      <DayLabels {...trend} />
    </View>
  );
}
