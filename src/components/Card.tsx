import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { getShadow, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

export function useCardStyle(): ViewStyle[] {
  const palette = useTheme();
  return [styles.card, { backgroundColor: palette.surface, boxShadow: getShadow(palette) }];
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyle(), style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().border }} />;
}

export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card style={styles.listCard} {...props}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="section" color="secondaryText" style={styles.sectionLabel}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.card },
  listCard: { paddingVertical: 2 },
  sectionLabel: { marginTop: SPACING.sm, marginBottom: -2, marginLeft: 2 },
});
