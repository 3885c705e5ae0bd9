import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList } from 'react-native-reorderable-list';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlusIcon } from '../../components/icons';
import { moveRestStop, type DayDraft } from '../../lib/draft/draft';
import type { DaySchedule } from '../../lib/schedule/daySchedule';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { EndpointField } from '../shared/StopField';
import { RestStopRow } from './RestStopRow';
import { RestStopSheet } from './RestStopSheet';
import { SegmentLine } from './SegmentLine';

export function StopList({
  day,
  schedule: { dayIndex, segments },
}: {
  day: DayDraft;
  schedule: DaySchedule;
}): ReactElement {
  const { draft } = useStores();
  const navigation = useAppNavigation();
  const [editedStopId, setEditedStopId] = useState<string | null>(null);
  const editedStop = day.restStops.find((stop) => stop.id === editedStopId);
  // Only vertical movement starts the list's gesture, which leaves the back swipe working.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]).failOffsetX([-20, 20]), []);

  function moveStop(fromIndex: number, toIndex: number): void {
    draft.getState().updateDay(dayIndex, (current) => moveRestStop(current, fromIndex, toIndex));
  }

  return (
    <Card style={styles.card}>
      <EndpointField dayIndex={dayIndex} kind="start" place={day.start} />
      <NestedReorderableList
        data={day.restStops}
        keyExtractor={(stop) => stop.id}
        scrollEnabled={false}
        initialNumToRender={day.restStops.length}
        panGesture={panGesture}
        shouldUpdateActiveItem
        cellAnimations={{ opacity: 1 }}
        style={styles.list}
        renderItem={({ item: stop, index }) => (
          <RestStopRow
            stop={stop}
            incomingSegment={segments.find((segment) => segment.to.id === stop.id)}
            canMoveUp={index > 0}
            canMoveDown={index < day.restStops.length - 1}
            onMove={(offset) => moveStop(index, index + offset)}
            onEdit={() => setEditedStopId(stop.id)}
          />
        )}
        onReorder={({ from, to }) => moveStop(from, to)}
      />
      <SegmentLine segment={segments.find((segment) => segment.to.kind === 'end')} />
      <EndpointField dayIndex={dayIndex} kind="end" place={day.end} />
      <Button
        tone="accent"
        icon={PlusIcon}
        label="Add stop"
        style={styles.addButton}
        onPress={() => navigation.navigate('PlaceSearch', { dayIndex, target: { kind: 'rest' } })}
      />
      {editedStop && (
        <RestStopSheet
          dayIndex={dayIndex}
          stop={editedStop}
          stopIndex={day.restStops.indexOf(editedStop)}
          onClose={() => setEditedStopId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm },
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  addButton: { marginTop: SPACING.sm },
});
