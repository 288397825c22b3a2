import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress?(): void;
  /** No padding, for a picture or rows that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, flush, className, style, ...props }: Props) {
  const surface = {
    className: clsx(
      'rounded-lg border border-divider bg-card',
      flush ? 'overflow-hidden' : 'p-4 web:-outline-offset-2',
      className,
    ),
    style: [SHADOWS.card, style],
    ...props,
  };
  return onPress ? <Touchable onPress={onPress} {...surface} /> : <View {...surface} />;
}
