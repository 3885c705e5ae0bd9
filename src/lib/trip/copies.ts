import type { TripSchedule } from '../schedule/tripSchedule';
import { addDays, getLaterDate } from '../time/calendar';
import type { ClockTime, IsoDate, Timestamp } from '../time/units';
import { toLocalDate } from '../time/zones';
import { isRepeating, MAX_NAME_LENGTH, type CreateId, type StopKind, type Trip } from './model';

export interface CopyContext {
  createId: CreateId;
  now: Timestamp;
}

const REVERSED_KINDS: Record<StopKind, StopKind> = { start: 'end', rest: 'rest', end: 'start' };

function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`;
}

function copyTrip(trip: Trip, name: string, { createId, now }: CopyContext): Trip {
  return {
    ...trip,
    id: createId(),
    name: truncateName(name),
    days: trip.days.map((day) => ({
      ...day,
      id: createId(),
      stops: day.stops.map((stop) => ({ ...stop, id: createId() })),
    })),
    departureOverrides: [],
    createdAt: now,
    updatedAt: now,
    lastForecastAt: null,
  };
}

function copyTripInReverse(trip: Trip, context: CopyContext): Trip {
  const days = trip.days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) => ({ ...stop, kind: REVERSED_KINDS[stop.kind] })).reverse(),
  }));
  return copyTrip({ ...trip, days: days.reverse() }, `Return: ${trip.name}`, context);
}

export function createDuplicate(trip: Trip, context: CopyContext): Trip {
  return copyTrip(trip, `Copy of ${trip.name}`, context);
}

export function getReturnStartDate({ endDate, arrival }: TripSchedule): IsoDate {
  return addDays(getLaterDate(endDate, toLocalDate(arrival.timestamp, arrival.timeZone)), 1);
}

/** `schedule` is the occurrence of `trip` that the return trip follows. */
export function createReturnTrip(trip: Trip, schedule: TripSchedule, context: CopyContext): Trip {
  return {
    ...copyTripInReverse(trip, context),
    startDate: getReturnStartDate(schedule),
    repeatDays: [],
  };
}

export function isCommute(trip: Trip): boolean {
  return isRepeating(trip) && trip.days.length === 1;
}

/** Creates the drive home from a commute: the same weekdays, leaving at `departTime`. */
export function createReturnCommute(trip: Trip, departTime: ClockTime, context: CopyContext): Trip {
  const copy = copyTripInReverse(trip, context);
  return { ...copy, days: copy.days.map((day) => ({ ...day, departTime })) };
}
