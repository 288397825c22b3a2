import { clsx } from 'clsx';

import { isSecondTap } from '@/lib/double-tap';
import { tapHaptic } from '@/lib/haptics';

import { SpringPressable, type SpringPressableProps } from './SpringPressable';

// The margins keep what Tab scrolls to clear of a tab's compact title.
const KEYBOARD_FOCUS =
  'web:scroll-mb-2 web:scroll-mt-20 web:outline-2 web:outline-main web:focus-visible:outline';

export interface TouchableProps extends Omit<SpringPressableProps, 'onPress'> {
  onPress(): void;
  /** People tap it several times in a row on purpose. Other controls ignore a double tap's end. */
  repeatable?: boolean;
}

/** Everything that can be tapped is one of these. */
export function Touchable({
  onPress,
  repeatable,
  className,
  role = 'button',
  ...props
}: TouchableProps) {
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
      onPress={(event) => {
        if (isSecondTap(event, repeatable)) return;
        tapHaptic();
        onPress();
      }}
    />
  );
}
