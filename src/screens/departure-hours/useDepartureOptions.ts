import { useMemo } from 'react';

import {
  compareDepartureHours,
  compareDeparturesFromNow,
  listDepartureCacheRanges,
  type DepartureOption,
} from '../../lib/planning/departureHours';
import type { DaySchedule, TripPlan } from '../../lib/schedule/daySchedule';
import { useForecastCache, useNow } from '../../stores/hooks';

/** The options have their times at once, and their weather when the cache has been read. */
export function useDepartureOptions(
  plan: TripPlan,
  day: DaySchedule,
  isCurrent: boolean,
): DepartureOption[] {
  const now = useNow();
  const cache = useForecastCache(useMemo(() => listDepartureCacheRanges(day), [day]));
  return useMemo(() => {
    const compareDepartures = isCurrent ? compareDeparturesFromNow : compareDepartureHours;
    return compareDepartures({ plan, day, cache: cache ?? new Map(), now });
  }, [plan, day, cache, now, isCurrent]);
}
