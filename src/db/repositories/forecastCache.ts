import { DAY_MS, type Timestamp } from '../../lib/time/units';
import type { CachedForecast, CacheRange, ForecastCache } from '../../lib/weather/forecastCache';
import { UNKNOWN_WEATHER, type LocationForecast } from '../../lib/weather/hourlyWeather';
import { insertRows, type SqlConnection } from '../sql';
import { decodeWeather, encodeWeather } from './weatherPayload';

interface CacheRow {
  location_key: string;
  forecast_hour: Timestamp;
  payload: string;
  fetched_at: Timestamp;
}

export async function insertForecasts(
  connection: SqlConnection,
  forecasts: LocationForecast[],
  fetchedAt: Timestamp,
): Promise<void> {
  const rows = forecasts.flatMap(({ locationKey, hours }) =>
    hours.map(({ forecastHour, weather }) => ({
      location_key: locationKey,
      forecast_hour: forecastHour,
      payload: encodeWeather(weather),
      fetched_at: fetchedAt,
    })),
  );
  await insertRows(connection, 'forecast_cache', rows);
}

/** Skips corrupt rows, so that the next refresh fetches them again. */
export async function selectForecasts(
  connection: SqlConnection,
  ranges: CacheRange[],
): Promise<ForecastCache> {
  // CROSS JOIN fixes the join order: one primary key search for each range.
  const rows = await connection.getAllAsync<CacheRow>(
    `SELECT forecast_cache.* FROM json_each(?) CROSS JOIN forecast_cache
     WHERE location_key = value ->> 'locationKey'
       AND forecast_hour BETWEEN value ->> 'firstHour' AND value ->> 'lastHour'`,
    [JSON.stringify(ranges)],
  );
  const cache = new Map<string, Map<Timestamp, CachedForecast>>();
  for (const row of rows) {
    const weather = decodeWeather(row.payload);
    if (!weather) continue;
    const hours = cache.get(row.location_key) ?? new Map<Timestamp, CachedForecast>();
    hours.set(row.forecast_hour, { weather, fetchedAt: row.fetched_at });
    cache.set(row.location_key, hours);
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
