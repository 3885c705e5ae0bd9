import { sortBy } from '../collections';
import { listCacheRanges } from '../forecast/samplePoints';
import type { TripRecord } from '../forecast/tripRecord';
import { scheduleNextOccurrence } from '../schedule/recurrence';
import { UPCOMING_WINDOW_MS } from '../schedule/status';
import type { TripSchedule } from '../schedule/tripSchedule';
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

/** Replaces each occurrence that has ended with its trip's next one, and sorts soonest first. */
function advanceOccurrences(occurrences: WidgetOccurrence[], time: Timestamp): WidgetOccurrence[] {
  const remainingOccurrences = occurrences.flatMap((occurrence) => {
    const { record, schedule } = occurrence;
    if (time < schedule.endsAt) return [occurrence];
    if (!isRepeating(record.trip)) return [];
    return [{ record, schedule: scheduleNextOccurrence(record, time) }];
  });
  return sortBy(remainingOccurrences, ({ schedule }) => schedule.departure.timestamp);
}

/** Returns consecutive periods from `now`. Each yields at least one entry, which bounds them. */
export function listWidgetPeriods(records: readonly TripRecord[], now: Timestamp): WidgetPeriod[] {
  const periods: WidgetPeriod[] = [];
  let queue = records.map((record) => ({ record, schedule: record.schedule }));
  let startsAt = now;
  while (startsAt < Infinity && periods.length < MAX_WIDGET_ENTRY_COUNT) {
    queue = advanceOccurrences(queue, startsAt);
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
