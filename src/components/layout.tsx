import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap, fills, style, ...props }: StackProps): ReactElement {
  return <View style={[gap && styles[gap], fills && styles.fills, style]} {...props} />;
}

export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactElement {
  return <Column style={[styles.row, wraps && styles.wraps, style]} {...props} />;
}

/** Returns the style of a row item that makes its neighbours wrap below `minWidth` of text. */
export function useFlexibleTextStyle(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}

/** Whether a small phone or large text leaves too little width for side-by-side layouts. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1 },
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
  xxl: { gap: SPACING.xxl },
  xxxl: { gap: SPACING.xxxl },
});
