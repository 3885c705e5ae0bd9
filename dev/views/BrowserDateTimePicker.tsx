import { useState, type ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import type { DateTimePickerProps } from '../../src/components/pickers/types';
import { Sheet } from '../../src/components/Sheet';
import { RADIUS, SPACING } from '../../src/theme/metrics';
import { TEXT_STYLES } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

/** The browser's own date or time input, in the sheet that holds the native picker on iOS. */
export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { fill, text, isDark } = useTheme();
  const [validValue, setValidValue] = useState<string | null>(value);
  const { fontFamily, fontSize } = TEXT_STYLES.title;
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        required
        min={mode === 'date' ? '2000-01-01' : undefined}
        max={mode === 'date' ? '2099-12-31' : undefined}
        defaultValue={value}
        onChange={({ target }) => setValidValue(target.validity.valid ? target.value : null)}
        style={{
          fontFamily,
          fontSize,
          padding: SPACING.lg,
          border: 0,
          borderRadius: RADIUS.control,
          background: fill,
          color: text,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label="Done"
        disabled={validValue === null}
        onPress={() => validValue !== null && onConfirm(validValue)}
      />
    </Sheet>
  );
}
