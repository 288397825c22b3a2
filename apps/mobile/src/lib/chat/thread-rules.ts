import { PAGE_LIMITS, type Connection } from '@therapist-finder/contract';

import { ownReadSeq } from './connection-rules';
import type { ChatState, Thread, ThreadMessage } from './state';

const CONTEXT_BEFORE_UNREAD = 10;

/** How many of the latest messages to load: a page, or up to the first unread one if that is near. */
export function windowSize(connection: Connection, newestSeq: number): number {
  if (!connection.unread_count) return PAGE_LIMITS.messages;
  const toUnread = newestSeq - ownReadSeq(connection) + CONTEXT_BEFORE_UNREAD;
  return toUnread > PAGE_LIMITS.messagesMax
    ? PAGE_LIMITS.messages
    : Math.max(toUnread, PAGE_LIMITS.messages);
}

export function unreadIn(messages: ThreadMessage[], connection: Connection): number {
  const readSeq = ownReadSeq(connection);
  return messages.filter((it) => it.seq > readSeq && it.sender_id === connection.peer.id).length;
}

export function hasOlder({ messages }: Thread): boolean {
  return (messages[0]?.seq ?? 1) > 1;
}

/** Whether a thread that should open at its first unread message starts after it, for now. */
export function isMissingFirstUnread({ threads, connections }: ChatState, id: string): boolean {
  const [thread, connection] = [threads[id], connections[id]];
  if (thread?.target !== 'unread' || !connection?.unread_count) return false;
  return (thread.messages[0]?.seq ?? 0) > ownReadSeq(connection) + 1;
}
