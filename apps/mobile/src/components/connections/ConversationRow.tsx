import type { Connection } from '@therapist-finder/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/hooks/useLargeText';
import { useMinute } from '@/hooks/useMinute';
import { previewOf } from '@/lib/chat/preview';
import { badgeText, hasFailedIn, lastActivity, unreadCount } from '@/lib/chat/selectors';
import { formatTimeOrDay, formatWait } from '@/lib/dates';
import { useChat } from '@/stores/chat';

interface Props {
  connection: Connection;
  /** Tells this client from another of the same name. */
  joined?: string;
  /** Its thread is open beside the list. */
  current?: boolean;
  onOpen(id: string): void;
}

export function ConversationRow({ connection, joined, current, onOpen }: Props) {
  const { id, peer, waiting_since, blocked } = connection;
  const line = useChat((state) => previewOf(state, connection));
  const failed = useChat((state) => !blocked && hasFailedIn(state, id));
  const unread = unreadCount(connection);
  const draftBehind = useChat(({ drafts }) => unread > 0 && Boolean(drafts[id]?.trim()));
  const now = useMinute();
  const when = waiting_since
    ? formatWait(waiting_since, now)
    : formatTimeOrDay(lastActivity(connection), now);
  const largeText = useLargeText();

  return (
    <Touchable
      testID="conversation"
      aria-label={[peer.display_name, joined, unread && `${unread} unread`, when, line]
        .concat(draftBehind ? 'Draft saved' : [])
        .filter(Boolean)
        .join(', ')}
      aria-current={current}
      className={clsx(
        '-mx-3 flex-row items-center gap-3 rounded-md px-3 py-2 web:-outline-offset-2',
        current && 'bg-sage-wash',
      )}
      onPress={() => onOpen(id)}
    >
      {!largeText && <Avatar name={peer.display_name} photoUrl={peer.photo_url} size={40} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" numberOfLines={1} className="shrink grow basis-[6rem]">
            {peer.display_name}
          </Text>
          <Text variant={unread ? 'smallStrong' : 'small'} tone={unread ? 'sage' : 'second'}>
            {when}
          </Text>
        </View>
        {joined && (
          <Text variant="small" tone="second">
            {joined}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <Text
            variant={unread ? 'captionStrong' : 'caption'}
            tone={failed ? 'error' : unread ? 'main' : 'second'}
            numberOfLines={1}
            className="flex-1"
          >
            {line}
          </Text>
          {draftBehind && <Icon name="pencil" size={14} color="second" />}
          {unread > 0 && (
            <Text
              variant="smallStrong"
              tone="on-action"
              className="min-w-5 shrink-0 overflow-hidden rounded-full bg-action px-1.5 py-0.5 text-center"
            >
              {badgeText(unread)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
