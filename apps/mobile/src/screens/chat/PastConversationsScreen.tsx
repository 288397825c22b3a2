import { useNavigation } from '@react-navigation/native';

import { EmptyOnceKnown } from '@/components/connections/ConnectionsStatus';
import { ConversationRow } from '@/components/connections/ConversationRow';
import { StackList, StackScreen } from '@/components/ui/StackScreen';
import { useJoinedLabels, usePastConversations } from '@/hooks/useConnections';

export function PastConversationsScreen() {
  const navigation = useNavigation();
  const open = (connectionId: string) => navigation.navigate('Conversation', { connectionId });
  const joined = useJoinedLabels();
  return (
    <StackScreen title="Past conversations" scroll={false}>
      <StackList
        data={usePastConversations()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ConversationRow connection={item} joined={joined[item.id]} onOpen={open} />
        )}
        ListEmptyComponent={
          <EmptyOnceKnown
            icon="time-outline"
            title="No past conversations"
            text="When a connection ends, you can still read it here."
          />
        }
      />
    </StackScreen>
  );
}
