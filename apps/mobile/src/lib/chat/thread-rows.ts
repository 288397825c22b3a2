import type { Connection } from '@therapist-finder/contract';

import { localDay } from '../dates';
import { ownId, peerReadSeq } from './connection-rules';
import { hasFailed, type ThreadMessage, type Unsent } from './state';

const GROUP_GAP_MS = 5 * 60_000;

const QUARTER_HOUR_MS = 15 * 60_000;

/** Midnight falls on a quarter hour in every time zone, which spares most calls to `Intl`. */
function isSameDay(one: string, other: string): boolean {
  const quarterOf = (time: string) => Math.floor(Date.parse(time) / QUARTER_HOUR_MS);
  return quarterOf(one) === quarterOf(other) || localDay(one) === localDay(other);
}

type Delivery = 'received' | 'sending' | 'sent' | 'read' | 'lost';

export interface BubbleRow {
  kind: 'bubble';
  /** The same before and after delivery, so the bubble stays put. */
  key: string;
  /** Zero while the message has no place in the thread. */
  seq: number;
  body: string;
  createdAt: string;
  own: boolean;
  delivery: Delivery;
  isSaving?: boolean;
  /** The last of a run from one sender, which carries the time and the tick. */
  endsGroup: boolean;
}

export type ThreadRow =
  | BubbleRow
  | { kind: 'failed'; key: string; unsent: Unsent }
  | { kind: 'day'; key: string; at: string }
  | { kind: 'unread' | 'restored' | 'end'; key: string };

interface Sources {
  connection: Connection;
  messages: ThreadMessage[];
  lost?: ThreadMessage[];
  unsent: Unsent[];
  unreadAfter: number | null;
  /** What belongs at the thread's end is then left out. */
  hasNewer?: boolean;
}

export const messageKey = (message: Pick<ThreadMessage, 'sender_id' | 'client_temp_id'>) =>
  `${message.sender_id} ${message.client_temp_id}`;

/** Places the lost messages by their time, leaving out those that fall outside the window. */
function withLost({ messages, lost = [], unsent, hasNewer }: Sources): ThreadMessage[] {
  if (lost.length === 0) return messages;
  const first = messages[0];
  const shown = new Set([...messages, ...unsent].map((it) => it.client_temp_id));
  const waiting = lost.filter(
    ({ created_at, client_temp_id }) =>
      !shown.has(client_temp_id) && (!first || first.seq === 1 || created_at >= first.created_at),
  );
  const merged = messages.flatMap((message) => {
    const later = waiting.findIndex(({ created_at }) => created_at >= message.created_at);
    return [...waiting.splice(0, later < 0 ? waiting.length : later), message];
  });
  return hasNewer ? merged : [...merged, ...waiting];
}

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
    if (!day || !isSameDay(day, at)) rows.push({ kind: 'day', key: `day ${key}`, at });
    day = at;
  }

  function addBubble(bubble: Omit<BubbleRow, 'kind' | 'endsGroup'>) {
    const above = rows.at(-1);
    if (
      above?.kind === 'bubble' &&
      above.delivery === bubble.delivery &&
      above.own === bubble.own
    ) {
      above.endsGroup = Date.parse(bubble.createdAt) - Date.parse(above.createdAt) > GROUP_GAP_MS;
    }
    rows.push({ kind: 'bubble', ...bubble, endsGroup: true });
  }

  let wasLost = false;
  for (const message of withLost(sources)) {
    const { seq, sender_id, body, created_at, isLost = false } = message;
    const key = messageKey(message);
    const own = sender_id === me;
    markDay(created_at, key);
    if (message === firstUnread) rows.push({ kind: 'unread', key: `unread ${seq}` });
    if (isLost && !wasLost) rows.push({ kind: 'restored', key: `restored ${key}` });
    wasLost = isLost;
    const delivery = isLost ? 'lost' : !own ? 'received' : seq <= peerRead ? 'read' : 'sent';
    addBubble({ key, seq: isLost ? 0 : seq, body, createdAt: created_at, own, delivery });
  }

  if (hasNewer) return rows.reverse();

  for (const waiting of unsent) {
    const { body, created_at: createdAt, isSaving } = waiting;
    const key = messageKey({ ...waiting, sender_id: me });
    // One that was written long ago still comes last, and does not bring its day back.
    if (!day || Date.parse(createdAt) > Date.parse(day)) markDay(createdAt, key);
    if (hasFailed(waiting)) rows.push({ kind: 'failed', key, unsent: waiting });
    else addBubble({ key, seq: 0, body, createdAt, own: true, delivery: 'sending', isSaving });
  }

  rows.push({ kind: 'end', key: 'end' });
  return rows.reverse();
}
