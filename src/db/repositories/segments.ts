import * as v from 'valibot';

import type { Segment } from '../../lib/schedule/daySchedule';
import type { CachedRoute } from '../../lib/trip/route';
import { routeSchema } from '../../lib/trip/schemas';
import { insertRows, type SqlConnection } from '../sql';

const routeRowSchema = v.object({
  ...routeSchema.entries,
  landmarks: v.pipe(v.string(), v.parseJson(), routeSchema.entries.landmarks),
  routedAt: v.number(),
});

/** Stores those of `segments` that have a route. */
export async function insertSegments(
  connection: SqlConnection,
  segments: Segment[],
): Promise<void> {
  const rows = segments.flatMap(({ id, dayId, from, to, route }) => {
    if (!route) return [];
    return {
      id,
      day_id: dayId,
      from_stop_id: from.id,
      to_stop_id: to.id,
      polyline: route.polyline,
      distance_meters: route.distanceMeters,
      duration_seconds: route.durationSeconds,
      landmarks: JSON.stringify(route.landmarks),
      routed_at: route.routedAt,
    };
  });
  await insertRows(connection, 'segments', rows);
}

/** Returns routes by segment id. Skips corrupt rows, so the next refresh requests them again. */
export async function selectRoutes(connection: SqlConnection): Promise<Map<string, CachedRoute>> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id, polyline, distance_meters AS distanceMeters, duration_seconds AS durationSeconds,
       landmarks, routed_at AS routedAt
     FROM segments`,
    [],
  );
  const routes = new Map<string, CachedRoute>();
  for (const row of rows) {
    const { success, output } = v.safeParse(routeRowSchema, row);
    if (success) routes.set(row.id, output);
  }
  return routes;
}
