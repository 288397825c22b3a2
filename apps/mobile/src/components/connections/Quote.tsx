import type { Connection } from '@therapist-finder/contract';
import { View } from 'react-native';

import { MessageText } from '@/components/chat/MessageText';
import { Text } from '@/components/ui/Text';
import { closedByMe, isClientIn } from '@/lib/chat/selectors';

function Quote({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <View className="gap-1 rounded-md bg-sage-wash px-4 py-3">
      <Text variant="label" tone="sage">
        {label}
      </Text>
      <MessageText body={text} />
    </View>
  );
}

/** What the client wrote when asking to connect, if anything. */
export function RequestMessage({ connection }: { connection: Connection }) {
  const label = isClientIn(connection) ? 'Your request' : 'Their request';
  return <Quote label={label} text={connection.request_message} />;
}

/** What was written with a decline or an ending, if anything. */
export function ClosingNote({ connection }: { connection: Connection }) {
  const { status, note, referral } = connection;
  const whose = closedByMe(connection) ? 'Your' : 'Their';
  return (
    <>
      <Quote label={`${whose} ${status === 'declined' ? 'reason' : 'closing note'}`} text={note} />
      <Quote label={`${whose} referral`} text={referral} />
    </>
  );
}
