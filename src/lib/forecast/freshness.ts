import type { Coordinates } from '../geo/coordinates';
import { HOUR_MS, type Timestamp } from '../time/units';
import { getLocationKey } from '../weather/forecastCache';
import { getNearestHour, isInsideHorizon } from '../weather/horizon';
import type { ForecastPoint } from './forecastPoints';
import type { TripForecast } from './tripForecast';

export type RefreshMode = 'manual' | 'automatic';

const MAX_AGES_MS: Record<RefreshMode, number> = { manual: HOUR_MS, automatic: 3 * HOUR_MS };
export const STALE_AGE_MS = 6 * HOUR_MS;

/** A fetch time in the future means that the clock was set back, so the distance counts too. */
function isOlderThan(fetchedAt: Timestamp, maxAgeMs: number, now: Timestamp): boolean {
  return Math.abs(now - fetchedAt) > maxAgeMs;
}

export function isStale({ status, lastUpdatedAt }: TripForecast, now: Timestamp): boolean {
  return (
    status !== 'past' && lastUpdatedAt !== null && isOlderThan(lastUpdatedAt, STALE_AGE_MS, now)
  );
}

/** Returns the distinct locations whose forecast is missing, or still ahead and too old. */
export function listLocationsToFetch(
  forecasts: TripForecast[],
  mode: RefreshMode,
  now: Timestamp,
): Coordinates[] {
  const isMissing = (point: ForecastPoint): boolean => point.fetchedAt === null;
  const isExpired = ({ fetchedAt }: ForecastPoint): boolean =>
    fetchedAt !== null && isOlderThan(fetchedAt, MAX_AGES_MS[mode], now);

  const points = forecasts
    .flatMap((forecast) => forecast.days)
    .flatMap((day) => [...day.points.filter(isMissing), ...day.remainingPoints.filter(isExpired)])
    .filter((point) => isInsideHorizon(getNearestHour(point.time.timestamp), now));
  const locations = new Map(
    points.map(({ lat, lon }) => [getLocationKey({ lat, lon }), { lat, lon }]),
  );
  return [...locations.values()];
}
