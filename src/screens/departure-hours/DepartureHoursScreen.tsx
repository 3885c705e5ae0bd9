import { useState, type ReactElement } from 'react';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, SectionLabel } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ClockIcon } from '../../components/icons';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSaveAction } from '../../components/useSaveAction';
import { ConditionLegend } from '../../components/weather/ConditionLegend';
import { DepartureHours } from '../../components/weather/DepartureHours';
import { WeatherAttribution } from '../../components/weather/WeatherAttribution';
import { getElement } from '../../lib/collections';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { LESS_CERTAIN_LABEL } from '../../lib/format/conditions';
import { formatDayTitle } from '../../lib/format/schedule';
import { isolateName, joinParts } from '../../lib/format/text';
import { formatDayTime } from '../../lib/format/times';
import { findBaselineOption } from '../../lib/planning/departureAdvice';
import {
  getDepartTime,
  getNextSegment,
  type DepartureOption,
} from '../../lib/planning/departureHours';
import type { Timestamp } from '../../lib/time/units';
import { isRepeating } from '../../lib/trip/model';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useLocale, useStores, useTripForecast } from '../../stores/hooks';
import { DrivePreview } from '../shared/DrivePreview';
import { StatusBanner } from '../shared/StatusBanner';
import { TripScope } from '../shared/TripScope';
import { useDepartureOptions } from './useDepartureOptions';

function DayDepartures({
  record,
  dayIndex,
}: {
  record: TripRecord;
  dayIndex: number;
}): ReactElement {
  const tripId = record.trip.id;
  const { commands, refresh } = useStores();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const runSave = useSaveAction();
  const forecast = useTripForecast(record);
  const { schedule: day, isLessCertain } = getElement(forecast.days, dayIndex);
  const isCurrent = dayIndex === forecast.currentDayIndex;
  const options = useDepartureOptions(record, day, isCurrent);

  const [selectedTime, setSelectedTime] = useState<Timestamp | 'now' | null>(null);
  const getOptionTime = (option: DepartureOption): Timestamp | 'now' =>
    option.isNow ? 'now' : option.departure.timestamp;
  const selected =
    options.find((option) => getOptionTime(option) === selectedTime) ?? findBaselineOption(options);
  const header = <ScreenHeader isDismissible title={formatDayTitle(day)} />;

  if (!selected) {
    return (
      <Screen>
        {header}
        <ScreenContent>
          <EmptyState
            icon={ClockIcon}
            title="This day has ended"
            message="There are no hours left to compare."
          />
        </ScreenContent>
      </Screen>
    );
  }

  // A repeating trip's usual time applies to every week, so one week's weather must not move it.
  const canSave = isCurrent || !isRepeating(record.trip);
  const departureText = selected.isNow
    ? 'Leave now'
    : `Leave at ${formatDayTime(selected.departure, locale)}`;

  async function saveDeparture(option: DepartureOption): Promise<void> {
    if (isCurrent) await commands.overrideDeparture(tripId, option.override);
    else await commands.setDepartTime(tripId, dayIndex, getDepartTime(option));
    navigation.goBack();
  }

  return (
    <Screen sky={selected.summary.dominant?.condition}>
      {header}
      <StatusBanner
        forecast={forecast}
        onRetry={() => refresh.getState().refreshTrip(tripId, { mode: 'manual' })}
      />
      <ScreenContent hasFooter>
        <Card>
          <DrivePreview
            forecast={selected}
            title={departureText}
            detail={joinParts(
              `Arrive at ${formatDayTime(selected.arrival, locale)}`,
              isLessCertain && LESS_CERTAIN_LABEL,
            )}
          />
        </Card>
        <SectionLabel>{`Leave ${isolateName(getNextSegment(day).from.name)}`}</SectionLabel>
        {!canSave && (
          <Caption>
            For comparing only: this trip repeats, so your usual time stays the same.
          </Caption>
        )}
        <DepartureHours
          options={options}
          selectedOption={selected}
          locale={locale}
          onSelect={(option) => setSelectedTime(getOptionTime(option))}
        />
        <WeatherAttribution />
      </ScreenContent>
      <ScreenFooter isRaised>
        <ConditionLegend />
        {canSave && !selected.isPlanned ? (
          <Button label={departureText} onPress={() => runSave(() => saveDeparture(selected))} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function DepartureHoursScreen({
  route: { params },
}: ScreenProps<'DepartureHours'>): ReactElement {
  return (
    <TripScope tripId={params.tripId}>
      {(record) => <DayDepartures record={record} dayIndex={params.dayIndex} />}
    </TripScope>
  );
}
