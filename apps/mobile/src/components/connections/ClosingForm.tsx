import { zodResolver } from '@hookform/resolvers/zod';
import { closingWordsSchema, TEXT_LIMITS, type Connection } from '@therapist-finder/contract';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useSubmit } from '@/hooks/useSubmit';
import { isClientIn } from '@/lib/chat/selectors';
import { storedValue } from '@/lib/database/stored-value';
import { chat } from '@/stores/chat';

/** Each starts the reason off, and can be edited. */
const REASONS: Record<string, string> = {
  'No room': 'I don’t have room for a new client at the moment.',
  'Not licensed there': 'I’m not licensed to work with clients where you are.',
  'Not my specialty': 'A therapist with a different specialty would be able to help you more.',
};

export const CLOSINGS = {
  declined: {
    from: 'pending',
    title: 'Decline this request?',
    explain: ({ peer }: Connection) =>
      `${peer.display_name} will be told, kindly, that you can’t take them on, and is shown others who may fit.`,
    noteLabel: 'Reason (optional)',
    confirmLabel: 'Decline request',
    cancelLabel: 'Cancel',
  },
  ended: {
    from: 'active',
    title: 'End this connection?',
    explain: (connection: Connection) =>
      `You and ${connection.peer.display_name} won’t be able to message each other, but you can both still read your conversation.` +
      (isClientIn(connection) ? ' You can then connect with another therapist.' : ''),
    noteLabel: 'Closing note (optional)',
    confirmLabel: 'End connection',
    cancelLabel: 'Stay connected',
  },
} as const;

interface Props {
  connection: Connection;
  status: keyof typeof CLOSINGS;
  onClose(): void;
}

/** A sheet's content: declines a request or ends a connection, with words for the other member. */
export function ClosingForm({ connection, status, onClose }: Props) {
  const { id, peer } = connection;
  const { from, explain, noteLabel, confirmLabel, cancelLabel } = CLOSINGS[status];
  const { db } = useAccount();
  const defaultValues = { note: '', referral: '' };
  const form = useForm({ resolver: zodResolver(closingWordsSchema), defaultValues });
  const [draft] = useState(() => storedValue<typeof defaultValues>(`chat.${status}.${id}`));
  useFormDraft(form, draft);
  const { submit, busy, error } = useSubmit(form, async (words) => {
    await chat().setStatus(id, status, { from, ...words });
    onClose();
    await draft.remove(db);
  });

  const note = useWatch({ control: form.control, name: 'note' }) ?? '';
  function toggleReasons(chosen: string[]) {
    let text = note;
    for (const [label, reason] of Object.entries(REASONS)) {
      if (!chosen.includes(label)) text = text.replace(reason, '').trim();
      else if (!text.includes(reason)) text = `${text} ${reason}`.trim();
    }
    form.setValue('note', text, { shouldDirty: true });
  }

  return (
    <>
      <Text tone="second">{explain(connection)}</Text>
      {status === 'declined' && (
        <ChipGroup
          label="Common reasons"
          options={Object.keys(REASONS)}
          chosen={Object.keys(REASONS).filter((label) => note.includes(REASONS[label]!))}
          onChange={toggleReasons}
        />
      )}
      <FormField
        control={form.control}
        name="note"
        label={noteLabel}
        hint={`${peer.display_name} will see this, and can’t reply.`}
        multiline
        className="!min-h-20"
        limit={TEXT_LIMITS.closingNote}
      />
      {!isClientIn(connection) && (
        <FormField
          control={form.control}
          name="referral"
          label="Referral (optional)"
          placeholder="A colleague or service to try"
          limit={TEXT_LIMITS.referral}
        />
      )}
      <ErrorNotice error={error} onRetry={submit} />
      <View className="gap-2">
        <Button label={confirmLabel} variant="danger" busy={busy} onPress={submit} />
        <Button label={cancelLabel} variant="plain" onPress={onClose} />
      </View>
    </>
  );
}
