import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Condition } from '../lib/weather/condition';
import { useTheme } from '../theme/useTheme';

const HEIGHT = 320;
const FAR_HILLS =
  'M0 176C40 150 70 134 106 144S160 176 200 160S280 108 320 122S370 146 390 156V320H0Z';
const NEAR_HILLS = 'M0 214C50 190 90 184 140 198S230 206 280 188S360 186 390 196V320H0Z';

export const SkyBackground = memo(function SkyBackground({
  condition,
}: {
  condition: Condition;
}): ReactElement {
  const { skies, background } = useTheme();
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 390 ${HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.sky}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={skies[condition]} />
          <Stop offset="1" stopColor={background} />
        </LinearGradient>
      </Defs>
      <Rect width="390" height={HEIGHT} fill={`url(#${gradientId})`} />
      <Path d={FAR_HILLS} fill={background} fillOpacity={0.35} />
      <Path d={NEAR_HILLS} fill={background} fillOpacity={0.5} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
