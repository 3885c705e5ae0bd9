import createLimit from 'p-limit';

import type { CachedRoute } from '../../lib/trip/route';
import type { RouteStore } from '../routeStore';
import type { TripStore } from '../tripStore';
import type { LoadOutcome, ReportProgress } from './progress';

/** Loads the trip's missing routes and stores each as it arrives, whatever happens to the others. */
export async function loadTripRoutes(
  { trips, routes }: { trips: TripStore; routes: RouteStore },
  tripId: string,
  reportProgress: ReportProgress,
): Promise<LoadOutcome> {
  const { listLoadableSegments, loadRoute } = routes.getState();
  const segments = listLoadableSegments(
    trips.getState().records.get(tripId)?.schedule.segments ?? [],
  );
  if (segments.length === 0) return 'skipped';

  // Routes that arrive during a write are stored together by the next one.
  const runExclusively = createLimit(1);
  const unstoredRoutes: [string, CachedRoute][] = [];
  async function storeRoutes(): Promise<void> {
    if (unstoredRoutes.length === 0) return;
    await trips.getState().resampleTrip(tripId, new Map(unstoredRoutes.splice(0)));
  }

  let completedCount = 0;
  reportProgress({ stage: 'routes', completedCount, totalCount: segments.length });
  const results = await Promise.allSettled(
    segments.map(async (segment) => {
      const route = await loadRoute(segment);
      completedCount += 1;
      reportProgress({ stage: 'routes', completedCount, totalCount: segments.length });
      if (route) unstoredRoutes.push([segment.routeKey, route]);
      await runExclusively(storeRoutes);
    }),
  );
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw rejection.reason;
  return segments.some(({ routeKey }) => routes.getState().failures.has(routeKey))
    ? 'failed'
    : 'loaded';
}
