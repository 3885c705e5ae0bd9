import { useMemo, type ReactElement } from 'react';

import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/Card';
import { RepeatIcon } from '../../components/icons';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSaveAction } from '../../components/useSaveAction';
import { ConditionLegend } from '../../components/weather/ConditionLegend';
import { DepartureHours } from '../../components/weather/DepartureHours';
import { WeatherAttribution } from '../../components/weather/WeatherAttribution';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { formatDate } from '../../lib/format/dates';
import { findBestDate } from '../../lib/planning/startDates';
import { isRepeating } from '../../lib/trip/model';
import type { ForecastCache } from '../../lib/weather/forecastCache';
import { useAppNavigation } from '../../navigation/routes';
import { useLocale, useNow, useStores, useTripForecast } from '../../stores/hooks';
import { StatusBanner } from '../shared/StatusBanner';
import { DateStrip } from './DateStrip';
import { PreviewCard } from './PreviewCard';
import { useDateSelection } from './useDateSelection';

interface DateComparisonProps {
  title: string;
  record: TripRecord;
  /** At least one. */
  candidates: TripForecast[];
  cache: ForecastCache;
  isLoading: boolean;
  onRetry(): void;
}

export function DateComparison({
  title,
  record,
  candidates,
  cache,
  isLoading,
  onRetry,
}: DateComparisonProps): ReactElement {
  const { commands } = useStores();
  const navigation = useAppNavigation();
  const now = useNow();
  const locale = useLocale();
  const runSave = useSaveAction();
  const current = useTripForecast(record);
  const currentDate = record.schedule.startDate;
  const bestDate = useMemo(
    () => findBestDate(candidates, currentDate, now),
    [candidates, currentDate, now],
  );
  const { date, departTime, preview, options, selectedOption, selectDate, selectOption } =
    useDateSelection(record, candidates, cache);
  const repeats = isRepeating(record.trip);

  async function saveSelection(): Promise<void> {
    await commands.moveTrip(record.trip.id, date, repeats ? undefined : departTime);
    navigation.goBack();
  }

  return (
    <Screen sky={preview.hasForecast ? preview.summary.dominant?.condition : undefined}>
      <ScreenHeader isDismissible title={title} />
      <StatusBanner forecast={current} onRetry={onRetry} />
      <ScreenContent hasFooter>
        <DateStrip
          candidates={candidates}
          selectedDate={date}
          currentDate={currentDate}
          bestDate={bestDate}
          onSelect={selectDate}
        />
        <PreviewCard
          preview={preview}
          current={current}
          bestDate={departTime ? null : bestDate}
          isLoading={isLoading}
          onSelectDate={selectDate}
        />
        {repeats && (
          <Banner
            tone="accent"
            icon={RepeatIcon}
            title="This trip repeats."
            message="Choosing a later date skips the drives before it."
          />
        )}
        {options.length > 0 && (isLoading || preview.hasForecast) && (
          <>
            <SectionLabel>{`Leave on ${formatDate(date, 'dddd')} at`}</SectionLabel>
            {repeats && <Caption>For comparing only: your usual time stays the same.</Caption>}
            <DepartureHours
              options={options}
              selectedOption={selectedOption}
              locale={locale}
              onSelect={selectOption}
            />
            <WeatherAttribution />
          </>
        )}
      </ScreenContent>
      <ScreenFooter isRaised>
        <ConditionLegend />
        <Button label="Set as start date" onPress={() => runSave(saveSelection)} />
      </ScreenFooter>
    </Screen>
  );
}
