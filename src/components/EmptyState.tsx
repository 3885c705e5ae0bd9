import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { getShadow, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Disc, Icon } from './Icon';
import type { IconComponent } from './icons';
import { Column } from './layout';

export interface EmptyStateProps {
  icon?: IconComponent;
  illustration?: ReactElement;
  title: string;
  message: string;
  action?: Action & { icon?: IconComponent };
}

/** Fills the space of content that is missing, and says what to do next. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const palette = useTheme();
  return (
    <Column gap="xxl" style={styles.container}>
      {illustration}
      {icon && (
        <Disc size={88} style={{ backgroundColor: palette.surface, boxShadow: getShadow(palette) }}>
          <Icon icon={icon} size={36} color="accent" />
        </Disc>
      )}
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: '20%',
  },
  text: { width: '100%', maxWidth: 300 },
  action: { minWidth: 220 },
});
