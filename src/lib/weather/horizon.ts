import { DAY_MS, floorTimestamp, HOUR_MS, type Timestamp } from '../time/units';

/** The range of every weather request, in UTC days around today. */
export const FORECAST_DAY_COUNT = 16;
export const PAST_DAY_COUNT = 1;

export const CERTAIN_WINDOW_MS = 7 * DAY_MS;

/** Returns the last forecast hour: 23:00 UTC on day +15. */
export function getHorizonEnd(now: Timestamp): Timestamp {
  return floorTimestamp(now, DAY_MS) + FORECAST_DAY_COUNT * DAY_MS - HOUR_MS;
}

/** Whether a weather request made at `now` would include `forecastHour`. */
export function isInsideHorizon(forecastHour: Timestamp, now: Timestamp): boolean {
  const firstHour = floorTimestamp(now, DAY_MS) - PAST_DAY_COUNT * DAY_MS;
  return firstHour <= forecastHour && forecastHour <= getHorizonEnd(now);
}

export function isLessCertain(timestamp: Timestamp, now: Timestamp): boolean {
  return timestamp - now > CERTAIN_WINDOW_MS;
}

/** Half past rounds to the later hour. */
export function getNearestHour(timestamp: Timestamp): Timestamp {
  return Math.round(timestamp / HOUR_MS) * HOUR_MS;
}
