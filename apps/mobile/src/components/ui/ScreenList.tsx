import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type Ref } from 'react';
import { useDebounce } from 'use-debounce';

import { ListCell } from './ListCell';

/** FlashList would otherwise draw and measure the first screenful two rows at a time. */
const FIRST_SCREENFUL = { initialDrawBatchSize: 14 };
const SETTLE_MS = 2000;

export type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

function List<Item>({
  list,
}: {
  list: ScreenListProps<Item>;
  isFocused: boolean;
  settledData: unknown;
}) {
  return <FlashList CellRendererComponent={ListCell} overrideProps={FIRST_SCREENFUL} {...list} />;
}

const ListWhileFocused = memo(
  List,
  (last, next) => !next.isFocused && next.settledData === last.settledData,
) as typeof List;

/**
 * A screen's long list. While another screen is in front only new `data` redraws it, and late, since
 * it would measure every row just as that one opens. So a sheet that its screen owns goes beside it.
 */
export function ScreenList<Item>(list: ScreenListProps<Item>) {
  const [settledData] = useDebounce(list.data, SETTLE_MS, { maxWait: SETTLE_MS });
  return <ListWhileFocused list={list} isFocused={useIsFocused()} settledData={settledData} />;
}
