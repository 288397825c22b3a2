import { isOpen, type Connection } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Conversation } from '@/components/chat/Conversation';
import { AlertsOffer } from '@/components/connections/AlertsOffer';
import { ConnectionMenuButton } from '@/components/connections/ConnectionMenu';
import { OnceKnown, StaleNotice } from '@/components/connections/ConnectionsStatus';
import { ConversationCard } from '@/components/connections/ConversationCard';
import { explainClosing } from '@/components/connections/explain-closing';
import { WaitingCard } from '@/components/connections/WaitingCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SafetyBanner } from '@/components/help/HelpNow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useCurrentConnection, usePastConversations } from '@/hooks/useConnections';
import { useMarkSeen } from '@/hooks/useOnScreen';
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

function Overview({ current }: { current: Connection | undefined }) {
  const past = usePastConversations();
  return (
    <TabScreen title="Chat">
      <SafetyBanner />
      <StaleNotice />
      {current?.status === 'pending' && (
        <>
          <WaitingCard request={current} />
          <AlertsOffer reason="Get an alert when they answer?" />
        </>
      )}
      {current && !isOpen(current) && (
        <Card className="flex-row items-start">
          <Text role="status" tone="second" className="flex-1">
            {explainClosing(current)}
          </Text>
          <View className="-mr-2 -mt-2">
            <ConnectionMenuButton connection={current} />
          </View>
        </Card>
      )}
      <OnceKnown>
        {current?.status === 'pending' ? (
          <Invitation quiet />
        ) : (
          <View className={current && '-my-8'}>
            <Invitation />
          </View>
        )}
      </OnceKnown>
      {past.length > 0 && (
        <Section title="Past conversations">
          {past.map((connection) => (
            <ConversationCard key={connection.id} connection={connection} />
          ))}
        </Section>
      )}
    </TabScreen>
  );
}

export function ChatScreen() {
  const current = useCurrentConnection();
  useMarkSeen(current?.status === 'pending' ? undefined : current);

  // A thread that ends while it is open stays open, so nothing is snatched from under the reader.
  const [shown, setShown] = useState<string>();
  if (current?.status === 'active' && shown !== current.id) setShown(current.id);
  if (!current || current.id !== shown || current.blocked) return <Overview current={current} />;

  return <Conversation key={current.id} connection={current} afterEnding={<Invitation quiet />} />;
}
