import { addDays, getLaterDate, getWeekday } from '../time/calendar';
import type { IsoDate, Timestamp } from '../time/units';
import { toLocalDate } from '../time/zones';
import { isRepeating, type Trip } from '../trip/model';
import { scheduleDay, type TripPlan } from './daySchedule';
import { getOccurrenceEnd, scheduleTrip, type TripSchedule } from './tripSchedule';

/** Returns the first date on or after `earliestDate` on which `trip` can start. */
export function findFirstStartDate(trip: Pick<Trip, 'repeatDays'>, earliestDate: IsoDate): IsoDate {
  if (!isRepeating(trip)) return earliestDate;
  const weekday = getWeekday(earliestDate);
  const dayOffsets = trip.repeatDays.map((repeatDay) => (repeatDay - weekday + 7) % 7);
  return addDays(earliestDate, Math.min(...dayOffsets));
}

/** Returns the start date of the first occurrence that has not ended, or of the only one. */
export function findNextOccurrenceDate(plan: TripPlan, now: Timestamp): IsoDate {
  const { trip } = plan;
  if (!isRepeating(trip)) return trip.startDate;

  const finalDayIndex = trip.days.length - 1;
  const hasEnded = (startDate: IsoDate): boolean =>
    getOccurrenceEnd(trip, scheduleDay(plan, startDate, finalDayIndex)) <= now;

  // A final day two days after the UTC date has not ended in any zone. Search back from there.
  let earliestDate = addDays(toLocalDate(now, 'UTC'), 2 - finalDayIndex);
  while (!hasEnded(addDays(earliestDate, -1))) earliestDate = addDays(earliestDate, -1);
  return findFirstStartDate(trip, getLaterDate(earliestDate, trip.startDate));
}

export function scheduleNextOccurrence(plan: TripPlan, now: Timestamp): TripSchedule {
  return scheduleTrip(plan, findNextOccurrenceDate(plan, now));
}
