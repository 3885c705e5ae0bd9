import { useId, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const DAY_COLORS = {
  sky: '#CFE8FA',
  cloud: '#FFFFFF',
  mountains: '#6FC6B0',
  ground: '#0F8A6F',
  road: '#1B2145',
};
const NIGHT_COLORS = {
  sky: '#2C4A8C',
  cloud: '#DCE3F7',
  mountains: '#2A8F80',
  ground: '#12604F',
  road: '#0E1229',
};

export function RoadIllustration(): ReactElement {
  const { isDark, conditions } = useTheme();
  const colors = isDark ? NIGHT_COLORS : DAY_COLORS;
  const size = Math.min(232, useWindowDimensions().height * 0.3);
  const clipId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={100} cy={100} r={100} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={200} height={200} fill={colors.sky} />
        <Circle cx={128} cy={72} r={38} fill={conditions.clear} fillOpacity={0.22} />
        <Circle cx={128} cy={72} r={26} fill={conditions.clear} />
        <Rect x={28} y={52} width={58} height={25} rx={12.5} fill={colors.cloud} />
        <Circle cx={54} cy={56} r={15} fill={colors.cloud} />
        <Path
          d="M0 126L38 90L68 116L99 96L138 122L171 100L200 122V200H0Z"
          fill={colors.mountains}
        />
        <Path d="M0 136Q100 108 200 142V200H0Z" fill={colors.ground} />
        <Path
          d="M101 123C84 136 112 142 102 158S62 180 54 200H136C146 178 142 162 126 150S102 134 108 123Z"
          fill={colors.road}
        />
        <Path
          d="M104 124C94 136 124 144 120 160S100 182 96 200"
          fill="none"
          stroke={conditions.clear}
          strokeWidth={2.2}
          strokeDasharray="6 7"
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
