import { type Connection, type Therapist } from '@therapist-finder/contract';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { NOT_ACCEPTING } from '@/constants/wording';
import { useHasBlocked, useOpenConnection } from '@/hooks/useConnections';
import { useLargeText } from '@/hooks/useLargeText';

import { RequestSheet } from './RequestSheet';

/** Why Connect is disabled, if it is. */
function obstacleTo(
  therapist: Therapist,
  open?: Connection,
): { label: string; note?: string } | undefined {
  const name = open?.peer.display_name;
  const withThem = open?.therapist_id === therapist.id;
  if (open?.status === 'active') {
    const note = `You can have one therapist at a time, and you have ${name}.`;
    return { label: "You're already connected", note: withThem ? undefined : note };
  }
  if (open) {
    const note = withThem
      ? 'Their answer will appear in Chat.'
      : `You have asked ${name}. You can cancel that in Chat.`;
    return { label: 'Request pending', note };
  }
  return therapist.accepting && therapist.listed ? undefined : { label: NOT_ACCEPTING };
}

interface Props {
  therapist: Therapist;
  /** The profile failed to refresh, so they may have stopped taking clients. */
  stale?: boolean;
}

export function ConnectAction({ therapist, stale }: Props) {
  const obstacle = obstacleTo(therapist, useOpenConnection());
  const [asking, setAsking] = useState(false);
  const largeText = useLargeText();
  const bothObstacles = !therapist.accepting && obstacle?.label !== NOT_ACCEPTING;

  if (useHasBlocked(therapist.id)) {
    return (
      <Text variant="caption" tone="second" className="text-center">
        You blocked this therapist. You can unblock them in Settings.
      </Text>
    );
  }
  return (
    <>
      {/* Large text would make the footer half of the screen, and the button gives the reason too. */}
      {((obstacle?.note && !largeText) || bothObstacles) && (
        <Text aria-live="polite" variant="caption" tone="second" className="text-center">
          {bothObstacles ? NOT_ACCEPTING : obstacle?.note}
        </Text>
      )}
      <Button
        label={obstacle?.label ?? 'Connect'}
        disabled={Boolean(obstacle) || stale}
        onPress={() => setAsking(true)}
      />
      {asking && <RequestSheet therapist={therapist} onClose={() => setAsking(false)} />}
    </>
  );
}
