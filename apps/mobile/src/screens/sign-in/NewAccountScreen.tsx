import { zodResolver } from '@hookform/resolvers/zod';
import { newAccountSchema, TEXT_LIMITS } from '@therapist-finder/contract';
import { useController, useForm } from 'react-hook-form';

import { OthersWorkWarning } from '@/components/sign-in/OthersWorkWarning';
import { RoleChoice } from '@/components/sign-in/RoleChoice';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/hooks/useSubmit';
import { createAccount, useSignInProgress } from '@/stores/sign-in';

const NAME_HINTS = {
  client: 'Only therapists you contact see it. A first name is fine.',
  therapist: 'The name on your licence. Clients will see it.',
};

export function NewAccountScreen() {
  const typedBefore = useSignInProgress(({ newAccount }) => newAccount);
  const form = useForm({
    resolver: zodResolver(newAccountSchema),
    defaultValues: typedBefore ?? { display_name: '' },
  });
  const {
    field: { value: role, onChange: chooseRole },
    fieldState,
  } = useController({ control: form.control, name: 'role' });
  const { submit, busy, error } = useSubmit(form, createAccount);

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
      <Button label="Create account" busy={busy} onPress={submit} />
      <ErrorNotice error={error} onRetry={submit} />
      <OthersWorkWarning />
    </StackScreen>
  );
}
