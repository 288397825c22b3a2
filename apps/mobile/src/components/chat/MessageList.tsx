import type { Connection } from '@therapist-finder/contract';
import { useLayoutEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InvertedListCell } from '@/components/ui/ListCell';
import { ScreenList } from '@/components/ui/ScreenList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { useThreadScroll } from '@/hooks/useThreadScroll';
import { correctInvertedScrolling } from '@/lib/chat/inverted-scrolling';
import type { Thread } from '@/lib/chat/state';
import type { ThreadRow } from '@/lib/chat/thread-rows';
import { chat } from '@/stores/chat';

import { Bubble } from './Bubble';
import { FailedBubble } from './FailedBubble';
import { ThreadEnd, ThreadStart } from './ThreadEdges';
import { DayMarker, RestoredMarker, UnreadMarker } from './ThreadMarkers';

const keyOf = (row: ThreadRow) => row.key;
const kindOf = (row: ThreadRow) => row.kind;

function renderRow(row: ThreadRow, connection: Connection, isFound: boolean, ending: ReactNode) {
  switch (row.kind) {
    case 'bubble': {
      const { key: _key, ...bubble } = row;
      return <Bubble {...bubble} peerName={connection.peer.display_name} isFound={isFound} />;
    }
    case 'failed':
      // A recycled row must not inherit another message's open question.
      return <FailedBubble key={row.key} unsent={row.unsent} />;
    case 'day':
      return <DayMarker at={row.at} />;
    case 'unread':
      return <UnreadMarker />;
    case 'restored':
      return <RestoredMarker />;
    case 'end':
      return <ThreadEnd connection={connection}>{ending}</ThreadEnd>;
  }
}

function JumpToLatest({ unread, onPress }: { unread: number; onPress(): void }) {
  return (
    <Touchable
      aria-label={unread > 0 ? `${unread} new, jump to latest` : 'Jump to latest'}
      className="absolute bottom-2 right-4 min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full border border-divider bg-card px-3"
      style={SHADOWS.floating}
      onPress={onPress}
    >
      {unread > 0 && (
        <Text variant="captionStrong" tone="sage">
          {`${unread} new`}
        </Text>
      )}
      <Icon name="arrow-down" size={18} color="sage" />
    </Touchable>
  );
}

interface Props {
  connection: Connection;
  thread: Thread;
  rows: ThreadRow[];
  watched: boolean;
  /** Follows the last message. */
  children: ReactNode;
}

/** Inverted, so that history is added at the far end and a shorter list keeps its latest message. */
function InvertedList({ connection, thread, rows, watched, children }: Props) {
  const { id, unread_count } = connection;
  const { listRef, position, foundKey, look, onLaidOut, showLatest } = useThreadScroll(
    id,
    thread,
    rows,
    watched,
  );
  useLayoutEffect(() => correctInvertedScrolling(listRef.current?.getScrollableNode()), [listRef]);

  return (
    <View className="flex-1">
      <ScreenList
        ref={listRef}
        testID="messages"
        role="region"
        aria-label="Messages"
        inverted
        data={rows}
        keyExtractor={keyOf}
        CellRendererComponent={InvertedListCell}
        getItemType={kindOf}
        renderItem={({ item }) => renderRow(item, connection, item.key === foundKey, children)}
        ListFooterComponent={<ThreadStart connection={connection} thread={thread} />}
        onEndReached={() => thread.older === 'idle' && chat().loadOlder(id)}
        onEndReachedThreshold={1}
        drawDistance={250}
        onCommitLayoutEffect={onLaidOut}
        onScroll={look}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        // In a browser, any scroll would count as a drag and take the focus from the composer.
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' } as const)}
      />
      {(position === 'far' || (position === 'near' && unread_count > 0)) && (
        <JumpToLatest unread={unread_count} onPress={showLatest} />
      )}
    </View>
  );
}

/** A move replaces every row, so the list starts afresh. */
export function MessageList(props: Props) {
  return <InvertedList key={props.thread.moves} {...props} />;
}
