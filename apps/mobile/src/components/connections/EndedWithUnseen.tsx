import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useEndedWithUnseen } from '@/hooks/useConnections';
import { useOpenConversation } from '@/hooks/useOpenConversation';

import { ConversationRow } from './ConversationRow';

/** What a client's badge counts in past conversations. Inside a thread, there is room for one. */
export function EndedWithUnseen({ insideId }: { insideId?: string }) {
  const ended = useEndedWithUnseen().filter(({ id }) => id !== insideId);
  const open = useOpenConversation();
  if (ended.length === 0) return null;
  return (
    <View
      className={clsx(
        'rounded-md border border-divider bg-card px-3 pt-2',
        insideId && 'mx-4 mb-2',
      )}
    >
      <Text variant="label" tone="quiet">
        In a past conversation
      </Text>
      {(insideId ? ended.slice(0, 1) : ended).map((connection) => (
        <ConversationRow key={connection.id} connection={connection} onOpen={open} />
      ))}
    </View>
  );
}
