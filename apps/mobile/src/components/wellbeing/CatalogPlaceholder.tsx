import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { useCatalog } from '@/hooks/useCatalog';
import { refreshCatalog } from '@/stores/catalog';

import { LoadingShelves } from './LoadingShelves';

/** In place of a list with nothing in it: loading, failed, or really empty. */
export function CatalogPlaceholder({ text }: { text?: string }) {
  const { items, error } = useCatalog();
  if (!items)
    return error ? <ErrorState error={error} onRetry={refreshCatalog} /> : <LoadingShelves />;
  return (
    <EmptyState
      icon="leaf-outline"
      title="Nothing here yet"
      text={text ?? 'New items appear here as they are published.'}
      action={text ? undefined : { label: 'Check again', onPress: refreshCatalog }}
    />
  );
}
