import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { codeRequestSchema } from '@therapist-finder/contract';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpNowButton } from '@/components/help/HelpNow';
import { NightHills } from '@/components/sign-in/NightHills';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { Page, PageScroll } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { MEDICAL_NOTICE } from '@/constants/wording';
import { useAbout } from '@/hooks/useAbout';
import { useSubmit } from '@/hooks/useSubmit';
import { useSession } from '@/stores/session';
import { requestCode } from '@/stores/sign-in';
import { useSignInProgress } from '@/stores/sign-in-progress';

export function WelcomeScreen() {
  const { clinic_name } = useAbout();
  const navigation = useNavigation();
  const whySignedOut = useSession((session) =>
    session.status === 'signed-out' ? session.notice : undefined,
  );
  const progress = useSignInProgress();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: progress.email },
  });
  const { submit, busy, error } = useSubmit(form, async ({ email }) => {
    await requestCode(email);
    navigation.navigate('Code');
  });

  return (
    <Page>
      <PageScroll bottomInset={useSafeAreaInsets().bottom}>
        <View className="flex-row flex-wrap items-center justify-between pt-2">
          <View className="shrink">
            <Text variant="strong" tone="sage">
              Therapist Finder
            </Text>
            {clinic_name ? (
              <Text variant="caption" tone="second">
                {clinic_name}
              </Text>
            ) : null}
          </View>
          <View className="-mr-4">
            <HelpNowButton />
          </View>
        </View>
        <NightHills />
        <View className="gap-2">
          <Text role="heading" variant="display">
            {'Find a therapist.\nStay supported.'}
          </Text>
          <Text tone="second">
            Message a verified therapist, sleep better and keep track of how you feel. Always free.
          </Text>
        </View>
        {whySignedOut ? <Notice role="status" text={whySignedOut} /> : null}
        <OfflineNotice text="You’re offline. Signing in needs a connection." />
        <FormField
          control={form.control}
          name="email"
          label="Email"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        <Button label="Email me a code" busy={busy} onPress={submit} />
        {progress.sent && (
          <Button
            label="Enter the code we sent"
            variant="plain"
            onPress={() => navigation.navigate('Code')}
          />
        )}
        <ErrorNotice error={error} onRetry={submit} />
        <Notice text={MEDICAL_NOTICE} className="mt-auto" />
      </PageScroll>
    </Page>
  );
}
