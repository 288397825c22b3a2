import type { Connection } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { readAtStart, storedEpoch, type SavedChat } from './cache';
import type { Connections } from './connections';
import type { History } from './history';
import type { Reading } from './reading';
import type { Restore } from './restore';
import type { SocketManager } from './socket';
import type { OwnerContext } from './state';

interface SyncParts {
  socket: SocketManager;
  connections: Connections;
  history: History;
  reading: Reading;
  restore: Restore;
  onRestored(kept: Connection[]): void;
}

/** Loads the device's copy, then compares it with the server's list of connections. */
export function createSync(
  context: OwnerContext<'loaded' | 'epoch' | 'failure'>,
  { socket, connections, history, reading, restore, onRestored }: SyncParts,
) {
  const { getState, isConnected, setState, batch, db, api, signal } = context;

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
    let page = await api.listConnections({ query: {} });
    const list = { epoch: page.epoch, items: [...page.items] };
    while (page.next) {
      page = await api.listConnections({ query: { cursor: page.next } });
      list.items.push(...page.items);
    }
    return list;
  }

  async function refreshAll() {
    const connectedThroughout = isConnected();
    const receive = connections.beginFetch();
    const { items, epoch } = await listAll();
    const known = getState().epoch;
    if (known !== null && known !== epoch) {
      // After a restore the server's counters may have gone back, so no copy can be trusted.
      await history.exclusively(async () => {
        const kept = await restore.setAside(epoch, items);
        batch(() => {
          onRestored(kept);
          setState({ epoch });
        });
      });
      // Starting over also dropped any push that came after this list was made.
      void all.request();
    }
    receive(items);
    if (known === null) void saveEpoch.request(epoch);
    setState({ epoch, failure: null });
    if (connectedThroughout && isConnected()) socket.markCaughtUp();
    items.forEach(follow);
    void restore.findLost();
  }

  const all = createJob(context, () => refreshAll().catch(showFailure), isConnected);

  const one = createJob(
    context,
    async (id) => {
      const receive = connections.beginFetch();
      const connection = await api.getConnection({ params: { id } });
      receive([connection]);
      follow(connection);
    },
    isConnected,
  );

  return { load, all: () => all.request(), one: one.request };
}
