import { useState } from 'react';
import { Platform, View } from 'react-native';

import { Conversation } from '@/components/chat/Conversation';
import { EmptyOnceKnown, StaleNotice } from '@/components/connections/ConnectionsStatus';
import { ConversationRow } from '@/components/connections/ConversationRow';
import { PastLinkFooter } from '@/components/connections/PastLink';
import { AwayNotice } from '@/components/therapist/AwayNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { TabList } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import type { TabParams } from '@/constants/routes';
import { useClientKeys } from '@/hooks/useClientKeys';
import {
  useActiveCount,
  useClientList,
  useConnection,
  useJoinedLabels,
  useNeedingReply,
  usePastConversations,
} from '@/hooks/useConnections';
import { useOpenConversation } from '@/hooks/useOpenConversation';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useSideBySide } from '@/hooks/useSideBySide';
import { nextNeedingReply } from '@/lib/chat/client-list';
import { hasThread } from '@/lib/chat/selectors';

const KEYS_HINT =
  'Up and Down move through the list, and Enter opens a client. Alt+Down opens the next who needs a reply, and Escape returns to the list.';

function NoClients() {
  const openTab = useOpenTab();
  return (
    <EmptyOnceKnown
      icon="people-outline"
      title="No active clients"
      text="People appear here once you accept their request."
      action={{ label: 'See requests', onPress: () => openTab('Requests') }}
    />
  );
}

function ClientList({ currentId }: { currentId?: string }) {
  const [search, setSearch] = useState('');
  const count = useActiveCount();
  const items = useClientList(search);
  const hasPast = usePastConversations().length > 0;
  const joined = useJoinedLabels();
  const open = useOpenConversation();
  return (
    <TabList
      title="Clients"
      subtitle={count > 0 ? `${count} active` : undefined}
      testID="clients"
      header={
        <>
          <StaleNotice />
          <AwayNotice />
          {(count > 1 || search !== '') && (
            <SearchField label="Search by name" value={search} onChange={setSearch} />
          )}
        </>
      }
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ItemSeparatorComponent={null}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <Text role="heading" aria-level={2} variant="label" tone="quiet" className="pb-1 pt-3">
            {`${item.title} · ${item.count}`}
          </Text>
        ) : (
          <ConversationRow
            connection={item.connection}
            joined={joined[item.key]}
            current={item.key === currentId}
            onOpen={open}
          />
        )
      }
      ListEmptyComponent={
        search ? (
          <EmptyState
            icon="search-outline"
            title="No client has that name"
            action={{ label: 'Show everyone', onPress: () => setSearch('') }}
          />
        ) : (
          <NoClients />
        )
      }
      ListFooterComponent={hasPast ? <PastLinkFooter to="PastConversations" /> : null}
    />
  );
}

function ThreadPane({ connectionId }: { connectionId?: string }) {
  const connection = useConnection(connectionId ?? '');
  const waiting = useNeedingReply();
  const open = useOpenConversation();
  useClientKeys(() => {
    const next = nextNeedingReply(waiting, connectionId);
    if (next) open(next.id);
  });

  if (connection && hasThread(connection)) {
    return <Conversation key={connection.id} connection={connection} place="pane" />;
  }
  return (
    <View className="flex-1 justify-center px-12">
      <EmptyState
        icon="chatbubbles-outline"
        title="Choose a client"
        text={Platform.select({ web: KEYS_HINT })}
      />
    </View>
  );
}

export function ClientsScreen({ route }: { route: { params?: TabParams['Clients'] } }) {
  const sideBySide = useSideBySide();
  const connectionId = sideBySide ? route.params?.connectionId : undefined;
  return (
    <View className="flex-1 flex-row">
      <View className={sideBySide ? 'w-[400px] border-r border-divider' : 'flex-1'}>
        <ClientList currentId={connectionId} />
      </View>
      {sideBySide && (
        <View className="flex-1">
          <ThreadPane connectionId={connectionId} />
        </View>
      )}
    </View>
  );
}
