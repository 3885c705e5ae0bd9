import { listAdjacentPairs } from '../../lib/collections';
import type { SamplePoint } from '../../lib/forecast/samplePoints';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import type { Segment } from '../../lib/schedule/daySchedule';
import { scheduleNextOccurrence } from '../../lib/schedule/recurrence';
import type { Timestamp } from '../../lib/time/units';
import { getRouteKey, type CachedRoute } from '../../lib/trip/route';
import type { SqlConnection } from '../sql';
import { replaceSamplePoints, selectSamplePoints } from './samplePoints';
import { insertSegments, selectRoutes } from './segments';
import { deleteTrip, insertTrip, selectTrips, updateTripFields } from './trips';

/** Loads every trip, scheduled for its next occurrence at `now`. */
export async function selectTripRecords(
  connection: SqlConnection,
  now: Timestamp,
): Promise<TripRecord[]> {
  const storedTrips = await selectTrips(connection);
  const routesBySegment = await selectRoutes(connection);
  const pointsBySegment = await selectSamplePoints(connection);

  return storedTrips.map(({ trip, vehicle }) => {
    const routes = new Map<string, CachedRoute>();
    const samplePoints = new Map<string, SamplePoint[]>();
    for (const [from, to] of trip.days.flatMap((day) => listAdjacentPairs(day.stops))) {
      const route = routesBySegment.get(from.id);
      const points = pointsBySegment.get(from.id);
      if (!route || !points) continue;
      routes.set(getRouteKey(from, to), route);
      samplePoints.set(from.id, points);
    }
    const plan = { trip, routes, vehicle };
    return { ...plan, schedule: scheduleNextOccurrence(plan, now), samplePoints };
  });
}

async function writeSegments(
  connection: SqlConnection,
  record: TripRecord,
  segments: Segment[],
): Promise<void> {
  await insertSegments(connection, segments);
  await replaceSamplePoints(
    connection,
    new Map(segments.map(({ id }) => [id, record.samplePoints.get(id) ?? []])),
  );
}

/** Stores a `record` whose days are already stored, and of its segments only `changedSegments`. */
export async function updateTripRecord(
  connection: SqlConnection,
  record: TripRecord,
  changedSegments: Segment[],
): Promise<void> {
  await updateTripFields(connection, record);
  await writeSegments(connection, record, changedSegments);
}

export async function replaceTripRecord(
  connection: SqlConnection,
  record: TripRecord,
): Promise<void> {
  await deleteTrip(connection, record.trip.id);
  await insertTrip(connection, record);
  await writeSegments(connection, record, record.schedule.segments);
}
