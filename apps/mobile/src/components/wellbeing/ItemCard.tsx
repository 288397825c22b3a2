import type { ContentItem } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useDownload, useNeedsNetwork } from '@/hooks/useDownloads';
import { useOpenItem } from '@/hooks/useOpenItem';
import { itemSummary } from '@/lib/catalog/labels';

import { Cover } from './Cover';

export function ItemCard({ item, className }: { item: ContentItem; className?: string }) {
  const open = useOpenItem();
  const needsNetwork = useNeedsNetwork(item);
  const isDownloaded = useDownload(item.audio_url) === 'done';
  return (
    <Card flush className={className} onPress={needsNetwork ? undefined : () => open(item)}>
      <Cover item={item} className="aspect-[3/2] w-full">
        {needsNetwork && (
          <View className="absolute inset-0 items-center justify-center bg-scrim p-1">
            <View className="rounded-md bg-card px-2 py-1">
              <Text variant="small" tone="second" className="text-center">
                {OFFLINE_AUDIO}
              </Text>
            </View>
          </View>
        )}
      </Cover>
      <View className="grow justify-between gap-0.5 px-3 pb-3 pt-2.5">
        <Text variant="captionStrong" numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant="small" tone="quiet">
          {itemSummary(item)}
        </Text>
      </View>
      {isDownloaded && (
        <View className="absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full bg-action">
          <Icon name="arrow-down" size={14} color="on-action" label="Downloaded" />
        </View>
      )}
    </Card>
  );
}
