import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConditionRun } from '../../lib/forecast/shares';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** With more runs than this, gaps would take the space of the runs. */
const MAX_SEPARATED_RUN_COUNT = 24;

/** The conditions in driving order, each as long as its driving time. */
export const ConditionStrip = memo(function ConditionStrip({
  runs,
  isVertical,
}: {
  runs: ConditionRun[];
  isVertical?: boolean;
}): ReactElement {
  const { conditions, fill } = useTheme();
  return (
    <View
      style={[
        styles.strip,
        isVertical ? styles.vertical : styles.horizontal,
        runs.length <= MAX_SEPARATED_RUN_COUNT && styles.separated,
        runs.length === 0 && { backgroundColor: fill },
      ]}
    >
      {runs.map(({ condition, seconds }, index) => (
        <View key={index} style={{ flex: seconds, backgroundColor: conditions[condition] }} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.full, overflow: 'hidden' },
  separated: { gap: 1.5 },
  horizontal: { flexDirection: 'row', height: 9 },
  vertical: { flex: 1, width: 6 },
});
