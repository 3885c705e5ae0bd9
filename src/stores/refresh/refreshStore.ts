import { createStore, type StoreApi } from 'zustand/vanilla';

import { groupByStatus } from '../../lib/schedule/status';
import { isRepeating } from '../../lib/trip/model';
import type { Services } from '../../services/services';
import type { ConnectionStore } from '../connectionStore';
import { setMapEntry } from '../immutableMaps';
import type { RouteStore } from '../routeStore';
import type { SettingsStore } from '../settingsStore';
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
  settings: SettingsStore;
  connection: ConnectionStore;
  trips: TripStore;
  routes: RouteStore;
}

export function createRefreshStore(services: Services, dependencies: Dependencies): RefreshStore {
  const { settings, connection, trips, routes } = dependencies;
  const loadWeather = createWeatherLoader(services, dependencies);
  const lastRuns = new Map<string, Promise<LoadOutcome>>();

  return createStore<RefreshState>((set, get) => {
    const retry = createWeatherRetry(services.clock, connection, (tripId, request) => {
      setError(tripId, null);
      return enqueueRun(tripId, request);
    });

    function setError(tripId: string, error: RefreshError | null): void {
      set({ errors: setMapEntry(get().errors, tripId, error) });
    }

    /** Stored points are out of date once a repeating trip moves on or the vehicle changes. */
    async function resampleIfNeeded(tripId: string): Promise<void> {
      const record = trips.getState().records.get(tripId);
      const { vehicle } = settings.getState().settings;
      if (record && (isRepeating(record.trip) || record.vehicle !== vehicle)) {
        await trips.getState().resampleTrip(tripId);
      }
    }

    async function runRefresh(tripId: string, request: RefreshRequest): Promise<LoadOutcome> {
      const setProgress = (progress: RefreshProgress | null): void =>
        set({ progress: setMapEntry(get().progress, tripId, progress) });
      try {
        await resampleIfNeeded(tripId);
        const routeOutcome = await loadTripRoutes(dependencies, tripId, setProgress);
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
        const { upcoming, future } = groupByStatus(
          [...trips.getState().records.values()],
          services.clock.getNow(),
        );
        routes.getState().clearTransientFailures();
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
