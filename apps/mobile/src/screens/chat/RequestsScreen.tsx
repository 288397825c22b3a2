import { useNavigation } from '@react-navigation/native';
import { isListed } from '@therapist-finder/contract';
import { useState } from 'react';

import { AlertsOffer } from '@/components/connections/AlertsOffer';
import { OnceKnown, StaleNotice } from '@/components/connections/ConnectionsStatus';
import { RequestCard } from '@/components/connections/RequestCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { TabList } from '@/components/ui/TabScreen';
import { useProfile } from '@/hooks/useAccount';
import { useConnection, useWaitingRequests } from '@/hooks/useConnections';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useVerificationWatch } from '@/hooks/useVerificationWatch';

const IN_VIEW = { viewAreaCoveragePercentThreshold: 10 };

function JustAccepted({ id }: { id: string }) {
  const navigation = useNavigation();
  const connection = useConnection(id);
  if (connection?.status !== 'active' || connection.last_seq > 0) return null;
  return (
    <Notice
      role="status"
      variant="sage"
      text={`${connection.peer.display_name} is now your client.`}
      action={{
        label: 'Open chat',
        variant: 'primary',
        onPress: () => navigation.navigate('Conversation', { connectionId: id }),
      }}
    />
  );
}

function useProfileAction() {
  const openTab = useOpenTab();
  return { label: 'Open your profile', onPress: () => openTab('Profile') };
}

/** Says why nobody can ask, when that is so. */
function NoRequests({ obstacle }: { obstacle: string | null }) {
  const openProfile = useProfileAction();
  return (
    <EmptyState
      icon="mail-outline"
      title="No requests waiting"
      text={obstacle ?? 'When someone asks to connect, their request appears here.'}
      action={obstacle ? openProfile : undefined}
    />
  );
}

export function RequestsScreen() {
  const { therapist } = useProfile();
  const requests = useWaitingRequests();
  const [accepted, setAccepted] = useState<string>();
  // The list reports places and not requests: it stays silent when one takes another's place.
  const [placesInView, setPlacesInView] = useState<(number | null)[]>([]);
  const openProfile = useProfileAction();
  const verified = therapist?.verification === 'verified';
  useVerificationWatch(!verified);

  const obstacle =
    !therapist || !isListed(therapist)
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
          {!obstacle && <AlertsOffer reason="Get an alert when someone writes?" />}
          {!verified && requests.length > 0 && (
            <Notice
              variant="caution"
              icon="time-outline"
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
          onAccepted={setAccepted}
        />
      )}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={({ viewableItems }) =>
        setPlacesInView(viewableItems.map(({ index }) => index))
      }
      ListEmptyComponent={
        <OnceKnown>
          <NoRequests obstacle={obstacle} />
        </OnceKnown>
      }
    />
  );
}
