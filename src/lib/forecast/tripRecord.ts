import type { Segment, TripPlan } from '../schedule/daySchedule';
import { findNextOccurrenceDate } from '../schedule/recurrence';
import { scheduleTrip, type TripSchedule } from '../schedule/tripSchedule';
import type { IsoDate, Timestamp } from '../time/units';
import { getLocationKey, type ForecastCache } from '../weather/forecastCache';
import { isInsideHorizon } from '../weather/horizon';
import {
  buildSamplePoints,
  getForecastHour,
  listSamplePoints,
  type SamplePoint,
  type SamplePointsBySegment,
} from './samplePoints';

/** A trip with the schedule and sample points of one occurrence. */
export interface TripRecord extends TripPlan {
  schedule: TripSchedule;
  samplePoints: SamplePointsBySegment;
}

/** Builds the record to store: it drops unused routes and updates `lastForecastAt`. */
export function buildTripRecord(
  { trip, vehicle }: TripPlan,
  schedule: TripSchedule,
  cache: ForecastCache,
  previousPoints?: SamplePointsBySegment,
): TripRecord {
  const samplePoints = buildSamplePoints(schedule.segments, cache, previousPoints);
  const fetchTimes = listSamplePoints(samplePoints).flatMap((point) => point.fetchedAt ?? []);
  const lastForecastAt = fetchTimes.length > 0 ? Math.max(...fetchTimes) : null;
  const routes = new Map(
    schedule.segments.flatMap(({ routeKey, route }) => (route ? [[routeKey, route] as const] : [])),
  );
  return { trip: { ...trip, lastForecastAt }, routes, vehicle, schedule, samplePoints };
}

/** Builds the record of a candidate date or a later occurrence, which is never stored. */
export function previewOccurrence(
  plan: TripPlan,
  startDate: IsoDate,
  cache: ForecastCache,
): TripRecord {
  const schedule = scheduleTrip(plan, startDate);
  return { ...plan, schedule, samplePoints: buildSamplePoints(schedule.segments, cache) };
}

/** Whether the schedule is that of the next occurrence at `now`, and the points have its hours. */
export function isRecordCurrent(record: TripRecord, now: Timestamp): boolean {
  const hasScheduledHours = (segment: Segment): boolean =>
    (record.samplePoints.get(segment.id) ?? []).every(
      (point) => point.forecastHour === getForecastHour(segment, point.etaOffsetSeconds),
    );
  return (
    findNextOccurrenceDate(record, now) === record.schedule.startDate &&
    record.schedule.segments.every(hasScheduledHours)
  );
}

function isSamePoint(left: SamplePoint, right: SamplePoint | undefined): boolean {
  return (
    left.etaOffsetSeconds === right?.etaOffsetSeconds &&
    left.forecastHour === right.forecastHour &&
    left.fetchedAt === right.fetchedAt
  );
}

/** Returns the segments whose sample points differ between two records of the same stops. */
export function listChangedSegments(previous: TripRecord, next: TripRecord): Segment[] {
  return next.schedule.segments.filter(({ id }) => {
    const previousPoints = previous.samplePoints.get(id) ?? [];
    const points = next.samplePoints.get(id) ?? [];
    return (
      points.length !== previousPoints.length ||
      !points.every((point, index) => isSamePoint(point, previousPoints[index]))
    );
  });
}

/** Whether a forecast fetched at `now` for `locationKeys` covers any of the record's points. */
export function hasAnyLocation(
  record: TripRecord,
  locationKeys: ReadonlySet<string>,
  now: Timestamp,
): boolean {
  return listSamplePoints(record.samplePoints).some(
    (point) => isInsideHorizon(point.forecastHour, now) && locationKeys.has(getLocationKey(point)),
  );
}
