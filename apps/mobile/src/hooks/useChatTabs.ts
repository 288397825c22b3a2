import { useEffect } from 'react';

import { hasThread, unreadElsewhere, waitingRequests } from '@/lib/chat/selectors';
import { onChatAlertOpened } from '@/lib/notifications/chat-alerts';
import { useChat } from '@/stores/chat';

import { useAccount } from './useAccount';
import { useOpenConversation } from './useOpenConversation';
import { useOpenTab } from './useOpenTab';

/** The badge on Chat or Clients. An answer to a request counts, until it has been seen. */
export function useUnreadBadge(): number {
  return useChat((state) => unreadElsewhere(state) || (state.unseenAnswer ? 1 : 0));
}

export function useRequestsBadge(): number {
  return useChat((state) => waitingRequests(state).length);
}

/** Takes a tap on an alert to what the alert is about. */
export function useAlertTaps(): void {
  const openConversation = useOpenConversation();
  const openTab = useOpenTab();
  const isClient = useAccount().role === 'client';
  const loaded = useChat((state) => state.loaded);

  useEffect(() => {
    if (!loaded) return;
    return onChatAlertOpened((connectionId) => {
      const connection = useChat.getState().connections[connectionId];
      const inChatTab = isClient && connection?.status === 'active';
      if (connection && hasThread(connection) && !inChatTab) {
        openConversation(connectionId);
      } else {
        openTab(isClient ? 'Chat' : 'Requests');
      }
    });
  }, [openConversation, openTab, isClient, loaded]);
}
