import { DAY_MS, type Timestamp } from '../../lib/time/units';
import type { CachedForecast, CacheRange, ForecastCache } from '../../lib/weather/forecastCache';
import { UNKNOWN_WEATHER, type LocationForecast } from '../../lib/weather/hourlyWeather';
import type { SqlConnection } from '../sql';
import { decodeWeather, encodeWeather } from './weatherPayload';

type HourColumns = [forecastHour: Timestamp, payload: string, fetchedAt: Timestamp];

export async function insertForecasts(
  connection: SqlConnection,
  forecasts: LocationForecast[],
  fetchedAt: Timestamp,
): Promise<void> {
  // One statement for each location lets the app draw frames between them.
  for (const { locationKey, hours } of forecasts) {
    const payloadsByHour = Object.fromEntries(
      hours.map(({ forecastHour, weather }) => [forecastHour, encodeWeather(weather)]),
    );
    await connection.runAsync(
      `INSERT OR REPLACE INTO forecast_cache (location_key, fetched_at, forecast_hour, payload)
       SELECT ?, ?, CAST(key AS INTEGER), value FROM json_each(?)`,
      [locationKey, fetchedAt, JSON.stringify(payloadsByHour)],
    );
  }
}

/** Skips corrupt rows, so that the next refresh fetches them again. */
export async function selectForecasts(
  connection: SqlConnection,
  ranges: CacheRange[],
): Promise<ForecastCache> {
  // A range can hold hundreds of hours, which load faster as one JSON value than as rows.
  const rows = await connection.getAllAsync<{ locationKey: string; hours: string }>(
    `SELECT value ->> 'locationKey' AS locationKey, (
       SELECT json_group_array(json_array(forecast_hour, payload, fetched_at))
       FROM forecast_cache
       WHERE location_key = value ->> 'locationKey'
         AND forecast_hour BETWEEN value ->> 'firstHour' AND value ->> 'lastHour'
     ) AS hours
     FROM json_each(?)`,
    [JSON.stringify(ranges)],
  );
  const cache = new Map<string, Map<Timestamp, CachedForecast>>();
  for (const row of rows) {
    const hours = cache.get(row.locationKey) ?? new Map<Timestamp, CachedForecast>();
    for (const [forecastHour, payload, fetchedAt] of JSON.parse(row.hours) as HourColumns[]) {
      const weather = decodeWeather(payload);
      if (weather) hours.set(forecastHour, { weather, fetchedAt });
    }
    if (hours.size > 0) cache.set(row.locationKey, hours);
  }
  return cache;
}

/** Deletes the rows whose forecast hour is more than a day before `now`. */
export async function deleteExpiredForecasts(
  connection: SqlConnection,
  now: Timestamp,
): Promise<void> {
  await connection.runAsync('DELETE FROM forecast_cache WHERE forecast_hour < ?', [now - DAY_MS]);
}

/** Removes every forecast value, from the sample points too. Keeps trips and routes. */
export async function deleteAllForecasts(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    'DELETE FROM forecast_cache; UPDATE trips SET last_forecast_at = NULL',
  );
  await connection.runAsync('UPDATE sample_points SET payload = ?, fetched_at = NULL', [
    encodeWeather(UNKNOWN_WEATHER),
  ]);
}
