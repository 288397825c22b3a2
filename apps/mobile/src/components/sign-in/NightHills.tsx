import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const STARS = [
  [14, 22, 1.3],
  [44, 58, 0.8],
  [62, 14, 0.9],
  [152, 30, 0.8],
  [176, 64, 1],
  [198, 20, 1.4],
  [222, 52, 0.9],
  [254, 76, 1.3],
  [268, 28, 0.8],
  [300, 12, 1.2],
  [322, 56, 0.9],
  [140, 88, 0.8],
] as const;

const PINES = [
  [30, 56],
  [58, 34],
  [268, 52],
  [296, 32],
  [322, 60],
] as const;

/** Three tiers of branches, standing on the picture's lower edge. */
function pine(x: number, height: number): string {
  return [0, 1, 2]
    .map((tier) => {
      const half = height * (0.27 - tier * 0.06);
      return `M${x - half} ${202 - tier * height * 0.26}h${2 * half}l${-half} ${-height * 0.5}z`;
    })
    .join('');
}

/** The picture on Welcome. It is the same by day and by night. */
export function NightHills() {
  return (
    // On a phone, a height limit would narrow it too.
    <View aria-hidden className="aspect-[12/7] w-full overflow-hidden rounded-xl web:max-h-56">
      <Svg width="100%" height="100%" viewBox="0 0 342 200" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#2F4F43" />
            <Stop offset="0.75" stopColor="#86B29B" />
          </LinearGradient>
        </Defs>
        <Rect width={342} height={200} fill="url(#sky)" />
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill="#F7F0DC" opacity={0.75} />
        ))}
        <Circle cx={98} cy={56} r={46} fill="#F7F0DC" opacity={0.06} />
        <Circle cx={98} cy={56} r={34} fill="#F7F0DC" opacity={0.09} />
        <Circle cx={98} cy={56} r={22} fill="#F7F0DC" />
        <Path d="M0 132C50 110 96 114 150 128S268 122 342 100V200H0z" fill="#5B8A72" />
        <Path d="M0 152C60 130 110 136 168 150S286 146 342 128V200H0z" fill="#416E58" />
        <Path d="M0 174C70 190 130 188 196 168S300 150 342 168V200H0z" fill="#2C4D3E" />
        <Path d={PINES.map(([x, height]) => pine(x, height)).join('')} fill="#193026" />
      </Svg>
    </View>
  );
}
