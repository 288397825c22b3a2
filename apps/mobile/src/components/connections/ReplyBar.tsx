import { useMutation } from '@tanstack/react-query';
import type { Connection } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useIsKeyboardOpen } from '@/components/ui/keyboard';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNeedingReply } from '@/hooks/useConnections';
import { useMinute } from '@/hooks/useMinute';
import { useOpenConversation } from '@/hooks/useOpenConversation';
import { formatWait } from '@/lib/dates';
import { chat } from '@/stores/chat';

/** Over a therapist's composer: this client's wait or, once it is over, the way to the next. */
export function ReplyBar({ connection }: { connection: Connection }) {
  const { id, waiting_since, last_seq } = connection;
  const waiting = useNeedingReply();
  const open = useOpenConversation();
  const now = useMinute();
  const waveOff = useMutation({ mutationFn: (upTo: number) => chat().waveOff(id, upTo) });
  const [longest] = waiting;
  // On a small phone, an open keyboard leaves room only for the last messages.
  const typing = useIsKeyboardOpen();
  if (!longest || typing) return null;

  return (
    <View className="px-4">
      {waiting_since && (
        <ErrorNotice error={waveOff.error} onRetry={() => waveOff.mutate(waveOff.variables!)} />
      )}
      <View className="-mr-2 flex-row flex-wrap items-center justify-between pl-2">
        <Text variant="caption" tone="second">
          {waiting_since
            ? formatWait(waiting_since, now)
            : `${waiting.length} more ${waiting.length === 1 ? 'needs' : 'need'} a reply`}
        </Text>
        <Button
          label={waiting_since ? 'No reply needed' : 'Next client'}
          variant="plain"
          compact
          busy={waveOff.isPending}
          className="max-w-full"
          onPress={() => (waiting_since ? waveOff.mutate(last_seq) : open(longest.id))}
        />
      </View>
    </View>
  );
}
