import { isOpen, type Connection } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Conversation } from '@/components/chat/Conversation';
import { AlertsOffer } from '@/components/connections/AlertsOffer';
import { CancelRequestSheet } from '@/components/connections/CancelRequestSheet';
import { ConnectionMenuButton } from '@/components/connections/ConnectionMenu';
import { OnceKnown, StaleNotice } from '@/components/connections/ConnectionsStatus';
import { ConversationRow } from '@/components/connections/ConversationRow';
import { EndedWithUnseen } from '@/components/connections/EndedWithUnseen';
import { explainClosing } from '@/components/connections/explain-closing';
import { OtherTherapists } from '@/components/connections/OtherTherapists';
import { ClosingNote } from '@/components/connections/Quote';
import { WaitingCard } from '@/components/connections/WaitingCard';
import { SafetyBanner } from '@/components/help/HelpNow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import {
  useCurrentConnection,
  useEndedWithUnseen,
  usePastConversations,
} from '@/hooks/useConnections';
import { useMarkSeen } from '@/hooks/useOnScreen';
import { useOpenConversation } from '@/hooks/useOpenConversation';
import { useOpenTab } from '@/hooks/useOpenTab';

const INVITATION = 'Connect with a therapist to start chatting';

/** The way to Find. Under a request or a thread it is quiet, since that is what the screen is about. */
function Invitation({ quiet }: { quiet?: boolean }) {
  const openTab = useOpenTab();
  const find = { label: 'Find a therapist', onPress: () => openTab('Find') };
  if (!quiet) return <EmptyState icon="chatbubbles-outline" title={INVITATION} action={find} />;
  return (
    <View className="items-center">
      <Text variant="caption" tone="second" className="text-center">
        {INVITATION}
      </Text>
      <Button {...find} variant="plain" compact className="max-w-full" />
    </View>
  );
}

function ClosedCard({ connection }: { connection: Connection }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-start">
        <Text role="status" tone="second" className="flex-1">
          {explainClosing(connection)}
        </Text>
        <View className="-mr-2 -mt-2">
          <ConnectionMenuButton connection={connection} />
        </View>
      </View>
      <ClosingNote connection={connection} />
    </Card>
  );
}

function PastConversations() {
  const withUnseen = useEndedWithUnseen();
  const past = usePastConversations().filter((it) => !withUnseen.includes(it));
  const open = useOpenConversation();
  if (past.length === 0) return null;
  return (
    <Section title="Past conversations">
      <View>
        {past.map((connection) => (
          <ConversationRow key={connection.id} connection={connection} onOpen={open} />
        ))}
      </View>
    </Section>
  );
}

function Overview({ current, onCancel }: { current?: Connection; onCancel(): void }) {
  const closed = current && !isOpen(current) ? current : undefined;
  return (
    <TabScreen title="Chat">
      <SafetyBanner />
      <StaleNotice />
      <EndedWithUnseen />
      {current?.status === 'pending' && (
        <>
          <WaitingCard request={current} onCancel={onCancel} />
          <AlertsOffer reason="Get an alert when they answer?" />
        </>
      )}
      {closed && <ClosedCard connection={closed} />}
      <OnceKnown>
        <Invitation quiet={Boolean(current)} />
      </OnceKnown>
      {closed && <OtherTherapists insteadOf={closed.therapist_id} />}
      <PastConversations />
    </TabScreen>
  );
}

export function ChatScreen() {
  const current = useCurrentConnection();
  useMarkSeen(current?.status === 'pending' ? undefined : current);
  const [cancelling, setCancelling] = useState<string>();

  // A thread that ends while it is open stays open, so nothing is snatched from under the reader.
  const [shown, setShown] = useState<string>();
  if (current?.status === 'active' && shown !== current.id) setShown(current.id);

  return (
    <>
      {!current || current.id !== shown || current.blocked ? (
        <Overview current={current} onCancel={() => setCancelling(current?.id)} />
      ) : (
        <Conversation
          key={current.id}
          connection={current}
          afterEnding={
            <>
              <Invitation quiet />
              <OtherTherapists insteadOf={current.therapist_id} most={1} />
            </>
          }
        />
      )}
      {current && current.id === cancelling && (
        <CancelRequestSheet request={current} onClose={() => setCancelling(undefined)} />
      )}
    </>
  );
}
