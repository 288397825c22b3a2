import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

// FlashList reuses its cells in any order, but Tab and screen readers follow the document's.
const ranks = new WeakMap<Element, number>();

/** Works outwards from a cell that stays put, since moving an element takes its focus away. */
function sortCells(list: Element) {
  const cells = [...list.children].sort((a, b) => ranks.get(a)! - ranks.get(b)!);
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused < 0 ? cells.length >> 1 : focused;
  for (let at = still; at > 0; at--) {
    if (cells[at]!.previousSibling !== cells[at - 1]) cells[at]!.before(cells[at - 1]!);
  }
  for (let at = still; at < cells.length - 1; at++) {
    if (cells[at]!.nextSibling !== cells[at + 1]) cells[at]!.after(cells[at + 1]!);
  }
}

type Props = ViewProps & { index: number; ref: Ref<unknown> };

export function ListCell({ index, ref, onLayout, ...props }: Props) {
  const cell = useRef<Element>(null);
  useImperativeHandle(ref, () => cell.current, []);
  useLayoutEffect(() => {
    const list = cell.current!.parentElement!;
    ranks.set(cell.current!, index);
    // By then the other cells that moved have their ranks too.
    queueMicrotask(() => sortCells(list));
  }, [index]);
  // A browser reports a size a moment late. If the cell has been given another row by then, the old
  // one may be past the end of the list, and FlashList throws.
  const onLayoutOfSameRow: Props['onLayout'] = (event) => {
    if (ranks.get(cell.current!) === index) onLayout?.(event);
  };
  return <View ref={cell as Ref<never>} onLayout={onLayoutOfSameRow} {...props} />;
}

export function InvertedListCell({ index, ...props }: Props) {
  return <ListCell index={-index} {...props} />;
}
