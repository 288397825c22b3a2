import { zodResolver } from '@hookform/resolvers/zod';
import {
  connectionRequestSchema,
  TEXT_LIMITS,
  type Connection,
  type Therapist,
} from '@therapist-finder/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { NOT_ACCEPTING } from '@/constants/wording';
import { useOpenConnection } from '@/hooks/useConnections';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useSubmit } from '@/hooks/useSubmit';
import { chat } from '@/stores/chat';
import { requestDraft } from '@/stores/form-drafts';

const schema = connectionRequestSchema.pick({ request_message: true });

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
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { request_message: '' } });
  useFormDraft(form, requestDraft);
  const { submit, busy, error } = useSubmit(form, async ({ request_message }) => {
    await chat().request({ therapist_id: therapist.id, request_message });
    form.reset();
    setAsking(false);
  });
  const bothObstacles = !therapist.accepting && obstacle?.label !== NOT_ACCEPTING;

  return (
    <>
      {(obstacle?.note || bothObstacles) && (
        <Text aria-live="polite" variant="caption" tone="second" className="text-center">
          {bothObstacles ? NOT_ACCEPTING : obstacle?.note}
        </Text>
      )}
      <Button
        label={obstacle?.label ?? 'Connect'}
        disabled={Boolean(obstacle) || stale}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet
          title={`Connect with ${therapist.display_name}`}
          onClose={() => setAsking(false)}
          footer={<Button label="Send request" busy={busy} onPress={submit} />}
        >
          <FormField
            control={form.control}
            name="request_message"
            label="Message (optional)"
            placeholder="What would you like help with?"
            hint="They’ll see your name and this message, and nothing else."
            multiline
            limit={TEXT_LIMITS.requestMessage}
          />
          <ErrorNotice error={error} onRetry={submit} />
        </Sheet>
      )}
    </>
  );
}
