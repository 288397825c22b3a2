import { useNavigation } from '@react-navigation/native';
import type { Connection } from '@therapist-finder/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { ConnectionMenuButton } from '@/components/connections/ConnectionMenu';
import { Avatar } from '@/components/ui/Avatar';
import { BackButton } from '@/components/ui/StackScreen';
import { SettingsButton } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useJoinedLabels } from '@/hooks/useConnections';
import { useLargeText } from '@/hooks/useLargeText';
import { useToday } from '@/hooks/useToday';
import { hasProfile } from '@/lib/chat/selectors';
import { describeAway, describeReply } from '@/lib/directory/therapist-wording';

const WHO = 'min-h-11 flex-1 flex-row items-center gap-3 rounded-xl';

function subtitleOf({ status, blocked, peer }: Connection, today: string): string | undefined {
  if (blocked) return 'Blocked';
  if (status !== 'active') return 'Past conversation';
  return describeReply(peer, today);
}

interface Props {
  connection: Connection;
  place: 'tab' | 'pushed' | 'pane';
}

export function ThreadHeader({ connection, place }: Props) {
  const pushed = place === 'pushed';
  const navigation = useNavigation();
  const { peer } = connection;
  const largeText = useLargeText();
  const today = useToday();
  const joined = useJoinedLabels()[connection.id];
  const subtitle =
    (largeText ? describeAway(peer, today) : subtitleOf(connection, today)) ?? joined;

  const who = (
    <>
      {!largeText && <Avatar name={peer.display_name} photoUrl={peer.photo_url} size={40} />}
      <View className="flex-1">
        <Text role="heading" variant="strong" numberOfLines={1}>
          {peer.display_name}
        </Text>
        {subtitle && (
          <Text variant="small" tone="quiet" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View
      className={clsx(
        'flex-row items-center',
        pushed ? 'px-2' : 'px-4',
        largeText ? 'py-1' : 'py-2.5',
      )}
    >
      {pushed && <BackButton />}
      {hasProfile(connection) ? (
        <Touchable
          accessibilityHint="Opens their profile"
          className={WHO}
          onPress={() => navigation.navigate('TherapistProfile', { therapistId: peer.id })}
        >
          {who}
        </Touchable>
      ) : (
        <View className={WHO}>{who}</View>
      )}
      <ConnectionMenuButton connection={connection} />
      {place === 'tab' && <SettingsButton />}
    </View>
  );
}
