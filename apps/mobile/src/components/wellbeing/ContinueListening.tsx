import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useRecentAudio } from '@/hooks/useCatalog';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { useOpenItem } from '@/hooks/useOpenItem';
import { useIsPlaying } from '@/hooks/usePlayback';
import { positionIn, type Place } from '@/lib/audio/place';
import type { AudioItem } from '@/lib/audio/selection';
import { itemSummary, lengthLabel } from '@/lib/catalog/labels';

import { Cover } from './Cover';
import { ShelfRow } from './Shelf';

const MOST_SHOWN = 6;

function RecentCard({ item, place }: { item: AudioItem; place: Place }) {
  const position = positionIn(item.duration_sec, place);
  const isPlaying = useIsPlaying(item.id);
  const open = useOpenItem();
  const needsNetwork = useNeedsNetwork(item);
  const summary = item.loop
    ? itemSummary(item)
    : `${lengthLabel(Math.max(1, item.duration_sec - position))} left · ${item.category}`;
  return (
    <Card
      flush
      className="w-72 flex-row items-center gap-3 p-2 pr-3"
      onPress={needsNetwork ? undefined : () => open(item)}
    >
      <Cover item={item} className="h-14 w-14 rounded-sm" />
      <View className="flex-1 gap-0.5">
        <Text variant="captionStrong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="small" tone="quiet">
          {needsNetwork ? OFFLINE_AUDIO : summary}
        </Text>
        {!item.loop && (
          <View className="mt-1 h-1 overflow-hidden rounded-full bg-outline">
            <View
              className="h-1 bg-action"
              style={{ width: `${(100 * position) / item.duration_sec}%` }}
            />
          </View>
        )}
      </View>
      {isPlaying ? (
        <Icon name="volume-medium" color="action" label="Playing" />
      ) : (
        <Icon name={needsNetwork ? 'cloud-offline-outline' : 'play'} color="action" />
      )}
    </Card>
  );
}

export function ContinueListening() {
  const recent = useRecentAudio().slice(0, MOST_SHOWN);
  if (recent.length === 0) return null;
  return (
    <ShelfRow title="Continue listening">
      {recent.map((entry) => (
        <RecentCard key={entry.item.id} {...entry} />
      ))}
    </ShelfRow>
  );
}
