import type { ContentItem } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Cover } from '@/components/wellbeing/Cover';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { useLargeText } from '@/hooks/useLargeText';
import { opensInPlayer } from '@/lib/audio/selection';
import { itemSummary } from '@/lib/catalog/labels';

/** A catalog item on one row, with an icon for what a tap does. */
export function ItemSummary({ item, icon }: { item: ContentItem; icon: IconName }) {
  const needsNetwork = useNeedsNetwork(item) && opensInPlayer(item);
  return (
    <View className="flex-row items-center gap-3 p-2">
      {!useLargeText() && <Cover item={item} className="h-14 w-14 rounded-md" />}
      <View className="flex-1">
        <Text variant="strong">{item.title}</Text>
        <Text variant="small" tone="quiet">
          {needsNetwork ? OFFLINE_AUDIO : itemSummary(item)}
        </Text>
      </View>
      <Icon name={icon} size={icon === 'play-circle' ? 32 : 18} color="action" />
    </View>
  );
}
