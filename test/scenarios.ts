import { createRange, getElement } from '../src/lib/collections';
import type { DayTime } from '../src/lib/schedule/daySchedule';
import { HOUR_MS, type Timestamp } from '../src/lib/time/units';
import { toLocalDate, toLocalTime } from '../src/lib/time/zones';
import type { Trip, TripDay } from '../src/lib/trip/model';
import { addDepartureOverride } from '../src/lib/trip/reschedule';
import type { CachedRoute } from '../src/lib/trip/route';
import type { CachedForecast, CacheRange, ForecastCache } from '../src/lib/weather/forecastCache';
import {
  buildDay,
  buildLandmark,
  buildTrip,
  NOW,
  parseDenverTime,
  PLACES,
  toHourlyWeather,
  type PointWeather,
} from './builders';

/** Denver to Moab, with 30 minutes in Vail. */
export function buildRestStopTrip(overrides: Partial<Trip> = {}): Trip {
  const day = buildDay([PLACES.denver, { ...PLACES.vail, dwellMinutes: 30 }, PLACES.moab]);
  return buildTrip({ days: [day], ...overrides });
}

/** Denver to Boulder at 07:15, on Mondays and Wednesdays since 2027-01-04. */
export function buildCommute(overrides: Partial<Trip> = {}): Trip {
  const days = [buildDay([PLACES.denver, PLACES.boulder], { departTime: '07:15' })];
  const fields = { name: 'Commute', startDate: '2027-01-04', repeatDays: [1, 3], days };
  return buildTrip({ ...fields, ...overrides });
}

/** Consecutive days due south, each covering `degreesPerDay` of latitude (111 km a degree). */
export function buildDays(dayCount: number, degreesPerDay = 0.5): TripDay[] {
  const towns = createRange(dayCount + 1).map((index) => ({
    ...PLACES.denver,
    name: `Town ${index}`,
    lat: 60 - index * degreesPerDay,
  }));
  return createRange(dayCount).map((index) => buildDay(towns.slice(index, index + 2)));
}

/** A route of 2 hours that crosses Vail Pass after 85 minutes, so the pass is its fourth point. */
export const VAIL_PASS_ROUTE: Partial<CachedRoute> = {
  durationSeconds: 7200,
  distanceMeters: 120_000,
  landmarks: [buildLandmark({ distanceMeters: 85_000 })],
};

/** Applies "Leaving now" to a stop of the first day, at a time such as "2027-01-15 10:10". */
export function leaveStopAt(trip: Trip, stopIndex: number, denverTime: string): Trip {
  return addDepartureOverride(trip, {
    stopId: getElement(getElement(trip.days, 0).stops, stopIndex).id,
    date: denverTime.slice(0, 10),
    departsAt: parseDenverTime(denverTime),
  });
}

/** Fills exactly `ranges`. `getWeather` receives each hour as Denver time: "2027-01-15 09:00". */
export function buildCache(
  ranges: CacheRange[],
  getWeather: (denverTime: string, locationKey: string) => PointWeather = () => 'clear',
): ForecastCache {
  const cache = new Map<string, Map<Timestamp, CachedForecast>>();
  for (const { locationKey, firstHour, lastHour } of ranges) {
    const hours = cache.get(locationKey) ?? new Map<Timestamp, CachedForecast>();
    for (let timestamp = firstHour; timestamp <= lastHour; timestamp += HOUR_MS) {
      const value = getWeather(toWallClock({ timestamp, timeZone: 'America/Denver' }), locationKey);
      if (value) hours.set(timestamp, { weather: toHourlyWeather(value), fetchedAt: NOW });
    }
    cache.set(locationKey, hours);
  }
  return cache;
}

/** Returns "2027-01-15 08:00", in the zone of the given time. */
export function toWallClock(time: Pick<DayTime, 'timestamp' | 'timeZone'>): string {
  const { timestamp, timeZone } = time;
  return `${toLocalDate(timestamp, timeZone)} ${toLocalTime(timestamp, timeZone)}`;
}

export function listStopNames(trip: Trip): string[][] {
  return trip.days.map((day) => day.stops.map((stop) => stop.name));
}
