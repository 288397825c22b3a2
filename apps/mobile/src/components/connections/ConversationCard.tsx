import { useNavigation } from '@react-navigation/native';
import type { Connection } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { useMinute } from '@/hooks/useMinute';
import { badgeText, lastActivity } from '@/lib/chat/selectors';
import { hasFailed, type ChatState } from '@/lib/chat/state';
import { formatTimeOrDay } from '@/lib/dates';
import { useChat } from '@/stores/chat';

const NOT_SENT = 'Not sent: ';
const LONGER_THAN_A_LINE = 200;

/** Writing that has not reached the other person matters more than the last message that did. */
function lastLine({ outbox, drafts }: ChatState, connection: Connection): string {
  const { id, last_message, request_message, peer } = connection;
  const unsent = outbox.filter(({ connection_id }) => connection_id === id);
  const failed = unsent.find(hasFailed);
  if (failed) return NOT_SENT + failed.body;
  if (drafts[id]?.trim()) return `Draft: ${drafts[id]}`;
  if (unsent.length > 0) return `Sending: ${unsent.at(-1)!.body}`;
  if (!last_message) return request_message ?? 'No messages yet';
  return last_message.sender_id === peer.id ? last_message.body : `You: ${last_message.body}`;
}

export function ConversationCard({ connection }: { connection: Connection }) {
  const navigation = useNavigation();
  const { id, peer, unread_count, blocked } = connection;
  const line = useChat((state) => (blocked ? 'Blocked' : lastLine(state, connection)))
    .slice(0, LONGER_THAN_A_LINE)
    .replace(/\s+/g, ' ');
  const failed = useChat(({ outbox }) =>
    outbox.some((unsent) => unsent.connection_id === id && hasFailed(unsent)),
  );
  const when = formatTimeOrDay(lastActivity(connection), useMinute());
  const largeText = useLargeText();
  const unread = unread_count > 0;

  return (
    <Card
      aria-label={[peer.display_name, unread && `${unread_count} unread`, when, line]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Conversation', { connectionId: id })}
    >
      {!largeText && <Avatar name={peer.display_name} photoUrl={peer.photo_url} size={48} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" numberOfLines={1} className="shrink grow basis-[6rem]">
            {peer.display_name}
          </Text>
          <Text variant={unread ? 'smallStrong' : 'small'} tone={unread ? 'sage' : 'quiet'}>
            {when}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant={unread ? 'captionStrong' : 'caption'}
            tone={failed && !blocked ? 'error' : unread ? 'main' : 'second'}
            numberOfLines={1}
            className="flex-1"
          >
            {line}
          </Text>
          {unread && (
            <View className="min-w-5 items-center rounded-full bg-action px-1.5 py-0.5">
              <Text variant="smallStrong" tone="on-action">
                {badgeText(unread_count)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
