import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { COMPACT_FONT_SCALE, FONT_FAMILIES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './Button';
import { playSelectionHaptic } from './haptics';
import { MinusIcon, PlusIcon } from './icons';
import { Row } from './layout';
import { TextField } from './TextField';

interface StepperProps {
  /** A plural noun, such as "days". */
  unit: string;
  value: number;
  /** Typed text that is not a whole number from `min` to `max`. It is shown in place of `value`. */
  invalidText: string | null;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  onInvalidTextChange(invalidText: string | null): void;
}

/** A whole number that can be stepped or typed. */
export function Stepper({
  unit,
  value,
  invalidText,
  min,
  max,
  step = 1,
  onChange,
  onInvalidTextChange,
}: StepperProps): ReactElement {
  function applyText(text: string): void {
    const typedValue = text.trim() === '' ? NaN : Number(text);
    const isValid = Number.isInteger(typedValue) && typedValue >= min && typedValue <= max;
    onInvalidTextChange(isValid ? null : text);
    if (isValid) onChange(typedValue);
  }

  function applyStep(change: number): void {
    playSelectionHaptic();
    applyText(String(Math.min(max, Math.max(min, value + change))));
  }

  return (
    <Row style={{ borderRadius: RADIUS.control, backgroundColor: useTheme().fill }}>
      <IconButton
        tone="neutral"
        icon={MinusIcon}
        label={`Fewer ${unit}`}
        disabled={value <= min}
        onPress={() => applyStep(-step)}
      />
      <TextField
        aria-label={`Number of ${unit}`}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        value={invalidText ?? String(value)}
        onChangeText={applyText}
        style={styles.input}
      />
      <IconButton
        tone="neutral"
        icon={PlusIcon}
        label={`More ${unit}`}
        disabled={value >= max}
        onPress={() => applyStep(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { width: TOUCH_TARGET, textAlign: 'center', fontFamily: FONT_FAMILIES.semibold },
});
