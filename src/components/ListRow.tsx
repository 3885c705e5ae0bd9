import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Column, Row } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row that is one button. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable {...props}>
      <Row gap="md" style={styles.row}>
        {leading}
        <Column fills style={styles.text}>
          <AppText weight={subtitle ? 'semibold' : 'medium'} color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </Column>
        {trailing}
      </Row>
    </Touchable>
  );
}

interface FieldRowProps {
  icon: IconComponent;
  label: string;
  children: ReactNode;
}

/** A label with its control, which moves below the label when both do not fit. */
export function FieldRow({ icon, label, children }: FieldRowProps): ReactElement {
  return (
    <Row wraps style={[styles.row, styles.field]}>
      <Row gap="md" style={styles.label}>
        <Icon icon={icon} />
        <AppText weight="medium">{label}</AppText>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54 },
  text: { paddingVertical: 10 },
  field: {
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
