import { Conversation } from '@/components/chat/Conversation';
import { OnceKnown } from '@/components/connections/ConnectionsStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useConnection } from '@/hooks/useConnections';
import { hasThread } from '@/lib/chat/selectors';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const connection = useConnection(route.params.connectionId);
  if (connection && hasThread(connection)) {
    return <Conversation key={connection.id} connection={connection} place="pushed" />;
  }
  return (
    <StackScreen>
      <OnceKnown>
        <EmptyState
          icon="chatbubbles-outline"
          title="This conversation isn’t here"
          text="Go back to see the ones you have."
        />
      </OnceKnown>
    </StackScreen>
  );
}
