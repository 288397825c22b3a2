import { PAGE_LIMITS } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { without } from '../without';
import { readMessagesBefore, saveMessages } from './cache';
import type { History } from './history';
import type { ChatContext, Thread, ThreadMessage } from './state';
import { changeThread, hasOlder, windowSize } from './thread-rules';

/** Brings part of a thread into memory for as long as a screen shows it. */
export function keepThreads(context: ChatContext, history: History) {
  const { store, db, api } = context;
  const screens = new Map<string, number>();

  const change = (id: string, to: (thread: Thread) => Partial<Thread>) =>
    store.setState((state) => changeThread(state, id, to));

  const load = createJob(context, async (id) => {
    await history.ifStillIn(null, async () => {
      const { connections, threads } = store.getState();
      if (threads[id]) return;
      const head = history.heads.get(id) ?? 0;
      const messages = await readMessagesBefore(
        db,
        id,
        head + 1,
        windowSize(connections[id], head),
      );
      if (!screens.get(id)) return;
      const thread: Thread = { messages, older: 'idle', catchUpFailed: false };
      store.setState((state) => ({ threads: { ...state.threads, [id]: thread } }));
    });
    history.catchUpIfBehind(id);
  });

  async function pageBefore(id: string, before: number): Promise<ThreadMessage[]> {
    const { epoch } = store.getState();
    const cached = await readMessagesBefore(db, id, before, PAGE_LIMITS.messages);
    if (cached.length > 0) return cached;
    const { items } = await api.listMessages({ query: { connection_id: id, before } });
    await history.ifStillIn(epoch, () => saveMessages(db, items));
    return items;
  }

  async function loadOlder(id: string): Promise<void> {
    const thread = store.getState().threads[id];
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
    } catch {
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
        if (!screens.get(id)) store.setState(({ threads }) => ({ threads: without(threads, id) }));
      };
    },
    /** Tries again whatever history failed to load. */
    resume() {
      for (const [id, { older }] of Object.entries(store.getState().threads)) {
        if (older === 'failed') void loadOlder(id);
      }
    },
  };
}
