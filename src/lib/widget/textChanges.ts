import { STALE_AGE_MS } from '../forecast/freshness';
import type { TripForecast } from '../forecast/tripForecast';
import { formatAge } from '../format/times';
import type { Locale } from '../settings/settings';
import { addDays } from '../time/calendar';
import { floorTimestamp, HOUR_MS, MINUTE_MS, type Timestamp } from '../time/units';
import { toLocalDate, toTimestamp } from '../time/zones';
import { CERTAIN_WINDOW_MS } from '../weather/horizon';
import { getCurrentDeparture, getLatestDisplayedTime } from './content';

/** Ages grow on multiples of this interval, so trips with different fetch times share entries. */
const AGE_UPDATE_INTERVAL_MS = 30 * MINUTE_MS;

function getNextMidnight(time: Timestamp, timeZone: string): Timestamp {
  return toTimestamp(addDays(toLocalDate(time, timeZone), 1), '00:00', timeZone);
}

/** Returns when a forecast turns stale or, if it is stale at `time`, when its age next grows. */
function getNextAgeChange(fetchedAt: Timestamp, time: Timestamp): Timestamp {
  const staleAt = fetchedAt + STALE_AGE_MS + 1;
  if (time < staleAt) return staleAt;
  let changesAt = fetchedAt + floorTimestamp(time - fetchedAt, HOUR_MS);
  while (formatAge(fetchedAt, changesAt) === formatAge(fetchedAt, time)) changesAt += HOUR_MS;
  return Math.ceil(changesAt / AGE_UPDATE_INTERVAL_MS) * AGE_UPDATE_INTERVAL_MS;
}

/** Returns the first instant after `time` at which `forecasts` can read differently. */
export function findNextTextChange(
  forecasts: TripForecast[],
  time: Timestamp,
  locale: Locale,
): Timestamp {
  const changeTimes = forecasts.flatMap((forecast) => [
    getNextMidnight(time, getCurrentDeparture(forecast).timeZone),
    getNextMidnight(time, locale.timeZone),
    getLatestDisplayedTime(forecast) - CERTAIN_WINDOW_MS,
    forecast.lastUpdatedAt === null ? Infinity : getNextAgeChange(forecast.lastUpdatedAt, time),
  ]);
  return Math.min(...changeTimes.filter((changeTime) => changeTime > time));
}
