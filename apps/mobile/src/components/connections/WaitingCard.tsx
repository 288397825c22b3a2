import type { Connection } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { describeReplyTime } from '@/constants/wording';
import { useTherapist } from '@/hooks/useDirectory';
import { useMinute } from '@/hooks/useMinute';
import { formatTimeAgo } from '@/lib/dates';

import { PeerLine } from './PeerLine';
import { endingQuestion } from './questions';
import { RequestMessage } from './RequestMessage';

/** A client's request that has no answer yet. */
export function WaitingCard({ request }: { request: Connection }) {
  const { peer, created_at } = request;
  const [cancelling, setCancelling] = useState(false);
  const therapist = useTherapist(peer.id).data;
  const cannotAccept = therapist && therapist.verification !== 'verified';
  return (
    <Card className="gap-3">
      <PeerLine request={request} detail={`Sent ${formatTimeAgo(created_at, useMinute())}`} />
      <View className="flex-row">
        <Tag icon="time-outline" label="Waiting for an answer" />
      </View>
      {cannotAccept ? (
        <Notice
          variant="caution"
          icon="time-outline"
          text="Their credentials aren’t verified at the moment, so they can’t accept yet. You can wait, or cancel and ask someone else."
        />
      ) : (
        <Text variant="caption" tone="second">
          {peer.reply_time && `${describeReplyTime(peer.reply_time)}. `}
          Your chat opens here as soon as they accept.
        </Text>
      )}
      {peer.away_note ? <Notice icon="moon" text={`Away note: ${peer.away_note}`} /> : null}
      <RequestMessage connection={request} />
      <Button
        label="Cancel request"
        variant="secondary"
        compact
        onPress={() => setCancelling(true)}
      />
      {cancelling && (
        <ConfirmSheet {...endingQuestion(request)} onClose={() => setCancelling(false)} />
      )}
    </Card>
  );
}
