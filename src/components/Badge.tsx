import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Row } from './layout';

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'muted' }: BadgeProps): ReactElement {
  const { fill, color } = TONES[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: useTheme()[fill] }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText variant="caption" weight="semibold" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
