import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Row } from './layout';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: Tone;
  icon?: IconComponent;
  title: string;
  message?: string;
  action?: Action;
}

/** A banner stays on screen while the content scrolls, so its text scales less. */
const MAX_FONT_SCALE = 1.5;

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { fill, color } = TONES[tone];
  const textProps = { variant: 'caption', color, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useTheme()[fill] }]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText {...textProps} style={styles.text}>
        <AppText {...textProps} weight="bold">
          {title}
        </AppText>
        {message && ` ${message}`}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress}>
          <AppText {...textProps} weight="bold" align="right" style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET, gap: 10, paddingHorizontal: 14, borderRadius: RADIUS.control },
  text: { flex: 1, paddingVertical: SPACING.sm },
  action: { textDecorationLine: 'underline' },
});
