import { use } from 'react';
import { View } from 'react-native';

import { SchemeContext } from '@/hooks/usePalette';

import type { DayFieldProps } from './DayField';
import { Text } from './Text';

export function DayField({ label, onChange, ...days }: DayFieldProps) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="caption" tone="second">
        {label}
      </Text>
      <input
        {...days}
        type="date"
        aria-label={label}
        className="min-h-12 rounded-md border border-solid border-outline bg-card px-4 py-3 text-body text-main web:outline-action"
        style={{ colorScheme: use(SchemeContext), fontFamily: 'system-ui' }}
        onChange={(event) => onChange(event.target.value)}
      />
    </View>
  );
}
