import { PAGE_LIMITS, type Message } from '@therapist-finder/contract';
import { Mutex, Semaphore } from 'async-mutex';

import { createJob } from '../jobs';
import { readMessagesBefore, readOldestSeq, saveMessages } from './cache';
import { withMessage } from './connection-rules';
import type { Connections } from './connections';
import type { ChatContext, ThreadMessage } from './state';
import { windowSize } from './thread-rules';

const PARALLEL_CATCH_UPS = 4;
const READ_PAGE = 1000;

export interface StoredBatch {
  id: string;
  received: Message[];
  /** Those of `received` that were new and left no hole. */
  added: Message[];
  source: 'live' | 'fetched';
}

interface HistoryListener {
  onStored(batch: StoredBatch): void;
  onCatchUpEnded(id: string, failed: boolean): void;
}

export type History = ReturnType<typeof createHistory>;

/**
 * Keeps each thread on the device as one unbroken run of `seq`. A message that would leave a hole
 * is not kept: the hole is fetched, and the message comes again at the end of it.
 */
export function createHistory(
  context: ChatContext,
  connections: Connections,
  listener: HistoryListener,
) {
  const { getState, db, api } = context;
  /** The newest `seq` on the device, for each connection. */
  let heads = new Map<string, number>();
  const headOf = (id: string) => heads.get(id) ?? 0;
  const mutex = new Mutex();
  const requests = new Semaphore(PARALLEL_CATCH_UPS);

  async function append(id: string, received: Message[], source: StoredBatch['source']) {
    const head = headOf(id);
    const newer = received.filter(({ seq }) => seq > head);
    const fits = newer[0]?.seq === head + 1 || (head === 0 && source === 'fetched');
    const added = fits ? newer : [];
    await saveMessages(db, added);
    if (added.length > 0) heads.set(id, added.at(-1)!.seq);
    listener.onStored({ id, received, added, source });
    if (source === 'fetched') void connections.recount(id);
  }

  /** Runs `work` while nothing else is stored, unless the server was restored since `epoch`. */
  function exclusively(work: () => Promise<void>, epoch: string | null = null) {
    return mutex.runExclusive(async () => {
      if (epoch === null || epoch === getState().epoch) await work();
    });
  }

  async function fetchNextPage(id: string): Promise<boolean> {
    const { epoch } = getState();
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
    await exclusively(async () => {
      await append(id, items, 'fetched');
      connections.update(id, (known) => withMessage(known, newest), false);
    }, epoch);
    return headOf(id) !== head;
  }

  /** Extends the device's run back to `seq`. Resolves with whether the run now reaches it. */
  async function fetchBackTo(id: string, seq: number): Promise<boolean> {
    for (;;) {
      const { epoch } = getState();
      const before = await readOldestSeq(db, id);
      if (before === null) return false;
      const limit = Math.min(before - Math.max(seq, 1), PAGE_LIMITS.messagesMax);
      if (limit <= 0) return true;
      const { items } = await api.listMessages({ query: { connection_id: id, before, limit } });
      if (items.length === 0) return false;
      await exclusively(() => saveMessages(db, items), epoch);
    }
  }

  /** Fetches all that the device lacks from `seq` on. Resolves with whether there was any. */
  async function fetchAll(id: string, seq = 1): Promise<boolean> {
    const [head, oldest] = [headOf(id), await readOldestSeq(db, id)];
    while (await fetchNextPage(id));
    await fetchBackTo(id, seq);
    return head !== headOf(id) || (oldest ?? 0) > seq;
  }

  /** Passes on every message that the device has, a page at a time, newest first. */
  async function readAll(id: string, onPage: (page: ThreadMessage[]) => void): Promise<void> {
    let before = headOf(id) + 1;
    for (;;) {
      const page = await readMessagesBefore(db, id, before, READ_PAGE);
      if (page.length === 0) return;
      before = page[0]!.seq;
      onPage(page.reverse());
    }
  }

  const createCatchUp = (fetchPage: typeof fetchNextPage) =>
    createJob(
      context,
      async (id) => {
        try {
          while (await fetchPage(id));
          listener.onCatchUpEnded(id, false);
        } catch (error) {
          listener.onCatchUpEnded(id, true);
          throw error;
        }
      },
      context.isConnected,
    );
  // A thread that is opened skips the queue, which may hold hundreds of others.
  const immediate = createCatchUp(fetchNextPage);
  const queued = createCatchUp((id) => requests.runExclusive(() => fetchNextPage(id)));

  /** A past conversation that this device never opened is left on the server. */
  function catchUpIfBehind(id: string) {
    const { connections: all, threads, outbox } = getState();
    const connection = all[id];
    if (!connection || headOf(id) >= connection.last_seq) return;
    const wanted =
      connection.status === 'active' ||
      heads.has(id) ||
      id in threads ||
      outbox.some((unsent) => unsent.connection_id === id);
    if (wanted) void (id in threads ? immediate : queued).request(id);
  }

  return {
    headOf,
    catchUpIfBehind,
    fetchBackTo,
    fetchAll,
    readAll,
    exclusively,
    load: (saved: Iterable<readonly [string, number]>) => void (heads = new Map(saved)),
    /** Takes in a push or an acknowledgement. */
    async receive(message: Message) {
      const id = message.connection_id;
      // If it cannot be saved now, it counts as a hole and is fetched later.
      await exclusively(() => append(id, [message], 'live')).catch(() => undefined);
      connections.update(id, (connection) => withMessage(connection, message));
      catchUpIfBehind(id);
    },
  };
}
