import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Column } from './layout';
import { ScreenFooter } from './Screen';

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 60;

interface SheetProps {
  title?: string;
  message?: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. Closes by the scrim, the handle or Android's back button. */
export function Sheet({ title, message, onClose, children }: SheetProps): ReactElement {
  const palette = useTheme();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 220 })), [offset]);
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.scrim }}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable role="button" aria-label="Dismiss" style={styles.scrim} onPress={onClose} />
          <Animated.View style={[styles.shrinkable, offsetStyle]} onAccessibilityEscape={onClose}>
            <ScreenFooter isRaised style={[styles.shrinkable, styles.panel]}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.handleArea}>
                  <View style={[styles.handle, { backgroundColor: palette.border }]} />
                </View>
              </GestureDetector>
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {title !== undefined && (
                  <Column gap="xs" style={styles.heading}>
                    <AppText role="heading" variant="title" numberOfLines={4}>
                      {title}
                    </AppText>
                    {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
                  </Column>
                )}
                {children}
              </ScrollView>
            </ScreenFooter>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The two buttons of a sheet that confirms a destructive action. */
export function ConfirmButtons({
  confirm,
  cancel,
}: {
  confirm: Action;
  cancel: Action;
}): ReactElement {
  return (
    <Column gap="sm">
      <Button tone="danger" style={styles.button} {...confirm} />
      <Button tone="neutral" style={styles.button} {...cancel} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrim: { flex: 1, minHeight: 64, outlineWidth: 0, outlineStyle: 'solid' },
  shrinkable: { flexShrink: 1 },
  panel: { paddingTop: 0, gap: 0 },
  handleArea: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  handle: { width: 36, height: 5, borderRadius: RADIUS.full },
  content: { gap: SPACING.md },
  heading: { marginBottom: SPACING.xs },
  button: { minHeight: 50 },
});
