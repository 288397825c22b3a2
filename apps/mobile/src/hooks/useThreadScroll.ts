import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Thread } from '@/lib/chat/state';
import { messageKey, type ThreadRow } from '@/lib/chat/thread-rows';
import { chat } from '@/stores/chat';

/** How much of a message must show before it counts as seen. */
const SEEN_HEIGHT = 32;
/** How far back the person must be before a way to the latest message is worth offering. */
const FAR_BACK = 200;
/** Newer messages are loaded when no more than this many rows are left below. */
const ROWS_AHEAD = 15;

type List = FlashListRef<ThreadRow>;

function newestSeqInView(list: List, rows: ThreadRow[]): number {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const edge = list.getAbsoluteLastScrollOffset() + SEEN_HEIGHT;
  for (let index = startIndex; index <= endIndex; index++) {
    const row = rows[index];
    const layout = list.getLayout(index);
    if (row?.kind === 'bubble' && row.seq && layout && layout.y + layout.height >= edge) {
      return row.seq;
    }
  }
  return 0;
}

/**
 * Moves a thread's list, and marks as read what it shows. The list is inverted, so offset zero is
 * the latest message.
 */
export function useThreadScroll(
  connectionId: string,
  { target, hasNewer }: Thread,
  rows: ThreadRow[],
  watched: boolean,
) {
  const listRef = useRef<List>(null);
  const [position, setPosition] = useState<'latest' | 'near' | 'far'>('latest');
  const [moves, setMoves] = useState(0);
  const laidOut = useRef(false);
  const moving = useRef(false);
  const hasReachedTarget = useRef(target === 'unread');
  const shownDivider = useRef<string>(undefined);
  const foundKey = typeof target === 'object' ? messageKey(target) : undefined;
  const dividerIndex = rows.findIndex(({ kind }) => kind === 'unread');

  function moveTo(index: number, viewPosition: number) {
    moving.current = true;
    // An animation would pass over messages, and they would count as seen.
    void listRef.current?.scrollToIndex({ index, viewPosition, animated: false }).then(() => {
      moving.current = false;
      setMoves((count) => count + 1);
    });
  }

  function look() {
    const list = listRef.current;
    if (!list || !laidOut.current || !watched || moving.current) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // While the first row is in view, the list follows new messages by itself.
    const atLatest = startIndex <= 0;

    const divider = rows[dividerIndex]?.key;
    if (!hasReachedTarget.current) {
      hasReachedTarget.current = true;
      shownDivider.current = divider;
      const found = rows.findIndex(({ key }) => key === foundKey);
      if (found >= 0) return moveTo(found, 0.5);
    }

    // Unread messages are shown from their start, and nothing is marked until they are.
    if (divider !== shownDivider.current) {
      shownDivider.current = divider;
      if (atLatest && dividerIndex >= endIndex) return moveTo(dividerIndex, 0.9);
    }

    if (hasNewer && startIndex <= ROWS_AHEAD) void chat().loadNewer(connectionId);
    const far = list.getAbsoluteLastScrollOffset() > FAR_BACK;
    setPosition(hasNewer || (far && !atLatest) ? 'far' : atLatest ? 'latest' : 'near');
    chat().markRead(connectionId, newestSeqInView(list, rows));
  }

  // A move reports no scrolling while it lasts, and coming back on screen lays nothing out.
  const lookAgain = useEffectEvent(look);
  useEffect(() => lookAgain(), [moves, watched]);

  // What the person has just written is shown, wherever they were.
  const newest = rows[1];
  const justWritten = newest?.kind === 'bubble' && newest.delivery === 'sending' && newest.key;
  const showWritten = useEffectEvent(() => position !== 'latest' && moveTo(0, 0));
  useEffect(() => void (justWritten && showWritten()), [justWritten]);

  return {
    listRef,
    position,
    look,
    foundKey,
    showLatest: () => (hasNewer ? chat().moveThread(connectionId, 'latest') : moveTo(0, 0)),
    onLaidOut() {
      laidOut.current = true;
      look();
    },
  };
}
