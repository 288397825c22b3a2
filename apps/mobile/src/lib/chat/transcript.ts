import type { Connection } from '@therapist-finder/contract';

import { formatDate, formatClockTime, localDay } from '../dates';
import type { TitleOf } from './search';
import { closedByMe, isClientIn } from './selectors';
import { readSharedItem } from './shared-items';
import type { ThreadMessage } from './state';

interface Sources {
  connection: Connection;
  ownName: string;
  /** Oldest first. */
  messages: ThreadMessage[];
  isComplete: boolean;
  titleOf: TitleOf;
  now: Date;
}

/** Only headings start at the margin, so no message can pass for someone else's. */
const indent = (text: string) => text.replace(/\r\n?/g, '\n').replace(/^/gm, '    ');

/** A conversation as plain text, to be read outside the app. */
export function writeTranscript(sources: Sources): string {
  const { connection, ownName, messages, isComplete, titleOf, now } = sources;
  const { peer, request_message, created_at, note, referral, updated_at } = connection;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const blocks = [
    `Conversation between ${ownName} and ${peer.display_name}\n` +
      `Saved on ${formatDate(now, 'fullDate')}. Times are in ${timeZone}.`,
  ];
  if (!isComplete) blocks.push('It was saved offline, so some messages are missing.');

  let day: string | undefined;
  function add(at: string, author: string, text: string) {
    if (localDay(at) !== day) blocks.push(`== ${formatDate(at, 'fullDate')} ==`);
    day = localDay(at);
    blocks.push(`${formatClockTime(at)}, ${author}\n${indent(text)}`);
  }

  const clientName = isClientIn(connection) ? ownName : peer.display_name;
  if (request_message) add(created_at, `${clientName} (request to connect)`, request_message);
  for (const { body, sender_id, created_at: sentAt, isLost } of messages) {
    const { itemId } = readSharedItem(body);
    const title = itemId && titleOf(itemId);
    const author = sender_id === peer.id ? peer.display_name : ownName;
    add(
      sentAt,
      isLost ? `${author} (no longer on the server)` : author,
      title ? `${body} (${title})` : body,
    );
  }
  const closer = closedByMe(connection) ? ownName : peer.display_name;
  if (note) add(updated_at, `${closer} (closing note)`, note);
  if (referral) add(updated_at, `${closer} (referral)`, referral);
  return `${blocks.join('\n\n')}\n`;
}
