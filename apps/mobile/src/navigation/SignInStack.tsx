import { CodeScreen } from '@/screens/sign-in/CodeScreen';
import { NewAccountScreen } from '@/screens/sign-in/NewAccountScreen';
import { WelcomeScreen } from '@/screens/sign-in/WelcomeScreen';

import { Container, Stack } from './Container';
import { SIGN_IN_LINKS } from './links';

export function SignInStack() {
  return (
    <Container links={SIGN_IN_LINKS}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="NewAccount" component={NewAccountScreen} />
      </Stack.Navigator>
    </Container>
  );
}
