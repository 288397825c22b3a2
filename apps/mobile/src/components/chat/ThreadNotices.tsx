import type { Connection } from '@therapist-finder/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AlertsOffer } from '@/components/connections/AlertsOffer';
import { SafetyBanner } from '@/components/help/HelpNow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useIsKeyboardOpen } from '@/components/ui/keyboard';
import { Sheet } from '@/components/ui/Sheet';
import { Spoken } from '@/components/ui/Spoken';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChatOffline } from '@/hooks/useConnections';
import { useLargeText } from '@/hooks/useLargeText';

const LOOKS = {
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
      <Text variant="small" tone={tone} className="flex-1">
        {text}
      </Text>
      {role && <Spoken text={text} />}
    </View>
  );
}

const UNVERIFIED = {
  pending: (name: string) => `${name}’s credentials are being checked again.`,
  rejected: (name: string) =>
    `This service could not verify ${name}’s credentials, and no longer lists them. You can still write, or end the connection in Settings and find someone else.`,
};

interface FoldedProps {
  unverified: boolean;
  away: boolean;
  offline: boolean;
  children: ReactNode;
}

/** Large text leaves room for one line, which opens the notices. */
function FoldedNotices({ unverified, away, offline, children }: FoldedProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint="Opens this chat’s notices"
        className="min-h-11 flex-row items-center gap-1 bg-caution-wash pl-4 pr-2 web:-outline-offset-2"
        onPress={() => setOpen(true)}
      >
        <Text variant="small" tone="caution" className="flex-1">
          Not for emergencies
        </Text>
        {unverified && <Icon name="alert-circle" color="caution" label="Not verified" />}
        {away && <Icon name="moon" color="caution" label="Away note" />}
        {offline && <Icon name="cloud-offline-outline" color="caution" label="Offline" />}
        <Icon name="chevron-forward" color="caution" />
      </Touchable>
      {open && (
        <Sheet title="About this chat" onClose={() => setOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

export function ThreadNotices({ connection }: { connection: Connection }) {
  const { status, peer, last_message } = connection;
  const active = status === 'active';
  const offline = useChatOffline();
  // On a small phone, an open keyboard leaves room only for the last messages.
  const typing = useIsKeyboardOpen();
  const awaitsReply = active && last_message !== null && last_message.sender_id !== peer.id;

  const offlineNotice = active && offline && (
    <Strip
      role="status"
      icon="cloud-offline-outline"
      tone="second"
      text="Offline. What you write is saved, and sent once you’re back online."
    />
  );
  const awayNote = active && Boolean(peer.away_note) && (
    <Strip icon="moon" tone="sage" text={`Away note: ${peer.away_note}`} />
  );
  const { verification } = peer;
  const unverifiedNotice = active &&
    (verification === 'pending' || verification === 'rejected') && (
      <Strip
        role="status"
        icon="alert-circle"
        tone="second"
        text={UNVERIFIED[verification](peer.display_name)}
      />
    );
  const alertsOffer = awaitsReply && <AlertsOffer reason="Get an alert when they reply?" />;

  if (useLargeText()) {
    return (
      <FoldedNotices
        unverified={Boolean(unverifiedNotice)}
        away={Boolean(awayNote)}
        offline={Boolean(offlineNotice)}
      >
        <SafetyBanner />
        {offlineNotice}
        {unverifiedNotice}
        {awayNote}
        {alertsOffer}
      </FoldedNotices>
    );
  }
  // Beside the safety line there is room for one notice, and being offline always takes it.
  const isRejected = verification === 'rejected';
  const byPriority = [isRejected && unverifiedNotice, awayNote, unverifiedNotice, alertsOffer];
  return (
    <View role="region" aria-label="Notices" className="gap-2 border-b border-divider px-4 pb-2">
      <SafetyBanner />
      {offlineNotice || (!typing && byPriority.find(Boolean))}
    </View>
  );
}
