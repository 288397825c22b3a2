import type { Connection } from '@therapist-finder/contract';
import { useShallow } from 'zustand/react/shallow';

import {
  activeConversations,
  currentConnection,
  openConnection,
  pastConversations,
  waitingRequests,
} from '@/lib/chat/selectors';
import { useChat } from '@/stores/chat';

/** False until the server has first said which connections there are. */
export const useConnectionsKnown = () => useChat(({ epoch }) => epoch !== null);

export const useChatOffline = () => useChat(({ socket }) => socket === 'offline');

/** The client's pending or active connection, if any. */
export function useOpenConnection(): Connection | undefined {
  return useChat(openConnection);
}

export function useCurrentConnection(): Connection | undefined {
  return useChat(currentConnection);
}

export function useConnection(id: string): Connection | undefined {
  return useChat((state) => state.connections[id]);
}

export function useWaitingRequests(): Connection[] {
  return useChat(useShallow(waitingRequests));
}

export function useActiveConversations(): Connection[] {
  return useChat(useShallow(activeConversations));
}

export function usePastConversations(): Connection[] {
  return useChat(useShallow(pastConversations));
}
