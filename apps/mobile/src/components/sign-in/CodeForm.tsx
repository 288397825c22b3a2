import { zodResolver } from '@hookform/resolvers/zod';
import {
  codeConfirmationSchema,
  codeLifetimeMs,
  codeSchema,
  SIGN_IN_LIMITS,
} from '@therapist-finder/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/hooks/useSubmit';
import type { SentCode } from '@/lib/account/sent-code';

import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';

const { codeDigits, longCodeDigits } = SIGN_IN_LIMITS;

interface Props {
  sent: SentCode;
  sentTo: ReactNode;
  onResend(): Promise<void>;
  onSubmit(code: string): Promise<void>;
}

/** Takes an emailed code, and offers to send another. */
export function CodeForm({ sent, sentTo, onResend, onSubmit }: Props) {
  const form = useForm({
    resolver: zodResolver(codeConfirmationSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { submit, busy, error } = useSubmit(form, ({ code }) => onSubmit(code));

  function submitWhenComplete(typed: string) {
    form.clearErrors();
    const code = codeSchema.safeParse(typed).data;
    // Six digits may be only the start of a long code.
    if (code && !(sent.isLong && code.length === codeDigits)) submit();
  }

  return (
    <>
      {sent.refusal ? (
        <>
          <Text tone="second">Look in the mailbox of {sentTo}.</Text>
          <Notice role="status" text={sent.refusal} />
        </>
      ) : (
        <Text tone="second">
          We sent a code of {sent.isLong ? longCodeDigits : codeDigits} digits to {sentTo}. It works
          for {codeLifetimeMs(sent.isLong) / 60_000} minutes.
        </Text>
      )}
      <CodeField
        control={form.control}
        autoFocus
        onChangeText={submitWhenComplete}
        onSubmitEditing={submit}
      />
      <Button label="Continue" busy={busy} onPress={submit} />
      <ErrorNotice error={error} onRetry={submit} />
      <ResendCode sent={sent} onResend={() => onResend().then(() => form.reset())} />
    </>
  );
}
