import { PAGE_LIMITS } from '@therapist-finder/contract';

import { reportIfBug } from '../bugs';
import { createJob } from '../jobs';
import { without } from '../without';
import { readMessagesBefore, readSeqAt } from './cache';
import { ownReadSeq } from './connection-rules';
import type { History } from './history';
import type { OwnerContext, Thread, ThreadMessage, ThreadTarget } from './state';
import { hasOlder, isMissingFirstUnread, windowSize } from './thread-rules';

const PAGE = PAGE_LIMITS.messages;

/** Holds a window of a thread's messages in memory for as long as a screen shows it. */
export function createThreads(context: OwnerContext<'threads'>, history: History) {
  const { getState, setState, db } = context;
  const screens = new Map<string, number>();
  /** Where a thread is to move to, or to open if it is closed. */
  const targets = new Map<string, ThreadTarget>();

  const put = (id: string, thread: Thread) =>
    setState({ threads: { ...getState().threads, [id]: thread } });

  function change(id: string, to: (thread: Thread) => Partial<Thread>) {
    const thread = getState().threads[id];
    if (thread) put(id, { ...thread, ...to(thread) });
  }

  async function readWindow(id: string, target: ThreadTarget): Promise<ThreadMessage[]> {
    const connection = getState().connections[id];
    const head = history.headOf(id);
    const around = (seq: number) => readMessagesBefore(db, id, seq + PAGE, 2 * PAGE);
    if (typeof target === 'object') {
      return around(target.isLost ? await readSeqAt(db, id, target.created_at) : target.seq);
    }
    if (target === 'latest' || !connection) return readMessagesBefore(db, id, head + 1, PAGE);

    const size = windowSize(connection, head);
    const readSeq = ownReadSeq(connection);
    const early = connection.unread_count > 0 && head - size > readSeq ? await around(readSeq) : [];
    return early.length > 0 ? early : readMessagesBefore(db, id, head + 1, size);
  }

  const load = createJob(context, async (id) => {
    await history.exclusively(async () => {
      if (!screens.get(id) || (getState().threads[id] && !targets.has(id))) return;
      const target = targets.get(id) ?? 'unread';
      const messages = await readWindow(id, target);
      if (targets.get(id) === target) targets.delete(id);
      if (!screens.get(id)) return;
      const { moves = -1, catchUpFailed = false } = getState().threads[id] ?? {};
      const hasNewer = (messages.at(-1)?.seq ?? 0) < history.headOf(id);
      put(id, { messages, hasNewer, target, moves: moves + 1, older: 'idle', catchUpFailed });
    });
    history.catchUpIfBehind(id);
    void fetchFirstUnread.request(id);
  });

  function moveTo(id: string, target: ThreadTarget) {
    targets.set(id, target);
    void load.request(id);
  }

  const fetchFirstUnread = createJob(
    context,
    async (id) => {
      if (!isMissingFirstUnread(getState(), id)) return;
      const isOnDevice = await history.fetchBackTo(id, ownReadSeq(getState().connections[id]!));
      if (isOnDevice && isMissingFirstUnread(getState(), id)) moveTo(id, 'unread');
    },
    context.isConnected,
  );

  async function pageBefore(id: string, seq: number): Promise<ThreadMessage[]> {
    const cached = await readMessagesBefore(db, id, seq, PAGE);
    if (cached.length > 0) return cached;
    await history.fetchBackTo(id, seq - PAGE);
    return readMessagesBefore(db, id, seq, PAGE);
  }

  async function loadOlder(id: string): Promise<void> {
    const thread = getState().threads[id];
    if (!thread || thread.older === 'loading' || !hasOlder(thread)) return;
    const oldest = thread.messages[0]!;
    change(id, () => ({ older: 'loading' }));
    try {
      const page = await pageBefore(id, oldest.seq);
      // The thread may have moved, or been closed and opened again, meanwhile.
      change(id, ({ messages }) => ({
        older: 'idle',
        messages: messages[0] === oldest ? [...page, ...messages] : messages,
      }));
    } catch (error) {
      reportIfBug(error);
      change(id, () => ({ older: 'failed' }));
    }
  }

  /** The device has everything after the window, so this needs no network. */
  function loadNewer(id: string): Promise<void> {
    const newest = getState().threads[id]?.messages.at(-1);
    return history.exclusively(async () => {
      if (!newest || newest !== getState().threads[id]?.messages.at(-1)) return;
      const last = Math.min(newest.seq + PAGE, history.headOf(id));
      const page = await readMessagesBefore(db, id, last + 1, last - newest.seq);
      const hasNewer = last < history.headOf(id);
      change(id, ({ messages }) => ({ messages: [...messages, ...page], hasNewer }));
    });
  }

  return {
    loadOlder,
    loadNewer,
    moveTo,
    /** Returns how to close it. */
    open(id: string): () => void {
      screens.set(id, (screens.get(id) ?? 0) + 1);
      void load.request(id);
      return () => {
        screens.set(id, screens.get(id)! - 1);
        if (!screens.get(id)) setState({ threads: without(getState().threads, id) });
      };
    },
    append(id: string, added: ThreadMessage[]) {
      if (added.length === 0 || getState().threads[id]?.hasNewer !== false) return;
      change(id, ({ messages }) => ({ messages: [...messages, ...added] }));
      void fetchFirstUnread.request(id);
    },
    setCatchUpFailed(id: string, catchUpFailed: boolean) {
      if (getState().threads[id]?.catchUpFailed === catchUpFailed) return;
      change(id, () => ({ catchUpFailed }));
    },
    clearMessages() {
      for (const id of Object.keys(getState().threads)) {
        change(id, () => ({ messages: [], hasNewer: false, target: 'unread' }));
      }
    },
    /** Tries again whatever history failed to load. */
    resume() {
      for (const [id, { older }] of Object.entries(getState().threads)) {
        if (older === 'failed') void loadOlder(id);
        void fetchFirstUnread.request(id);
      }
    },
  };
}
