import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { HeldMark } from '@/components/diary/HeldMark';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatDay, formatClockTime } from '@/lib/dates';
import type { EntrySummary } from '@/lib/journal/entries';

export function EntryCard({ entry, today }: { entry: EntrySummary; today: string }) {
  const navigation = useNavigation();
  const { id, title, firstLine, createdAt, recovered, syncState } = entry;
  const hasTitle = Boolean(title?.trim());
  return (
    <Card className="gap-1" onPress={() => navigation.navigate('JournalEntry', { entryId: id })}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" tone="quiet" className="shrink">
          {`${formatDay(createdAt, today, 'long')} · ${formatClockTime(createdAt)}`}
        </Text>
        {recovered && <Tag icon="git-branch-outline" label="Recovered" />}
      </View>
      {hasTitle && (
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
      )}
      {firstLine !== '' && (
        <Text tone={hasTitle ? 'second' : 'main'} numberOfLines={2}>
          {firstLine}
        </Text>
      )}
      {syncState === 'held' && <HeldMark />}
    </Card>
  );
}
