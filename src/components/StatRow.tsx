import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './layout';

/** Shows each value above its label, side by side. */
export function StatRow({ stats }: { stats: Record<string, string> }): ReactElement {
  const { border } = useTheme();
  return (
    <Row wraps style={styles.row}>
      {Object.entries(stats).map(([label, value], index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, index > 0 && { borderLeftWidth: 1, borderColor: border }]}
        >
          <AppText weight="semibold" align="center" isCompact>
            {value}
          </AppText>
          <AppText variant="footnote" color="secondaryText" align="center" isCompact>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm, marginHorizontal: -SPACING.md },
  stat: { flexGrow: 1, minWidth: '26%', paddingHorizontal: SPACING.xs },
});
