import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { DateTimePickerProps } from './types';

type Mode = DateTimePickerProps['mode'];

/** Noon, and a date in mid-January, exist in every zone whatever its daylight saving rules. */
function toPickerDate(mode: Mode, value: string): Date {
  return moment(mode === 'date' ? `${value}T12:00` : `2025-01-15T${value}`).toDate();
}

/** Reads the local calendar fields, which are what the picker displayed. */
function fromPickerDate(mode: Mode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function AndroidPicker({ mode, value, locale, onConfirm, onCancel }: DateTimePickerProps): null {
  // The library's component reopens the dialog on each render, which resets the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: locale.uses24HourClock,
      firstDayOfWeek: locale.firstWeekday as 0 | 1 | 2 | 3 | 4 | 5 | 6,
      onValueChange: (_, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const palette = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        accentColor={palette.accent}
        themeVariant={palette.isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, pickedDate) => setDate(pickedDate)}
      />
      <Button label="Done" onPress={() => onConfirm(fromPickerDate(mode, date))} />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
