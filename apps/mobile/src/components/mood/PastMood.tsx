import { View } from 'react-native';

import { HeldMark } from '@/components/diary/HeldMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeScore } from '@/constants/mood';
import type { LoggedMood } from '@/lib/mood/mood-log';

import { Face } from './Face';

interface Props {
  mood: LoggedMood;
  dayName: string;
  onPress(): void;
}

export function PastMood({ mood: { score, tags, note, syncState }, dayName, onPress }: Props) {
  return (
    <Card className="flex-row items-center gap-3" onPress={onPress}>
      <View role="img" aria-label={describeScore(score)} className="h-10 w-10">
        <Face score={score} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{dayName}</Text>
        {tags.length > 0 && (
          <Text variant="caption" tone="quiet">
            {tags.join(', ')}
          </Text>
        )}
        {note !== '' && (
          <Text variant="caption" tone="second" numberOfLines={2}>
            {note}
          </Text>
        )}
        {syncState === 'held' && <HeldMark />}
      </View>
      <Icon name="chevron-forward" size={18} color="quiet" />
    </Card>
  );
}
