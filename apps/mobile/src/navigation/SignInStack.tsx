import { CodeScreen } from '@/screens/sign-in/CodeScreen';
import { NewAccountScreen } from '@/screens/sign-in/NewAccountScreen';
import { WelcomeScreen } from '@/screens/sign-in/WelcomeScreen';
import { useSignInProgress } from '@/stores/sign-in-progress';

import { Container, Stack } from './Container';
import { SIGN_IN_LINKS } from './links';

const AT_CODE = { index: 1, routes: [{ name: 'Welcome' }, { name: 'Code' }] };

export function SignInStack() {
  const awaitsCode = useSignInProgress(({ sent }) => sent !== undefined);
  return (
    <Container links={SIGN_IN_LINKS} initialState={awaitsCode ? AT_CODE : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="NewAccount" component={NewAccountScreen} />
      </Stack.Navigator>
    </Container>
  );
}
