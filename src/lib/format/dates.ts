import moment from 'moment';

import { countDaysBetween, listWeekdays } from '../time/calendar';
import type { IsoDate } from '../time/units';

/** Formats `date` with a moment pattern. */
export function formatDate(date: IsoDate, pattern: string): string {
  return moment.utc(Date.parse(date)).format(pattern);
}

function isSameYear(left: IsoDate, right: IsoDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** Returns "Fri, Jan 15", with the year when it is not that of `today`. */
export function formatFullDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isSameYear(date, today) ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
}

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Returns "Today", "Tomorrow", "Yesterday" or the full date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatFullDate(date, today);
}

/** Returns the shortest unambiguous name: "Today", "Tomorrow", "Fri" or "Jan 22". */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  const dayOffset = countDaysBetween(today, date);
  const isThisWeek = dayOffset > 0 && dayOffset < 7;
  return RELATIVE_DAY_NAMES.get(dayOffset) ?? formatDate(date, isThisWeek ? 'ddd' : 'MMM D');
}

/** Returns "Jan 15", "Jan 15 – 17", "Jan 30 – Feb 2" or "Dec 22 – 23, 2026". */
export function formatDateRange(
  { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate },
  today: IsoDate,
): string {
  if (!isSameYear(startDate, endDate)) {
    return `${formatDate(startDate, 'MMM D, YYYY')} – ${formatDate(endDate, 'MMM D, YYYY')}`;
  }
  const yearPattern = isSameYear(endDate, today) ? '' : ', YYYY';
  if (startDate === endDate) return formatDate(startDate, `MMM D${yearPattern}`);
  const endPattern = startDate.slice(0, 7) === endDate.slice(0, 7) ? 'D' : 'MMM D';
  return `${formatDate(startDate, 'MMM D')} – ${formatDate(endDate, endPattern + yearPattern)}`;
}

/** Returns "Sunday" for 0. */
export function formatWeekday(weekday: number): string {
  return moment.weekdays(weekday);
}

/** Returns "Mon, Wed", "Weekdays", "Weekends" or "Every day". */
export function formatRepeatDays(repeatDays: number[], firstWeekday: number): string {
  switch ([...repeatDays].sort().join('')) {
    case '0123456':
      return 'Every day';
    case '12345':
      return 'Weekdays';
    case '06':
      return 'Weekends';
    default:
      return listWeekdays(firstWeekday)
        .filter((weekday) => repeatDays.includes(weekday))
        .map((weekday) => moment.weekdaysShort(weekday))
        .join(', ');
  }
}
