import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMinute } from '@/hooks/useMinute';
import { excerpt, type SearchEntry } from '@/lib/chat/search';
import { formatDay, formatClockTime } from '@/lib/dates';

interface Props {
  entry: SearchEntry;
  author: string;
  words: string[];
  onPress(): void;
}

export function SearchResult({ entry: { message, text }, author, words, onPress }: Props) {
  const at = message.created_at;
  return (
    <Card testID="search-result" className="mb-2 gap-1" onPress={onPress}>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="captionStrong" numberOfLines={1} className="shrink">
          {author}
        </Text>
        <Text variant="caption" tone="quiet">
          {`${formatDay(at, useMinute())} · ${formatClockTime(at)}`}
        </Text>
      </View>
      <Text tone="second" numberOfLines={2}>
        {excerpt(text, words).map((piece, index) =>
          piece.isMatch ? (
            <Text key={index} variant="strong" tone="sage">
              {piece.text}
            </Text>
          ) : (
            piece.text
          ),
        )}
      </Text>
    </Card>
  );
}
