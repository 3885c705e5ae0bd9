import { SAMPLE_PLACES } from '../dev/fakes/samplePlaces';
import { createStraightLineRoute } from '../dev/fakes/straightLineRouting';
import { listAdjacentPairs } from '../src/lib/collections';
import {
  buildSamplePoints,
  listSamplePoints,
  type SamplePoint,
} from '../src/lib/forecast/samplePoints';
import { buildTripForecast, type TripForecast } from '../src/lib/forecast/tripForecast';
import { buildTripRecord, type TripRecord } from '../src/lib/forecast/tripRecord';
import type { Coordinates } from '../src/lib/geo/coordinates';
import type { TripPlan } from '../src/lib/schedule/daySchedule';
import { scheduleNextOccurrence } from '../src/lib/schedule/recurrence';
import type { Locale, Vehicle } from '../src/lib/settings/settings';
import type { Timestamp } from '../src/lib/time/units';
import { toTimestamp } from '../src/lib/time/zones';
import { toPlace, type Place, type Stop, type Trip, type TripDay } from '../src/lib/trip/model';
import { getRouteKey, type CachedRoute, type Landmark } from '../src/lib/trip/route';
import type { Condition } from '../src/lib/weather/condition';
import { getLocationKey, type CachedForecast } from '../src/lib/weather/forecastCache';
import { UNKNOWN_WEATHER, type HourlyWeather } from '../src/lib/weather/hourlyWeather';

/** Parses "2027-01-15 08:00" as a wall-clock time in Denver, the zone of most of PLACES. */
export function parseDenverTime(dateAndTime: string): Timestamp {
  return toTimestamp(dateAndTime.slice(0, 10), dateAndTime.slice(11), 'America/Denver');
}

/** A Wednesday, two days before the default trip. */
export const NOW = parseDenverTime('2027-01-13 08:00');

export const PLACES = {
  ...SAMPLE_PLACES,
  omaha: { name: 'Omaha', lat: 41.2565, lon: -95.9345, timeZone: 'America/Chicago' },
  auckland: { name: 'Auckland', lat: -36.8485, lon: 174.7633, timeZone: 'Pacific/Auckland' },
  taupo: { name: 'Taupō', lat: -38.6857, lon: 176.0702, timeZone: 'Pacific/Auckland' },
};

export const WEATHER_CODES: Record<Condition, number | null> = {
  clear: 0,
  cloudy: 3,
  fog: 45,
  rain: 61,
  snow: 71,
  freezing: 66,
  thunder: 95,
  unknown: null,
};

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

/** Defaults to °C, km and the 12-hour clock, on a phone in Denver. */
export function buildLocale(overrides: Partial<Locale> = {}): Locale {
  return {
    tempUnit: 'C',
    distanceUnit: 'km',
    uses24HourClock: false,
    firstWeekday: 0,
    timeZone: 'America/Denver',
    ...overrides,
  };
}

export function buildStop(place: Place, overrides: Partial<Stop> = {}): Stop {
  return { ...toPlace(place), id: createTestId(), kind: 'rest', dwellMinutes: 0, ...overrides };
}

/** `places` are the start, the rest stops and the end. Without any, the day has no driving. */
export function buildDay(
  places: (Place & { dwellMinutes?: number })[] = [PLACES.denver, PLACES.vail],
  overrides: Partial<TripDay> = {},
): TripDay {
  const stops = places.map((place, index) => {
    if (index === 0) return buildStop(place, { kind: 'start' });
    if (index === places.length - 1) return buildStop(place, { kind: 'end' });
    return buildStop(place, { dwellMinutes: place.dwellMinutes ?? 0 });
  });
  return { id: createTestId(), departTime: '08:00', stops, ...overrides };
}

/** Defaults to one day from Denver to Vail, on Friday 2027-01-15 at 08:00. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: createTestId(),
    name: 'Ski weekend',
    startDate: '2027-01-15',
    repeatDays: [],
    days: [buildDay()],
    departureOverrides: [],
    createdAt: NOW,
    updatedAt: NOW,
    lastForecastAt: null,
    ...overrides,
  };
}

export function buildLandmark(overrides: Partial<Landmark> = {}): Landmark {
  return {
    kind: 'pass',
    name: 'Vail Pass',
    lat: 39.5306,
    lon: -106.2172,
    elevationMeters: 3250,
    distanceMeters: 100_000,
    ...overrides,
  };
}

/** Defaults to a straight line at 80 km/h. */
export function buildRoute(
  from: Coordinates,
  to: Coordinates,
  overrides: Partial<CachedRoute> = {},
): CachedRoute {
  return { ...createStraightLineRoute(from, to), routedAt: NOW, ...overrides };
}

/** Defaults to 10 °C with no hazard other than that of `condition`. */
export function buildWeather(
  condition: Condition = 'clear',
  overrides: Partial<HourlyWeather> = {},
): HourlyWeather {
  if (condition === 'unknown') return { ...UNKNOWN_WEATHER, ...overrides };
  return {
    ...UNKNOWN_WEATHER,
    condition,
    weatherCode: WEATHER_CODES[condition],
    temperatureC: 10,
    precipProbability: 0,
    precipitationMm: 0,
    gustKmh: 10,
    visibilityMeters: 20_000,
    ...overrides,
  };
}

export interface PlanOptions {
  trip?: Trip;
  /** For each segment in driving order: its minutes, its route's fields, or null for no route. */
  routes?: (number | Partial<CachedRoute> | null)[];
  vehicle?: Vehicle;
}

export function buildPlan(options: PlanOptions = {}): TripPlan {
  const { trip = buildTrip(), routes = [], vehicle = 'car' } = options;
  const stopPairs = trip.days.flatMap((day) => listAdjacentPairs(day.stops));
  const entries = stopPairs.flatMap(([from, to], index): [string, CachedRoute][] => {
    const route = routes[index];
    if (route === null) return [];
    const overrides = typeof route === 'number' ? { durationSeconds: route * 60 } : route;
    return [[getRouteKey(from, to), buildRoute(from, to, overrides)]];
  });
  return { trip, routes: new Map(entries), vehicle };
}

/** Null stands for a forecast that has not been fetched. */
export type PointWeather = Condition | HourlyWeather | null;

export function toHourlyWeather(value: Condition | HourlyWeather): HourlyWeather {
  return typeof value === 'string' ? buildWeather(value) : value;
}

export interface RecordOptions extends PlanOptions {
  /**
   * For each sample point in driving order, landmarks included. Points beyond the end of an array
   * are clear. Two points with the same location and hour both take the value of the later one.
   */
  weather?: PointWeather[] | ((point: SamplePoint, index: number) => PointWeather);
  now?: Timestamp;
  /** Defaults to `now`. */
  fetchedAt?: Timestamp;
}

/** Builds the record of the next occurrence at `now`, with every point clear by default. */
export function buildRecord(options: RecordOptions = {}): TripRecord {
  const { weather = [], now = NOW, fetchedAt = now } = options;
  const plan = buildPlan(options);
  const schedule = scheduleNextOccurrence(plan, now);
  const cache = new Map<string, Map<Timestamp, CachedForecast>>();
  listSamplePoints(buildSamplePoints(schedule.segments, new Map())).forEach((point, index) => {
    const value = Array.isArray(weather) ? weather[index] : weather(point, index);
    if (value === null) return;
    const hours = cache.get(getLocationKey(point)) ?? new Map<Timestamp, CachedForecast>();
    hours.set(point.forecastHour, { weather: toHourlyWeather(value ?? 'clear'), fetchedAt });
    cache.set(getLocationKey(point), hours);
  });
  return buildTripRecord(plan, schedule, cache);
}

export function buildForecast(options: RecordOptions = {}): TripForecast {
  return buildTripForecast(buildRecord(options), options.now ?? NOW);
}
