import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../src/theme/useTheme';

const LIGHT_COLORS = { land: '#EEF0E8', forest: '#DBE9D5', water: '#CFE4F2', road: '#FFFFFF' };
const DARK_COLORS = { land: '#1A1F3A', forest: '#1B2E3B', water: '#16264A', road: '#2B3257' };

/** Decorative land and water. It shows no real geography. */
export function PlainMapBackground(): ReactElement {
  const { land, forest, water, road } = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={390} height={844} fill={land} />
      <Path
        d="M70 190C110 140 200 90 226 150S230 330 240 430S150 490 130 420S170 310 110 270S40 230 70 190Z"
        fill={forest}
      />
      <Path d="M0 490C50 490 50 550 30 590S20 660 0 680Z" fill={forest} />
      <Path d="M390 430C340 440 320 490 330 530S290 620 300 700H390Z" fill={water} />
      <Path
        d="M0 114C130 130 260 100 390 116M0 336C80 340 90 420 160 460S280 470 318 474M320 0C310 160 340 300 318 474"
        fill="none"
        stroke={road}
        strokeWidth={2}
      />
    </Svg>
  );
}
