import type { Connection } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { readAtStart, storedEpoch, type SavedChat } from './cache';
import type { Connections } from './connections';
import type { History } from './history';
import type { Reading } from './reading';
import type { Restore } from './restore';
import type { SocketManager } from './socket';
import { isConnected, type OwnerContext } from './state';

interface SyncParts {
  socket: SocketManager;
  connections: Connections;
  history: History;
  reading: Reading;
  restore: Restore;
  batch(work: () => void): void;
  onRestored(kept: Connection[]): void;
}

/** Loads the device's copy, then compares it with the server's list of connections. */
export function createSync(
  context: OwnerContext<'loaded' | 'epoch' | 'failure'>,
  parts: SyncParts,
) {
  const { getState, setState, db, api, signal } = context;
  const { socket, connections, history, reading, restore, batch } = parts;
  const whileConnected = () => isConnected(getState());

  function showFailure(failure: unknown): never {
    setState({ failure });
    throw failure;
  }

  async function load(onLoaded: (saved: SavedChat) => void) {
    const saved = await readAtStart(db, context.id).catch(showFailure);
    if (signal.aborted) return;
    batch(() => {
      onLoaded(saved);
      setState({ loaded: true, epoch: saved.epoch, failure: null });
    });
  }

  /** After a restore the server's counters may have gone back, so no copy can be trusted. */
  const startOver = (epoch: string, listed: Connection[]) =>
    history.exclusively(async () => {
      const kept = await restore.setAside(epoch, listed);
      batch(() => {
        parts.onRestored(kept);
        setState({ epoch });
      });
    });

  // An epoch on the device means that its list of connections is complete.
  const saveEpoch = createJob(context, async (epoch) => {
    await connections.flush();
    await storedEpoch.write(db, epoch);
  });

  function follow(serverCopy: Connection) {
    history.catchUpIfBehind(serverCopy.id);
    reading.reconcile(serverCopy);
  }

  async function listAll() {
    const { epoch, ...first } = await api.listConnections({ query: {} });
    let { items, next } = first;
    while (next) {
      const page = await api.listConnections({ query: { cursor: next } });
      items = [...items, ...page.items];
      next = page.next;
    }
    return { items, epoch };
  }

  async function refreshAll() {
    const connectedThroughout = whileConnected();
    const receive = connections.beginFetch();
    const { items, epoch } = await listAll();
    const known = getState().epoch;
    if (known !== null && known !== epoch) {
      await startOver(epoch, items);
      // Starting over also dropped any push that came after this list was made.
      void all.request();
    }
    receive(items);
    if (known === null) void saveEpoch.request(epoch);
    setState({ epoch, failure: null });
    if (connectedThroughout && whileConnected()) socket.markCaughtUp();
    items.forEach(follow);
    void restore.findLost();
  }

  const all = createJob(context, () => refreshAll().catch(showFailure), whileConnected);

  const one = createJob(
    context,
    async (id) => {
      const receive = connections.beginFetch();
      const connection = await api.getConnection({ params: { id } });
      receive([connection]);
      follow(connection);
    },
    whileConnected,
  );

  return { load, all: () => all.request(), one: one.request };
}
