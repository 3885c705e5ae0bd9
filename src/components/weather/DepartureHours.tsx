import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeShares } from '../../lib/format/conditions';
import { formatHazardName } from '../../lib/format/hazards';
import { formatDepartureAdvice } from '../../lib/format/planning';
import { joinParts } from '../../lib/format/text';
import { formatDayTime } from '../../lib/format/times';
import { findDepartureAdvice } from '../../lib/planning/departureAdvice';
import type { DepartureOption } from '../../lib/planning/departureHours';
import type { Locale } from '../../lib/settings/settings';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { playSelectionHaptic } from '../haptics';
import { Icon } from '../Icon';
import { CheckIcon, LightbulbIcon, TriangleAlertIcon } from '../icons';
import { Column, Row } from '../layout';
import { Touchable } from '../Touchable';
import { ConditionStrip } from './ConditionStrip';

interface DepartureHoursProps {
  options: DepartureOption[];
  selectedOption: DepartureOption | undefined;
  locale: Locale;
  onSelect(option: DepartureOption): void;
}

function DepartureRow({
  option,
  selectedOption,
  locale,
  onSelect,
}: Omit<DepartureHoursProps, 'options'> & { option: DepartureOption }): ReactElement {
  const { accentFill } = useTheme();
  const isSelected = option === selectedOption;
  const time = option.isNow ? 'Now' : formatDayTime(option.departure, locale);
  const [hazard] = option.hazards;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(
        time,
        describeShares(option.summary.shares),
        hazard && formatHazardName(hazard),
      )}
      style={[styles.row, isSelected && { backgroundColor: accentFill }]}
      onPress={() => {
        playSelectionHaptic();
        onSelect(option);
      }}
    >
      <Row gap="sm">
        <AppText
          weight="semibold"
          isCompact
          style={{ width: option.departure.showsZone ? 108 : 84 }}
        >
          {time}
        </AppText>
        <Column fills>
          <ConditionStrip runs={option.summary.runs} />
        </Column>
        <View style={styles.status}>
          {hazard && <Icon icon={TriangleAlertIcon} size={16} color="warning" />}
          {isSelected && !hazard && <Icon icon={CheckIcon} size={18} color="accent" />}
        </View>
      </Row>
      {isSelected && hazard && (
        <AppText variant="caption" weight="semibold" color="warning">
          {formatHazardName(hazard)}
        </AppText>
      )}
    </Touchable>
  );
}

/** Compares a day's weather hour by hour, and says when another hour avoids a hazard. */
export const DepartureHours = memo(function DepartureHours({
  options,
  ...rowProps
}: DepartureHoursProps): ReactElement {
  const advice = findDepartureAdvice(options);
  return (
    <Card style={styles.card}>
      {advice && (
        <Banner
          tone="warning"
          icon={LightbulbIcon}
          title={formatDepartureAdvice(advice, rowProps.locale)}
        />
      )}
      <View role="radiogroup" aria-label="Departure time">
        {options.map((option, index) => (
          <DepartureRow key={index} option={option} {...rowProps} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 6, gap: 6 },
  row: { paddingHorizontal: 10, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  status: { width: 20, alignItems: 'flex-end' },
});
