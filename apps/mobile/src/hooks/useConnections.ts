import type { Connection } from '@therapist-finder/contract';
import { useShallow } from 'zustand/react/shallow';

import { clientList, joinedLabels, type ClientListItem } from '@/lib/chat/client-list';
import {
  closedRequests,
  currentConnection,
  endedWithUnseen,
  needingReply,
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

// These work from the connections alone, so that typing in a thread doesn't sort its clients again.
const useConnections = () => useChat((state) => state.connections);

export function useActiveCount(): number {
  return Object.values(useConnections()).filter(({ status }) => status === 'active').length;
}

export function usePastConversations(): Connection[] {
  return pastConversations({ connections: useConnections() });
}

export function useClosedRequests(): Connection[] {
  return closedRequests({ connections: useConnections() });
}

export function useNeedingReply(): Connection[] {
  return needingReply({ connections: useConnections() });
}

export function useEndedWithUnseen(): Connection[] {
  return useChat(useShallow(endedWithUnseen));
}

export function useClientList(search: string): ClientListItem[] {
  return clientList(useConnections(), useEndedWithUnseen(), search);
}

export function useJoinedLabels(): Record<string, string> {
  return joinedLabels(useConnections());
}

export function useHasBlocked(personId: string): boolean {
  return Object.values(useConnections()).some(
    ({ peer, blocked }) => blocked && peer.id === personId,
  );
}
