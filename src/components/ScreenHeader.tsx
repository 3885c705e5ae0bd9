import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ChevronLeftIcon, XIcon } from './icons';
import { Row } from './layout';
import { CONTENT_WIDTH_STYLE } from './Screen';

interface ScreenHeaderProps {
  /** Text, or a control that takes the title's position. */
  title?: string | ReactElement;
  /** Shows Close in place of Back, for a task that can be abandoned. */
  isDismissible?: boolean;
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  isDismissible,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={[CONTENT_WIDTH_STYLE, styles.header]}>
      <IconButton
        icon={isDismissible ? XIcon : ChevronLeftIcon}
        label={isDismissible ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="subtitle" align="center" numberOfLines={1} isCompact>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <Row gap="sm" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm, pointerEvents: 'box-none' },
  title: { flex: 1 },
  actions: { minWidth: TOUCH_TARGET },
});
