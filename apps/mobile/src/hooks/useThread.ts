import type { Connection } from '@therapist-finder/contract';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { announce } from '@/lib/announce';
import type { ThreadMessage } from '@/lib/chat/state';
import { threadRows } from '@/lib/chat/thread-rows';
import { chat, useChat } from '@/stores/chat';

import { useOnScreen } from './useOnScreen';

function useAnnouncements(
  { peer }: Connection,
  messages: ThreadMessage[] | undefined,
  watched: boolean,
) {
  const newest = useRef<number>(undefined);
  useEffect(() => {
    if (!messages) return;
    const before = newest.current;
    newest.current = messages.at(-1)?.seq ?? 0;
    if (!watched || before === undefined) return;
    const fresh = messages.filter(({ seq, sender_id }) => seq > before && sender_id === peer.id);
    if (fresh.length === 1) announce(`New message: ${fresh[0]!.body}`);
    else if (fresh.length > 1) announce(`${fresh.length} new messages`);
  }, [messages, watched, peer.id]);
}

/** Holds a thread open while mounted. `thread` is undefined until it has been read from the device. */
export function useThread(connection: Connection) {
  const { id } = connection;
  const onScreen = useOnScreen();
  useLayoutEffect(() => chat().openThread(id), [id]);
  useLayoutEffect(() => (onScreen ? chat().watch(id) : undefined), [id, onScreen]);

  const thread = useChat((state) => state.threads[id]);
  const watch = useChat((state) => (state.watched?.id === id ? state.watched : null));
  const unsent = useChat(
    useShallow(({ outbox }) => outbox.filter((it) => it.connection_id === id)),
  );
  const messages = thread?.messages;
  const unreadAfter = watch?.unreadAfter ?? null;
  const rows = messages ? threadRows({ connection, messages, unsent, unreadAfter }) : [];
  useAnnouncements(connection, messages, watch !== null);

  return { thread, rows, watched: watch !== null };
}
