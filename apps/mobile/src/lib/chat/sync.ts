import type { Connection } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { storedEpoch } from './cache';
import type { Connections } from './connections';
import type { History } from './history';
import type { Reading } from './reading';
import { isLinked, type ChatContext } from './state';

/** Asks the server how things stand. Its list of connections says everything that was missed. */
export function createSync(
  context: ChatContext,
  connections: Connections,
  history: History,
  reading: Reading,
) {
  const { store, db, api } = context;
  const whileLinked = () => isLinked(store.getState());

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
    const linkedThroughout = whileLinked();
    const adopt = connections.expect();
    const { items, epoch } = await listAll();
    const known = store.getState().epoch;
    if (known !== null && known !== epoch) {
      await history.startOver(epoch);
      // Starting over also dropped any push that came after this list was made.
      void all.request();
    }
    adopt(items);
    if (known === null) void saveEpoch.request(epoch);
    store.setState({ epoch, failure: null });
    if (linkedThroughout && whileLinked()) store.setState({ link: 'live' });
    items.forEach(follow);
  }

  const all = createJob(
    context,
    () =>
      refreshAll().catch((failure: unknown) => {
        store.setState({ failure });
        throw failure;
      }),
    whileLinked,
  );

  const one = createJob(
    context,
    async (id) => {
      const adopt = connections.expect();
      const connection = await api.getConnection({ params: { id } });
      adopt([connection]);
      follow(connection);
    },
    whileLinked,
  );

  return { all: () => all.request(), one: one.request };
}
