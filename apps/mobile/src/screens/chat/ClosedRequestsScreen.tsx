import type { Connection } from '@therapist-finder/contract';
import { View } from 'react-native';

import { EmptyOnceKnown } from '@/components/connections/ConnectionsStatus';
import { PeerLine } from '@/components/connections/PeerLine';
import { ClosingNote, RequestMessage } from '@/components/connections/Quote';
import { Card } from '@/components/ui/Card';
import { StackList, StackScreen } from '@/components/ui/StackScreen';
import { useClosedRequests } from '@/hooks/useConnections';
import { useMinute } from '@/hooks/useMinute';
import { formatTimeAgo } from '@/lib/dates';

function ClosedRequest({ request }: { request: Connection }) {
  const { status, ended_by, blocked, updated_at, peer } = request;
  const outcome = status === 'declined' ? 'Declined' : ended_by ? 'Cancelled' : 'Closed';
  const detail = `${outcome} ${formatTimeAgo(updated_at, useMinute())}`;
  return (
    <Card role="group" aria-label={peer.display_name} className="gap-3">
      <PeerLine request={request} detail={blocked ? `${detail} · Blocked` : detail} />
      <RequestMessage connection={request} />
      <ClosingNote connection={request} />
    </Card>
  );
}

/** Requests that never became a conversation. The other person can still be reported or blocked. */
export function ClosedRequestsScreen() {
  return (
    <StackScreen title="Closed requests" scroll={false}>
      <StackList
        data={useClosedRequests()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            {/* A recycled card must not inherit another request's open menu. */}
            <ClosedRequest key={item.id} request={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyOnceKnown
            icon="archive-outline"
            title="No closed requests"
            text="A request that is declined or cancelled is kept here."
          />
        }
      />
    </StackScreen>
  );
}
