import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { usePlayback } from '@/hooks/usePlayback';
import { SKIP_SECONDS } from '@/lib/audio/media-player';
import { playback } from '@/stores/playback';

// Most waits are over before this, and a flash of spinner is no way to wind down.
const SPINNER_DELAY_MS = 400;

const ROUND_ARROW = 'M38 22A16 16 0 1 1 22 6h5m-4-4.5L27.5 6 23 10.5';
const LINE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function Skip({ back }: { back?: boolean }) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${back ? 'Back' : 'Forward'} ${SKIP_SECONDS} seconds`}
      repeatable
      className="h-14 w-14 items-center justify-center rounded-full"
      onPress={() => playback.skip(back ? -SKIP_SECONDS : SKIP_SECONDS)}
    >
      <View style={{ transform: [{ scaleX: back ? -1 : 1 }] }}>
        <Svg width={44} height={44} viewBox="0 0 44 44">
          <Path d={ROUND_ARROW} stroke={palette.main} {...LINE} />
        </Svg>
      </View>
      <Text
        aria-hidden
        allowFontScaling={false}
        variant="smallStrong"
        className="absolute"
        style={{ fontSize: 12 }}
      >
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
            entering={FadeIn.delay(SPINNER_DELAY_MS)}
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
