import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from '@/components/ui/ListCell';
import { StackScreen } from '@/components/ui/StackScreen';
import { CatalogPlaceholder } from '@/components/wellbeing/CatalogPlaceholder';
import { useCardGrid } from '@/components/wellbeing/useCardGrid';
import type { ScreenProps } from '@/constants/routes';
import { SHELF_TITLES } from '@/constants/shelves';
import { PAGE_MARGIN } from '@/constants/theme';
import { useShelf } from '@/hooks/useCatalog';

export function ShelfScreen({ route }: ScreenProps<'Shelf'>) {
  const { shelf } = route.params;
  const { bottom } = useSafeAreaInsets();
  const hint = shelf === 'favourites' ? 'Tap the heart in the player to keep one here.' : undefined;
  return (
    <StackScreen title={SHELF_TITLES[shelf]} scroll={false}>
      <FlashList
        {...useCardGrid()}
        CellRendererComponent={ListCell}
        data={useShelf(shelf)}
        ListEmptyComponent={<CatalogPlaceholder text={hint} />}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottom + 12 }}
      />
    </StackScreen>
  );
}
