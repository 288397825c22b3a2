import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useMinute } from '@/hooks/useMinute';
import { formatDay } from '@/lib/dates';

export function DayMarker({ at }: { at: string }) {
  return (
    <Text variant="small" tone="quiet" className="pb-1.5 pt-3 text-center">
      {formatDay(at, useMinute())}
    </Text>
  );
}

export function UnreadMarker() {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <View className="h-px flex-1 bg-decoration" />
      <Text variant="smallStrong" tone="sage">
        New messages
      </Text>
      <View className="h-px flex-1 bg-decoration" />
    </View>
  );
}

export function RestoredMarker() {
  return (
    <Text variant="small" tone="quiet" className="px-8 py-2 text-center">
      The server was restored from a backup and lost the messages marked below. The other person may
      no longer have them.
    </Text>
  );
}
