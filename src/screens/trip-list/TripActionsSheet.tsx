import { useState, type ReactElement } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ClockIcon, CopyIcon, PencilIcon, TrashIcon, UndoIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { FieldRow, ListRow } from '../../components/ListRow';
import { PickerField } from '../../components/pickers/PickerField';
import { ConfirmButtons, Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useSaveAction } from '../../components/useSaveAction';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { formatDate, formatRepeatDays } from '../../lib/format/dates';
import { isolateName } from '../../lib/format/text';
import { formatClockTime } from '../../lib/format/times';
import { getReturnStartDate, isCommute } from '../../lib/trip/copies';
import type { Trip } from '../../lib/trip/model';
import { useAppNavigation } from '../../navigation/routes';
import { useLocale, useStores, useToday, useTripForecast } from '../../stores/hooks';
import { formatTripDates } from '../shared/tripText';
import { useOpenEditor } from '../shared/useOpenEditor';
import { TripPie } from './TripPie';

const DEFAULT_RETURN_TIME = '17:00';

interface TripActionsSheetProps {
  record: TripRecord;
  onClose(): void;
}

/** The long-press menu. Its steps share one sheet, because iOS cannot swap two modals at once. */
export function TripActionsSheet({ record, onClose }: TripActionsSheetProps): ReactElement {
  const { commands, trips } = useStores();
  const { trip, schedule } = record;
  const forecast = useTripForecast(record);
  const locale = useLocale();
  const today = useToday();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const runSave = useSaveAction();
  const [step, setStep] = useState<'menu' | 'return-time' | 'delete'>('menu');
  const [returnTime, setReturnTime] = useState(DEFAULT_RETURN_TIME);

  function saveCopy(message: string, createCopy: () => Promise<Trip>): void {
    onClose();
    void runSave(async () => {
      const copy = await createCopy();
      const action = { label: 'Edit', onPress: () => openEditor(copy.id) };
      // If the user has opened the editor meanwhile, Edit would replace their draft.
      showToast(message, navigation.isFocused() ? { action } : {});
    });
  }

  function makeReturnTrip(): void {
    if (isCommute(trip)) setStep('return-time');
    else saveCopy('Return trip added', () => commands.makeReturnTrip(record));
  }

  function editTrip(): void {
    onClose();
    openEditor(trip.id);
  }

  function deleteTrip(): void {
    onClose();
    void runSave(async () => {
      await trips.getState().deleteTrip(trip.id);
      showToast('Trip deleted');
    });
  }

  if (step === 'delete') {
    return (
      <Sheet
        title="Delete this trip?"
        message={`“${isolateName(trip.name)}” and its forecasts will be removed. This can’t be undone.`}
        onClose={onClose}
      >
        <ConfirmButtons
          confirm={{ label: 'Delete trip', onPress: deleteTrip }}
          cancel={{ label: 'Cancel', onPress: onClose }}
        />
      </Sheet>
    );
  }

  if (step === 'return-time') {
    const weekdays = formatRepeatDays(trip.repeatDays, locale.firstWeekday);
    return (
      <Sheet
        title="When do you head back?"
        message={`The drive back repeats on the same days: ${weekdays}.`}
        onClose={onClose}
      >
        <FieldRow icon={ClockIcon} label="Leave at">
          <PickerField
            mode="time"
            title="Leave at"
            value={returnTime}
            text={formatClockTime(returnTime, locale)}
            locale={locale}
            onConfirm={setReturnTime}
          />
        </FieldRow>
        <Button
          label="Add return trip"
          onPress={() =>
            saveCopy('Return trip added', () => commands.makeReturnCommute(trip, returnTime))
          }
        />
      </Sheet>
    );
  }

  const returnHint = isCommute(trip)
    ? 'Same days'
    : `Starts ${formatDate(getReturnStartDate(schedule), 'MMM D')}`;
  return (
    <Sheet onClose={onClose}>
      <Row gap="md">
        <TripPie forecast={forecast} size={46} />
        <Column fills>
          <AppText role="heading" variant="subtitle" numberOfLines={2}>
            {trip.name}
          </AppText>
          <Caption>{formatTripDates(schedule, today)}</Caption>
        </Column>
      </Row>
      <Column>
        <Divider />
        <ListRow
          title="Duplicate"
          leading={<Icon icon={CopyIcon} />}
          onPress={() => saveCopy('Trip duplicated', () => commands.duplicateTrip(trip))}
        />
        <ListRow
          title="Make Return Trip"
          leading={<Icon icon={UndoIcon} />}
          trailing={<Caption isCompact>{returnHint}</Caption>}
          onPress={makeReturnTrip}
        />
        <ListRow title="Edit" leading={<Icon icon={PencilIcon} />} onPress={editTrip} />
        <Divider />
        <ListRow
          title="Delete"
          titleColor="danger"
          leading={<Icon icon={TrashIcon} color="danger" />}
          onPress={() => setStep('delete')}
        />
      </Column>
    </Sheet>
  );
}
