import { setImmediate } from 'node:timers/promises';

import { buildTripForecast, type TripForecast } from '../src/lib/forecast/tripForecast';
import type { TripRecord } from '../src/lib/forecast/tripRecord';
import type { Trip } from '../src/lib/trip/model';
import { createStores, type Stores } from '../src/stores/createStores';
import {
  clearRequestLogs,
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from './fakes/services';

export { clearRequestLogs, createTestServices, type TestServices };

export interface LoadedStores {
  stores: Stores;
  services: TestServices;
  /** Throws if no trip has `tripId`. */
  getRecord(tripId: string): TripRecord;
  getForecast(tripId: string): TripForecast;
}

export interface LoadedStoreOptions extends TestServiceOptions {
  /** Passing the services of earlier stores restarts the app on the same database and storage. */
  services?: TestServices;
  /** Saved and refreshed. The request logs are cleared afterwards. */
  trips?: Trip[];
}

const cleanups = new Map<TestServices, () => void>();

afterEach(async () => {
  await waitUntilIdle();
  cleanups.forEach((cleanup) => cleanup());
  cleanups.clear();
});

/**
 * Resolves once all background work is done, apart from timers and held responses. The fakes use
 * only microtasks, and Jest's fake timers do not replace this `setImmediate`.
 */
export async function waitUntilIdle(): Promise<void> {
  await setImmediate();
}

/** Creates stores as the app's launch does. Their timers stop after the test. */
export async function createLoadedStores(options: LoadedStoreOptions = {}): Promise<LoadedStores> {
  const services = options.services ?? (await createTestServices(options));
  cleanups.get(services)?.();
  const stores = createStores(services);
  const stopMonitoring = stores.lifecycle.startMonitoring();
  cleanups.set(services, () => {
    stopMonitoring();
    stores.search.getState().searchPlaces('', null);
  });

  await stores.lifecycle.loadAndRefresh();
  if (options.trips) {
    for (const trip of options.trips) {
      await stores.trips.getState().saveTrip(trip);
      await stores.refresh.getState().refreshTrip(trip.id);
    }
    clearRequestLogs(services);
  }

  function getRecord(tripId: string): TripRecord {
    const record = stores.trips.getState().records.get(tripId);
    if (!record) throw new Error(`no stored trip has tripId "${tripId}"`);
    return record;
  }
  const getForecast = (tripId: string): TripForecast =>
    buildTripForecast(getRecord(tripId), services.clock.getNow());
  return { stores, services, getRecord, getForecast };
}

/** Advances the fake clock together with Jest's fake timers, which must be enabled. */
export async function advanceTime({ clock }: TestServices, durationMs: number): Promise<void> {
  await waitUntilIdle();
  clock.setNow(clock.getNow() + durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}
