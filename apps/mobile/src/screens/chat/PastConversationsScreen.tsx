import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OnceKnown } from '@/components/connections/ConnectionsStatus';
import { ConversationRow } from '@/components/connections/ConversationRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { StackScreen } from '@/components/ui/StackScreen';
import { PAGE_MARGIN } from '@/constants/theme';
import { useJoinedLabels, usePastConversations } from '@/hooks/useConnections';

export function PastConversationsScreen() {
  const navigation = useNavigation();
  const open = (connectionId: string) => navigation.navigate('Conversation', { connectionId });
  const joined = useJoinedLabels();
  const { bottom } = useSafeAreaInsets();
  return (
    <StackScreen title="Past conversations" scroll={false}>
      <ScreenList
        data={usePastConversations()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ConversationRow connection={item} joined={joined[item.id]} onOpen={open} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottom }}
        ListEmptyComponent={
          <OnceKnown>
            <EmptyState
              icon="time-outline"
              title="No past conversations"
              text="When a connection ends, you can still read it here."
            />
          </OnceKnown>
        }
      />
    </StackScreen>
  );
}
