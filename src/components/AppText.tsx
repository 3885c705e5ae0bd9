import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import {
  COMPACT_FONT_SCALE,
  FONT_FAMILIES,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/** Replaced with a no-break space, so that "8:00 AM" and "1 h 45 min" never wrap. */
const SPACE_BEFORE_UNIT = /(?<=\d) (?=(?:AM|PM|h|min|km|mi|m|ft)\b)|(?<=\d h) (?=\d)/g;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for numbers in a column. */
  isNumeric?: boolean;
  /** Limits text scaling, for text inside something of a fixed size. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isNumeric,
  isCompact,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const palette = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        styles[variant],
        weight && styles[weight],
        align && styles[align],
        isNumeric && styles.numeric,
        { color: palette[color] },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? children.replace(SPACE_BEFORE_UNIT, '\u00a0') : children}
    </Text>
  );
}

/** The secondary line under a title. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  text: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
