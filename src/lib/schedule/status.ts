import { sortBy } from '../collections';
import { DAY_MS, type Timestamp } from '../time/units';
import { isRepeating, type Trip } from '../trip/model';
import type { TripSchedule } from './tripSchedule';

export const UPCOMING_WINDOW_MS = 10 * DAY_MS;

export type TripStatus = 'upcoming' | 'future' | 'past';

interface Occurrence {
  trip: Trip;
  schedule: TripSchedule;
}

export function getTripStatus({ trip, schedule }: Occurrence, now: Timestamp): TripStatus {
  if (now >= schedule.endsAt && !isRepeating(trip)) return 'past';
  return schedule.departure.timestamp < now + UPCOMING_WINDOW_MS ? 'upcoming' : 'future';
}

/** "Leaving now" at a rest stop can precede the first departure, so every segment is checked. */
export function hasDeparted({ segments }: TripSchedule, now: Timestamp): boolean {
  return segments.some(({ departure }) => departure.timestamp <= now);
}

export function isInProgress(schedule: TripSchedule, now: Timestamp): boolean {
  return now < schedule.endsAt && hasDeparted(schedule, now);
}

/** Upcoming and future trips sort soonest first, past trips latest first. */
export function groupByStatus<T extends Occurrence>(
  occurrences: readonly T[],
  now: Timestamp,
): Record<TripStatus, T[]> {
  const groups: Record<TripStatus, T[]> = { upcoming: [], future: [], past: [] };
  for (const occurrence of sortBy(occurrences, ({ schedule }) => schedule.departure.timestamp)) {
    groups[getTripStatus(occurrence, now)].push(occurrence);
  }
  groups.past.reverse();
  return groups;
}
