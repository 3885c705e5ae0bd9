import type { Timestamp } from '../time/units';
import { isSamePlace, toPlace, type Place, type Trip, type TripDay } from '../trip/model';
import { listStops, resolveDays, type DayDraft, type TripDraft } from './draft';

export function convertTripToDraft(trip: Trip): TripDraft {
  let previousEnd: Place | undefined;
  const days = trip.days.map(({ id, departTime, stops }): DayDraft => {
    const start = stops.at(0);
    const end = stops.at(-1);
    const followsPreviousDay = start && previousEnd && isSamePlace(start, previousEnd);
    previousEnd = end ?? previousEnd;
    return {
      id,
      departTime,
      skipsDriving: stops.length === 0,
      start: start && !followsPreviousDay ? toPlace(start) : null,
      restStops: stops.slice(1, -1),
      end: end ? toPlace(end) : null,
    };
  });
  const { id, name, startDate, repeatDays } = trip;
  return { id, name, startDate, repeatDays, dayCount: days.length, days };
}

/** Collapses whitespace and control characters, which pasted text can contain. */
export function normalizeName(name: string): string {
  return name.replace(/[\s\u0000-\u001f\u200b]+/g, ' ').trim();
}

function isSameDay(left: TripDay, right: TripDay): boolean {
  return (
    left.departTime === right.departTime &&
    left.stops.length === right.stops.length &&
    left.stops.every((stop, index) => {
      const other = right.stops[index];
      return other && isSamePlace(stop, other) && stop.dwellMinutes === other.dwellMinutes;
    })
  );
}

/**
 * `original` is the stored trip that `draft` edits. Its departure overrides survive only on
 * unchanged days of an unchanged start date.
 */
export function convertDraftToTrip(
  draft: TripDraft,
  original: Trip | undefined,
  now: Timestamp,
): Trip {
  const unchangedStopIds = new Set<string>();
  const days = resolveDays(draft).map((dayDraft, dayIndex) => {
    const day = { id: dayDraft.id, departTime: dayDraft.departTime, stops: listStops(dayDraft) };
    const originalDay = original?.days[dayIndex];
    if (!originalDay || !isSameDay(day, originalDay)) return day;
    originalDay.stops.forEach((stop) => unchangedStopIds.add(stop.id));
    return originalDay;
  });
  const overrides = original?.startDate === draft.startDate ? original.departureOverrides : [];
  return {
    id: draft.id,
    name: normalizeName(draft.name),
    startDate: draft.startDate,
    repeatDays: draft.repeatDays,
    days,
    departureOverrides: overrides.filter(({ stopId }) => unchangedStopIds.has(stopId)),
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
    lastForecastAt: original?.lastForecastAt ?? null,
  };
}
