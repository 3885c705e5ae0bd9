import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Chip } from '../../components/Button';
import { DividedList } from '../../components/Card';
import { Chevron, Icon, IconDisc } from '../../components/Icon';
import { CheckIcon, MountainIcon, RefreshCwIcon, RouteIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { ConditionIcon } from '../../components/weather/ConditionIcon';
import { WarningBadge } from '../../components/weather/HazardIcon';
import type { SegmentForecast } from '../../lib/forecast/dayForecast';
import type { ForecastPoint } from '../../lib/forecast/forecastPoints';
import {
  CONDITION_LABELS,
  formatPrecipProbability,
  formatSummary,
} from '../../lib/format/conditions';
import {
  formatLandmarkHeight,
  formatLandmarkName,
  formatSegmentHazard,
} from '../../lib/format/hazards';
import { joinParts } from '../../lib/format/text';
import { formatDayTime } from '../../lib/format/times';
import { formatDrive, formatTemperature } from '../../lib/format/units';
import type { Landmark, Route } from '../../lib/trip/route';
import { useLocale, useStores } from '../../stores/hooks';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useRouteStatus } from '../shared/useRouteStatus';
import { useOpenMap } from './useOpenMap';

const ICON_SIZE = 32;

interface SegmentCardProps {
  tripId: string;
  forecast: SegmentForecast;
}

function Headline({
  icon,
  title,
  detail,
  children,
}: {
  icon: ReactNode;
  title: string;
  detail: string | null;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap="sm">
      {icon}
      <Column fills>
        <AppText weight="semibold">{title}</AppText>
        {detail !== null && <Caption>{detail}</Caption>}
      </Column>
      <View style={styles.chevron}>{children}</View>
    </Row>
  );
}

function MissingRoute({ tripId, forecast }: SegmentCardProps): ReactElement {
  const { refresh } = useStores();
  const { icon, label, failureReason } = useRouteStatus(forecast.segment);
  return (
    <Column style={styles.section}>
      <Headline
        icon={<IconDisc icon={icon} size={ICON_SIZE} fill="surface" />}
        title={label}
        detail={failureReason}
      />
      {failureReason !== null && (
        <Chip
          tone="raised"
          icon={RefreshCwIcon}
          label="Retry route"
          onPress={() => refresh.getState().refreshTrip(tripId, { mode: 'manual' })}
        />
      )}
    </Column>
  );
}

function RoutedSegment({
  tripId,
  forecast,
  route,
}: SegmentCardProps & { route: Route }): ReactElement {
  const { segment, summary } = forecast;
  const [hazard] = forecast.hazards;
  const locale = useLocale();
  const openMap = useOpenMap(tripId);
  const drive = formatDrive(
    { durationSeconds: segment.durationSeconds, distanceMeters: route.distanceMeters },
    locale,
  );
  const title = segment.isDriven ? 'Driven' : formatSummary(summary, locale);
  const icon =
    summary.dominant && !segment.isDriven ? (
      <ConditionIcon
        condition={summary.dominant.condition}
        isNight={summary.isNight}
        size={ICON_SIZE}
      />
    ) : (
      <IconDisc icon={segment.isDriven ? CheckIcon : RouteIcon} size={ICON_SIZE} fill="surface" />
    );
  return (
    <Touchable
      accessibilityHint="Shows this segment on the map"
      style={styles.section}
      onPress={() => openMap(segment)}
    >
      <Headline icon={icon} title={title ?? drive} detail={title && drive}>
        <Chevron />
      </Headline>
      {hazard && <WarningBadge label={formatSegmentHazard(hazard, locale)} />}
      {summary.precipProbability !== null && !segment.isDriven && (
        <Caption>{formatPrecipProbability(summary.precipProbability)}</Caption>
      )}
    </Touchable>
  );
}

function PassRow({
  tripId,
  point,
  landmark,
}: {
  tripId: string;
  point: ForecastPoint;
  landmark: Landmark;
}): ReactElement {
  const { condition, isNight, temperatureC } = point.weather;
  const locale = useLocale();
  const openMap = useOpenMap(tripId);
  const name = formatLandmarkName(landmark);
  const detail = joinParts(
    formatDayTime(point.time, locale),
    formatLandmarkHeight(landmark, locale),
  );
  const temperature = formatTemperature(temperatureC, locale);
  return (
    <Touchable
      aria-label={joinParts(name, detail, CONDITION_LABELS[condition], temperature)}
      style={styles.pass}
      onPress={() => openMap(point.segment, point.id)}
    >
      <Icon icon={MountainIcon} size={16} />
      <Column fills>
        <AppText variant="caption" weight="semibold">
          {name}
        </AppText>
        <AppText variant="footnote" color="secondaryText">
          {detail}
        </AppText>
      </Column>
      {condition !== 'unknown' && (
        <Row gap="xs">
          <AppText variant="caption" weight="semibold" isNumeric isCompact>
            {temperature}
          </AppText>
          <ConditionIcon condition={condition} isNight={isNight} size={22} />
        </Row>
      )}
    </Touchable>
  );
}

export function SegmentCard(props: SegmentCardProps): ReactElement {
  const { segment, points } = props.forecast;
  return (
    <View testID="segment" style={[styles.card, { backgroundColor: useTheme().fill }]}>
      <DividedList>
        {segment.route ? (
          <RoutedSegment {...props} route={segment.route} />
        ) : (
          <MissingRoute {...props} />
        )}
        {!segment.isDriven &&
          points.map(
            (point) =>
              point.landmark?.kind === 'pass' && (
                <PassRow
                  key={point.id}
                  tripId={props.tripId}
                  point={point}
                  landmark={point.landmark}
                />
              ),
          )}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs, paddingHorizontal: 10, borderRadius: RADIUS.control },
  section: { gap: SPACING.sm, paddingVertical: 10 },
  chevron: { marginHorizontal: -SPACING.xs },
  pass: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 6 },
});
