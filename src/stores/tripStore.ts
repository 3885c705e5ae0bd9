import createLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { prepareDatabase, type Database } from '../db/database';
import { NewerDatabaseError } from '../db/migrations';
import {
  deleteAllForecasts,
  deleteExpiredForecasts,
  insertForecasts,
  selectForecasts,
} from '../db/repositories/forecastCache';
import {
  replaceTripRecord,
  selectTripRecords,
  updateTripRecord,
} from '../db/repositories/tripRecords';
import { deleteTrip } from '../db/repositories/trips';
import { listCacheRanges } from '../lib/forecast/samplePoints';
import {
  buildTripRecord,
  hasAnyLocation,
  isRecordCurrent,
  listChangedSegments,
  type TripRecord,
} from '../lib/forecast/tripRecord';
import { scheduleNextOccurrence } from '../lib/schedule/recurrence';
import { getTripStatus } from '../lib/schedule/status';
import type { Vehicle } from '../lib/settings/settings';
import type { Trip } from '../lib/trip/model';
import type { RouteCache } from '../lib/trip/route';
import type { CacheRange, ForecastCache } from '../lib/weather/forecastCache';
import type { LocationForecast } from '../lib/weather/hourlyWeather';
import type { Services } from '../services/services';
import { setMapEntry } from './immutableMaps';
import type { SettingsStore } from './settingsStore';

export type LoadState = 'loading' | 'ready' | 'failed' | 'newer-version';

/** Mirrors the database. Every write rejects, and changes no state, if it cannot be stored. */
export interface TripState {
  loadState: LoadState;
  records: ReadonlyMap<string, TripRecord>;
  /** Increases whenever the forecast cache changes. */
  cacheVersion: number;
  loadTrips(): Promise<void>;
  /** Creates or replaces `trip`. It keeps its stored routes and adopts any of `routes`. */
  saveTrip(trip: Trip, routes?: RouteCache): Promise<void>;
  updateTrip(tripId: string, update: (trip: Trip) => Trip): Promise<void>;
  deleteTrip(tripId: string): Promise<void>;
  /** Rebuilds the sample points if `routes` are added, or the occurrence or vehicle has changed. */
  resampleTrip(tripId: string, routes?: RouteCache): Promise<void>;
  /** Caches `forecasts` and resamples the trips that pass their locations. */
  addForecasts(forecasts: LocationForecast[]): Promise<void>;
  readForecasts(ranges: CacheRange[]): Promise<ForecastCache>;
  deleteExpiredForecasts(): Promise<void>;
  clearForecasts(): Promise<void>;
}

export type TripStore = StoreApi<TripState>;

export function createTripStore(
  { openDatabase, clock }: Services,
  settings: SettingsStore,
): TripStore {
  let database: Database | undefined;
  const runTransaction: Database['runTransaction'] = async (task) => {
    if (!database) throw new Error('The database is not open: loadTrips must succeed first');
    return database.runTransaction(task);
  };
  // A write reads the state, awaits the database and sets the state, so writes must not interleave.
  const runExclusively = createLimit(1);

  return createStore<TripState>((set, get) => {
    async function reloadRecords(): Promise<void> {
      const records = await runTransaction((connection) =>
        selectTripRecords(connection, clock.getNow()),
      );
      set({ records: new Map(records.map((record) => [record.trip.id, record])) });
    }

    /** A past trip keeps its vehicle: other times would need forecasts that no longer exist. */
    function chooseVehicle(trip: Trip, previous: TripRecord | undefined): Vehicle {
      const staysPast =
        previous?.trip.startDate === trip.startDate &&
        getTripStatus({ trip, schedule: previous.schedule }, clock.getNow()) === 'past';
      return staysPast ? previous.vehicle : settings.getState().settings.vehicle;
    }

    function needsResampling(record: TripRecord): boolean {
      const hasOtherVehicle = record.vehicle !== chooseVehicle(record.trip, record);
      return hasOtherVehicle || !isRecordCurrent(record, clock.getNow());
    }

    /** The one path by which sample points are built and stored. */
    async function storeTrip(trip: Trip, newRoutes: RouteCache = new Map()): Promise<void> {
      const previous = get().records.get(trip.id);
      const routes = new Map([...newRoutes, ...(previous?.routes ?? [])]);
      const plan = { trip, routes, vehicle: chooseVehicle(trip, previous) };
      const schedule = scheduleNextOccurrence(plan, clock.getNow());
      const cache = await get().readForecasts(listCacheRanges(schedule.segments));
      const record = buildTripRecord(plan, schedule, cache, previous?.samplePoints);

      await runTransaction((connection) =>
        previous?.trip.days === trip.days
          ? updateTripRecord(connection, record, listChangedSegments(previous, record))
          : replaceTripRecord(connection, record),
      );
      set({ records: setMapEntry(get().records, trip.id, record) });
    }

    return {
      loadState: 'loading',
      records: new Map(),
      cacheVersion: 0,

      loadTrips: () =>
        runExclusively(async () => {
          try {
            database ??= await prepareDatabase(await openDatabase());
            await reloadRecords();
            set({ loadState: 'ready' });
          } catch (error) {
            set({ loadState: error instanceof NewerDatabaseError ? 'newer-version' : 'failed' });
          }
        }),

      saveTrip: (trip, routes) => runExclusively(() => storeTrip(trip, routes)),

      updateTrip: (tripId, update) =>
        runExclusively(async () => {
          const record = get().records.get(tripId);
          if (record) await storeTrip({ ...update(record.trip), updatedAt: clock.getNow() });
        }),

      deleteTrip: (tripId) =>
        runExclusively(async () => {
          await runTransaction((connection) => deleteTrip(connection, tripId));
          set({ records: setMapEntry(get().records, tripId, null) });
        }),

      resampleTrip: (tripId, routes) =>
        runExclusively(async () => {
          const record = get().records.get(tripId);
          if (record && (routes || needsResampling(record))) await storeTrip(record.trip, routes);
        }),

      addForecasts: (forecasts) =>
        runExclusively(async () => {
          await runTransaction((connection) =>
            insertForecasts(connection, forecasts, clock.getNow()),
          );
          set({ cacheVersion: get().cacheVersion + 1 });
          const locationKeys = new Set(forecasts.map((forecast) => forecast.locationKey));
          for (const record of get().records.values()) {
            if (hasAnyLocation(record, locationKeys, clock.getNow())) await storeTrip(record.trip);
          }
        }),

      readForecasts: (ranges) =>
        runTransaction((connection) => selectForecasts(connection, ranges)),

      deleteExpiredForecasts: () =>
        runTransaction((connection) => deleteExpiredForecasts(connection, clock.getNow())),

      clearForecasts: () =>
        runExclusively(async () => {
          await runTransaction(deleteAllForecasts);
          await reloadRecords();
          set({ cacheVersion: get().cacheVersion + 1 });
        }),
    };
  });
}
