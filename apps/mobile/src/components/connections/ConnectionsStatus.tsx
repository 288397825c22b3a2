import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/EmptyState';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { chat, useChat } from '@/stores/chat';

const refresh = () => void chat().refresh();

/** Shows `children` only once it is known that there is nothing else, and never as a guess. */
export function OnceKnown({ children }: { children: ReactNode }) {
  const known = useChat(({ epoch }) => epoch !== null);
  const failure = useChat((state) => state.failure);
  if (known) return children;
  return failure ? <ErrorState error={failure} onRetry={refresh} /> : <LoadingCards count={2} />;
}

/** Says when the connections on screen may be out of date. */
export function StaleNotice() {
  const known = useChat(({ epoch }) => epoch !== null);
  const offline = useChat(({ link }) => link === 'offline');
  const failure = useChat((state) => state.failure);
  if (!known) return null;
  return offline ? (
    <Notice
      role="status"
      icon="cloud-offline-outline"
      text="No connection. This is how things stood when you were last online."
    />
  ) : (
    <ErrorNotice error={failure} onRetry={refresh} />
  );
}
