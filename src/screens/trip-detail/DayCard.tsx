import { memo, type ReactElement, type ReactNode } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { CalendarClockIcon, ClockIcon, MapIcon, TentTreeIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { WarningBadge } from '../../components/weather/HazardIcon';
import { PieChart } from '../../components/weather/PieChart';
import { PiePlaceholder } from '../../components/weather/PiePlaceholder';
import type { DayForecast } from '../../lib/forecast/dayForecast';
import { LESS_CERTAIN_LABEL, NOT_YET_AVAILABLE_LABEL } from '../../lib/format/conditions';
import { formatDayOverlap, formatDayTitle } from '../../lib/format/schedule';
import { joinParts } from '../../lib/format/text';
import { formatDrive } from '../../lib/format/units';
import { getDriveTotals, type DayOverlap } from '../../lib/schedule/tripSchedule';
import { useAppNavigation } from '../../navigation/routes';
import { useLocale } from '../../stores/hooks';
import { useTheme } from '../../theme/useTheme';
import { formatRouteEndpoints, formatStay } from '../shared/tripText';
import { DayTimeline } from './DayTimeline';
import { TemperatureChart } from './TemperatureChart';

interface DayCardProps {
  tripId: string;
  day: DayForecast;
  isCurrent: boolean;
  overlap: DayOverlap | undefined;
}

function DayHeading({
  day,
  isCurrent,
  children,
}: DayCardProps & { children: ReactNode }): ReactElement {
  return (
    <Column fills style={{ gap: 1 }}>
      <AppText role="heading" variant="section" color={isCurrent ? 'accent' : 'secondaryText'}>
        {isCurrent
          ? joinParts(`Day ${day.schedule.dayIndex + 1}`, 'Today')
          : formatDayTitle(day.schedule)}
      </AppText>
      {children}
    </Column>
  );
}

export const DayCard = memo(function DayCard(props: DayCardProps): ReactElement {
  const { tripId, day, isCurrent, overlap } = props;
  const { segments, dayIndex, lastStop } = day.schedule;
  const { hasForecast, summary } = day;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { accent } = useTheme();
  const cardProps = {
    testID: `day-${dayIndex + 1}`,
    style: isCurrent && { borderWidth: 2, borderColor: accent },
  };

  const dayId = segments[0]?.dayId;
  if (dayId === undefined) {
    return (
      <Card {...cardProps}>
        <Row gap="md">
          <IconDisc icon={TentTreeIcon} size={52} />
          <DayHeading {...props}>
            <AppText variant="subtitle">{formatStay(lastStop)}</AppText>
          </DayHeading>
        </Row>
      </Card>
    );
  }

  const totals = getDriveTotals(segments);
  return (
    <Card {...cardProps}>
      <Row gap="md">
        {day.isBeyondHorizon ? (
          <PiePlaceholder icon={CalendarClockIcon} size={52} />
        ) : (
          <PieChart shares={hasForecast ? summary.shares : []} size={52} />
        )}
        <DayHeading {...props}>
          <AppText variant="subtitle">{formatRouteEndpoints(segments)}</AppText>
          {totals.missingRouteCount === 0 && <Caption>{formatDrive(totals, locale)}</Caption>}
          {day.isBeyondHorizon && <Caption>{NOT_YET_AVAILABLE_LABEL}</Caption>}
        </DayHeading>
        <IconButton
          tone="accent"
          icon={MapIcon}
          label={`Map of day ${dayIndex + 1}`}
          onPress={() => navigation.navigate('RouteMap', { tripId, dayId })}
        />
      </Row>
      {overlap && <WarningBadge label={formatDayOverlap(overlap, locale)} />}
      {hasForecast && day.isLessCertain && <Badge label={LESS_CERTAIN_LABEL} />}
      {hasForecast && <TemperatureChart day={day} />}
      <DayTimeline tripId={tripId} day={day} isCurrent={isCurrent} />
      {hasForecast && !day.hasEnded && (
        <Button
          tone="accent"
          icon={ClockIcon}
          label="Best time to leave"
          onPress={() => navigation.navigate('DepartureHours', { tripId, dayIndex })}
        />
      )}
    </Card>
  );
});
