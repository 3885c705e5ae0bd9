import { getElement, listAdjacentPairs } from '../collections';
import { getDistanceMeters } from '../geo/coordinates';
import { VEHICLE_PROFILES, type Vehicle } from '../settings/settings';
import { addDays } from '../time/calendar';
import { MINUTE_MS, SECOND_MS, type IsoDate, type Timestamp } from '../time/units';
import { getUtcOffset, toTimestamp } from '../time/zones';
import type { Stop, Trip } from '../trip/model';
import { getRouteKey, type CachedRoute, type RouteCache } from '../trip/route';

/** 80 km/h, the speed assumed along the straight line of a segment that has no route. */
export const STRAIGHT_LINE_METERS_PER_SECOND = 80 / 3.6;

/** Everything that a trip's times depend on. */
export interface TripPlan {
  trip: Trip;
  routes: RouteCache;
  vehicle: Vehicle;
}

/** An instant of a travel day, with what is needed to display it. */
export interface DayTime {
  timestamp: Timestamp;
  timeZone: string;
  /** The travel day's date, which differs from the local date after midnight. */
  date: IsoDate;
  /** Whether the day's stops have different UTC offsets. */
  showsZone: boolean;
  /** Whether the time depends on a straight-line estimate. */
  isApproximate: boolean;
}

/** The drive from one stop to the next. */
export interface Segment {
  id: string;
  dayId: string;
  from: Stop;
  to: Stop;
  routeKey: string;
  route: CachedRoute | null;
  /** For the plan's vehicle. A straight-line estimate when `route` is null. */
  durationSeconds: number;
  departure: DayTime;
  arrival: DayTime;
  /** Whether `departure` comes from a DepartureOverride. */
  isRescheduled: boolean;
  /** Whether the driver has left a later stop. */
  isDriven: boolean;
}

export interface DaySchedule {
  dayIndex: number;
  date: IsoDate;
  /** Empty on a day without driving. */
  segments: Segment[];
  /** Where the day ends. On a day without driving, the last stop before it. */
  lastStop: Stop | null;
  /** Local midnight at the start of the day. */
  startsAt: Timestamp;
  /** The next local midnight, or the last arrival if that is later. */
  endsAt: Timestamp;
}

/** Maps stop indexes to departure times. An override cancels older ones at later stops. */
function resolveOverrides(trip: Trip, stops: Stop[], date: IsoDate): Map<number, Timestamp> {
  let entries: [number, Timestamp][] = [];
  for (const override of trip.departureOverrides) {
    const stopIndex = stops.findIndex((stop) => stop.id === override.stopId);
    if (override.date !== date || stopIndex === -1) continue;
    entries = [...entries.filter(([index]) => index < stopIndex), [stopIndex, override.departsAt]];
  }
  return new Map(entries);
}

function getDurationSeconds(
  from: Stop,
  to: Stop,
  route: CachedRoute | null,
  vehicle: Vehicle,
): number {
  const carSeconds =
    route?.durationSeconds ?? getDistanceMeters(from, to) / STRAIGHT_LINE_METERS_PER_SECOND;
  return Math.max(1, Math.round(carSeconds * VEHICLE_PROFILES[vehicle].durationFactor));
}

function scheduleSegments(plan: TripPlan, dayIndex: number, date: IsoDate): Segment[] {
  const { id: dayId, stops, departTime } = getElement(plan.trip.days, dayIndex);
  if (stops.length === 0) return [];

  const plannedAt = toTimestamp(date, departTime, getElement(stops, 0).timeZone);
  const showsZone = new Set(stops.map((stop) => getUtcOffset(plannedAt, stop.timeZone))).size > 1;
  const overrides = resolveOverrides(plan.trip, stops, date);
  const lastOverrideIndex = Math.max(-1, ...overrides.keys());

  let timestamp = plannedAt;
  let isApproximate = false;
  return listAdjacentPairs(stops).map(([from, to], index) => {
    const routeKey = getRouteKey(from, to);
    const route = plan.routes.get(routeKey) ?? null;
    const durationSeconds = getDurationSeconds(from, to, route, plan.vehicle);
    const isRescheduled = overrides.has(index);

    timestamp = overrides.get(index) ?? timestamp + from.dwellMinutes * MINUTE_MS;
    if (isRescheduled) isApproximate = false;
    const departure = { timestamp, timeZone: from.timeZone, date, showsZone, isApproximate };

    timestamp += durationSeconds * SECOND_MS;
    if (!route) isApproximate = true;
    const arrival = { timestamp, timeZone: to.timeZone, date, showsZone, isApproximate };

    return {
      // A stop starts at most one segment, so its id identifies the segment too.
      id: from.id,
      dayId,
      from,
      to,
      routeKey,
      route,
      durationSeconds,
      departure,
      arrival,
      isRescheduled,
      isDriven: index < lastOverrideIndex,
    };
  });
}

function findLastStop(trip: Trip, dayIndex: number): Stop | null {
  if (dayIndex < 0) return null;
  return getElement(trip.days, dayIndex).stops.at(-1) ?? findLastStop(trip, dayIndex - 1);
}

/** Schedules one day of the occurrence that starts on `startDate`. Accepts incomplete drafts. */
export function scheduleDay(plan: TripPlan, startDate: IsoDate, dayIndex: number): DaySchedule {
  const date = addDays(startDate, dayIndex);
  const segments = scheduleSegments(plan, dayIndex, date);
  const lastStop = findLastStop(plan.trip, dayIndex);
  const endZone = lastStop?.timeZone ?? 'UTC';
  const nextMidnight = toTimestamp(addDays(date, 1), '00:00', endZone);
  return {
    dayIndex,
    date,
    segments,
    lastStop,
    startsAt: toTimestamp(date, '00:00', segments[0]?.from.timeZone ?? endZone),
    endsAt: Math.max(nextMidnight, segments.at(-1)?.arrival.timestamp ?? nextMidnight),
  };
}
