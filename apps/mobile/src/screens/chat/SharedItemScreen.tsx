import { ItemPreview } from '@/components/chat/ItemPreview';
import { StackScreen } from '@/components/ui/StackScreen';
import { MissingItem } from '@/components/wellbeing/MissingItem';
import type { ScreenProps } from '@/constants/routes';
import { useCatalogItem } from '@/hooks/useCatalog';

/** Where a shared item's address leads from outside a thread, as from a saved conversation. */
export function SharedItemScreen({ route }: ScreenProps<'SharedItem'>) {
  const item = useCatalogItem(route.params.itemId);
  if (!item) return <MissingItem />;
  return (
    <StackScreen title="Something to try">
      <ItemPreview item={item} />
    </StackScreen>
  );
}
