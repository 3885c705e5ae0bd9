import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildArcPath, findConditionAt, layOutSlices, type Ring } from '../../lib/charts/pie';
import type { ConditionShare } from '../../lib/forecast/shares';
import { describeShares } from '../../lib/format/conditions';
import { CONDITIONS, type Condition } from '../../lib/weather/condition';
import { useTheme } from '../../theme/useTheme';
import { AnimatedSlice } from './AnimatedSlice';

interface PieChartProps {
  /** Without shares, the chart is an empty ring. */
  shares: ConditionShare[];
  size: number;
  /** Moves the slices when `shares` changes. */
  isAnimated?: boolean;
  /** The other slices are dimmed. */
  selectedCondition?: Condition | null;
  /** Receives the tapped slice's condition, or null for a tap in the centre. */
  onSelect?(condition: Condition | null): void;
  /** Drawn in the centre. */
  children?: ReactNode;
}

export function PieChart({
  shares,
  size,
  isAnimated,
  selectedCondition,
  onSelect,
  children,
}: PieChartProps): ReactElement {
  const palette = useTheme();
  const pressedCondition = useRef<Condition | null>(null);
  const ring = useMemo(
    (): Ring => ({ size, thickness: Math.round(size * 0.145 + 2), gap: size > 100 ? 2.5 : 1.5 }),
    [size],
  );
  const slices = layOutSlices(shares);

  function renderSlice(condition: Condition): ReactElement | null {
    const { startTurn = 1, endTurn = 1 } =
      slices.find((slice) => slice.condition === condition) ?? {};
    const pathProps = {
      fill: 'none',
      stroke: palette.conditions[condition],
      strokeWidth: ring.thickness,
      opacity: selectedCondition && selectedCondition !== condition ? 0.25 : 1,
    };
    if (isAnimated)
      return (
        <AnimatedSlice
          key={condition}
          ring={ring}
          startTurn={startTurn}
          endTurn={endTurn}
          {...pathProps}
        />
      );
    return startTurn === endTurn ? null : (
      <Path key={condition} d={buildArcPath(ring, startTurn, endTurn)} {...pathProps} />
    );
  }

  const chart = (
    <View
      accessible
      role="img"
      aria-label={
        shares.length > 0 ? `Weather by driving time: ${describeShares(shares)}` : 'No forecast'
      }
      style={{ width: size, height: size, pointerEvents: 'none' }}
    >
      <Svg width={size} height={size}>
        {slices.length > 0 ? (
          CONDITIONS.map(renderSlice)
        ) : (
          <Path
            d={buildArcPath(ring, 0, 1)}
            fill="none"
            stroke={palette.fill}
            strokeWidth={ring.thickness}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
  if (!onSelect) return chart;

  return (
    <Pressable
      testID="pie-chart"
      accessible={false}
      onPressIn={({ nativeEvent }) => {
        pressedCondition.current = findConditionAt(
          slices,
          ring,
          nativeEvent.locationX,
          nativeEvent.locationY,
        );
      }}
      onPress={() => onSelect(pressedCondition.current)}
    >
      {chart}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
