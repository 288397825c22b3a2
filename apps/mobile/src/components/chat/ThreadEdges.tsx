import type { Connection } from '@therapist-finder/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RequestMessage } from '@/components/connections/Quote';
import { SharedRegion } from '@/components/connections/SharedRegion';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useChatOffline } from '@/hooks/useConnections';
import { usePalette } from '@/hooks/usePalette';
import type { Thread } from '@/lib/chat/state';
import { hasOlder } from '@/lib/chat/thread-rules';
import { chat, useChat } from '@/stores/chat';

import { TypingDots } from './TypingDots';

function NotLoaded({ what, onRetry }: { what: string; onRetry(): void }) {
  const offline = useChatOffline();
  return (
    <View className="items-center px-4 pt-3">
      <Text role="status" variant="caption" tone="second" className="text-center">
        {offline ? `${what} will load when you’re back online.` : `${what} didn’t load.`}
      </Text>
      <Button label="Try again" variant="plain" compact onPress={onRetry} />
    </View>
  );
}

/** Above the oldest message in memory: more history, or how the conversation began. */
export function ThreadStart({ connection, thread }: { connection: Connection; thread: Thread }) {
  const palette = usePalette();
  const { id, last_seq, status } = connection;

  if (thread.older === 'failed') {
    return <NotLoaded what="Earlier messages" onRetry={() => chat().loadOlder(id)} />;
  }
  if (hasOlder(thread) || (last_seq > 0 && thread.messages.length === 0)) {
    return thread.catchUpFailed && !hasOlder(thread) ? null : (
      <View className="py-4">
        <ActivityIndicator aria-label="Loading messages" color={palette.action} />
      </View>
    );
  }
  return (
    <View className="gap-3 px-4 pb-1 pt-4">
      <Text variant="caption" tone="quiet" className="px-4 text-center">
        This is the start of your conversation.
        {last_seq === 0 && status === 'active' && '\nWrite whenever you’re ready.'}
      </Text>
      <SharedRegion connection={connection} />
      <RequestMessage connection={connection} />
    </View>
  );
}

/**
 * Below the newest message. It is never empty, because the list holds its first visible row
 * still: while that is this one, new messages push the rest up.
 */
export function ThreadEnd({
  connection,
  children,
}: {
  connection: Connection;
  children: ReactNode;
}) {
  const { id, peer, status } = connection;
  const typing = useChat((state) => id in state.typing && status === 'active');
  const behind = useChat((state) => state.threads[id]?.catchUpFailed);
  return (
    <View className="pb-2">
      {behind && <NotLoaded what="The latest messages" onRetry={() => chat().refresh()} />}
      {typing && <TypingDots name={peer.display_name} />}
      {children}
    </View>
  );
}
