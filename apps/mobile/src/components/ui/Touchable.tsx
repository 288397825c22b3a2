import { clsx } from 'clsx';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { isSecondTap } from '@/lib/double-tap';
import { tapHaptic } from '@/lib/haptics';

const SPRING = { stiffness: 700, damping: 40, mass: 1 };
// The margins keep what Tab scrolls to clear of a tab's compact title.
const KEYBOARD_FOCUS =
  'web:scroll-mb-2 web:scroll-mt-20 web:outline-2 web:outline-main web:focus-visible:outline';

// Reanimated goes outside and NativeWind inside, so neither sees the other's kind of style.
const SpringPressable = Animated.createAnimatedComponent((props: PressableProps) => (
  <Pressable {...props} />
));

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** People tap it several times in a row on purpose. Other controls ignore a double tap's end. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped is one of these. */
export function Touchable({
  onPress,
  repeatable,
  style,
  className,
  role = 'button',
  ...props
}: TouchableProps) {
  const depth = useSharedValue(0);
  const dimming = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({
    opacity: dimming.get(),
    transform: [{ scale: 1 - 0.03 * depth.get() }],
  }));

  function show(isDown: boolean) {
    depth.set(withSpring(isDown ? 1 : 0, SPRING));
    dimming.set(isDown ? 0.8 : 1);
  }

  // react-native-web presses only a button with the space bar, though checkboxes and radios need it.
  function onKeyDown(event: { key?: string; preventDefault(): void }) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <SpringPressable
      role={role}
      onKeyDown={onKeyDown}
      {...props}
      className={clsx(KEYBOARD_FOCUS, className)}
      style={[style, pressed]}
      onPressIn={() => show(true)}
      onPressOut={() => show(false)}
      onPress={(event) => {
        if (isSecondTap(event, repeatable)) return;
        tapHaptic();
        onPress();
      }}
    />
  );
}
