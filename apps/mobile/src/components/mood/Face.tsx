import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

const LOOKS = [
  { fill: 'mood-1', mouth: 'M15 34 Q24 23 33 34' },
  { fill: 'mood-2', mouth: 'M16 32.5 Q24 27 32 32.5' },
  { fill: 'mood-3', mouth: 'M16 31 H32' },
  { fill: 'mood-4', mouth: 'M16 29.5 Q24 36 32 29.5' },
  { fill: 'mood-5', mouth: 'M14.5 27.5 Q24 41 33.5 27.5' },
] as const;

/** Fills its parent. */
export function Face({ score }: { score: number }) {
  const palette = usePalette();
  const { fill, mouth } = LOOKS[score - 1]!;
  const ink = palette['on-mood'];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={palette[fill]} />
      <Circle cx={17.5} cy={20} r={2.1} fill={ink} />
      <Circle cx={30.5} cy={20} r={2.1} fill={ink} />
      <Path d={mouth} stroke={ink} strokeWidth={2.2} strokeLinecap="round" fill="none" />
    </Svg>
  );
}
