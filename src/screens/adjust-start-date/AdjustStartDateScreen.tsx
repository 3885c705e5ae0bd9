import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CalendarXIcon } from '../../components/icons';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ConditionLegend } from '../../components/weather/ConditionLegend';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { buildCandidates, listCandidateCacheRanges } from '../../lib/planning/startDates';
import type { ForecastCache } from '../../lib/weather/forecastCache';
import { FORECAST_DAY_COUNT } from '../../lib/weather/horizon';
import type { ScreenProps } from '../../navigation/routes';
import { useForecastCache, useNow, useStores } from '../../stores/hooks';
import { TripScope } from '../shared/TripScope';
import { useOpenEditor } from '../shared/useOpenEditor';
import { DateComparison } from './DateComparison';

const TITLE = 'Adjust Start Date';
const EMPTY_CACHE: ForecastCache = new Map();

function TripTooLong({ tripId }: { tripId: string }): ReactElement {
  const openEditor = useOpenEditor();
  return (
    <Screen>
      <ScreenHeader isDismissible title={TITLE} />
      <ScreenContent hasFooter>
        <EmptyState
          icon={CalendarXIcon}
          title="No dates to compare"
          message={`Forecasts reach ${FORECAST_DAY_COUNT} days ahead, and this trip doesn’t fit inside them. You can still pick any date in the editor.`}
        />
      </ScreenContent>
      <ScreenFooter isRaised>
        <ConditionLegend />
        <Button label="Edit trip" onPress={() => openEditor(tripId)} />
      </ScreenFooter>
    </Screen>
  );
}

function AdjustStartDate({ record }: { record: TripRecord }): ReactElement {
  const tripId = record.trip.id;
  const { refresh } = useStores();
  const now = useNow();
  const isRefreshing = useStore(refresh, ({ progress }) => progress.has(tripId));
  const storedCache = useForecastCache(
    useMemo(() => listCandidateCacheRanges(record, now), [record, now]),
  );
  const cache = storedCache ?? EMPTY_CACHE;
  const candidates = useMemo(() => buildCandidates(record, cache, now), [record, cache, now]);

  const loadCandidates = useCallback(() => {
    void refresh.getState().refreshTrip(tripId, { mode: 'automatic', includesCandidates: true });
  }, [refresh, tripId]);
  useEffect(() => loadCandidates(), [loadCandidates]);

  if (candidates.length === 0) return <TripTooLong tripId={tripId} />;
  return (
    <DateComparison
      title={TITLE}
      record={record}
      candidates={candidates}
      cache={cache}
      isLoading={isRefreshing || !storedCache}
      onRetry={loadCandidates}
    />
  );
}

export function AdjustStartDateScreen({ route }: ScreenProps<'AdjustStartDate'>): ReactElement {
  return (
    <TripScope tripId={route.params.tripId}>
      {(record) => <AdjustStartDate record={record} />}
    </TripScope>
  );
}
