import type { Connection } from '@therapist-finder/contract';
import { View } from 'react-native';

import { MessageText } from '@/components/chat/MessageText';
import { Text } from '@/components/ui/Text';
import { isClientIn } from '@/lib/chat/selectors';

/** What the client wrote when asking to connect. Shows nothing if they wrote nothing. */
export function RequestMessage({ connection }: { connection: Connection }) {
  if (!connection.request_message) return null;
  return (
    <View className="gap-1 rounded-md bg-sage-wash px-4 py-3">
      <Text variant="label" tone="sage">
        {isClientIn(connection) ? 'Your request' : 'Their request'}
      </Text>
      <MessageText body={connection.request_message} />
    </View>
  );
}
