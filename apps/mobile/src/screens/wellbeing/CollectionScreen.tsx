import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/sleep/MiniPlayer';
import { ScreenList } from '@/components/ui/ScreenList';
import { StackScreen } from '@/components/ui/StackScreen';
import { CatalogPlaceholder } from '@/components/wellbeing/CatalogPlaceholder';
import { useCardGrid } from '@/components/wellbeing/useCardGrid';
import type { ScreenProps } from '@/constants/routes';
import { COLLECTION_TITLES } from '@/constants/collections';
import { PAGE_MARGIN } from '@/constants/theme';
import { useCollection } from '@/hooks/useCatalog';

export function CollectionScreen({ route }: ScreenProps<'Collection'>) {
  const { collection } = route.params;
  const { bottom } = useSafeAreaInsets();
  const hint =
    collection === 'favourites' ? 'Tap the heart in the player to keep one here.' : undefined;
  return (
    <StackScreen title={COLLECTION_TITLES[collection]} scroll={false}>
      <ScreenList
        {...useCardGrid()}
        data={useCollection(collection)}
        ListEmptyComponent={<CatalogPlaceholder text={hint} />}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: 12 }}
      />
      <View style={{ paddingBottom: bottom }}>
        <MiniPlayer />
      </View>
    </StackScreen>
  );
}
