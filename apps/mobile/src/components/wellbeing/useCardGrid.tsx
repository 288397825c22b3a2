import type { FlashListProps } from '@shopify/flash-list';
import type { ContentItem } from '@therapist-finder/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

import { ItemCard } from './ItemCard';

/** Makes a list a grid of cards: two columns, or one for large text. */
export function useCardGrid() {
  const numColumns = useLargeText() ? 1 : 2;
  return {
    numColumns,
    keyExtractor: (item) => item.id,
    ItemSeparatorComponent: null,
    renderItem: ({ item, index }) => (
      <View className={clsx('grow pb-3', numColumns === 2 && (index % 2 ? 'pl-1.5' : 'pr-1.5'))}>
        <ItemCard item={item} className="grow" />
      </View>
    ),
  } satisfies Partial<FlashListProps<ContentItem>>;
}
