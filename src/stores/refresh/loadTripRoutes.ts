import createLimit from 'p-limit';

import type { Segment } from '../../lib/schedule/daySchedule';
import type { CachedRoute } from '../../lib/trip/route';
import { MAX_CONCURRENT_REQUESTS, type RouteStore } from '../routeStore';
import type { TripStore } from '../tripStore';
import type { LoadOutcome, ReportProgress } from './progress';
import type { RefreshRequest } from './weatherLoader';

/** Loads the trip's missing routes and stores each as it arrives, whatever happens to the others. */
export async function loadTripRoutes(
  { trips, routes }: { trips: TripStore; routes: RouteStore },
  tripId: string,
  { getDraftRoutes }: RefreshRequest,
  reportProgress: ReportProgress,
): Promise<LoadOutcome> {
  const { listLoadableSegments, loadRoute } = routes.getState();
  const listSegments = (): Segment[] =>
    listLoadableSegments(trips.getState().records.get(tripId)?.schedule.segments ?? []);
  const routeKeys = [...new Set(listSegments().map((segment) => segment.routeKey))];
  if (routeKeys.length === 0) return 'skipped';

  // A queue for each trip keeps a long trip from filling the shared one, and lets a route be
  // skipped when its stop was changed or its trip deleted while it waited.
  const limitConcurrency = createLimit(MAX_CONCURRENT_REQUESTS);
  async function loadRouteIfNeeded(routeKey: string): Promise<CachedRoute | null> {
    const segment = listSegments().find((candidate) => candidate.routeKey === routeKey);
    if (!segment) return null;
    return getDraftRoutes?.().get(routeKey) ?? loadRoute(segment);
  }

  // Routes that arrive during a write are stored together by the next one.
  const runExclusively = createLimit(1);
  const unstoredRoutes: [string, CachedRoute][] = [];
  async function storeRoutes(): Promise<void> {
    if (unstoredRoutes.length === 0) return;
    await trips.getState().resampleTrip(tripId, new Map(unstoredRoutes.splice(0)));
  }

  let completedCount = 0;
  reportProgress({ stage: 'routes', completedCount, totalCount: routeKeys.length });
  const results = await Promise.allSettled(
    routeKeys.map(async (routeKey) => {
      const route = await limitConcurrency(loadRouteIfNeeded, routeKey);
      completedCount += 1;
      reportProgress({ stage: 'routes', completedCount, totalCount: routeKeys.length });
      if (route) unstoredRoutes.push([routeKey, route]);
      await runExclusively(storeRoutes);
    }),
  );
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw rejection.reason;
  const { failures } = routes.getState();
  return routeKeys.some((routeKey) => failures.has(routeKey)) ? 'failed' : 'loaded';
}
