import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { codeSchema, SIGN_IN_LIMITS, signInSchema } from '@therapist-finder/contract';
import { useForm } from 'react-hook-form';

import { OthersWorkWarning } from '@/components/sign-in/OthersWorkWarning';
import { ResendCode } from '@/components/sign-in/ResendCode';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/hooks/useSubmit';
import { submitCode, useSignInProgress } from '@/stores/sign-in';

const schema = signInSchema.pick({ code: true });
const { codeDigits, codeLifetimeMs } = SIGN_IN_LIMITS;

export function CodeScreen() {
  const navigation = useNavigation();
  const email = useSignInProgress((progress) => progress.email);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { submit, busy, error } = useSubmit(form, async ({ code }) => {
    if ((await submitCode(code)) === 'new-address') navigation.navigate('NewAccount');
  });

  function submitWhenComplete(typed: string) {
    form.clearErrors();
    if (codeSchema.safeParse(typed).success) submit();
  }

  return (
    <StackScreen>
      <Text role="heading" variant="display">
        Check your email
      </Text>
      <Text tone="second">
        We sent a {codeDigits}-digit code to <Text variant="strong">{email}</Text>. It works for{' '}
        {codeLifetimeMs / 60_000} minutes.
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ fontSize: 28, lineHeight: 34, letterSpacing: 8, textAlign: 'center' }}
        onChangeText={submitWhenComplete}
        onSubmitEditing={submit}
      />
      <Button label="Continue" busy={busy} onPress={submit} />
      <ErrorNotice error={error} onRetry={submit} />
      <ResendCode />
      <OthersWorkWarning />
    </StackScreen>
  );
}
