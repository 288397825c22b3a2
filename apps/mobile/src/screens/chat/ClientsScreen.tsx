import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { OnceKnown, StaleNotice } from '@/components/connections/ConnectionsStatus';
import { ConversationCard } from '@/components/connections/ConversationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row, RowGroup } from '@/components/ui/Rows';
import { TabList } from '@/components/ui/TabScreen';
import { useActiveConversations, usePastConversations } from '@/hooks/useConnections';
import { useOpenTab } from '@/hooks/useOpenTab';

function PastConversationsLink() {
  const navigation = useNavigation();
  const past = usePastConversations();
  const unread = past.reduce((sum, { unread_count }) => sum + unread_count, 0);
  if (past.length === 0) return null;
  return (
    <View className="pt-6">
      <RowGroup>
        <Row
          icon="time-outline"
          label="Past conversations"
          detail={unread > 0 ? `${unread} unread` : undefined}
          onPress={() => navigation.navigate('PastConversations')}
        />
      </RowGroup>
    </View>
  );
}

export function ClientsScreen() {
  const openTab = useOpenTab();
  const clients = useActiveConversations();
  return (
    <TabList
      title="Clients"
      subtitle={clients.length > 0 ? `${clients.length} active` : undefined}
      header={<StaleNotice />}
      data={clients}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationCard connection={item} />}
      ListEmptyComponent={
        <OnceKnown>
          <EmptyState
            icon="people-outline"
            title="No active clients"
            text="People appear here once you accept their request."
            action={{
              label: 'See requests',
              onPress: () => openTab('Requests'),
            }}
          />
        </OnceKnown>
      }
      ListFooterComponent={<PastConversationsLink />}
    />
  );
}
