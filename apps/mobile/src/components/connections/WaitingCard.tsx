import type { Connection } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useMinute } from '@/hooks/useMinute';
import { isOverdue } from '@/lib/chat/selectors';
import { formatTimeAgo, localDay } from '@/lib/dates';
import { describeAway, describeReply } from '@/lib/directory/therapist-wording';

import { PeerLine } from './PeerLine';
import { RequestMessage } from './Quote';
import { SharedRegion } from './SharedRegion';

/** A client's request that has no answer yet. */
export function WaitingCard({ request, onCancel }: { request: Connection; onCancel(): void }) {
  const { peer, created_at } = request;
  const now = useMinute();
  const reply = describeReply(peer, localDay(now));
  const away = describeAway(peer, localDay(now));
  const overdue = isOverdue(request, now);
  const cannotAccept = peer.verification === 'pending';
  return (
    <Card className="gap-3">
      <PeerLine request={request} detail={`Sent ${formatTimeAgo(created_at, now)}`} />
      <View className="flex-row">
        <Tag icon="time-outline" label="Waiting for an answer" />
      </View>
      {cannotAccept ? (
        <Notice
          variant="waiting"
          text="Their credentials aren’t verified at the moment, so they can’t accept yet. You can wait, or cancel and ask someone else."
        />
      ) : overdue ? (
        <Notice
          variant="waiting"
          title={away}
          text="It has been more than three days, which is no reflection on you. You can keep waiting, or cancel and choose someone else."
        />
      ) : (
        <Text variant="caption" tone="second">
          {reply && `${reply}. `}
          Your chat opens here as soon as they accept.
        </Text>
      )}
      {peer.away_note ? <Notice icon="moon" text={`Away note: ${peer.away_note}`} /> : null}
      <RequestMessage connection={request} />
      <SharedRegion connection={request} />
      <Button
        label={overdue ? 'Cancel and choose again' : 'Cancel request'}
        variant="secondary"
        compact
        onPress={onCancel}
      />
    </Card>
  );
}
