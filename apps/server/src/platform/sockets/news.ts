import type { RelayedReadPosition, Typing } from '@therapist-finder/contract';

import type { MessagePlace } from '../../areas/chat/queries';

/** What one process tells the others, for the people in `to`. It carries ids, and never text. */
export type News = { to: string[] } & (
  | { kind: 'message'; place: MessagePlace }
  | { kind: 'read'; position: RelayedReadPosition }
  | { kind: 'typing'; typing: Typing }
  | { kind: 'connection'; id: string }
  | { kind: 'sign_out'; tokenHash?: string }
);

/** Nearly all news is of messages, and as one short line many more of them fit a notification. */
export type PackedNews = string | Exclude<News, { kind: 'message' }>;

export function packNews(news: News): PackedNews {
  if (news.kind !== 'message') return news;
  return `${news.place.connection_id} ${news.place.seq} ${news.to.join(' ')}`;
}

export function unpackNews(packed: PackedNews): News {
  if (typeof packed !== 'string') return packed;
  const [connection_id, seq, ...to] = packed.split(' ');
  return { kind: 'message', to, place: { connection_id: connection_id!, seq: Number(seq) } };
}

/** The bytes it takes in a JSON list. */
export function sizeOfNews(packed: PackedNews): number {
  return typeof packed === 'string' ? packed.length + 3 : JSON.stringify(packed).length + 1;
}
