import { sortBy, sumBy } from '../collections';
import { scoreHazards } from '../forecast/hazards';
import { listCacheRanges } from '../forecast/samplePoints';
import { getShare } from '../forecast/shares';
import { buildTripForecast, type TripForecast } from '../forecast/tripForecast';
import { previewOccurrence, type TripRecord } from '../forecast/tripRecord';
import { scheduleDay } from '../schedule/daySchedule';
import { findFirstStartDate, findNextOccurrenceDate } from '../schedule/recurrence';
import { hasDeparted } from '../schedule/status';
import { scheduleTrip } from '../schedule/tripSchedule';
import { addDays, countDaysBetween } from '../time/calendar';
import { DAY_MS, type IsoDate, type Timestamp } from '../time/units';
import { toLocalDate } from '../time/zones';
import type { Condition } from '../weather/condition';
import type { CacheRange, ForecastCache } from '../weather/forecastCache';
import { getHorizonEnd } from '../weather/horizon';

const ADVERSE_CONDITIONS: Condition[] = ['freezing', 'thunder', 'snow', 'fog', 'rain'];

/** Returns the dates from today on which the trip can start and arrive inside the horizon. */
export function listCandidateDates(record: TripRecord, now: Timestamp): IsoDate[] {
  const dates: IsoDate[] = [];
  const today = toLocalDate(now, record.schedule.departure.timeZone);
  // A repeating trip skips today once today's occurrence has ended.
  let date = findNextOccurrenceDate({ ...record, trip: { ...record.trip, startDate: today } }, now);
  while (scheduleTrip(record, date).arrival.timestamp <= getHorizonEnd(now)) {
    dates.push(date);
    date = findFirstStartDate(record.trip, addDays(date, 1));
  }
  return dates;
}

/** Returns the cache rows that `buildCandidates` reads. */
export function listPlannedTimeCacheRanges(record: TripRecord, now: Timestamp): CacheRange[] {
  return listCandidateDates(record, now).flatMap((date) =>
    listCacheRanges(scheduleTrip(record, date).segments),
  );
}

/** Returns the cache rows that the candidate dates read, at any departure hour of the first day. */
export function listCandidateCacheRanges(record: TripRecord, now: Timestamp): CacheRange[] {
  const dates = listCandidateDates(record, now);
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) return [];
  const laterMs = (countDaysBetween(firstDate, lastDate) + 1) * DAY_MS;
  const laterDays = dates.flatMap((date) => scheduleTrip(record, date).days.slice(1));
  return [
    ...listCacheRanges(scheduleDay(record, firstDate, 0).segments, DAY_MS, laterMs),
    ...laterDays.flatMap((day) => listCacheRanges(day.segments)),
  ];
}

export function buildCandidates(
  record: TripRecord,
  cache: ForecastCache,
  now: Timestamp,
): TripForecast[] {
  return listCandidateDates(record, now).map((date) =>
    buildTripForecast(previewOccurrence(record, date, cache), now),
  );
}

/** Returns the driving time in precipitation or fog. */
export function getAdverseSeconds({ summary }: TripForecast): number {
  return sumBy(ADVERSE_CONDITIONS, (condition) => getShare(summary.shares, condition).seconds);
}

export function findBestDate(
  candidates: TripForecast[],
  currentDate: IsoDate,
  now: Timestamp,
): IsoDate | null {
  const [best] = sortBy(
    candidates.filter(({ summary, schedule }) => summary.isComplete && !hasDeparted(schedule, now)),
    ({ hazards }) => scoreHazards(hazards),
    getAdverseSeconds,
    ({ summary }) => -getShare(summary.shares, 'clear').seconds,
    ({ schedule }) => Math.abs(countDaysBetween(currentDate, schedule.startDate)),
  );
  return best?.schedule.startDate ?? null;
}
