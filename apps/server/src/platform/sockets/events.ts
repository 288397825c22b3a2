import { Mutex } from 'async-mutex';

import type { Log } from '../log';
import { unpack, type Relay, type RelayedEvent } from './relay';
import type { Device, Emission, Sockets } from './sockets';

/** Pushes events of one kind to the devices on this process. */
type Handler = (events: RelayedEvent[]) => void | Promise<void>;

/** Splits a batch wherever the kind changes. */
function groupConsecutive(batch: RelayedEvent[]): RelayedEvent[][] {
  const groups: RelayedEvent[][] = [];
  for (const event of batch) {
    const last = groups.at(-1);
    if (last?.[0]?.kind === event.kind) last.push(event);
    else groups.push([event]);
  }
  return groups;
}

/** Gets what has been committed to people's devices, whichever process they are connected to. */
export function createEvents(sockets: Sockets, relay: Relay, log: Log) {
  const handlers = new Map<string, Handler>();
  const mutex = new Mutex();

  const on = (kind: string, handler: Handler) => void handlers.set(kind, handler);

  /** One batch at a time, so that an older state never arrives after a newer one. */
  const deliver = (batch: RelayedEvent[]) =>
    mutex
      .runExclusive(async () => {
        for (const group of groupConsecutive(batch)) {
          await handlers.get(group[0]!.kind)!(group);
        }
      })
      .catch((error: unknown) => {
        log.failure('pushing events', error);
        sockets.resync(batch.flatMap(({ to }) => to).flatMap(sockets.devicesOf));
      });

  sockets.io.on('events', (packed) => deliver(packed.map(unpack)));
  on('emit', (events) => events.forEach(({ to, data }) => sockets.emit(to, JSON.parse(data))));
  on('sign_out', (events) => {
    for (const { to, data } of events) sockets.disconnect(to[0]!, data);
  });

  return {
    on,

    /** Runs the event's handler on the other processes only. */
    publish: relay.publish,

    /** Runs it here too. Never rejects: a device that cannot be told is made to catch up instead. */
    broadcast(event: RelayedEvent): Promise<void> {
      relay.publish(event);
      return deliver([event]);
    },

    /** Emits a socket event that holds no private text, on every process. */
    emit(to: string[], emission: Emission, except?: Device): void {
      sockets.emit(to, emission, except);
      relay.publish({ kind: 'emit', to, data: JSON.stringify(emission) });
    },

    /** Closes the sockets of one token, or all of the person's. */
    signOut(userId: string, tokenHash?: string): void {
      sockets.disconnect(userId, tokenHash);
      relay.publish({ kind: 'sign_out', to: [userId], data: tokenHash ?? '' });
    },
  };
}

export type Events = ReturnType<typeof createEvents>;
