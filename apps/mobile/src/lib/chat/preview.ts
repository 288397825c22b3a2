import type { Connection } from '@therapist-finder/contract';

import { describeMessage } from './shared-items';
import { hasFailed, type ChatState } from './state';

const LONGER_THAN_A_LINE = 200;

function mostPressing({ outbox, drafts }: ChatState, connection: Connection): string {
  const { id, last_message, request_message, peer, unread_count, note, referral } = connection;
  if (connection.blocked) return 'Blocked';
  const unsent = outbox.filter(({ connection_id }) => connection_id === id);
  const failed = unsent.find(hasFailed);
  if (failed) return `Not sent: ${describeMessage(failed.body)}`;
  if (connection.note_unseen) return `Closing note: ${note ?? referral}`;
  if (unread_count === 0 && drafts[id]?.trim()) return `Draft: ${drafts[id]}`;
  if (unread_count === 0 && unsent.length > 0)
    return `Sending: ${describeMessage(unsent.at(-1)!.body)}`;
  if (!last_message) return request_message ?? 'No messages yet';
  return (last_message.sender_id === peer.id ? '' : 'You: ') + describeMessage(last_message.body);
}

/** One line for a list: a failure first, then what is unread, then one's own unsent writing. */
export function previewOf(state: ChatState, connection: Connection): string {
  return mostPressing(state, connection).slice(0, LONGER_THAN_A_LINE).replace(/\s+/g, ' ');
}
