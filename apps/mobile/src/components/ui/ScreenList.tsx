import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type Ref } from 'react';

import { ListCell } from './ListCell';

/** FlashList would otherwise draw and measure the first screenful two rows at a time. */
const FIRST_SCREENFUL = { initialDrawBatchSize: 14 };

export type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

function List<Item>({ list }: { list: ScreenListProps<Item>; isFocused: boolean }) {
  return <FlashList CellRendererComponent={ListCell} overrideProps={FIRST_SCREENFUL} {...list} />;
}

const ListWhileFocused = memo(
  List,
  (last, next) => !next.isFocused && next.list.data === last.list.data,
) as typeof List;

/**
 * A screen's long list. While another screen is in front only new `data` redraws it, since it would
 * measure every row again just as that one opens. So a sheet that its screen owns goes beside it.
 */
export function ScreenList<Item>(list: ScreenListProps<Item>) {
  return <ListWhileFocused list={list} isFocused={useIsFocused()} />;
}
