import type { ComponentProps, ReactNode } from 'react';

import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { ErrorNotice, UnreachableNotice } from '@/components/ui/Notice';
import { useChatOffline, useConnectionsKnown } from '@/hooks/useConnections';
import { chat, useChat } from '@/stores/chat';

const refresh = () => void chat().refresh();

/** Shows `children` only once it is known that there is nothing else, and never as a guess. */
export function OnceKnown({ children }: { children: ReactNode }) {
  const known = useConnectionsKnown();
  const failure = useChat((state) => state.failure);
  return known ? children : <LoadingOrError error={failure} onRetry={refresh} cards={2} />;
}

export function EmptyOnceKnown(props: ComponentProps<typeof EmptyState>) {
  return (
    <OnceKnown>
      <EmptyState {...props} />
    </OnceKnown>
  );
}

/** Says when the connections on screen may be out of date. */
export function StaleNotice() {
  const known = useConnectionsKnown();
  const offline = useChatOffline();
  const failure = useChat((state) => state.failure);
  if (!known) return null;
  return offline ? (
    <UnreachableNotice text="Offline. This is how things stood when you were last online." />
  ) : (
    <ErrorNotice error={failure} onRetry={refresh} />
  );
}
