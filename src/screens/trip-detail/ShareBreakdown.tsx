import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { playSelectionHaptic } from '../../components/haptics';
import { Column, Row, useIsNarrow } from '../../components/layout';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { ConditionIcon } from '../../components/weather/ConditionIcon';
import { PieChart } from '../../components/weather/PieChart';
import { PieLabel } from '../../components/weather/PieLabel';
import { createRange } from '../../lib/collections';
import type { ConditionShare } from '../../lib/forecast/shares';
import type { Coverage } from '../../lib/forecast/tripForecast';
import { CONDITION_LABELS, describeShares, formatShare } from '../../lib/format/conditions';
import { formatDuration } from '../../lib/format/units';
import type { Condition } from '../../lib/weather/condition';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const CHART_SIZE = 152;
const NARROW_CHART_SIZE = 108;
/** Legend rows shrink below 44 points to fit this height. Their slices are the larger targets. */
const LEGEND_HEIGHT = 176;
const MIN_LEGEND_ROW_HEIGHT = 30;

interface ShareBreakdownProps {
  /** Largest known share first. */
  shares: ConditionShare[];
  coverage: Coverage | null;
}

/** The trip's pie chart and legend, or their skeleton while `shares` is empty. */
export function ShareBreakdown({ shares, coverage }: ShareBreakdownProps): ReactElement {
  const { fill } = useTheme();
  const isNarrow = useIsNarrow();
  const size = isNarrow ? NARROW_CHART_SIZE : CHART_SIZE;
  const [selectedCondition, setSelectedCondition] = useState<Condition | null>(null);
  const selectedShare = shares.find((share) => share.condition === selectedCondition);
  const centerShare = selectedShare ?? shares[0];
  const minHeight = Math.min(
    TOUCH_TARGET,
    Math.max(MIN_LEGEND_ROW_HEIGHT, LEGEND_HEIGHT / shares.length),
  );

  function toggleCondition(condition: Condition | null): void {
    playSelectionHaptic();
    setSelectedCondition(condition === selectedCondition ? null : condition);
  }

  return (
    <Row wraps gap={isNarrow ? 'xs' : 'md'} style={styles.container}>
      <PieChart
        isAnimated
        shares={shares}
        size={size}
        selectedCondition={selectedShare?.condition}
        onSelect={toggleCondition}
      >
        {centerShare && (
          <PieLabel
            chartSize={size}
            share={centerShare}
            coverage={selectedShare ? null : coverage}
            showsDuration={Boolean(selectedShare)}
          />
        )}
      </PieChart>
      <Column aria-label="Legend" style={styles.legend}>
        {shares.map((share) => (
          <Touchable
            key={share.condition}
            aria-label={`${describeShares([share])}, ${formatDuration(share.seconds)} of driving`}
            aria-selected={share === selectedShare}
            style={[
              styles.legendRow,
              { minHeight },
              share === selectedShare && { backgroundColor: fill },
            ]}
            onPress={() => toggleCondition(share.condition)}
          >
            <ConditionIcon condition={share.condition} size={isNarrow ? 18 : 22} />
            <AppText variant={isNarrow ? 'caption' : 'body'} style={styles.label}>
              {CONDITION_LABELS[share.condition]}
            </AppText>
            <AppText variant={isNarrow ? 'caption' : 'body'} weight="semibold" isNumeric>
              {formatShare(share)}
            </AppText>
          </Touchable>
        ))}
        {shares.length === 0 && (
          <Column gap="xl" style={styles.skeleton}>
            {createRange(4).map((index) => (
              <Skeleton key={index} height={14} />
            ))}
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  legend: { flexGrow: 1, marginRight: -SPACING.sm },
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
  },
  label: { flexGrow: 1 },
  skeleton: { paddingHorizontal: SPACING.sm },
});
