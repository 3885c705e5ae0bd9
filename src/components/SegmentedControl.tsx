import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { getShadow, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The text of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  /** Draws a raised pill, for use over the map. */
  isFloating?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFloating,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = useTheme();
  const borderRadius = isFloating ? RADIUS.full : RADIUS.button;
  const background = isFloating
    ? { backgroundColor: palette.surface, boxShadow: getShadow(palette) }
    : { backgroundColor: palette.fill };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, background, { borderRadius }]}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.option}
          onPress={() => {
            playSelectionHaptic();
            onChange(option);
          }}
        >
          <View
            collapsable={false}
            style={[
              styles.thumb,
              { borderRadius: borderRadius - SPACING.xs },
              option === value && { backgroundColor: palette.accent },
            ]}
          >
            <AppText
              weight="semibold"
              color={option === value ? 'onAccent' : 'secondaryText'}
              align="center"
              isCompact={isFloating}
              style={styles.text}
            >
              {options[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 2 },
  option: { flexGrow: 1, paddingVertical: SPACING.xs, paddingHorizontal: 2 },
  thumb: { flexGrow: 1, minWidth: 52, justifyContent: 'center', paddingHorizontal: 6 },
  text: { fontSize: 14 },
});
