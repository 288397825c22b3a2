import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useIsLater } from '@/components/ui/Later';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLLECTION_TITLES, type CollectionName } from '@/constants/collections';
import { useCollection } from '@/hooks/useCatalog';
import { useLargeText } from '@/hooks/useLargeText';

import { ItemCard } from './ItemCard';

// The rest are behind "See all", so a shelf costs the same however large the catalog is.
const MOST_ON_A_SHELF = 8;
const IN_VIEW_AT_FIRST = 3;

export const useShelfCardWidth = () => (useLargeText() ? 'w-60' : 'w-[156px]');

export function ShelfTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A titled row that scrolls sideways, out to the screen's edges. */
export function ShelfRow(props: { title: string; action?: ReactNode; children: ReactNode[] }) {
  const isLater = useIsLater();
  return (
    <View>
      <ShelfTitle title={props.title}>{props.action}</ShelfTitle>
      <ScrollView
        horizontal
        role="group"
        aria-label={props.title}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        className="-mx-6 -mt-1"
        contentContainerClassName="gap-3 px-6 py-1"
      >
        {isLater ? props.children : props.children.slice(0, IN_VIEW_AT_FIRST)}
      </ScrollView>
    </View>
  );
}

export function Shelf({ collection }: { collection: CollectionName }) {
  const navigation = useNavigation();
  const items = useCollection(collection);
  const title = COLLECTION_TITLES[collection];
  const cardWidth = useShelfCardWidth();
  if (items.length === 0) return null;
  return (
    <ShelfRow
      title={title}
      action={
        <Touchable
          aria-label={`See all: ${title}`}
          className="min-h-11 flex-row items-center gap-0.5 pl-2"
          onPress={() => navigation.navigate('Collection', { collection })}
        >
          <Text variant="caption" tone="sage">
            See all
          </Text>
          <Icon name="chevron-forward" size={14} color="sage" />
        </Touchable>
      }
    >
      {items.slice(0, MOST_ON_A_SHELF).map((item) => (
        <ItemCard key={item.id} item={item} className={cardWidth} />
      ))}
    </ShelfRow>
  );
}
