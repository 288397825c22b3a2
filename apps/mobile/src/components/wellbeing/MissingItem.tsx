import { useNavigation } from '@react-navigation/native';

import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useCatalog } from '@/hooks/useCatalog';
import { refreshCatalog } from '@/stores/catalog';

/** The screen of an item that is still loading, failed to load, or is no longer published. */
export function MissingItem() {
  const navigation = useNavigation();
  const { items, error } = useCatalog();
  return (
    <StackScreen>
      {items ? (
        <EmptyState
          icon="leaf-outline"
          title="This is no longer available"
          action={{ label: 'Choose something else', onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadingOrError error={error} onRetry={refreshCatalog} />
      )}
    </StackScreen>
  );
}
