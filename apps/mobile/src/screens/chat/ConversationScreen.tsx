import { Conversation } from '@/components/chat/Conversation';
import { EmptyOnceKnown } from '@/components/connections/ConnectionsStatus';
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
      <EmptyOnceKnown
        icon="chatbubbles-outline"
        title="This conversation isn’t here"
        text="Go back to see the ones you have."
      />
    </StackScreen>
  );
}
