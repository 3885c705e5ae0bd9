import type { TemperatureRange } from '../forecast/summary';
import type { Locale } from '../settings/settings';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

function formatInteger(value: number): string {
  // Adding 0 turns a rounded -0 into 0.
  return String(Math.round(value) + 0)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');
}

export function formatTemperature(temperatureC: number | null, { tempUnit }: Locale): string {
  if (temperatureC === null) return '–';
  return `${formatInteger(tempUnit === 'F' ? temperatureC * 1.8 + 32 : temperatureC)}°`;
}

/** Returns "19° to 56°", or "19°" when both ends round to it. */
export function formatTemperatureRange(range: TemperatureRange, locale: Locale): string {
  const min = formatTemperature(range.minC, locale);
  const max = formatTemperature(range.maxC, locale);
  return min === max ? min : `${min} to ${max}`;
}

/** Shows one decimal under 10 km or 10 mi. */
export function formatDistance(meters: number, { distanceUnit }: Locale): string {
  const value = meters / (distanceUnit === 'mi' ? METERS_PER_MILE : 1000);
  return `${value < 10 ? Math.round(value * 10) / 10 : formatInteger(value)} ${distanceUnit}`;
}

/** Formats an elevation or a short distance in metres or feet. */
export function formatShortLength(meters: number, { distanceUnit }: Locale): string {
  return distanceUnit === 'mi'
    ? `${formatInteger(meters / METERS_PER_FOOT)} ft`
    : `${formatInteger(meters)} m`;
}

export function formatVisibility(meters: number, locale: Locale): string {
  return meters < 1000 ? formatShortLength(meters, locale) : formatDistance(meters, locale);
}

export function formatSpeed(kmh: number, { distanceUnit }: Locale): string {
  return distanceUnit === 'mi'
    ? `${formatInteger((kmh * 1000) / METERS_PER_MILE)} mph`
    : `${formatInteger(kmh)} km/h`;
}

/** Returns "45 min", "2 h" or "1 h 45 min". A positive duration is at least "1 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "1 h 45 min · 97 mi". */
export function formatDrive(
  drive: { durationSeconds: number; distanceMeters: number },
  locale: Locale,
): string {
  return `${formatDuration(drive.durationSeconds)} · ${formatDistance(drive.distanceMeters, locale)}`;
}
