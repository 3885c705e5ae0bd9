import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Chip } from '../../components/Button';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { GripVerticalIcon, TimerIcon } from '../../components/icons';
import { Row, useFlexibleTextStyle } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../lib/format/units';
import type { Segment } from '../../lib/schedule/daySchedule';
import type { Stop } from '../../lib/trip/model';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { StopField } from '../shared/StopField';
import { SegmentLine } from './SegmentLine';

interface RestStopRowProps {
  stop: Stop;
  incomingSegment: Segment | undefined;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove(offset: -1 | 1): void;
  onEdit(): void;
}

export function RestStopRow({
  stop,
  incomingSegment,
  canMoveUp,
  canMoveDown,
  onMove,
  onEdit,
}: RestStopRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const { accentFill } = useTheme();
  const dwell = formatDuration(stop.dwellMinutes * 60);
  const moveActions = [
    ...(canMoveUp ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(canMoveDown ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  return (
    <View>
      <View style={[styles.line, isDragging && styles.hidden]}>
        <SegmentLine segment={incomingSegment} />
      </View>
      <Row style={[styles.row, isDragging && { backgroundColor: accentFill }]}>
        <Row fills wraps style={styles.fields}>
          <StopField
            kind="rest"
            place={stop}
            accessibilityHint="Change or remove this stop"
            style={useFlexibleTextStyle(120)}
            onPress={onEdit}
          />
          <Chip
            icon={TimerIcon}
            label={dwell}
            aria-label={`Time at ${stop.name}, ${dwell}`}
            onPress={onEdit}
          />
        </Row>
        <Touchable
          aria-label={`Reorder ${stop.name}`}
          accessibilityActions={moveActions}
          style={styles.handle}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPressIn={() => {
            playSelectionHaptic();
            startDrag();
          }}
        >
          <Icon icon={GripVerticalIcon} />
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg },
  hidden: { opacity: 0 },
  row: { marginHorizontal: SPACING.sm, paddingLeft: SPACING.sm, borderRadius: RADIUS.control },
  fields: { justifyContent: 'flex-end' },
  handle: { alignItems: 'center', marginRight: -SPACING.xs },
});
