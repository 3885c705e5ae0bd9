import { sortBy } from '../collections';
import { listCacheRanges } from '../forecast/samplePoints';
import type { TripRecord } from '../forecast/tripRecord';
import { findFirstStartDate } from '../schedule/recurrence';
import { UPCOMING_WINDOW_MS } from '../schedule/status';
import { scheduleTrip, type TripSchedule } from '../schedule/tripSchedule';
import { addDays } from '../time/calendar';
import type { Timestamp } from '../time/units';
import { isRepeating } from '../trip/model';
import type { CacheRange } from '../weather/forecastCache';
import { getHorizonEnd } from '../weather/horizon';
import { MAX_WIDGET_ENTRY_COUNT, MAX_WIDGET_TRIP_COUNT } from './model';

/** `schedule` is `record.schedule` for the stored occurrence, and differs for a later one. */
export interface WidgetOccurrence {
  record: TripRecord;
  schedule: TripSchedule;
}

/** An interval in which the widgets show the same occurrences and none of their days ends. */
export interface WidgetPeriod {
  startsAt: Timestamp;
  /** Infinity once no trip remains. */
  endsAt: Timestamp;
  occurrences: WidgetOccurrence[];
}

/** Returns the end of each day that has not ended at `time`. */
export function listRemainingDayEnds(schedule: TripSchedule, time: Timestamp): Timestamp[] {
  const dayEnds = [...schedule.days.slice(0, -1).map((day) => day.endsAt), schedule.endsAt];
  return dayEnds.filter((endsAt) => endsAt > time);
}

/** Returns the first millisecond in which the occurrence is upcoming. */
function getUpcomingStart({ schedule }: WidgetOccurrence): Timestamp {
  return schedule.departure.timestamp - UPCOMING_WINDOW_MS + 1;
}

/** Returns `occurrence`, or the first later one if it has ended at `time` and its trip repeats. */
function advanceOccurrence(occurrence: WidgetOccurrence, time: Timestamp): WidgetOccurrence {
  const { record } = occurrence;
  let { schedule } = occurrence;
  while (schedule.endsAt <= time && isRepeating(record.trip)) {
    const startDate = findFirstStartDate(record.trip, addDays(schedule.startDate, 1));
    schedule = scheduleTrip(record, startDate);
  }
  return schedule === occurrence.schedule ? occurrence : { record, schedule };
}

/**
 * Returns consecutive periods from `now`, at most one for each timeline entry. Repeating trips
 * never end, so with them the periods stop at the forecast horizon.
 */
export function listWidgetPeriods(records: readonly TripRecord[], now: Timestamp): WidgetPeriod[] {
  const timeLimit = records.some(({ trip }) => isRepeating(trip)) ? getHorizonEnd(now) : Infinity;
  const periods: WidgetPeriod[] = [];
  let queue = records.map((record) => ({ record, schedule: record.schedule }));
  let startsAt = now;
  while (startsAt < timeLimit && periods.length < MAX_WIDGET_ENTRY_COUNT) {
    const remainingOccurrences = queue
      .map((occurrence) => advanceOccurrence(occurrence, startsAt))
      .filter(({ schedule }) => schedule.endsAt > startsAt);
    queue = sortBy(remainingOccurrences, ({ schedule }) => schedule.departure.timestamp);
    const soonest = queue.slice(0, MAX_WIDGET_TRIP_COUNT);
    const occurrences = soonest.filter((occurrence) => getUpcomingStart(occurrence) <= startsAt);
    const endsAt = Math.min(
      ...occurrences.flatMap(({ schedule }) => listRemainingDayEnds(schedule, startsAt)),
      ...soonest.slice(occurrences.length).map(getUpcomingStart),
    );
    periods.push({ startsAt, endsAt, occurrences });
    startsAt = endsAt;
  }
  return periods;
}

/** Returns the cache rows of the later occurrences that a timeline from `now` displays. */
export function listWidgetCacheRanges(
  records: readonly TripRecord[],
  now: Timestamp,
): CacheRange[] {
  const occurrences = listWidgetPeriods(records, now).flatMap((period) => period.occurrences);
  const horizonEnd = getHorizonEnd(now);
  return [...new Set(occurrences)]
    .filter(({ record, schedule }) => schedule !== record.schedule)
    .flatMap(({ schedule: { segments } }) =>
      listCacheRanges(segments.filter(({ departure }) => departure.timestamp <= horizonEnd)),
    );
}
