import { getElement } from '../collections';
import type { ClockTime, IsoDate } from '../time/units';
import type { DepartureOverride, Trip } from './model';

export function setStartDate(trip: Trip, startDate: IsoDate): Trip {
  return startDate === trip.startDate ? trip : { ...trip, startDate, departureOverrides: [] };
}

/** Also removes the day's departure overrides, which would hide the new time. */
export function setDepartTime(trip: Trip, dayIndex: number, departTime: ClockTime): Trip {
  const stopIds = getElement(trip.days, dayIndex).stops.map((stop) => stop.id);
  return {
    ...trip,
    days: trip.days.map((day, index) => (index === dayIndex ? { ...day, departTime } : day)),
    departureOverrides: trip.departureOverrides.filter(({ stopId }) => !stopIds.includes(stopId)),
  };
}

/**
 * Also removes the stop's overrides from earlier occurrences, so the list stays bounded, and an
 * identical one, so that one Undo reverts a double tap.
 */
export function addDepartureOverride(trip: Trip, override: DepartureOverride): Trip {
  const retainedOverrides = trip.departureOverrides.filter(
    ({ stopId, date, departsAt }) =>
      stopId !== override.stopId || (date === override.date && departsAt !== override.departsAt),
  );
  return { ...trip, departureOverrides: [...retainedOverrides, override] };
}

/** Removes the newest override of the stop, which restores the schedule from before it. */
export function removeDepartureOverride(trip: Trip, stopId: string): Trip {
  const removedIndex = trip.departureOverrides
    .map((override) => override.stopId)
    .lastIndexOf(stopId);
  return {
    ...trip,
    departureOverrides: trip.departureOverrides.filter((_, index) => index !== removedIndex),
  };
}
