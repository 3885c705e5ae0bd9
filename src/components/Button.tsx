import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { getShadow, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Row } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, color } = TONES[tone];
  return (
    <Touchable
      style={[
        styles.button,
        tone === 'primary' && styles.primary,
        { backgroundColor: useTheme()[fill] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText weight="bold" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** A round button. `label` is spoken, not shown. */
export function IconButton({
  label,
  icon,
  tone = 'raised',
  ...props
}: ButtonProps & { icon: IconComponent }): ReactElement {
  const palette = useTheme();
  const { fill, color } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.iconButton,
        { backgroundColor: palette[fill] },
        tone === 'raised' && { boxShadow: getShadow(palette) },
      ]}
      {...props}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

/** A small button, usually showing the value that it changes. */
export function Chip({
  label,
  icon,
  tone = 'neutral',
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, color } = TONES[tone];
  return (
    <Touchable style={[styles.chipTarget, style]} {...props}>
      <Row style={[styles.chip, { backgroundColor: useTheme()[fill] }]}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <AppText variant={icon ? 'caption' : 'body'} weight="semibold" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  primary: { minHeight: 50 },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.full },
  chipTarget: { maxWidth: '100%' },
  chip: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
  },
});
