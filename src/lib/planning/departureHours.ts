import { createRange, getElement } from '../collections';
import { buildDayForecast, type DriveForecast } from '../forecast/dayForecast';
import { buildSamplePoints, listCacheRanges } from '../forecast/samplePoints';
import { summarizeWeather } from '../forecast/summary';
import {
  scheduleDay,
  type DaySchedule,
  type DayTime,
  type Segment,
  type TripPlan,
} from '../schedule/daySchedule';
import { addDays } from '../time/calendar';
import {
  DAY_MS,
  floorTimestamp,
  HOUR_MS,
  MINUTE_MS,
  type ClockTime,
  type Timestamp,
} from '../time/units';
import { toLocalDate, toLocalTime } from '../time/zones';
import type { DepartureOverride } from '../trip/model';
import { addDepartureOverride } from '../trip/reschedule';
import type { CacheRange, ForecastCache } from '../weather/forecastCache';

const EARLIER_HOUR_COUNT = 3;
const OPTION_COUNT = 7;

/** The rest of a day's drive, if the driver leaves at `departure`. */
export interface DepartureOption extends DriveForecast {
  departure: DayTime;
  arrival: DayTime;
  /** The override that selects this option for its date alone. */
  override: DepartureOverride;
  /** Whether this is the departure that the day has now. */
  isPlanned: boolean;
  isNow: boolean;
}

export interface DepartureContext {
  plan: TripPlan;
  day: DaySchedule;
  cache: ForecastCache;
  now: Timestamp;
}

export function getDepartTime({ departure }: DepartureOption): ClockTime {
  return toLocalTime(departure.timestamp, departure.timeZone);
}

/** Returns the segment that starts at the stop last left, or else the day's first. */
export function getNextSegment(day: DaySchedule): Segment {
  return getElement(
    day.segments.filter((segment) => !segment.isDriven),
    0,
  );
}

/** Returns the cache rows that the day reads at any of its departure options. */
export function listDepartureCacheRanges(day: DaySchedule): CacheRange[] {
  return listCacheRanges(day.segments, DAY_MS, day.endsAt - day.startsAt + OPTION_COUNT * HOUR_MS);
}

function buildOption(
  { plan, day, cache, now }: DepartureContext,
  departsAt: Timestamp,
): DepartureOption {
  const nextSegment = getNextSegment(day);
  const override = { stopId: nextSegment.from.id, date: day.date, departsAt };
  const trip = addDepartureOverride(plan.trip, override);
  const schedule = scheduleDay({ ...plan, trip }, addDays(day.date, -day.dayIndex), day.dayIndex);
  const samplePoints = buildSamplePoints(schedule.segments, cache);
  const forecast = buildDayForecast(schedule, {
    samplePoints,
    vehicle: plan.vehicle,
    now,
    hasEnded: false,
  });
  return {
    departure: getNextSegment(schedule).departure,
    arrival: getElement(schedule.segments, -1).arrival,
    override,
    isPlanned: departsAt === nextSegment.departure.timestamp,
    isNow: departsAt === floorTimestamp(now, MINUTE_MS),
    summary: summarizeWeather(forecast.remainingPoints),
    hazards: forecast.hazards,
  };
}

/** Returns the times around `plannedAt`, an hour apart, that are not before `earliest`. */
function listHourlyTimes(plannedAt: Timestamp, earliest: Timestamp): Timestamp[] {
  const firstOffset = Math.max(-EARLIER_HOUR_COUNT, Math.ceil((earliest - plannedAt) / HOUR_MS));
  return createRange(OPTION_COUNT).map((index) => plannedAt + (firstOffset + index) * HOUR_MS);
}

/** Compares the hours around the planned departure that are on the day's date and not past. */
export function compareDepartureHours(context: DepartureContext): DepartureOption[] {
  const { day, now } = context;
  const { timestamp, timeZone } = getNextSegment(day).departure;
  return listHourlyTimes(timestamp, Math.max(now, day.startsAt))
    .filter((departsAt) => toLocalDate(departsAt, timeZone) === day.date)
    .map((departsAt) => buildOption(context, departsAt));
}

/** Compares leaving now with leaving later, for the current day. */
export function compareDeparturesFromNow(context: DepartureContext): DepartureOption[] {
  const currentMinute = floorTimestamp(context.now, MINUTE_MS);
  const plannedAt = getNextSegment(context.day).departure.timestamp;
  // Once the planned time has passed, its minutes are irrelevant and whole hours read better.
  const referenceTime = plannedAt > currentMinute ? plannedAt : context.day.startsAt;
  const laterTimes = listHourlyTimes(referenceTime, currentMinute + MINUTE_MS);
  return [currentMinute, ...laterTimes].map((departsAt) => buildOption(context, departsAt));
}
