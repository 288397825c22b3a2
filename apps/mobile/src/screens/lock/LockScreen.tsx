import { useEffect, useState } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpNowButton } from '@/components/help/HelpNow';
import { BiometricsKey } from '@/components/lock/BiometricsKey';
import { EnterPin } from '@/components/lock/EnterPin';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Page, PageFooter, PageScroll } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useBiometrics } from '@/hooks/useBiometrics';
import { usePlayback } from '@/hooks/usePlayback';
import { unlock, useAppLock } from '@/stores/app-lock';
import { playback } from '@/stores/playback';

/** Android's Back would otherwise work on the screens under the lock. */
function leaveAppOnBack() {
  if (Platform.OS !== 'android') return;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/** It names nothing, and resumes only what was playing under the lock. */
function AudioButton() {
  const isPlaying = usePlayback(({ playing }) => playing);
  const [hasPlayed, setPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setPlayed(true);
  if (!hasPlayed) return null;
  return (
    <Button
      label={isPlaying ? 'Pause audio' : 'Resume audio'}
      icon={isPlaying ? 'pause' : 'play'}
      variant="plain"
      compact
      onPress={() => playback.toggle()}
    />
  );
}

export function LockScreen() {
  const { bottom } = useSafeAreaInsets();
  // On a small phone the keys need the icon's room.
  const hasRoom = useWindowDimensions().height >= 700;
  const biometrics = useBiometrics();
  const allowsBiometrics = useAppLock(({ lock }) => lock?.biometrics);
  const isAutomatic = useAppLock(({ isByHand }) => !isByHand);
  useEffect(leaveAppOnBack, []);

  return (
    <Page>
      <PageScroll>
        <View className="my-auto gap-4 pt-4">
          <View className="items-center gap-3">
            {hasRoom && (
              <View className="h-14 w-14 items-center justify-center rounded-lg bg-sage-wash">
                <Icon name="lock-closed" size={26} color="sage" />
              </View>
            )}
            <Text role="heading" variant="title">
              Locked
            </Text>
          </View>
          <EnterPin
            extraKey={
              allowsBiometrics &&
              biometrics && <BiometricsKey name={biometrics} asksAtOnce={isAutomatic} />
            }
            onPassed={unlock}
          />
        </View>
      </PageScroll>
      <PageFooter bottomInset={bottom}>
        <View className="flex-row flex-wrap justify-center gap-2">
          <AudioButton />
          <HelpNowButton />
        </View>
      </PageFooter>
    </Page>
  );
}
