import { createStore } from 'zustand/vanilla';

import { EMPTY_CHAT, type ChatState } from './state';

/** The engine's state. Subscribers see the changes that are made inside `batch` as one. */
export function createChatStore() {
  const store = createStore(() => EMPTY_CHAT);
  let batched: ChatState | undefined;
  const getState = () => batched ?? store.getState();

  return {
    store,
    getState,
    isConnected: () => ['catching-up', 'live'].includes(getState().socket),
    setState(change: Partial<ChatState>) {
      if (batched) batched = { ...batched, ...change };
      else store.setState(change);
    },
    batch(work: () => void) {
      batched = store.getState();
      try {
        work();
      } finally {
        const next = batched;
        batched = undefined;
        store.setState(next, true);
      }
    },
  };
}
