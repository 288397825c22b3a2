import type { Connection } from '@therapist-finder/contract';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AlertsOffer } from '@/components/connections/AlertsOffer';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CRISIS_NOTICE } from '@/constants/wording';
import { useChat } from '@/stores/chat';

const LOOKS = {
  caution: 'bg-caution-wash',
  sage: 'bg-sage-wash',
  second: 'bg-raised',
};

interface StripProps {
  icon: IconName;
  tone: keyof typeof LOOKS;
  text: string;
  role?: 'status';
}

/** Slimmer than a `Notice`, since it takes its room from the conversation. */
function Strip({ icon, tone, text, role }: StripProps) {
  return (
    <View role={role} className={`flex-row items-center gap-2 rounded-md px-3 py-2 ${LOOKS[tone]}`}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1.5} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function SafetyBanner() {
  return <Strip icon="heart" tone="caution" text={CRISIS_NOTICE} />;
}

export function ThreadNotices({ connection }: { connection: Connection }) {
  const { status, peer, last_message } = connection;
  const active = status === 'active';
  const offline = useChat(({ link }) => link === 'offline');
  // On a small phone, an open keyboard leaves room only for the last messages.
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  const awaitsReply = active && last_message !== null && last_message.sender_id !== peer.id;

  return (
    // With large text they scroll, so that the thread always keeps most of the room.
    <ScrollView
      role="region"
      aria-label="Notices"
      tabIndex={0}
      className="max-h-[28%] shrink-0 grow-0 border-t border-hairline"
      contentContainerClassName="gap-2 px-4 pb-1 pt-2"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <SafetyBanner />
      {active && peer.away_note && !typing ? (
        <Strip icon="moon" tone="sage" text={`Away note: ${peer.away_note}`} />
      ) : null}
      {active && offline && (
        <Strip
          role="status"
          icon="cloud-offline-outline"
          tone="second"
          text="No connection. What you write is saved, and sent when it’s back."
        />
      )}
      {awaitsReply && !typing && !offline && <AlertsOffer reason="Get an alert when they reply?" />}
    </ScrollView>
  );
}
