import type { FlashListProps } from '@shopify/flash-list';
import type { ContentItem } from '@therapist-finder/contract';
import { View } from 'react-native';

import { ItemCard } from './ItemCard';

/** Makes a list a two-column grid of cards. */
export const CARD_GRID = {
  numColumns: 2,
  keyExtractor: (item) => item.id,
  ItemSeparatorComponent: null,
  renderItem: ({ item, index }) => (
    <View className={index % 2 ? 'grow pb-3 pl-1.5' : 'grow pb-3 pr-1.5'}>
      <ItemCard item={item} className="grow" />
    </View>
  ),
} satisfies Partial<FlashListProps<ContentItem>>;
