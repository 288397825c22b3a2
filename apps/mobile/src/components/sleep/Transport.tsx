import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import { usePlayback } from '@/hooks/usePlayback';
import { SKIP_SECONDS } from '@/lib/audio/deck';
import { playback } from '@/stores/wellbeing';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Most waits are over before this, and a flash of spinner is no way to wind down.
const AFTER_A_MOMENT = FadeIn.delay(400);

function Skip({ back }: { back?: boolean }) {
  return (
    <Touchable
      aria-label={`${back ? 'Back' : 'Forward'} ${SKIP_SECONDS} seconds`}
      className="h-14 w-14 items-center justify-center"
      onPress={() => playback.skip(back ? -SKIP_SECONDS : SKIP_SECONDS)}
    >
      <View className={back ? '-scale-x-100' : undefined}>
        <Icon name="refresh-outline" size={44} color="main" />
      </View>
      <Text aria-hidden allowFontScaling={false} variant="smallStrong" className="absolute pt-2">
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

export function Transport({ seekable }: { seekable: boolean }) {
  const palette = usePalette();
  const playing = usePlayback((state) => state.playing);
  const buffering = usePlayback((state) => state.buffering);
  return (
    <View className="flex-row items-center justify-center gap-7">
      {seekable && <Skip back />}
      <View>
        <Touchable
          aria-label={playing ? 'Pause' : 'Play'}
          className="h-[72px] w-[72px] items-center justify-center rounded-full bg-action"
          onPress={() => playback.toggle()}
        >
          <View className={playing ? undefined : 'pl-1'}>
            <Icon name={playing ? 'pause' : 'play'} size={34} color="on-action" />
          </View>
        </Touchable>
        {buffering && (
          <Animated.View
            entering={AFTER_A_MOMENT}
            style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
          >
            <View className="flex-1 items-center justify-center rounded-full bg-action">
              <ActivityIndicator aria-label="Buffering" color={palette['on-action']} />
            </View>
          </Animated.View>
        )}
      </View>
      {seekable && <Skip />}
    </View>
  );
}
