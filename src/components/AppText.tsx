import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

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
  align?: TextStyle['textAlign'];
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
        TEXT_STYLES[variant],
        { color: palette[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isNumeric && { fontVariant: ['tabular-nums'] },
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
