import { getElement } from '../collections';
import type { ClockTime, IsoDate } from '../time/units';
import { MAX_DAY_COUNT, toPlace, type CreateId, type Place, type Stop } from '../trip/model';

const DEFAULT_DEPART_TIME = '08:00';

export interface DayDraft {
  id: string;
  departTime: ClockTime;
  /** Whether the user marked "No driving this day". The stops are kept until Save. */
  skipsDriving: boolean;
  /** Null follows the previous day's end. */
  start: Place | null;
  restStops: Stop[];
  end: Place | null;
}

export interface TripDraft {
  id: string;
  name: string;
  startDate: IsoDate;
  repeatDays: number[];
  dayCount: number;
  /** Can be longer than `dayCount`: removed days are kept until Save. */
  days: DayDraft[];
}

/** The stop of a day that a picked place fills. A rest stop without `stopId` is appended. */
export type StopTarget = { kind: 'start' } | { kind: 'end' } | { kind: 'rest'; stopId?: string };

function createDayDraft(id: string, departTime: ClockTime): DayDraft {
  return { id, departTime, skipsDriving: false, start: null, restStops: [], end: null };
}

export function createDraft(startDate: IsoDate, createId: CreateId): TripDraft {
  const days = [createDayDraft(createId(), DEFAULT_DEPART_TIME)];
  return { id: createId(), name: '', startDate, repeatDays: [], dayCount: 1, days };
}

function isValidDayCount(dayCount: number): boolean {
  return Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_DAY_COUNT;
}

/** Ignores an invalid `dayCount`. */
export function setDayCount(draft: TripDraft, dayCount: number, createId: CreateId): TripDraft {
  if (!isValidDayCount(dayCount)) return draft;
  const days = [...draft.days];
  while (days.length < dayCount) {
    days.push(createDayDraft(createId(), getElement(days, -1).departTime));
  }
  return { ...draft, dayCount, days };
}

export function toggleRepeatDay(draft: TripDraft, weekday: number): TripDraft {
  const repeatDays = draft.repeatDays.includes(weekday)
    ? draft.repeatDays.filter((repeatDay) => repeatDay !== weekday)
    : [...draft.repeatDays, weekday].sort();
  return { ...draft, repeatDays };
}

export function canSkipDriving(draft: TripDraft, dayIndex: number): boolean {
  return dayIndex > 0 && dayIndex < draft.dayCount - 1;
}

export function updateDay(
  draft: TripDraft,
  dayIndex: number,
  update: (day: DayDraft) => DayDraft,
): TripDraft {
  return {
    ...draft,
    days: draft.days.map((day, index) => (index === dayIndex ? update(day) : day)),
  };
}

export function updateRestStop(day: DayDraft, stopId: string, changes: Partial<Stop>): DayDraft {
  const restStops = day.restStops.map((stop) =>
    stop.id === stopId ? { ...stop, ...changes } : stop,
  );
  return { ...day, restStops };
}

export function setStopPlace(
  day: DayDraft,
  target: StopTarget,
  pickedPlace: Place,
  createId: CreateId,
): DayDraft {
  const place = toPlace(pickedPlace);
  if (target.kind !== 'rest') return { ...day, [target.kind]: place };
  if (target.stopId) return updateRestStop(day, target.stopId, place);
  const stop: Stop = { ...place, id: createId(), kind: 'rest', dwellMinutes: 0 };
  return { ...day, restStops: [...day.restStops, stop] };
}

export function removeRestStop(day: DayDraft, stopId: string): DayDraft {
  return { ...day, restStops: day.restStops.filter((stop) => stop.id !== stopId) };
}

export function moveRestStop(day: DayDraft, fromIndex: number, toIndex: number): DayDraft {
  const restStops = [...day.restStops];
  restStops.splice(toIndex, 0, ...restStops.splice(fromIndex, 1));
  return { ...day, restStops };
}

/** Returns the days that Save would store, with each `start` and `skipsDriving` resolved. */
export function resolveDays(draft: TripDraft): DayDraft[] {
  let previousEnd: Place | null = null;
  return draft.days.slice(0, draft.dayCount).map((day, dayIndex) => {
    if (day.skipsDriving && canSkipDriving(draft, dayIndex)) return { ...day, start: previousEnd };
    const start = day.start ?? previousEnd;
    previousEnd = day.end;
    return { ...day, skipsDriving: false, start };
  });
}

/** Returns the stops picked so far on a resolved day, in driving order. */
export function listStops(day: DayDraft): Stop[] {
  if (day.skipsDriving) return [];
  const listEndpoint = (kind: 'start' | 'end'): Stop[] => {
    const place = day[kind];
    return place ? [{ ...place, id: `${day.id}-${kind}`, kind, dwellMinutes: 0 }] : [];
  };
  return [...listEndpoint('start'), ...day.restStops, ...listEndpoint('end')];
}

/** Returns the place to search near: the stop before `target`, or else any stop of the trip. */
export function findSearchOrigin(
  draft: TripDraft,
  dayIndex: number,
  target: StopTarget,
): Place | null {
  const days = resolveDays(draft);
  const day = getElement(days, dayIndex);
  const restIndex = day.restStops.findIndex(
    (stop) => target.kind === 'rest' && stop.id === target.stopId,
  );
  const restStops = restIndex === -1 ? day.restStops : day.restStops.slice(0, restIndex);
  const precedingStops = [
    ...days.slice(0, dayIndex).flatMap(listStops),
    ...(target.kind === 'start' ? [] : listStops({ ...day, restStops, end: null })),
  ];
  return precedingStops.at(-1) ?? days.flatMap(listStops)[0] ?? null;
}
