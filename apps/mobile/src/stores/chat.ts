import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { AccountService } from '@/lib/account/account';
import { connectChat } from '@/lib/backend';
import { hasUnsentText } from '@/lib/chat/cache';
import { startChatEngine, type ChatEngine } from '@/lib/chat/engine';
import { EMPTY_CHAT } from '@/lib/chat/state';

import { showAlert, startAlerts } from './chat-alerts';

/** The state of the signed-in account's engine, and empty while nobody is signed in. */
export const useChat = create(() => EMPTY_CHAT);

let engine: ChatEngine | undefined;

/** For actions that only a signed-in screen offers. */
export function chat(): ChatEngine {
  if (!engine) throw new Error('Sign in first.');
  return engine;
}

export const chatService: AccountService = {
  start(account) {
    const started = startChatEngine({
      account,
      transport: connectChat(account.credentials),
      newId: randomUUID,
      onAlert: showAlert,
    });
    engine = started;
    const stopMirroring = started.store.subscribe((state) => useChat.setState(state, true));
    const stopAlerts = startAlerts(account, started);
    return () => {
      stopAlerts();
      stopMirroring();
      useChat.setState(EMPTY_CHAT, true);
      engine = undefined;
    };
  },
  flush: async () => void (await engine?.flush()),
  hasUnsentWork: hasUnsentText,
};
