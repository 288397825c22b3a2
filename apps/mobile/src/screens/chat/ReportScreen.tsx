import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { reportSchema, TEXT_LIMITS } from '@therapist-finder/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/hooks/useAccount';
import { useConnection } from '@/hooks/useConnections';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useSubmit } from '@/hooks/useSubmit';
import { storedValue } from '@/lib/database/stored-value';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const id = route.params.connectionId;
  const navigation = useNavigation();
  const { api } = useAccount();
  const name = useConnection(id)?.peer.display_name ?? 'this person';
  const [sent, setSent] = useState(false);
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { reason: '' } });
  const [draft] = useState(() => storedValue<{ reason: string }>(`chat.report.${id}`));
  useFormDraft(form, draft);
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await api.reportPeer({ params: { id }, body });
    form.reset();
    setSent(true);
  });

  return (
    <StackScreen title="Report">
      {sent ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Report sent"
          text={`Thank you for telling us. To stop all contact with ${name}, choose Block in the same menu.`}
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <>
          <Text tone="second">
            {`Your report about ${name} goes to the people who run this service. It holds only what you write here, not your messages, and ${name} isn’t told.`}
          </Text>
          <FormField
            control={form.control}
            name="reason"
            label="What happened?"
            multiline
            limit={TEXT_LIMITS.reportReason}
          />
          <ErrorNotice error={error} onRetry={submit} />
          <Button label="Send report" busy={busy} onPress={submit} />
          <Notice
            variant="caution"
            text="Reports aren’t read at once. If anyone is in danger, contact your local emergency services."
          />
        </>
      )}
    </StackScreen>
  );
}
