import type { ReactElement } from 'react';

import { Caption } from '../../components/AppText';
import { Chip } from '../../components/Button';
import { NavigationIcon, UndoIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { useSaveAction } from '../../components/useSaveAction';
import type { Segment } from '../../lib/schedule/daySchedule';
import { useStores } from '../../stores/hooks';

/** "Leaving now" at the start of `segment`, or its Undo. */
export function LeavingNowControl({
  tripId,
  segment,
}: {
  tripId: string;
  segment: Segment;
}): ReactElement {
  const { commands } = useStores();
  const runSave = useSaveAction();
  const { id, name } = segment.from;
  if (!segment.isRescheduled) {
    return (
      <Row>
        <Chip
          tone="accent"
          icon={NavigationIcon}
          label="Leaving now"
          aria-label={`Leaving now from ${name}`}
          onPress={() => runSave(() => commands.leaveNow(tripId, segment))}
        />
      </Row>
    );
  }
  return (
    <Row wraps style={{ justifyContent: 'space-between' }}>
      <Caption weight="semibold" color="accent">
        Rescheduled today
      </Caption>
      <Chip
        icon={UndoIcon}
        label="Undo"
        aria-label={`Undo leaving ${name}`}
        onPress={() => runSave(() => commands.undoDeparture(tripId, id))}
      />
    </Row>
  );
}
