import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { getElement } from '../../lib/collections';
import { buildTripForecast, type TripForecast } from '../../lib/forecast/tripForecast';
import { previewOccurrence, type TripRecord } from '../../lib/forecast/tripRecord';
import {
  compareDepartureHours,
  getDepartTime,
  type DepartureOption,
} from '../../lib/planning/departureHours';
import { scheduleDay } from '../../lib/schedule/daySchedule';
import type { ClockTime, IsoDate } from '../../lib/time/units';
import { setDepartTime } from '../../lib/trip/reschedule';
import type { ForecastCache } from '../../lib/weather/forecastCache';
import { useNow } from '../../stores/hooks';

interface DateSelection {
  date: IsoDate;
  /** Undefined while the selected hour is the planned one. */
  departTime: ClockTime | undefined;
  /** The trip's forecast for the selected date and hour. */
  preview: TripForecast;
  options: DepartureOption[];
  selectedOption: DepartureOption | undefined;
  selectDate(date: IsoDate): void;
  selectOption(option: DepartureOption): void;
}

/** Holds the selected date and departure hour. Everything is computed from `cache`. */
export function useDateSelection(
  record: TripRecord,
  candidates: TripForecast[],
  cache: ForecastCache,
): DateSelection {
  const now = useNow();
  const plannedTime = getElement(record.trip.days, 0).departTime;
  const [requestedDate, selectDate] = useState(record.schedule.startDate);
  const [time, setTime] = useState(plannedTime);

  const candidate =
    candidates.find(({ schedule }) => schedule.startDate === requestedDate) ??
    candidates.find(({ schedule }) => schedule.departure.timestamp >= now) ??
    getElement(candidates, 0);
  const date = candidate.schedule.startDate;

  const latestOptions = useMemo(() => {
    const plan = { ...record, trip: { ...record.trip, departureOverrides: [] } };
    return compareDepartureHours({ plan, day: scheduleDay(plan, date, 0), cache, now });
  }, [record, date, cache, now]);
  // The hours are below the preview, so they render after it.
  const options = useDeferredValue(latestOptions, []);

  const preview = useMemo(() => {
    if (time === plannedTime) return candidate;
    const plan = { ...record, trip: setDepartTime(record.trip, 0, time) };
    return buildTripForecast(previewOccurrence(plan, date, cache), now);
  }, [record, candidate, date, time, plannedTime, cache, now]);

  return {
    date,
    departTime: time === plannedTime ? undefined : time,
    preview,
    options,
    selectedOption: options.find((option) => getDepartTime(option) === time),
    selectDate,
    selectOption: useCallback((option) => setTime(getDepartTime(option)), []),
  };
}
