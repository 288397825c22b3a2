import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Connection } from '@therapist-finder/contract';
import { useState } from 'react';

import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/hooks/useAccount';
import {
  useClosedRequests,
  useConnection,
  useConnectionsKnown,
  useOpenConnection,
  usePastConversations,
} from '@/hooks/useConnections';
import { useOpenTab } from '@/hooks/useOpenTab';
import { alertsAreOn, chooseAlerts, useAlertSettings } from '@/stores/chat-alerts';
import { updateProfile } from '@/stores/profile';

import { CancelRequestSheet } from './CancelRequestSheet';
import { ClosingForm, CLOSINGS } from './ClosingForm';
import { PastLink } from './PastLink';

/** Asks about the connection as it stood at the tap, so that an answer meanwhile changes no question. */
function LeavingSheet({ asked, onClose }: { asked: Connection; onClose(): void }) {
  const connection = useConnection(asked.id) ?? asked;
  if (asked.status === 'pending')
    return <CancelRequestSheet request={connection} onClose={onClose} />;
  return (
    <Sheet title={CLOSINGS.ended.title} onClose={onClose}>
      <ClosingForm connection={connection} status="ended" onClose={onClose} />
    </Sheet>
  );
}

/** For a client. */
export function ConnectionSettings() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const connection = useOpenConnection();
  const known = useConnectionsKnown();
  const hasPast = usePastConversations().length > 0;
  const hasClosed = useClosedRequests().length > 0;
  const [leaving, setLeaving] = useState<Connection>();
  const active = connection?.status === 'active';
  return (
    <RowGroup title="Your therapist">
      {connection ? (
        <>
          <Row
            icon={active ? 'people-outline' : 'time-outline'}
            label={active ? 'Connected' : 'Request pending'}
            detail={connection.peer.display_name}
            onPress={() =>
              navigation.navigate('TherapistProfile', { therapistId: connection.therapist_id })
            }
          />
          <Row
            icon="exit-outline"
            label={active ? 'End connection' : 'Cancel request'}
            danger
            onPress={() => setLeaving(connection)}
          />
        </>
      ) : (
        <Row
          icon="people-outline"
          label={known ? 'Not connected' : 'Not loaded yet'}
          detail="Find a therapist"
          onPress={() => openTab('Find')}
        />
      )}
      {hasPast && <PastLink to="PastConversations" />}
      {hasClosed && <PastLink to="ClosedRequests" />}
      {leaving && <LeavingSheet asked={leaving} onClose={() => setLeaving(undefined)} />}
    </RowGroup>
  );
}

export function AlertSettings() {
  const navigation = useNavigation();
  const { email_alerts } = useProfile();
  const on = useAlertSettings(alertsAreOn);
  const alerts = useMutation({ mutationFn: chooseAlerts });
  const email = useMutation({
    mutationFn: (value: boolean) => updateProfile({ email_alerts: value }),
  });
  return (
    <>
      <RowGroup title="Messages">
        <SwitchRow
          icon="notifications-outline"
          label="Message alerts"
          detail="While the app is running. They show no name and no text."
          value={on}
          onChange={(value) => alerts.mutate(value ? 'on' : 'off')}
        />
        <SwitchRow
          icon="mail-outline"
          label="Email me what I miss"
          detail="One short email after 15 minutes unseen, with no name and no text."
          value={email.isPending ? email.variables : email_alerts}
          onChange={email.mutate}
        />
        <Row
          icon="ban-outline"
          label="Blocked people"
          onPress={() => navigation.navigate('Blocked')}
        />
      </RowGroup>
      {alerts.isSuccess && alerts.variables === 'on' && !on && (
        <Notice
          role="alert"
          text="Notifications are off for this app. Allow them in your system settings, then come back."
        />
      )}
      <ErrorNotice error={alerts.error} onRetry={() => alerts.mutate(alerts.variables!)} />
      <ErrorNotice error={email.error} onRetry={() => email.mutate(email.variables!)} />
    </>
  );
}
