import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { SpringPressableProps } from './SpringPressable';

// CSS costs nothing to mount, and goes on moving while the next screen is being drawn.
const PRESS =
  'web:transition-transform web:active:opacity-80 web:motion-safe:active:[transform:scale(0.97)]';

export function SpringPressable({ className, ...props }: SpringPressableProps) {
  return <Pressable {...props} className={clsx(!props.disabled && PRESS, className)} />;
}
