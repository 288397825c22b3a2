import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/EmptyState';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useChatOffline, useConnectionsKnown } from '@/hooks/useConnections';
import { chat, useChat } from '@/stores/chat';

const refresh = () => void chat().refresh();

/** Shows `children` only once it is known that there is nothing else, and never as a guess. */
export function OnceKnown({ children }: { children: ReactNode }) {
  const known = useConnectionsKnown();
  const failure = useChat((state) => state.failure);
  if (known) return children;
  return failure ? <ErrorState error={failure} onRetry={refresh} /> : <LoadingCards count={2} />;
}

/** Says when the connections on screen may be out of date. */
export function StaleNotice() {
  const known = useConnectionsKnown();
  const offline = useChatOffline();
  const failure = useChat((state) => state.failure);
  if (!known) return null;
  return offline ? (
    <Notice
      role="status"
      icon="cloud-offline-outline"
      text="Offline. This is how things stood when you were last online."
    />
  ) : (
    <ErrorNotice error={failure} onRetry={refresh} />
  );
}
