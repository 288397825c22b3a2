import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon that mounts before this has finished is drawn twice. */
export const loadIconFont = () => Ionicons.loadFont().catch(() => undefined);

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Leave out when nearby text already says it. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'second', label }: Props) {
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={usePalette()[color]} {...meaning} />;
}
