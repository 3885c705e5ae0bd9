import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from './Banner';
import type { Action } from './Button';
import { CONTENT_WIDTH_STYLE } from './Screen';

/** Clears the buttons at the bottom of a screen. */
const BOTTOM_OFFSET = 84;

export function hideToast(): void {
  Toast.hide();
}

export function showToast(
  message: string,
  { action, bottomOffset }: { action?: Action; bottomOffset?: number } = {},
): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { action },
    bottomOffset,
    visibilityTime: action ? 6000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

const TOAST_CONFIG: ToastConfig = {
  notice({ text1 = '', isVisible, props: { action } }: ToastConfigParams<{ action?: Action }>) {
    if (!isVisible) return null;
    const runAction = (): void => {
      hideToast();
      action?.onPress();
    };
    return (
      <View style={CONTENT_WIDTH_STYLE}>
        <Banner
          tone="inverse"
          title={text1}
          action={action && { label: action.label, onPress: runAction }}
        />
      </View>
    );
  },
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: useReducedMotion() ? 0 : 200 }}
    />
  );
}
