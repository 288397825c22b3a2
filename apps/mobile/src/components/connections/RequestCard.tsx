import { useMutation } from '@tanstack/react-query';
import type { Connection } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { MessageText } from '@/components/chat/MessageText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMinute } from '@/hooks/useMinute';
import { useMarkSeen } from '@/hooks/useOnScreen';
import { formatTimeAgo } from '@/lib/dates';
import { chat } from '@/stores/chat';

import { ClosingForm, CLOSINGS } from './ClosingForm';
import { PeerLine } from './PeerLine';
import { SharedRegion } from './SharedRegion';

interface Props {
  request: Connection;
  inView: boolean;
  canAccept: boolean;
  /** The card may be gone by the time the server has answered. */
  onAccepting(id: string): void;
}

export function RequestCard({ request, inView, canAccept, onAccepting }: Props) {
  const { id, peer, created_at, request_message } = request;
  const [declining, setDeclining] = useState(false);
  const accept = useMutation({
    mutationFn: () => chat().setStatus(id, 'active'),
    onMutate: () => onAccepting(id),
  });
  const now = useMinute();
  useMarkSeen(request, inView);

  return (
    <Card role="group" aria-label={`Request from ${peer.display_name}`} className="gap-3">
      <PeerLine request={request} detail={`Asked ${formatTimeAgo(created_at, now)}`} />
      <SharedRegion connection={request} />
      {request_message ? (
        <MessageText body={request_message} />
      ) : (
        <Text tone="quiet">No message</Text>
      )}
      <ErrorNotice error={accept.error} onRetry={accept.mutate} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Decline"
          variant="secondary"
          compact
          className="grow basis-[6rem]"
          onPress={() => setDeclining(true)}
        />
        <Button
          label="Accept"
          compact
          disabled={!canAccept}
          busy={accept.isPending}
          className="grow basis-[6rem]"
          onPress={accept.mutate}
        />
      </View>
      {declining && (
        <Sheet title={CLOSINGS.declined.title} onClose={() => setDeclining(false)}>
          <ClosingForm connection={request} status="declined" onClose={() => setDeclining(false)} />
        </Sheet>
      )}
    </Card>
  );
}
