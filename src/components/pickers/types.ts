import type { Locale } from '../../lib/settings/settings';

/** A picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** An IsoDate or a ClockTime, by `mode`. */
  value: string;
  locale: Locale;
  onConfirm(value: string): void;
  onCancel(): void;
}
