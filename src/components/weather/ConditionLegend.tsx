import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONDITION_LABELS } from '../../lib/format/conditions';
import type { Condition } from '../../lib/weather/condition';
import { AppText } from '../AppText';
import { Column, Row } from '../layout';
import { ConditionIcon } from './ConditionIcon';

const LEGEND_COLUMNS: Condition[][] = [
  ['clear', 'snow'],
  ['cloudy', 'freezing'],
  ['fog', 'thunder'],
  ['rain', 'unknown'],
];

/** The colour, icon and name of every condition. */
export const ConditionLegend = memo(function ConditionLegend(): ReactElement {
  return (
    <Row role="list" aria-label="Legend" style={styles.legend}>
      {LEGEND_COLUMNS.map((conditions, index) => (
        <Column key={index} gap="sm" style={styles.column}>
          {conditions.map((condition) => (
            <Row key={condition} role="listitem" style={styles.item}>
              <ConditionIcon condition={condition} size={18} />
              <AppText variant="footnote" numberOfLines={1} isCompact>
                {CONDITION_LABELS[condition]}
              </AppText>
            </Row>
          ))}
        </Column>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between' },
  column: { flexShrink: 1 },
  item: { gap: 4 },
});
