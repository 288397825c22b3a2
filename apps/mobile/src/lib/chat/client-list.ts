import { foldForSearch, type Connection } from '@therapist-finder/contract';

import { formatDate, formatClockTime } from '../dates';
import { searchWords } from './search';
import { activeConversations, needingReply } from './selectors';

export type ClientListItem =
  | { kind: 'heading'; key: string; title: string; count: number }
  | { kind: 'conversation'; key: string; connection: Connection };

/** The rows of Clients. `ended` are the past conversations that hold something to look at. */
export function clientList(
  connections: Record<string, Connection>,
  ended: Connection[],
  search: string,
): ClientListItem[] {
  const words = searchWords(search);
  const matches = ({ peer }: Connection) =>
    words.every((word) => foldForSearch(peer.display_name).replaceAll(' ', '').includes(word));
  const sections = {
    'Ended, with something new': ended,
    'Needs reply': needingReply({ connections }),
    'Up to date': activeConversations({ connections }).filter((it) => !it.waiting_since),
  };
  return Object.entries(sections).flatMap(([title, all]): ClientListItem[] => {
    const shown = all.filter(matches);
    if (shown.length === 0) return [];
    return [
      { kind: 'heading', key: title, title, count: shown.length },
      ...shown.map((it) => ({ kind: 'conversation' as const, key: it.id, connection: it })),
    ];
  });
}

/** Who to turn to after `currentId`: the next in line, or else whoever has waited longest. */
export function nextNeedingReply(waiting: Connection[], currentId?: string) {
  const next = waiting[(waiting.findIndex(({ id }) => id === currentId) + 1) % waiting.length];
  return next?.id === currentId ? undefined : next;
}

const day = (at: string) => formatDate(at, 'dateAndYear');
const dayAndTime = (at: string) => `${day(at)}, ${formatClockTime(at)}`;

/** When each joined, by connection id, for clients who share a name with another. */
export function joinedLabels(connections: Record<string, Connection>): Record<string, string> {
  const byName = new Map<string, { id: string; client_id: string; joined: string }[]>();
  for (const { id, client_id, peer, accepted_at } of Object.values(connections)) {
    if (!accepted_at || peer.id !== client_id) continue;
    const name = foldForSearch(peer.display_name);
    byName.set(name, [...(byName.get(name) ?? []), { id, client_id, joined: accepted_at }]);
  }

  const labels: Record<string, string> = {};
  for (const namesakes of byName.values()) {
    if (namesakes.every(({ client_id }) => client_id === namesakes[0]!.client_id)) continue;
    namesakes.sort((a, b) => a.joined.localeCompare(b.joined));
    const format = [day, dayAndTime].find(
      (word) => new Set(namesakes.map(({ joined }) => word(joined))).size === namesakes.length,
    );
    namesakes.forEach(({ id, joined }, place) => {
      labels[id] = `Joined ${format?.(joined) ?? `${dayAndTime(joined)} (${place + 1})`}`;
    });
  }
  return labels;
}
