/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date in no particular zone, as `YYYY-MM-DD`. Sorts as text. */
export type IsoDate = string;

/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function floorTimestamp(timestamp: Timestamp, unitMs: number): Timestamp {
  return Math.floor(timestamp / unitMs) * unitMs;
}
