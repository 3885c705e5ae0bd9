import { getElement, listAdjacentPairs, sumBy } from '../collections';
import { HOUR_MS, type IsoDate, type Timestamp } from '../time/units';
import { isRepeating, type Trip } from '../trip/model';
import {
  scheduleDay,
  type DaySchedule,
  type DayTime,
  type Segment,
  type TripPlan,
} from './daySchedule';

/** The times of one occurrence of a trip. */
export interface TripSchedule {
  startDate: IsoDate;
  endDate: IsoDate;
  days: DaySchedule[];
  /** The segments of all days, in driving order. */
  segments: Segment[];
  departure: DayTime;
  arrival: DayTime;
  endsAt: Timestamp;
}

export function getOccurrenceEnd(trip: Trip, finalDay: DaySchedule): Timestamp {
  const { arrival } = getElement(finalDay.segments, -1);
  return isRepeating(trip) && !arrival.isApproximate
    ? arrival.timestamp + HOUR_MS
    : finalDay.endsAt;
}

export function scheduleDays(plan: TripPlan, startDate: IsoDate): DaySchedule[] {
  return plan.trip.days.map((_, dayIndex) => scheduleDay(plan, startDate, dayIndex));
}

export function scheduleTrip(plan: TripPlan, startDate: IsoDate): TripSchedule {
  const days = scheduleDays(plan, startDate);
  const segments = days.flatMap((day) => day.segments);
  const finalDay = getElement(days, -1);
  return {
    startDate,
    endDate: finalDay.date,
    days,
    segments,
    departure: getElement(segments, 0).departure,
    arrival: getElement(segments, -1).arrival,
    endsAt: getOccurrenceEnd(plan.trip, finalDay),
  };
}

/** Returns the first day that has started and not ended. */
export function findCurrentDay(schedule: TripSchedule, now: Timestamp): DaySchedule | undefined {
  return schedule.days.find((day) => day.startsAt <= now && now < day.endsAt);
}

export interface DayOverlap {
  departure: DayTime;
  previousArrival: DayTime;
  previousDayIndex: number;
}

/** Finds the days that depart before the previous driving day arrives, by `dayIndex`. */
export function findDayOverlaps(days: DaySchedule[]): Map<number, DayOverlap> {
  const overlaps = new Map<number, DayOverlap>();
  const drivingDays = days.filter((day) => day.segments.length > 0);
  for (const [previousDay, day] of listAdjacentPairs(drivingDays)) {
    const { departure } = getElement(day.segments, 0);
    const previousArrival = getElement(previousDay.segments, -1).arrival;
    if (departure.timestamp < previousArrival.timestamp) {
      overlaps.set(day.dayIndex, {
        departure,
        previousArrival,
        previousDayIndex: previousDay.dayIndex,
      });
    }
  }
  return overlaps;
}

export interface DriveTotals {
  durationSeconds: number;
  distanceMeters: number;
  /** Segments without a route, which the two sums exclude. */
  missingRouteCount: number;
}

export function getDriveTotals(segments: Segment[]): DriveTotals {
  const routedSegments = segments.filter((segment) => segment.route);
  return {
    durationSeconds: sumBy(routedSegments, (segment) => segment.durationSeconds),
    distanceMeters: sumBy(segments, (segment) => segment.route?.distanceMeters ?? 0),
    missingRouteCount: segments.length - routedSegments.length,
  };
}
