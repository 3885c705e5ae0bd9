import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export function TextField({ style, ...props }: TextInputProps): ReactElement {
  const palette = useTheme();
  return (
    <TextInput
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      style={[styles.input, { color: palette.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
