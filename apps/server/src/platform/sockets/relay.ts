import { setTimeout as sleep } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import { Mutex } from 'async-mutex';
import pg from 'pg';

import type { Database } from '../database/database';
import type { Log } from '../log';
import type { Sockets } from './sockets';

/** A NOTIFY holds 8,000 bytes. Past that the adapter goes through a table, and loses the order. */
const BATCH_BYTES = 7500;
/** Batch events for this long. A lone event goes at once. */
const BATCH_MS = 20;

/** What one process tells the others, for the people in `to`. It carries ids, and never text. */
export interface RelayedEvent {
  kind: string;
  to: string[];
  data: string;
}

/** As one line, more events fit a notification. */
const pack = ({ kind, to, data }: RelayedEvent) => `${kind}|${to.join()}|${data}`;

export function unpack(packed: string): RelayedEvent {
  const [kind, to, ...data] = packed.split('|');
  return { kind: kind!, to: to!.split(','), data: data.join('|') };
}

export interface Relay {
  publish(event: RelayedEvent): void;
  close(): Promise<void>;
}

/** The embedded database has one process, and so nobody to tell. */
export const NO_RELAY: Relay = { publish() {}, async close() {} };

/**
 * A pool as the adapter sees it. Given a real one, the adapter lets its notifications overtake each
 * other, crashes on losing its listening connection, and never says when it is listening.
 */
function createAdapterPool(db: Database, log: Log, onListening: () => void) {
  let listener: pg.Client | undefined;
  let isClosed = false;
  const mutex = new Mutex();
  const pool = {
    query: (text: string, values?: unknown[]) =>
      mutex.runExclusive(() => db.owner.$client.query(text, values)),
    async connect() {
      // The adapter has no way to call off a reconnection, except for it never to finish.
      if (isClosed) return new Promise(() => {});
      const client = (listener = new pg.Client(db.connection));
      await client.on('error', (error) => log.failure('relay connection lost', error)).connect();
      return {
        on: client.on.bind(client),
        removeAllListeners: client.removeAllListeners.bind(client),
        query: (listen: string) => client.query(listen).then(onListening),
        release() {},
      };
    },
  };
  return {
    pool: pool as unknown as pg.Pool,
    /** Resolves once everything published so far has gone out. */
    sent: () => mutex.waitForUnlock(),
    close() {
      isClosed = true;
      void listener?.end();
    },
  };
}

/** Carries events between the processes that share a PostgreSQL database. */
export async function openRelay(db: Database, sockets: Sockets, log: Log): Promise<Relay> {
  const { io } = sockets;
  const queue: string[] = [];
  let sending: Promise<void> | undefined;

  let onFirstListening: () => void;
  const listening = new Promise<void>((resolve) => (onFirstListening = resolve));
  const adapterPool = createAdapterPool(db, log, () => {
    onFirstListening();
    // Whatever was published while this process was not listening is gone, sign-outs included.
    sockets.resync();
  });
  io.adapter(
    createAdapter(adapterPool.pool, { errorHandler: (error) => log.failure('relay', error) }),
  );
  await listening;

  function takeBatch(): string[] {
    let bytes = 0;
    const overflow = queue.findIndex(
      (event) => (bytes += JSON.stringify(event).length + 1) > BATCH_BYTES,
    );
    return queue.splice(0, overflow < 0 ? queue.length : overflow);
  }

  async function send(): Promise<void> {
    while (queue.length > 0) {
      while (queue.length > 0) io.serverSideEmit('events', takeBatch());
      await Promise.all([adapterPool.sent(), sleep(BATCH_MS)]);
    }
    sending = undefined;
  }

  return {
    publish(event) {
      queue.push(pack(event));
      sending ??= send();
    },
    async close() {
      await sending;
      await io.sockets.adapter.close();
      await adapterPool.sent();
      adapterPool.close();
    },
  };
}
