import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Caption } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { CalendarIcon, RepeatIcon, RouteIcon } from '../../components/icons';
import { FieldRow } from '../../components/ListRow';
import { PickerField } from '../../components/pickers/PickerField';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { toggleRepeatDay } from '../../lib/draft/draft';
import { formatFullDate } from '../../lib/format/dates';
import { getWeekday } from '../../lib/time/calendar';
import { isRepeating, MAX_DAY_COUNT } from '../../lib/trip/model';
import { useLocale, useStores, useToday } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { WeekdayPicker } from './WeekdayPicker';

interface WhenCardProps {
  invalidDayCount: string | null;
  onInvalidDayCountChange(text: string | null): void;
}

export function WhenCard({
  invalidDayCount,
  onInvalidDayCountChange,
}: WhenCardProps): ReactElement {
  const { draft, updateDraft, setDayCount } = useStore(useStores().draft);
  const locale = useLocale();
  // The weekdays stay on screen while the user clears one to pick another.
  const [showsWeekdays, setShowsWeekdays] = useState(isRepeating(draft));

  function setRepeating(isOn: boolean): void {
    setShowsWeekdays(isOn);
    updateDraft((current) => ({
      ...current,
      repeatDays: isOn ? [getWeekday(current.startDate)] : [],
    }));
  }

  return (
    <ListCard>
      <FieldRow icon={CalendarIcon} label="Start date">
        <PickerField
          mode="date"
          title="Start date"
          value={draft.startDate}
          text={formatFullDate(draft.startDate, useToday())}
          locale={locale}
          onConfirm={(startDate) => updateDraft((current) => ({ ...current, startDate }))}
        />
      </FieldRow>
      <View>
        <FieldRow icon={RouteIcon} label="Days">
          <Stepper
            unit="days"
            value={draft.dayCount}
            min={1}
            max={MAX_DAY_COUNT}
            onChange={setDayCount}
            invalidText={invalidDayCount}
            onInvalidTextChange={onInvalidDayCountChange}
          />
        </FieldRow>
        <FieldError style={{ marginBottom: SPACING.sm }}>
          {invalidDayCount !== null && `Enter 1 to ${MAX_DAY_COUNT} days`}
        </FieldError>
      </View>
      <View>
        <SwitchRow
          icon={RepeatIcon}
          label="Repeat weekly"
          isOn={showsWeekdays}
          onChange={setRepeating}
        />
        {showsWeekdays && (
          <WeekdayPicker
            repeatDays={draft.repeatDays}
            firstWeekday={locale.firstWeekday}
            onToggle={(weekday) => updateDraft((current) => toggleRepeatDay(current, weekday))}
          />
        )}
        {showsWeekdays && !isRepeating(draft) && (
          <Caption color="warning" style={{ marginBottom: SPACING.md }}>
            Pick a weekday, or this trip won’t repeat.
          </Caption>
        )}
      </View>
    </ListCard>
  );
}
