import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useCatalog, useCatalogItem } from '@/hooks/useCatalog';
import { useOpenItem } from '@/hooks/useOpenItem';
import { opensInPlayer } from '@/lib/audio/selection';
import { refreshCatalog } from '@/stores/catalog';

import { ItemSummary } from './ItemSummary';

const CARD = 'rounded-[14px] bg-card';

/** An item may be newer than the device's catalog, so that is refreshed before calling it gone. */
function UnknownItem({ itemId }: { itemId: string }) {
  const { isPending } = useQuery({
    queryKey: ['unknown item', itemId],
    queryFn: () => refreshCatalog().then(() => null),
    staleTime: Infinity,
  });
  const { error } = useCatalog();
  const status = isPending ? 'Loading…' : error ? OFFLINE_AUDIO : 'This is no longer available';
  return (
    <View className={`${CARD} min-h-[72px] flex-row items-center gap-3 px-4 py-2`}>
      <Icon name="leaf-outline" color="quiet" />
      <View className="flex-1">
        <Text variant="captionStrong">Something to try</Text>
        <Text variant="small" tone="quiet">
          {status}
        </Text>
      </View>
    </View>
  );
}

/** Opening it tells the sender nothing. */
export function SharedItemCard({ itemId, onLongPress }: { itemId: string; onLongPress?(): void }) {
  const item = useCatalogItem(itemId);
  const openItem = useOpenItem();
  if (!item) return <UnknownItem itemId={itemId} />;
  return (
    <Touchable className={CARD} onPress={() => openItem(item)} onLongPress={onLongPress}>
      <ItemSummary item={item} icon={opensInPlayer(item) ? 'play-circle' : 'chevron-forward'} />
    </Touchable>
  );
}
