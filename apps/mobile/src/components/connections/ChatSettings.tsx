import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Connection } from '@therapist-finder/contract';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/Confirmation';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useProfile } from '@/hooks/useAccount';
import {
  useConnectionsKnown,
  useOpenConnection,
  usePastConversations,
} from '@/hooks/useConnections';
import { useOpenTab } from '@/hooks/useOpenTab';
import { alertsAreOn, chooseAlerts, useAlertSettings } from '@/stores/chat-alerts';
import { updateProfile } from '@/stores/profile';

import { endingQuestion } from './questions';

function OpenConnectionRows({ connection }: { connection: Connection }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { status, peer } = connection;
  const question = endingQuestion(connection);
  return (
    <>
      <Row
        icon={status === 'active' ? 'people-outline' : 'time-outline'}
        label={status === 'active' ? 'Connected' : 'Request pending'}
        detail={peer.display_name}
        onPress={() => navigation.navigate('TherapistProfile', { therapistId: peer.id })}
      />
      <Row
        icon="exit-outline"
        label={question.confirmLabel}
        danger
        onPress={() => setAsking(true)}
      />
      {asking && <ConfirmSheet {...question} onClose={() => setAsking(false)} />}
    </>
  );
}

/** For a client. */
export function ConnectionSettings() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const connection = useOpenConnection();
  const known = useConnectionsKnown();
  const hasPast = usePastConversations().length > 0;
  return (
    <RowGroup title="Your therapist">
      {connection ? (
        // An answer that arrives closes the question, which would otherwise end more than it asked.
        <OpenConnectionRows key={connection.status} connection={connection} />
      ) : (
        <Row
          icon="people-outline"
          label={known ? 'Not connected' : 'Not loaded yet'}
          detail="Find a therapist"
          onPress={() => openTab('Find')}
        />
      )}
      {hasPast && (
        <Row
          icon="chatbubbles-outline"
          label="Past conversations"
          onPress={() => navigation.navigate('PastConversations')}
        />
      )}
    </RowGroup>
  );
}

export function AlertSettings() {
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
