import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { buildTripForecast, type TripForecast } from '../lib/forecast/tripForecast';
import type { TripRecord } from '../lib/forecast/tripRecord';
import { memoizeByObject } from '../lib/memoize';
import type { Locale } from '../lib/settings/settings';
import type { IsoDate, Timestamp } from '../lib/time/units';
import { toLocalDate } from '../lib/time/zones';
import type { CacheRange, ForecastCache } from '../lib/weather/forecastCache';
import { isOffline } from './connectionStore';
import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useNow(): Timestamp {
  return useStore(useStores().clock, (state) => state.now);
}

export function useLocale(): Locale {
  return useStore(useStores().settings, (state) => state.locale);
}

/** Returns the date in `timeZone`, which defaults to the phone's. */
export function useToday(timeZone?: string): IsoDate {
  const locale = useLocale();
  return useStore(useStores().clock, ({ now }) => toLocalDate(now, timeZone ?? locale.timeZone));
}

export function useIsOffline(): boolean {
  return useStore(useStores().connection, isOffline);
}

export function useTripRecord(tripId: string): TripRecord | undefined {
  return useStore(useStores().trips, (state) => state.records.get(tripId));
}

/** Memoized across components, so a screen reuses the forecast of the list row that opened it. */
const getTripForecast = memoizeByObject(buildTripForecast);

export function useTripForecast(record: TripRecord): TripForecast {
  return getTripForecast(record, useNow());
}

/** Reads `ranges`, which must be memoized, whenever the cache changes. Null until the first read. */
export function useForecastCache(ranges: CacheRange[]): ForecastCache | null {
  const { trips } = useStores();
  const cacheVersion = useStore(trips, (state) => state.cacheVersion);
  const [cache, setCache] = useState<ForecastCache | null>(null);

  useEffect(() => {
    // Reads complete in order, so an older result cannot replace a newer one.
    trips
      .getState()
      .readForecasts(ranges)
      .then(setCache, () => setCache(new Map()));
  }, [trips, ranges, cacheVersion]);

  return cache;
}
