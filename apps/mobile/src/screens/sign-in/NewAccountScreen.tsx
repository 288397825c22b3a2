import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema, newAccountSchema, TEXT_LIMITS } from '@therapist-finder/contract';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { CodeField } from '@/components/sign-in/CodeField';
import { OthersWorkWarning } from '@/components/sign-in/OthersWorkWarning';
import { ResendCode } from '@/components/sign-in/ResendCode';
import { RoleChoice } from '@/components/sign-in/RoleChoice';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/hooks/useSubmit';
import { requestCode, verify } from '@/stores/sign-in';
import { useSignInProgress } from '@/stores/sign-in-progress';

const schema = newAccountSchema.extend({ code: codeSchema });

const NAME_HINTS = {
  client: 'Only therapists you contact see it. A first name is fine.',
  therapist: 'The name on your licence. Clients will see it.',
};

export function NewAccountScreen() {
  const { email, sent, code } = useSignInProgress();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { display_name: '', code },
  });
  const {
    field: { value: role, onChange: chooseRole },
    fieldState,
  } = useController({ control: form.control, name: 'role' });
  const { submit, busy, error } = useSubmit(form, verify);

  // The code came from the last screen, so its field shows only once it has stopped working.
  const codeField = useController({ control: form.control, name: 'code' });
  const [needsCode, setNeedsCode] = useState(false);
  if (codeField.fieldState.error && !needsCode) setNeedsCode(true);

  async function resend() {
    await requestCode(email);
    form.resetField('code', { defaultValue: '' });
  }

  return (
    <StackScreen>
      <Text role="heading" variant="display">
        What brings you here?
      </Text>
      <Text tone="second">An account keeps the role it starts with.</Text>
      <RoleChoice
        value={role}
        onChange={chooseRole}
        error={fieldState.error && 'Choose one of the two.'}
      />
      <FormField
        control={form.control}
        name="display_name"
        label="Your name"
        hint={NAME_HINTS[role ?? 'client']}
        limit={TEXT_LIMITS.displayName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {needsCode && sent && (
        <>
          <CodeField control={form.control} onSubmitEditing={submit} />
          {sent.refusal && <Notice role="status" text={sent.refusal} />}
          <ResendCode sent={sent} onResend={resend} />
        </>
      )}
      <Button label="Create account" busy={busy} onPress={submit} />
      <ErrorNotice error={error} onRetry={submit} />
      <OthersWorkWarning />
    </StackScreen>
  );
}
