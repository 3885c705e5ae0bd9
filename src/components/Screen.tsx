import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Condition } from '../lib/weather/condition';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { SkyBackground } from './SkyBackground';

export const CONTENT_WIDTH_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
};

/** The sky, the top inset and keyboard avoidance. The last child applies the bottom inset. */
export function Screen({
  sky = 'unknown',
  children,
}: {
  sky?: Condition;
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: useTheme().background }}
    >
      <SkyBackground condition={sky} />
      <View style={{ flex: 1, paddingTop: useSafeAreaInsets().top }}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Returns the `contentContainerStyle` of a screen's scrolling content. */
export function useContentStyle(hasFooter = false): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    ...CONTENT_WIDTH_STYLE,
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl + (hasFooter ? 0 : bottom),
  };
}

/** Like `useContentStyle` without the gap, which a virtualized list cannot measure. */
export function useListStyle(): ViewStyle {
  return { ...useContentStyle(), gap: 0 };
}

interface ScreenContentProps extends ScrollViewProps {
  hasFooter?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScreenContent({ hasFooter, ...props }: ScreenContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle(hasFooter)}
      {...props}
    />
  );
}

/** Stays below the scrolling content. `isRaised` draws it as a panel. */
export function ScreenFooter({
  isRaised,
  style,
  ...props
}: ViewProps & { isRaised?: boolean }): ReactElement {
  const palette = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
  const panelColors = {
    backgroundColor: palette.surface,
    boxShadow: `0 -6px 14px ${palette.shadow}`,
  };
  return (
    <View
      style={[
        CONTENT_WIDTH_STYLE,
        styles.footer,
        isRaised && [styles.panel, panelColors],
        { paddingBottom },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingTop: SPACING.sm },
  panel: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
