import type { Connection } from '@therapist-finder/contract';
import { isSameDay } from 'date-fns/isSameDay';

import { ownId, peerReadSeq } from './connection-rules';
import { hasFailed, type ThreadMessage, type Unsent } from './state';

const GROUP_GAP_MS = 5 * 60_000;

export type Delivery = 'received' | 'sending' | 'sent' | 'read';

export interface BubbleRow {
  kind: 'bubble';
  /** The same before and after delivery, so the bubble stays put. */
  key: string;
  /** Zero while the message has no place in the thread. */
  seq: number;
  body: string;
  createdAt: string;
  delivery: Delivery;
  /** The last of a run from one sender, which carries the time and the tick. */
  endsGroup: boolean;
}

export type ThreadRow =
  | BubbleRow
  | { kind: 'failed'; key: string; unsent: Unsent }
  | { kind: 'day'; key: string; at: string }
  | { kind: 'unread' | 'end'; key: string };

interface Sources {
  connection: Connection;
  messages: ThreadMessage[];
  unsent: Unsent[];
  unreadAfter: number | null;
  /** What belongs at the thread's end is then left out. */
  hasNewer?: boolean;
}

export const messageKey = (message: Pick<ThreadMessage, 'sender_id' | 'client_temp_id'>) =>
  `${message.sender_id} ${message.client_temp_id}`;

/** What a thread shows, newest first. */
export function threadRows(sources: Sources): ThreadRow[] {
  const { connection, messages, unsent, unreadAfter, hasNewer } = sources;
  const rows: ThreadRow[] = [];
  const me = ownId(connection);
  const peerRead = peerReadSeq(connection);
  const firstUnread =
    unreadAfter !== null && (messages[0]?.seq ?? 0) <= unreadAfter + 1
      ? messages.find(({ seq, sender_id }) => seq > unreadAfter && sender_id !== me)
      : undefined;
  let day: string | undefined;

  function markDay(at: string, key: string) {
    if (day && isSameDay(day, at)) return;
    day = at;
    rows.push({ kind: 'day', key: `day ${key}`, at });
  }

  function addBubble(bubble: Omit<BubbleRow, 'kind' | 'endsGroup'>) {
    const above = rows.at(-1);
    if (above?.kind === 'bubble' && above.delivery === bubble.delivery) {
      above.endsGroup = Date.parse(bubble.createdAt) - Date.parse(above.createdAt) > GROUP_GAP_MS;
    }
    rows.push({ kind: 'bubble', ...bubble, endsGroup: true });
  }

  for (const message of messages) {
    const { seq, sender_id, body, created_at } = message;
    const key = messageKey(message);
    markDay(created_at, key);
    if (message === firstUnread) rows.push({ kind: 'unread', key: `unread ${seq}` });
    const delivery = sender_id !== me ? 'received' : seq <= peerRead ? 'read' : 'sent';
    addBubble({ key, seq, body, createdAt: created_at, delivery });
  }

  if (hasNewer) return rows.reverse();

  for (const waiting of unsent) {
    const { body, created_at } = waiting;
    const key = messageKey({ ...waiting, sender_id: me });
    // One that was written long ago still comes last, and does not bring its day back.
    if (!day || Date.parse(created_at) > Date.parse(day)) markDay(created_at, key);
    if (hasFailed(waiting)) rows.push({ kind: 'failed', key, unsent: waiting });
    else addBubble({ key, seq: 0, body, createdAt: created_at, delivery: 'sending' });
  }

  rows.push({ kind: 'end', key: 'end' });
  return rows.reverse();
}
