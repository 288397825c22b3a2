import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

const RING = { cx: 13, cy: 13, r: 11, strokeWidth: 2.5, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

export function ProgressRing({ percent }: { percent: number }) {
  const palette = usePalette();
  return (
    <View style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={26} height={26}>
        <Circle {...RING} stroke={palette.outline} />
        <Circle
          {...RING}
          stroke={palette.sage}
          strokeDasharray={[(AROUND * percent) / 100, AROUND]}
        />
      </Svg>
    </View>
  );
}
