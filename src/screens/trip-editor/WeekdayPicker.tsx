import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { playSelectionHaptic } from '../../components/haptics';
import { Disc } from '../../components/Icon';
import { Row, useIsNarrow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { formatWeekday } from '../../lib/format/dates';
import { listWeekdays } from '../../lib/time/calendar';
import { SPACING } from '../../theme/metrics';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

interface WeekdayPickerProps {
  repeatDays: number[];
  firstWeekday: number;
  onToggle(weekday: number): void;
}

export function WeekdayPicker({
  repeatDays,
  firstWeekday,
  onToggle,
}: WeekdayPickerProps): ReactElement {
  const palette = useTheme();
  const size = useIsNarrow() ? 34 : 40;
  return (
    <Row style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isChecked = repeatDays.includes(weekday);
        const { fill, color } = TONES[isChecked ? 'primary' : 'muted'];
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={formatWeekday(weekday)}
            style={styles.weekday}
            onPress={() => {
              playSelectionHaptic();
              onToggle(weekday);
            }}
          >
            <Disc size={size} style={{ backgroundColor: palette[fill] }}>
              <AppText weight="semibold" color={color} isCompact>
                {formatWeekday(weekday).charAt(0)}
              </AppText>
            </Disc>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.xs, marginBottom: 10 },
  weekday: { flex: 1, minWidth: 0, alignItems: 'center' },
});
