import type { Coordinates } from '../geo/coordinates';
import type { ClockTime, IsoDate, Timestamp } from '../time/units';

export const MAX_DAY_COUNT = 60;
export const MAX_DWELL_MINUTES = 600;
export const MAX_NAME_LENGTH = 100;

export type CreateId = () => string;

export interface Place extends Coordinates {
  name: string;
  /** IANA zone name. */
  timeZone: string;
}

export const PLACE_KINDS = [
  'city',
  'town',
  'street',
  'park',
  'sight',
  'campsite',
  'hotel',
  'fuel',
  'rest_area',
  'airport',
  'pass',
  'coordinates',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface PlaceSuggestion extends Place {
  region: string;
  kind: PlaceKind;
}

export type StopKind = 'start' | 'rest' | 'end';

export interface Stop extends Place {
  id: string;
  kind: StopKind;
  dwellMinutes: number;
}

export interface TripDay {
  id: string;
  /** Wall-clock time at the start stop. */
  departTime: ClockTime;
  /** In driving order. Empty on a day without driving. */
  stops: Stop[];
}

/** Replaces the planned departure from one stop on one date, as "Leaving now" does. */
export interface DepartureOverride {
  stopId: string;
  date: IsoDate;
  departsAt: Timestamp;
}

export interface Trip {
  id: string;
  name: string;
  startDate: IsoDate;
  /** Weekdays, where 0 is Sunday. Empty when the trip does not repeat. */
  repeatDays: number[];
  /** A day's `dayIndex` is its index here, and `dayCount` is the length. */
  days: TripDay[];
  /** In the order they were made, so that Undo removes the last. */
  departureOverrides: DepartureOverride[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Fetch time of the newest forecast among the trip's sample points. */
  lastForecastAt: Timestamp | null;
}

export function isRepeating(trip: Pick<Trip, 'repeatDays'>): boolean {
  return trip.repeatDays.length > 0;
}

/** Drops the fields that a Stop or a PlaceSuggestion adds to a Place. */
export function toPlace({ name, lat, lon, timeZone }: Place): Place {
  return { name, lat, lon, timeZone };
}

export function isSamePlace(left: Place, right: Place): boolean {
  return left.name === right.name && left.lat === right.lat && left.lon === right.lon;
}
