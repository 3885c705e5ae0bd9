import { memo, type ReactElement } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import { playSelectionHaptic } from '../../components/haptics';
import { Chevron } from '../../components/Icon';
import { Column, Row, useIsNarrow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { ConditionStrip } from '../../components/weather/ConditionStrip';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { formatRelativeDate } from '../../lib/format/dates';
import { joinParts } from '../../lib/format/text';
import { formatDayTime } from '../../lib/format/times';
import { formatDistance } from '../../lib/format/units';
import type { Locale } from '../../lib/settings/settings';
import type { IsoDate } from '../../lib/time/units';
import { useAppNavigation } from '../../navigation/routes';
import { useLocale, useToday, useTripForecast } from '../../stores/hooks';
import { formatRouteEndpoints, formatTripDates } from '../shared/tripText';
import { TripBadges } from './TripBadges';
import { ForecastNote, TripPie } from './TripPie';

/** Returns "Tomorrow · 8:00 AM" or "In progress · Day 2 of 3". */
function formatStart(
  { schedule, isInProgress, currentDayIndex }: TripForecast,
  today: IsoDate,
  locale: Locale,
): string {
  const dayCount = schedule.days.length;
  if (!isInProgress)
    return joinParts(
      formatRelativeDate(schedule.startDate, today),
      formatDayTime(schedule.departure, locale),
    );
  return joinParts(
    'In progress',
    dayCount > 1 && currentDayIndex !== null && `Day ${currentDayIndex + 1} of ${dayCount}`,
  );
}

interface ContentProps {
  forecast: TripForecast;
  today: IsoDate;
  locale: Locale;
}

function NextTripContent({ forecast, today, locale }: ContentProps): ReactElement {
  const { trip, schedule, summary, totals } = forecast;
  const distance = totals.missingRouteCount === 0 && formatDistance(totals.distanceMeters, locale);
  return (
    <>
      <Row gap="md">
        <Column fills style={{ gap: 2 }}>
          <Caption weight="bold" color="accent">
            {formatStart(forecast, today, locale)}
          </Caption>
          <AppText variant="title" numberOfLines={2}>
            {trip.name}
          </AppText>
          <Caption numberOfLines={2}>{formatRouteEndpoints(schedule.segments)}</Caption>
          <Caption>{joinParts(formatTripDates(schedule, today), distance)}</Caption>
          <ForecastNote forecast={forecast} />
        </Column>
        <TripPie forecast={forecast} size={86} showsShare />
      </Row>
      <ConditionStrip runs={forecast.hasForecast ? summary.runs : []} />
      <TripBadges forecast={forecast} isDetailed />
    </>
  );
}

function TripRowContent({ forecast, today, locale }: ContentProps): ReactElement {
  const { trip, schedule, status, isInProgress } = forecast;
  const showsStart = isInProgress || (status !== 'past' && schedule.days.length === 1);
  return (
    <Row gap="md">
      <TripPie forecast={forecast} size={54} />
      <Column fills style={{ gap: 6 }}>
        <Column>
          <AppText variant="subtitle" numberOfLines={2}>
            {trip.name}
          </AppText>
          <Caption>
            {showsStart ? formatStart(forecast, today, locale) : formatTripDates(schedule, today)}
          </Caption>
          <ForecastNote forecast={forecast} />
        </Column>
        <TripBadges forecast={forecast} />
      </Column>
      {!useIsNarrow() && <Chevron />}
    </Row>
  );
}

interface TripCardProps {
  record: TripRecord;
  isNextTrip: boolean;
  onOpenMenu(tripId: string): void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'showMenu', label: 'Show trip actions' }];

export const TripCard = memo(function TripCard({
  record,
  isNextTrip,
  onOpenMenu,
}: TripCardProps): ReactElement {
  const navigation = useAppNavigation();
  const forecast = useTripForecast(record);
  const today = useToday(record.schedule.departure.timeZone);
  const Content = isNextTrip ? NextTripContent : TripRowContent;

  function openMenu(): void {
    playSelectionHaptic();
    onOpenMenu(record.trip.id);
  }

  return (
    <Touchable
      testID={`${forecast.status}-trip`}
      style={useCardStyle()}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openMenu}
      onLongPress={openMenu}
      onPress={() => navigation.navigate('TripDetail', { tripId: record.trip.id })}
    >
      <Content forecast={forecast} today={today} locale={useLocale()} />
    </Touchable>
  );
});
