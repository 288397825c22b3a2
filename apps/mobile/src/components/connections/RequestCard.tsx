import { useMutation } from '@tanstack/react-query';
import type { Connection } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { MessageText } from '@/components/chat/MessageText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMinute } from '@/hooks/useMinute';
import { useMarkSeen } from '@/hooks/useOnScreen';
import { timeSince } from '@/lib/chat/moments';
import { chat } from '@/stores/chat';

import { ConnectionMenuButton } from './ConnectionMenu';
import { PeerLine } from './PeerLine';
import { decliningQuestion } from './questions';

interface Props {
  request: Connection;
  inView: boolean;
  onAccepted(id: string): void;
}

export function RequestCard({ request, inView, onAccepted }: Props) {
  const { id, peer, created_at, request_message } = request;
  const [declining, setDeclining] = useState(false);
  const accept = useMutation({
    mutationFn: () => chat().setStatus(id, 'active'),
    onSuccess: () => onAccepted(id),
  });
  const now = useMinute();
  useMarkSeen(request, inView);

  return (
    <Card role="group" aria-label={`Request from ${peer.display_name}`} className="gap-3">
      <View className="-mr-2 flex-row items-start">
        <PeerLine peer={peer} detail={`Asked ${timeSince(created_at, now)}`} />
        <ConnectionMenuButton connection={request} />
      </View>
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
          className="grow basis-24"
          onPress={() => setDeclining(true)}
        />
        <Button
          label="Accept"
          compact
          busy={accept.isPending}
          className="grow basis-24"
          onPress={accept.mutate}
        />
      </View>
      {declining && (
        <ConfirmSheet {...decliningQuestion(request)} onClose={() => setDeclining(false)} />
      )}
    </Card>
  );
}
