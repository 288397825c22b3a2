import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { BUBBLE_SHAPE } from './Bubble';

const WAVE_MS = 1200;

function Dot({ wave, lag }: { wave: SharedValue<number>; lag: number }) {
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: -4 * Math.max(0, Math.sin(2 * Math.PI * (wave.get() - lag))) }],
  }));
  return (
    <Animated.View style={lift}>
      <View className="h-2 w-2 rounded-full bg-quiet" />
    </Animated.View>
  );
}

/** With reduced motion, Reanimated holds the dots still. */
export function TypingDots({ name }: { name: string }) {
  const wave = useSharedValue(0);
  useEffect(() => {
    wave.set(withRepeat(withTiming(1, { duration: WAVE_MS, easing: Easing.linear }), -1));
  }, [wave]);
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} is typing`}
      className={`${BUBBLE_SHAPE} mx-4 mt-[3px] h-10 flex-row items-center gap-1 self-start rounded-bl-xs bg-bubble`}
    >
      {[0, 0.15, 0.3].map((lag) => (
        <Dot key={lag} wave={wave} lag={lag} />
      ))}
    </View>
  );
}
