import type { ReactElement, ReactNode } from 'react';

import { PickerField } from '../../components/pickers/PickerField';
import { formatClockTime } from '../../lib/format/times';
import type { ClockTime } from '../../lib/time/units';
import { useLocale, useStores } from '../../stores/hooks';

interface DepartTimeFieldProps {
  dayIndex: number;
  value: ClockTime;
  children?: ReactNode;
}

/** Edits the `departTime` of one day of the draft. */
export function DepartTimeField({ dayIndex, value, children }: DepartTimeFieldProps): ReactElement {
  const { draft } = useStores();
  const locale = useLocale();
  return (
    <PickerField
      mode="time"
      title={`Day ${dayIndex + 1} departure`}
      value={value}
      text={formatClockTime(value, locale)}
      locale={locale}
      onConfirm={(departTime) =>
        draft.getState().updateDay(dayIndex, (day) => ({ ...day, departTime }))
      }
    >
      {children}
    </PickerField>
  );
}
