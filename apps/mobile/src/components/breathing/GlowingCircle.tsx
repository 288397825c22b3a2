import type { BreathingPattern } from '@therapist-finder/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import { breathAt } from '@/lib/breathing/pace';

/** From the outside in: each disc's size with the lungs empty and full. */
const DISCS = [
  { empty: 0.64, full: 1, opacity: 0.12 },
  { empty: 0.55, full: 0.87, opacity: 0.22 },
  { empty: 0.46, full: 0.72, opacity: 1 },
];

interface Pace {
  pattern: BreathingPattern;
  clock: SharedValue<number>;
}

function Disc({ empty, full, opacity, pattern, clock }: (typeof DISCS)[number] & Pace) {
  const isStill = useReducedMotion();
  const breathing = useAnimatedStyle(() => {
    const { fullness } = breathAt(pattern, clock.get());
    // With reduced motion the glow brightens and dims, and nothing changes size.
    return isStill
      ? { opacity: opacity < 1 ? opacity * 2 * fullness : 1, transform: [{ scale: full }] }
      : { opacity, transform: [{ scale: empty + (full - empty) * fullness }] };
  });
  const look = { borderRadius: 999, backgroundColor: usePalette().action };
  return <Animated.View style={[StyleSheet.absoluteFill, look, breathing]} />;
}

export function GlowingCircle({ children, ...pace }: Pace & { children: ReactNode }) {
  return (
    // On a phone, a ratio is applied before a maximum width, so the two can’t share a view.
    <View className="w-full max-w-72">
      <View testID="breathing-circle" className="aspect-square w-full items-center justify-center">
        {DISCS.map((disc) => (
          <Disc key={disc.full} {...disc} {...pace} />
        ))}
        {children}
      </View>
    </View>
  );
}
