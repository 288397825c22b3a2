import type { Connection } from '@therapist-finder/contract';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { announce } from '@/lib/announce';
import { describeMessage } from '@/lib/chat/shared-items';
import type { Thread } from '@/lib/chat/state';
import { threadRows } from '@/lib/chat/thread-rows';
import { chat, useChat } from '@/stores/chat';

import { useOnScreen } from './useOnScreen';

function useAnnouncements(
  { peer, last_seq }: Connection,
  thread: Thread | undefined,
  watched: boolean,
) {
  const newest = useRef<number>(undefined);
  const messages = thread?.messages;
  // Messages that are loaded by scrolling down are not new.
  const known = thread?.hasNewer ? last_seq : (messages?.at(-1)?.seq ?? 0);
  useEffect(() => {
    if (!messages) return;
    const before = newest.current;
    newest.current = known;
    if (!watched || before === undefined) return;
    const fresh = messages.filter(({ seq, sender_id }) => seq > before && sender_id === peer.id);
    if (fresh.length === 1) announce(`New message: ${describeMessage(fresh[0]!.body)}`);
    else if (fresh.length > 1) announce(`${fresh.length} new messages`);
  }, [messages, known, watched, peer.id]);
}

/** Holds a thread open while mounted. `thread` is undefined until it has been read from the device. */
export function useThread(connection: Connection) {
  const { id } = connection;
  const onScreen = useOnScreen();
  useLayoutEffect(() => chat().openThread(id), [id]);
  useLayoutEffect(() => (onScreen ? chat().watch(id) : undefined), [id, onScreen]);

  const thread = useChat((state) => state.threads[id]);
  const lost = useChat((state) => state.lost[id]);
  const watch = useChat((state) => (state.watched?.id === id ? state.watched : null));
  const unsent = useChat(
    useShallow(({ outbox }) => outbox.filter((it) => it.connection_id === id)),
  );
  const unreadAfter = watch?.unreadAfter ?? null;
  const rows = thread ? threadRows({ ...thread, connection, lost, unsent, unreadAfter }) : [];
  useAnnouncements(connection, thread, watch !== null);

  return { thread, rows, watched: watch !== null };
}
