import type { MomentZone } from 'moment-timezone';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { MINUTE_MS, type ClockTime, type IsoDate, type Timestamp } from './units';

// These functions use moment's Zone objects, which cost far less than a moment per conversion.

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** Returns the zone that is `utcOffsetHours` ahead of UTC, to the nearest hour. */
export function getFixedOffsetZone(utcOffsetHours: number): string {
  const hours = Math.round(utcOffsetHours);
  // The names of these zones have the opposite sign.
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

/** Returns `timeZone`, or the fixed-offset zone at `lon` if the bundled zone data lacks it. */
export function resolveTimeZone(timeZone: string, lon: number): string {
  return isKnownTimeZone(timeZone) ? timeZone : getFixedOffsetZone(lon / 15);
}

function getZone(timeZone: string): MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA zone`);
  return zone;
}

/** A `time` that a daylight saving transition skips moves forward by the skipped interval. */
export function toTimestamp(date: IsoDate, time: ClockTime, timeZone: string): Timestamp {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  return wallClock + getZone(timeZone).parse(wallClock) * MINUTE_MS;
}

/** Returns the minutes to add to local time to get UTC. */
export function getUtcOffset(timestamp: Timestamp, timeZone: string): number {
  return getZone(timeZone).utcOffset(timestamp);
}

function toLocalIsoString(timestamp: Timestamp, timeZone: string): string {
  return new Date(timestamp - getUtcOffset(timestamp, timeZone) * MINUTE_MS).toISOString();
}

export function toLocalDate(timestamp: Timestamp, timeZone: string): IsoDate {
  return toLocalIsoString(timestamp, timeZone).slice(0, 10);
}

export function toLocalTime(timestamp: Timestamp, timeZone: string): ClockTime {
  return toLocalIsoString(timestamp, timeZone).slice(11, 16);
}

/** Returns "CST", or "UTC-03" for a zone that has no letters. */
export function getZoneAbbreviation(timestamp: Timestamp, timeZone: string): string {
  return getZone(timeZone).abbr(timestamp).replace(/^[+-]/, 'UTC$&');
}
