import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { stiffness: 700, damping: 40, mass: 1 };

// Reanimated goes outside and NativeWind inside, so neither sees the other's kind of style.
const AnimatedPressable = Animated.createAnimatedComponent((props: PressableProps) => (
  <Pressable {...props} />
));

export interface SpringPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Shrinks and dims while it is pressed. */
export function SpringPressable({ style, ...props }: SpringPressableProps) {
  const isDown = useSharedValue(false);
  const pressed = useAnimatedStyle(() => ({
    opacity: isDown.get() ? 0.8 : 1,
    transform: [{ scale: withSpring(isDown.get() ? 0.97 : 1, SPRING) }],
  }));
  return (
    <AnimatedPressable
      {...props}
      style={[style, pressed]}
      onPressIn={() => isDown.set(true)}
      onPressOut={() => isDown.set(false)}
    />
  );
}
