import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { loadIconFont } from '@/components/ui/Icon';
import { useAboutRefresh } from '@/hooks/useAbout';
import { SignedInContext } from '@/hooks/useAccount';
import { useBrowserKeys } from '@/hooks/useBrowserKeys';
import { StartProblemScreen } from '@/screens/start/StartProblemScreen';
import { useSession } from '@/stores/session';
import { startApp } from '@/stores/session-lifecycle';

import { SignedInStack } from './SignedInStack';
import { SignInStack } from './SignInStack';

void SplashScreen.preventAutoHideAsync();

export function Root() {
  useBrowserKeys();
  useEffect(() => void loadIconFont(), []);
  const session = useSession();
  const starting = session.status === 'starting';
  // Not sooner, since loading the API's client would hold up the device's database.
  useAboutRefresh(!starting);
  useEffect(() => {
    if (!starting) SplashScreen.hide();
  }, [starting]);

  switch (session.status) {
    case 'starting':
      return null;
    case 'open-elsewhere':
      return (
        <StartProblemScreen
          icon="browsers-outline"
          title="The app is open in another tab"
          text="It runs in one tab at a time. Nothing is lost when you move it here."
          action={{ label: 'Use it here', onPress: () => startApp({ takeOver: true }) }}
        />
      );
    case 'failed':
      return (
        <StartProblemScreen
          icon="alert-circle-outline"
          title="The app couldn’t open"
          text={session.error instanceof Error ? session.error.message : undefined}
          action={{ label: 'Try again', onPress: () => startApp() }}
        />
      );
    case 'signed-out':
      return <SignInStack />;
    case 'signed-in':
      return (
        <SignedInContext value={session}>
          <SignedInStack />
        </SignedInContext>
      );
  }
}
