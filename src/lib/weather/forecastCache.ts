import type { Coordinates } from '../geo/coordinates';
import type { Timestamp } from '../time/units';
import type { HourlyWeather } from './hourlyWeather';

export interface CachedForecast {
  weather: HourlyWeather;
  fetchedAt: Timestamp;
}

/** Forecasts by `getLocationKey`, then by forecast hour. */
export type ForecastCache = ReadonlyMap<string, ReadonlyMap<Timestamp, CachedForecast>>;

/** Selects the cached hours of one location. Both bounds are inclusive. */
export interface CacheRange {
  locationKey: string;
  firstHour: Timestamp;
  lastHour: Timestamp;
}

/** Rounds to 3 decimals (about 100 m). Coarser rounding can move a valley road onto a slope. */
export function roundLocation({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 1000) / 1000, lon: Math.round(lon * 1000) / 1000 };
}

export function getLocationKey(location: Coordinates): string {
  const { lat, lon } = roundLocation(location);
  return `${lat},${lon}`;
}
