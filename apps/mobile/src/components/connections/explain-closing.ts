import type { Connection } from '@therapist-finder/contract';

import { closedByMe, hasThread, isClientIn } from '@/lib/chat/selectors';

/** Why a connection is no longer open, in words for the member who is looking. */
export function explainClosing(connection: Connection): string {
  const { status, blocked, peer } = connection;
  const name = peer.display_name;
  const byMe = closedByMe(connection);

  if (blocked) return `You blocked ${name}. Neither of you can message the other.`;
  if (status === 'declined') {
    if (connection.note)
      return `${name} isn’t able to take you on. It doesn’t mean you were wrong to ask.`;
    return `${name} isn’t able to take you on. That often comes down to time or specialty, and it doesn’t mean you were wrong to ask. Another therapist may be a good fit.`;
  }
  if (!hasThread(connection)) {
    return byMe
      ? `You cancelled your request to ${name}.`
      : 'The therapist you asked is no longer available, so your request was closed.';
  }

  const stillReadable = 'You can still read your conversation.';
  // A restored server can forget that it was accepted.
  if (status === 'pending') return `This request is waiting for an answer again. ${stillReadable}`;
  if (peer.deleted) return `The other person deleted their account. ${stillReadable}`;
  if (byMe) return `You ended your connection with ${name}. ${stillReadable}`;
  const ended = `Your connection with ${name} has ended. ${stillReadable}`;
  return isClientIn(connection)
    ? `${ended} Endings can be hard, and other support is here when you want it.`
    : ended;
}
