import { PAGE_LIMITS } from '@therapist-finder/contract';

import { reportIfBug } from '../bugs';
import { createJob } from '../jobs';
import { without } from '../without';
import { readMessagesBefore, saveMessages } from './cache';
import type { History } from './history';
import type { OwnerContext, Thread, ThreadMessage } from './state';
import { hasOlder, windowSize } from './thread-rules';

/** Brings part of a thread into memory for as long as a screen shows it. */
export function createThreads(context: OwnerContext<'threads'>, history: History) {
  const { getState, setState, db, api } = context;
  const screens = new Map<string, number>();

  function change(id: string, to: (thread: Thread) => Partial<Thread>) {
    const { threads } = getState();
    if (threads[id])
      setState({ threads: { ...threads, [id]: { ...threads[id], ...to(threads[id]) } } });
  }

  const load = createJob(context, async (id) => {
    await history.exclusively(async () => {
      const { connections, threads } = getState();
      if (threads[id]) return;
      const head = history.headOf(id);
      const messages = await readMessagesBefore(
        db,
        id,
        head + 1,
        windowSize(connections[id], head),
      );
      if (!screens.get(id)) return;
      const thread: Thread = { messages, older: 'idle', catchUpFailed: false };
      setState({ threads: { ...getState().threads, [id]: thread } });
    });
    history.catchUpIfBehind(id);
  });

  async function pageBefore(id: string, before: number): Promise<ThreadMessage[]> {
    const { epoch } = getState();
    const cached = await readMessagesBefore(db, id, before, PAGE_LIMITS.messages);
    if (cached.length > 0) return cached;
    const { items } = await api.listMessages({ query: { connection_id: id, before } });
    await history.exclusively(() => saveMessages(db, items), epoch);
    return items;
  }

  async function loadOlder(id: string): Promise<void> {
    const thread = getState().threads[id];
    if (!thread || thread.older === 'loading' || !hasOlder(thread)) return;
    const oldest = thread.messages[0]!;
    change(id, () => ({ older: 'loading' }));
    try {
      const page = await pageBefore(id, oldest.seq);
      // The thread may have been closed and opened again meanwhile.
      change(id, ({ messages }) => ({
        older: 'idle',
        messages: messages[0] === oldest ? [...page, ...messages] : messages,
      }));
    } catch (error) {
      reportIfBug(error);
      change(id, () => ({ older: 'failed' }));
    }
  }

  return {
    loadOlder,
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
      if (added.length > 0) change(id, ({ messages }) => ({ messages: [...messages, ...added] }));
    },
    setCatchUpFailed(id: string, catchUpFailed: boolean) {
      if (getState().threads[id]?.catchUpFailed !== catchUpFailed)
        change(id, () => ({ catchUpFailed }));
    },
    clearMessages() {
      for (const id of Object.keys(getState().threads)) change(id, () => ({ messages: [] }));
    },
    /** Tries again whatever history failed to load. */
    resume() {
      for (const [id, { older }] of Object.entries(getState().threads)) {
        if (older === 'failed') void loadOlder(id);
      }
    },
  };
}
