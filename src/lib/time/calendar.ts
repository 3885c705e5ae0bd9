import { DAY_MS, type IsoDate } from './units';

// `Date` parses an IsoDate as UTC, where every day has 24 hours, so the phone's zone has no effect.

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => (firstWeekday + offset) % 7);
}
