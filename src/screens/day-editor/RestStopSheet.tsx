import { useState, type ReactElement } from 'react';

import { Button, Chip } from '../../components/Button';
import { Divider } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { MapPinIcon, TimerIcon, TrashIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { FieldRow, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { showToast } from '../../components/toast';
import { moveRestStop, removeRestStop, updateRestStop } from '../../lib/draft/draft';
import { isolateName } from '../../lib/format/text';
import { formatDuration } from '../../lib/format/units';
import { MAX_DWELL_MINUTES, type Stop } from '../../lib/trip/model';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../stores/hooks';

const DWELL_PRESET_MINUTES = [0, 15, 30, 60];
const DWELL_STEP_MINUTES = 5;

interface RestStopSheetProps {
  dayIndex: number;
  stop: Stop;
  stopIndex: number;
  onClose(): void;
}

export function RestStopSheet({
  dayIndex,
  stop,
  stopIndex,
  onClose,
}: RestStopSheetProps): ReactElement {
  const { updateDay } = useStores().draft.getState();
  const navigation = useAppNavigation();
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function setDwell(dwellMinutes: number): void {
    setInvalidText(null);
    updateDay(dayIndex, (day) => updateRestStop(day, stop.id, { dwellMinutes }));
  }

  function changePlace(): void {
    onClose();
    navigation.navigate('PlaceSearch', { dayIndex, target: { kind: 'rest', stopId: stop.id } });
  }

  function restoreStop(): void {
    updateDay(dayIndex, (day) =>
      moveRestStop({ ...day, restStops: [stop, ...day.restStops] }, 0, stopIndex),
    );
  }

  function removeStop(): void {
    onClose();
    updateDay(dayIndex, (day) => removeRestStop(day, stop.id));
    showToast(`Removed ${isolateName(stop.name)}`, {
      action: { label: 'Undo', onPress: restoreStop },
    });
  }

  return (
    <Sheet title={stop.name} message="How long will you stop here?" onClose={onClose}>
      <Row wraps style={{ columnGap: 6 }}>
        {DWELL_PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            aria-checked={minutes === stop.dwellMinutes}
            tone={minutes === stop.dwellMinutes ? 'primary' : 'neutral'}
            label={formatDuration(minutes * 60)}
            style={{ flexGrow: 1 }}
            onPress={() => setDwell(minutes)}
          />
        ))}
      </Row>
      <Column>
        <FieldRow icon={TimerIcon} label="Minutes">
          <Stepper
            unit="minutes"
            value={stop.dwellMinutes}
            invalidText={invalidText}
            min={0}
            max={MAX_DWELL_MINUTES}
            step={DWELL_STEP_MINUTES}
            onChange={setDwell}
            onInvalidTextChange={setInvalidText}
          />
        </FieldRow>
        <FieldError>{invalidText !== null && `Enter 0 to ${MAX_DWELL_MINUTES} minutes`}</FieldError>
        <Divider />
        <ListRow title="Change place" leading={<Icon icon={MapPinIcon} />} onPress={changePlace} />
        <ListRow
          title="Remove stop"
          titleColor="danger"
          leading={<Icon icon={TrashIcon} color="danger" />}
          onPress={removeStop}
        />
      </Column>
      <Button label="Done" disabled={invalidText !== null} onPress={onClose} />
    </Sheet>
  );
}
