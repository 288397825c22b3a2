import { PAGE_LIMITS, type Message } from '@therapist-finder/contract';
import { Mutex, Semaphore } from 'async-mutex';

import { createJob } from '../jobs';
import { forgetServerCopy, removeUnsent, saveMessages, storedEpoch } from './cache';
import { ownReadSeq, withMessage } from './connection-rules';
import type { Connections } from './connections';
import { isLinked, type ChatContext, type ChatState, type Unsent } from './state';
import { changeThread, unreadIn, windowSize } from './thread-rules';

const PARALLEL_CATCH_UPS = 4;

export type History = ReturnType<typeof keepHistory>;

/**
 * Keeps each thread on the device as one unbroken run of `seq`. A message that would leave a hole
 * is not kept: the hole is fetched, and the message comes again at the end of it.
 */
export function keepHistory(context: ChatContext, connections: Connections) {
  const { store, db, api } = context;
  /** The newest `seq` on the device, for each connection. */
  const heads = new Map<string, number>();
  const headOf = (id: string) => heads.get(id) ?? 0;
  const turns = new Mutex();
  const requests = new Semaphore(PARALLEL_CATCH_UPS);

  function delivered(id: string, batch: Message[], head: number): Unsent[] {
    const own = batch.filter(({ sender_id }) => sender_id === context.id);
    return store.getState().outbox.filter((unsent) => {
      if (unsent.connection_id !== id) return false;
      const seq = unsent.seq ?? own.find((it) => it.client_temp_id === unsent.client_temp_id)?.seq;
      return seq !== undefined && seq <= head;
    });
  }

  /** What was missed while the thread is on screen gets a divider of its own. */
  function dividerFor(id: string, missed: Message[]): ChatState['watched'] {
    const { watched, threads } = store.getState();
    const connection = connections.get(id);
    if (watched?.id !== id || !connection) return watched;
    const allSeen = unreadIn(threads[id]?.messages ?? [], connection) === 0;
    return allSeen && unreadIn(missed, connection) > 0
      ? { id, unreadAfter: ownReadSeq(connection) }
      : watched;
  }

  async function append(id: string, batch: Message[], source: 'live' | 'fetched') {
    const head = headOf(id);
    const newer = batch.filter(({ seq }) => seq > head);
    const fits = newer[0]?.seq === head + 1 || (head === 0 && source === 'fetched');
    const added = fits ? newer : [];
    const newHead = added.at(-1)?.seq ?? head;
    const settled = delivered(id, batch, newHead).map((unsent) => unsent.client_temp_id);
    if (added.length === 0 && settled.length === 0) return;

    if (settled.length === 0) await saveMessages(db, added);
    else {
      await db.transact(async (tx) => {
        await saveMessages(tx, added);
        await removeUnsent(tx, settled);
      });
    }
    heads.set(id, newHead);
    // One change of state, so that a bubble is never on screen twice or not at all.
    store.setState((state) => ({
      ...changeThread(state, id, ({ messages }) => ({ messages: [...messages, ...added] })),
      ...(settled.length > 0 && {
        outbox: state.outbox.filter((unsent) => !settled.includes(unsent.client_temp_id)),
      }),
      watched: source === 'fetched' ? dividerFor(id, added) : state.watched,
    }));
    if (source === 'fetched') void connections.recount(id);
  }

  /** Runs `work` in its turn, unless the server's history was replaced since it was asked. */
  function ifStillIn(epoch: string | null, work: () => Promise<void>) {
    return turns.runExclusive(async () => {
      if (epoch === null || epoch === store.getState().epoch) await work();
    });
  }

  async function fetchNextPage(id: string): Promise<boolean> {
    const { epoch } = store.getState();
    const connection = connections.get(id);
    const head = headOf(id);
    if (!connection || head >= connection.last_seq) return false;
    const page =
      head > 0
        ? { after: head, limit: PAGE_LIMITS.messagesMax }
        : { limit: windowSize(connection, connection.last_seq) };
    const { items } = await api.listMessages({ query: { connection_id: id, ...page } });
    const newest = items.at(-1);
    if (!newest) return false;
    await ifStillIn(epoch, async () => {
      await append(id, items, 'fetched');
      connections.update(id, (known) => withMessage(known, newest), false);
    });
    return headOf(id) !== head;
  }

  function setCatchUpFailed(id: string, catchUpFailed: boolean) {
    if (store.getState().threads[id]?.catchUpFailed !== !catchUpFailed) return;
    store.setState((state) => changeThread(state, id, () => ({ catchUpFailed })));
  }

  const catchingUpWith = (fetchPage: typeof fetchNextPage) =>
    createJob(
      context,
      async (id) => {
        try {
          while (await fetchPage(id));
          setCatchUpFailed(id, false);
        } catch (error) {
          setCatchUpFailed(id, true);
          throw error;
        }
      },
      () => isLinked(store.getState()),
    );
  // A thread that is opened goes at once, even if it already waits in line with hundreds of others.
  const atOnce = catchingUpWith(fetchNextPage);
  const inLine = catchingUpWith((id) => requests.runExclusive(() => fetchNextPage(id)));

  /** A past conversation that this device never opened is left on the server. */
  function catchUpIfBehind(id: string) {
    const { connections: all, threads, outbox } = store.getState();
    const connection = all[id];
    if (!connection || headOf(id) >= connection.last_seq) return;
    const wanted =
      connection.status === 'active' ||
      heads.has(id) ||
      id in threads ||
      outbox.some((unsent) => unsent.connection_id === id);
    if (wanted) void (id in threads ? atOnce : inLine).request(id);
  }

  return {
    heads,
    catchUpIfBehind,
    ifStillIn,
    /** Takes in a push or an acknowledgement. */
    async receive(message: Message) {
      const id = message.connection_id;
      // If it cannot be saved now, it counts as a hole and is fetched later.
      await turns.runExclusive(() => append(id, [message], 'live')).catch(() => undefined);
      connections.update(id, (connection) => withMessage(connection, message));
      catchUpIfBehind(id);
    },
    /** After a restore the server's counters may have gone back, so no copy can be trusted. */
    startOver: (epoch: string) =>
      turns.runExclusive(async () => {
        await connections.flush();
        await db.transact(async (tx) => {
          await forgetServerCopy(tx);
          await storedEpoch.write(tx, epoch);
        });
        heads.clear();
        store.setState(({ threads, outbox, watched }) => ({
          epoch,
          connections: {},
          threads: Object.fromEntries(
            Object.entries(threads).map(([id, thread]) => [id, { ...thread, messages: [] }]),
          ),
          outbox: outbox.map((unsent) => ({ ...unsent, seq: undefined })),
          watched: watched && { id: watched.id, unreadAfter: null },
        }));
      }),
  };
}
