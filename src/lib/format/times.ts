import moment from 'moment';

import type { DayTime } from '../schedule/daySchedule';
import type { Locale } from '../settings/settings';
import { countDaysBetween } from '../time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS, type ClockTime, type Timestamp } from '../time/units';
import { getZoneAbbreviation, toLocalDate, toLocalTime } from '../time/zones';
import { formatShortDate } from './dates';
import { formatCount } from './text';

/** Returns "8:00 AM" or "08:00". */
export function formatClockTime(time: ClockTime, { uses24HourClock }: Locale): string {
  return uses24HourClock ? time : moment.utc(time, 'HH:mm').format('h:mm A');
}

/** Like `formatClockTime`, but shortens "8:00 AM" to "8 AM". */
export function formatShortClockTime(time: ClockTime, locale: Locale): string {
  return formatClockTime(time, locale).replace(':00 ', ' ');
}

/** Rounds as `formatDuration` does, so that a departure plus a duration reads as the arrival. */
function roundToMinute(timestamp: Timestamp): Timestamp {
  return Math.round(timestamp / MINUTE_MS) * MINUTE_MS;
}

function formatZonedTime(time: DayTime, locale: Locale): string {
  const prefix = time.isApproximate ? '~' : '';
  const clockTime = toLocalTime(roundToMinute(time.timestamp), time.timeZone);
  const zone = time.showsZone ? ` ${getZoneAbbreviation(time.timestamp, time.timeZone)}` : '';
  return `${prefix}${formatClockTime(clockTime, locale)}${zone}`;
}

/** Returns "5:00 PM", with "~" when approximate, "CST" across zones and "+1" after midnight. */
export function formatDayTime(time: DayTime, locale: Locale): string {
  const localDate = toLocalDate(roundToMinute(time.timestamp), time.timeZone);
  const dayOffset = countDaysBetween(time.date, localDate);
  const suffix = dayOffset === 0 ? '' : ` ${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
  return formatZonedTime(time, locale) + suffix;
}

/** Returns "Today 10:45 AM", "Fri 10:45 AM" or "Jan 22 3:00 PM", in the zone of `time`. */
export function formatDateAndTime(
  time: DayTime,
  now: Timestamp,
  locale: Locale,
  separator = ' ',
): string {
  const localDate = toLocalDate(roundToMinute(time.timestamp), time.timeZone);
  const date = formatShortDate(localDate, toLocalDate(now, time.timeZone));
  return date + separator + formatZonedTime(time, locale);
}

/** Returns "9:32 AM" for today and "Jan 8, 9:32 AM" otherwise, in the phone's zone. */
export function formatFetchTime(fetchedAt: Timestamp, now: Timestamp, locale: Locale): string {
  const date = toLocalDate(fetchedAt, locale.timeZone);
  const time = formatClockTime(toLocalTime(fetchedAt, locale.timeZone), locale);
  if (date === toLocalDate(now, locale.timeZone)) return time;
  return `${moment.utc(date).format('MMM D')}, ${time}`;
}

/** Returns "7 hours" or "3 days". */
export function formatAge(fetchedAt: Timestamp, now: Timestamp): string {
  const ageMs = Math.abs(now - fetchedAt);
  return ageMs < 2 * DAY_MS
    ? formatCount(Math.floor(ageMs / HOUR_MS), 'hour')
    : formatCount(Math.floor(ageMs / DAY_MS), 'day');
}
