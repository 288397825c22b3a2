import { isOpen } from '@therapist-finder/contract';
import { useState } from 'react';

import { AlertsOffer } from '@/components/connections/AlertsOffer';
import { EmptyOnceKnown, StaleNotice } from '@/components/connections/ConnectionsStatus';
import { PastLinkFooter } from '@/components/connections/PastLink';
import { RequestCard } from '@/components/connections/RequestCard';
import { AwayNotice } from '@/components/therapist/AwayNotice';
import { RegionsPrompt } from '@/components/therapist/RegionsPrompt';
import { Notice } from '@/components/ui/Notice';
import { TabList } from '@/components/ui/TabScreen';
import { useProfile } from '@/hooks/useAccount';
import { useClosedRequests, useConnection, useWaitingRequests } from '@/hooks/useConnections';
import { useOpenConversation } from '@/hooks/useOpenConversation';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useVerificationWatch } from '@/hooks/useVerificationWatch';
import { closedByMe, hasThread } from '@/lib/chat/selectors';

const IN_VIEW = { viewAreaCoveragePercentThreshold: 10 };

function JustAccepted({ id }: { id: string }) {
  const openConversation = useOpenConversation();
  const connection = useConnection(id);
  if (connection && !isOpen(connection) && !hasThread(connection) && !closedByMe(connection)) {
    const text = `${connection.peer.display_name}’s request was withdrawn before you accepted.`;
    return <Notice role="status" text={text} />;
  }
  if (connection?.status !== 'active' || connection.last_seq > 0) return null;
  return (
    <Notice
      role="status"
      variant="sage"
      text={`${connection.peer.display_name} is now your client.`}
      action={{
        label: 'Open chat',
        variant: 'primary',
        onPress: () => openConversation(id),
      }}
    />
  );
}

export function RequestsScreen() {
  const { therapist } = useProfile();
  const requests = useWaitingRequests();
  const hasClosed = useClosedRequests().length > 0;
  const [accepted, setAccepted] = useState<string>();
  // The list reports places and not requests: it stays silent when one takes another's place.
  const [placesInView, setPlacesInView] = useState<(number | null)[]>([]);
  const openTab = useOpenTab();
  const openProfile = { label: 'Open your profile', onPress: () => openTab('Profile') };
  const verified = therapist?.verification === 'verified';
  useVerificationWatch(!verified);

  // Why nobody can ask, when that is so.
  const obstacle = !therapist?.listed
    ? 'People can ask to connect once your profile is verified and listed in Find.'
    : therapist.accepting
      ? null
      : 'You aren’t taking new clients, so nobody can ask to connect.';

  return (
    <TabList
      title="Requests"
      subtitle={requests.length > 0 ? `${requests.length} waiting` : undefined}
      header={
        <>
          <StaleNotice />
          <AwayNotice />
          <RegionsPrompt action={openProfile} />
          {!obstacle && <AlertsOffer reason="Get an alert when someone writes?" />}
          {!verified && requests.length > 0 && (
            <Notice
              variant="waiting"
              text="You can accept these once your profile is verified again."
              action={openProfile}
            />
          )}
          {accepted && <JustAccepted id={accepted} />}
        </>
      }
      data={requests}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RequestCard
          key={item.id}
          request={item}
          inView={placesInView.includes(index)}
          canAccept={verified}
          onAccepting={setAccepted}
        />
      )}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={({ viewableItems }) =>
        setPlacesInView(viewableItems.map(({ index }) => index))
      }
      ListFooterComponent={hasClosed ? <PastLinkFooter to="ClosedRequests" /> : null}
      ListEmptyComponent={
        <EmptyOnceKnown
          icon="mail-outline"
          title="No requests waiting"
          text={obstacle ?? 'When someone asks to connect, their request appears here.'}
          action={obstacle ? openProfile : undefined}
        />
      }
    />
  );
}
