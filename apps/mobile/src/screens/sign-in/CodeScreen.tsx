import { useNavigation } from '@react-navigation/native';

import { CodeForm } from '@/components/sign-in/CodeForm';
import { OthersWorkWarning } from '@/components/sign-in/OthersWorkWarning';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { requestCode, submitCode } from '@/stores/sign-in';
import { useSignInProgress } from '@/stores/sign-in-progress';

export function CodeScreen() {
  const navigation = useNavigation();
  const { email, sent } = useSignInProgress();

  async function submit(code: string) {
    if ((await submitCode(code)) === 'new-address') navigation.navigate('NewAccount');
  }

  return (
    <StackScreen>
      <Text role="heading" variant="display">
        Check your email
      </Text>
      {sent && (
        <CodeForm
          sent={sent}
          sentTo={<Text variant="strong">{email}</Text>}
          onResend={() => requestCode(email)}
          onSubmit={submit}
        />
      )}
      <OthersWorkWarning />
    </StackScreen>
  );
}
