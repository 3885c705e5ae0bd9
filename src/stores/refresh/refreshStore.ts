import { createStore, type StoreApi } from 'zustand/vanilla';

import { groupByStatus } from '../../lib/schedule/status';
import type { Services } from '../../services/services';
import type { ConnectionStore } from '../connectionStore';
import { setMapEntry } from '../immutableMaps';
import type { RouteStore } from '../routeStore';
import type { TripStore } from '../tripStore';
import { loadTripRoutes } from './loadTripRoutes';
import type { LoadOutcome, RefreshProgress } from './progress';
import { createWeatherLoader, type RefreshRequest } from './weatherLoader';
import { createWeatherRetry } from './weatherRetry';

/** Why a trip's last refresh failed. */
export type RefreshError = 'weather' | 'storage';

export interface RefreshState {
  /** By trip id, for the trips that are loading. */
  progress: ReadonlyMap<string, RefreshProgress>;
  /** By trip id. */
  errors: ReadonlyMap<string, RefreshError>;
  /** Loads the trip's missing routes, then its missing or old weather. Never rejects. */
  refreshTrip(tripId: string, request?: RefreshRequest): Promise<LoadOutcome>;
  /** Refreshes every trip that is not past, soonest first, and retries transient failures. */
  refreshAllTrips(): Promise<void>;
  cancelRetry(): void;
}

export type RefreshStore = StoreApi<RefreshState>;

interface Dependencies {
  connection: ConnectionStore;
  trips: TripStore;
  routes: RouteStore;
}

export function createRefreshStore(services: Services, dependencies: Dependencies): RefreshStore {
  const { connection, trips, routes } = dependencies;
  const loadWeather = createWeatherLoader(services, dependencies);
  const lastRuns = new Map<string, Promise<LoadOutcome>>();

  return createStore<RefreshState>((set, get) => {
    const retry = createWeatherRetry(services.clock, connection, (tripId, request) => {
      setError(tripId, null);
      return enqueueRun(tripId, request);
    });

    function setError(tripId: string, error: RefreshError | null): void {
      const errors = setMapEntry(get().errors, tripId, error);
      if (errors !== get().errors) set({ errors });
    }

    async function runRefresh(tripId: string, request: RefreshRequest): Promise<LoadOutcome> {
      function setProgress(tripProgress: RefreshProgress | null): void {
        const progress = setMapEntry(get().progress, tripId, tripProgress);
        if (progress !== get().progress) set({ progress });
      }
      try {
        await trips.getState().resampleTrip(tripId);
        const routeOutcome = await loadTripRoutes(dependencies, tripId, request, setProgress);
        const weatherOutcome =
          get().errors.get(tripId) === 'weather'
            ? 'failed'
            : await loadWeather(tripId, request, setProgress);
        setError(tripId, weatherOutcome === 'failed' ? 'weather' : null);
        if (weatherOutcome === 'failed') retry.scheduleRetry(tripId, request);
        return weatherOutcome === 'skipped' ? routeOutcome : weatherOutcome;
      } catch {
        // Services return their failures, so only the database throws.
        setError(tripId, 'storage');
        return 'failed';
      } finally {
        setProgress(null);
      }
    }

    /** A trip's runs are sequential, so a second one finds nothing left to request. */
    function enqueueRun(tripId: string, request: RefreshRequest): Promise<LoadOutcome> {
      const run = Promise.resolve(lastRuns.get(tripId)).then(() => runRefresh(tripId, request));
      lastRuns.set(tripId, run);
      return run;
    }

    return {
      progress: new Map(),
      errors: new Map(),

      refreshTrip(tripId, request = { mode: 'automatic' }) {
        const record = trips.getState().records.get(tripId);
        if (record && request.mode === 'manual')
          routes.getState().clearFailures(record.schedule.segments);
        setError(tripId, null);
        return enqueueRun(tripId, request);
      },

      async refreshAllTrips() {
        routes.getState().clearTransientFailures();
        // Resampling first puts a repeating trip in order by its next occurrence, and waits for no
        // request. The trip's own run repeats and reports a failure.
        const { records, resampleTrip } = trips.getState();
        await Promise.allSettled([...records.keys()].map((tripId) => resampleTrip(tripId)));
        const { upcoming, future } = groupByStatus(
          [...trips.getState().records.values()],
          services.clock.getNow(),
        );
        const retryRun = retry.retryIfAllowed();
        await Promise.all([
          retryRun,
          ...[...upcoming, ...future].map(({ trip }) => get().refreshTrip(trip.id)),
        ]);
      },

      cancelRetry: retry.cancelRetry,
    };
  });
}
