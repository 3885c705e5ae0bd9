import type { TripRecord } from '../lib/forecast/tripRecord';
import type { Segment } from '../lib/schedule/daySchedule';
import { floorTimestamp, MINUTE_MS, type ClockTime, type IsoDate } from '../lib/time/units';
import {
  createDuplicate,
  createReturnCommute,
  createReturnTrip,
  type CopyContext,
} from '../lib/trip/copies';
import { isRepeating, type DepartureOverride, type Trip } from '../lib/trip/model';
import {
  addDepartureOverride,
  removeDepartureOverride,
  setDepartTime,
  setStartDate,
} from '../lib/trip/reschedule';
import type { Services } from '../services/services';
import type { ClockStore } from './clockStore';
import type { RefreshStore } from './refresh/refreshStore';
import type { TripStore } from './tripStore';

/**
 * Changes that need no editor. Each resolves once the change is stored, rejects if it cannot be,
 * and then loads any missing routes and weather in the background.
 */
export interface TripCommands {
  duplicateTrip(trip: Trip): Promise<Trip>;
  makeReturnTrip(record: Pick<TripRecord, 'trip' | 'schedule'>): Promise<Trip>;
  makeReturnCommute(trip: Trip, departTime: ClockTime): Promise<Trip>;
  /** Sets the start date, and the first day's `departTime` unless the trip repeats. */
  moveTrip(tripId: string, startDate: IsoDate, departTime?: ClockTime): Promise<void>;
  setDepartTime(tripId: string, dayIndex: number, departTime: ClockTime): Promise<void>;
  overrideDeparture(tripId: string, override: DepartureOverride): Promise<void>;
  /** Moves the departure of `segment` to the present minute. */
  leaveNow(tripId: string, segment: Segment): Promise<void>;
  undoDeparture(tripId: string, stopId: string): Promise<void>;
}

export function createTripCommands(
  { createId }: Services,
  { clock, trips, refresh }: { clock: ClockStore; trips: TripStore; refresh: RefreshStore },
): TripCommands {
  async function saveCopy(createCopy: (context: CopyContext) => Trip): Promise<Trip> {
    const copy = createCopy({ createId, now: clock.getState().updateNow() });
    await trips.getState().saveTrip(copy);
    void refresh.getState().refreshTrip(copy.id);
    return copy;
  }

  async function updateTrip(tripId: string, update: (trip: Trip) => Trip): Promise<void> {
    await trips.getState().updateTrip(tripId, update);
    void refresh.getState().refreshTrip(tripId);
  }

  function overrideDeparture(tripId: string, override: DepartureOverride): Promise<void> {
    return updateTrip(tripId, (trip) => addDepartureOverride(trip, override));
  }

  return {
    duplicateTrip: (trip) => saveCopy((context) => createDuplicate(trip, context)),
    makeReturnTrip: ({ trip, schedule }) =>
      saveCopy((context) => createReturnTrip(trip, schedule, context)),
    makeReturnCommute: (trip, departTime) =>
      saveCopy((context) => createReturnCommute(trip, departTime, context)),
    moveTrip: (tripId, startDate, departTime) =>
      updateTrip(tripId, (trip) => {
        const movedTrip = setStartDate(trip, startDate);
        return departTime && !isRepeating(trip)
          ? setDepartTime(movedTrip, 0, departTime)
          : movedTrip;
      }),
    setDepartTime: (tripId, dayIndex, departTime) =>
      updateTrip(tripId, (trip) => setDepartTime(trip, dayIndex, departTime)),
    overrideDeparture,
    leaveNow: (tripId, { from, departure }) =>
      overrideDeparture(tripId, {
        stopId: from.id,
        date: departure.date,
        departsAt: floorTimestamp(clock.getState().updateNow(), MINUTE_MS),
      }),
    undoDeparture: (tripId, stopId) =>
      updateTrip(tripId, (trip) => removeDepartureOverride(trip, stopId)),
  };
}
