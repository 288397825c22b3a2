import type { Message, RelayedReadPosition, Typing } from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';

import { readMessagesAt, type MessagePlace } from '../../areas/chat/queries';
import { viewConnection } from '../../areas/connections/views';
import type { Log } from '../log';
import type { Store } from '../system/store';
import { unpackNews, type News } from './news';
import type { Relay } from './relay';
import type { Device, Sockets } from './sockets';

const REMEMBERED_PUSHES = 20_000;

const keyOf = ({ connection_id, seq }: MessagePlace) => `${connection_id} ${seq}`;

/** Returns a test that passes only the first time it sees a key, for as long as it remembers. */
function firstSightings(): (key: string) => boolean {
  let recent = new Set<string>();
  let older = new Set<string>();
  return (key) => {
    if (recent.has(key) || older.has(key)) return false;
    if (recent.size === REMEMBERED_PUSHES) [older, recent] = [recent, new Set()];
    recent.add(key);
    return true;
  };
}

/** Pushes what has been committed to people's devices: those here first, then everywhere else. */
export function createLive({ db, cipher }: Store, sockets: Sockets, relay: Relay, log: Log) {
  const turns = new Mutex();
  const isFirstPush = firstSightings();

  const devicesFor = (to: string[], except?: Device) =>
    to.flatMap(sockets.devicesOf).filter((device) => device !== except);

  function pushMessage(message: Message, to: string[], origin?: Device): void {
    if (!isFirstPush(message.id)) return;
    for (const userId of to) {
      for (const device of sockets.devicesOf(userId)) {
        if (device !== origin) device.emit('message:new', message);
      }
    }
  }

  /** Delivers news that says all there is to say. */
  function pushSignal(news: News, origin?: Device): void {
    if (news.kind === 'sign_out') for (const id of news.to) sockets.disconnect(id, news.tokenHash);
    for (const device of devicesFor(news.to, origin)) {
      if (news.kind === 'read') device.emit('message:read', news.position);
      if (news.kind === 'typing') device.emit('message:typing', news.typing);
    }
  }

  async function pushConnection(id: string, userId: string): Promise<void> {
    const viewer = sockets.devicesOf(userId)[0]?.data;
    if (!viewer) return;
    const view = await db.asUser(userId, (tx) => viewConnection(tx, cipher, viewer, id));
    for (const device of sockets.devicesOf(userId)) device.emit('connection:updated', view);
  }

  async function lookUpAndPush(batch: News[]): Promise<void> {
    const places = batch.flatMap((news) =>
      news.kind === 'message' && devicesFor(news.to).length > 0 ? [news.place] : [],
    );
    const found = places.length > 0 ? await readMessagesAt(db.owner, cipher, places) : [];
    const messages = new Map(found.map((message) => [keyOf(message), message]));

    for (const news of batch) {
      if (news.kind === 'message') {
        const message = messages.get(keyOf(news.place));
        if (message) pushMessage(message, news.to);
      } else if (news.kind === 'connection') {
        for (const userId of news.to) await pushConnection(news.id, userId);
      } else {
        pushSignal(news);
      }
    }
  }

  /** In turn, so that an older state never arrives after a newer one. */
  const deliver = (batch: News[]) =>
    turns
      .runExclusive(() => lookUpAndPush(batch))
      .catch((error: unknown) => {
        log.failure('pushing news', error);
        sockets.resync(devicesFor(batch.flatMap(({ to }) => to)));
      });

  function signal(news: News, origin?: Device): void {
    pushSignal(news, origin);
    relay.publish(news);
  }

  sockets.io.on('news', (batch) => deliver(batch.map(unpackNews)));

  return {
    messageStored(message: Message, peerId: string, origin: Device): void {
      const { connection_id, seq, sender_id } = message;
      const to = [peerId, sender_id];
      pushMessage(message, to, origin);
      relay.publish({ kind: 'message', to, place: { connection_id, seq } });
    },

    positionMoved: (position: RelayedReadPosition, peerId: string, origin: Device) =>
      signal({ kind: 'read', to: [peerId, position.reader_id], position }, origin),

    typing: (typing: Typing, peerId: string) => signal({ kind: 'typing', to: [peerId], typing }),

    /** Closes the sockets of one token, or all of the person's. */
    signOut: (userId: string, tokenHash?: string) =>
      signal({ kind: 'sign_out', to: [userId], tokenHash }),

    /** Never rejects: a device that cannot be told is made to catch up instead. */
    connectionChanged(id: string, to: string[]): Promise<void> {
      const news: News = { kind: 'connection', to, id };
      relay.publish(news);
      return deliver([news]);
    },
  };
}

export type Live = ReturnType<typeof createLive>;
