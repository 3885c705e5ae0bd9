import { VEHICLE_PROFILES, type Vehicle } from '../settings/settings';
import type { HourlyWeather } from './hourlyWeather';

/** Worst first. */
const HAZARD_KINDS = [
  'freezing-rain',
  'heavy-snow',
  'thunderstorm',
  'snow',
  'ice-risk',
  'low-visibility',
  'strong-gusts',
  'heavy-rain',
] as const;

export type HazardKind = (typeof HAZARD_KINDS)[number];

const HEAVY_SNOW_CODES = new Set<number | null>([75, 86]);
const HEAVY_RAIN_CODES = new Set<number | null>([65, 82]);
const HEAVY_RAIN_MM = 7.6;
const ICE_RISK_TEMPERATURE_C = 1;
const LOW_VISIBILITY_METERS = 400;

/** Returns 1 for the mildest kind, and one more for each worse kind. */
export function getHazardSeverity(kind: HazardKind): number {
  return HAZARD_KINDS.length - HAZARD_KINDS.indexOf(kind);
}

function hasIceRisk({ temperatureC, condition, hasRecentPrecipitation }: HourlyWeather): boolean {
  const isWet = condition === 'rain' || condition === 'fog' || hasRecentPrecipitation;
  return isWet && temperatureC !== null && temperatureC <= ICE_RISK_TEMPERATURE_C;
}

function hasHeavyRain({ condition, precipitationMm, weatherCode }: HourlyWeather): boolean {
  const isHeavyAmount = precipitationMm !== null && precipitationMm >= HEAVY_RAIN_MM;
  return HEAVY_RAIN_CODES.has(weatherCode) || (condition === 'rain' && isHeavyAmount);
}

/** Returns the hazards of one hour, worst first. */
export function detectHazardKinds(weather: HourlyWeather, vehicle: Vehicle): HazardKind[] {
  const { condition, weatherCode, visibilityMeters, gustKmh } = weather;
  const { strongGustKmh } = VEHICLE_PROFILES[vehicle];
  const kinds: HazardKind[] = [];

  if (condition === 'freezing') kinds.push('freezing-rain');
  else if (HEAVY_SNOW_CODES.has(weatherCode)) kinds.push('heavy-snow');
  else if (condition === 'thunder') kinds.push('thunderstorm');
  else if (condition === 'snow') kinds.push('snow');
  else if (hasIceRisk(weather)) kinds.push('ice-risk');

  if (visibilityMeters !== null && visibilityMeters < LOW_VISIBILITY_METERS) {
    kinds.push('low-visibility');
  }
  if (gustKmh !== null && gustKmh >= strongGustKmh) kinds.push('strong-gusts');
  if (hasHeavyRain(weather)) kinds.push('heavy-rain');
  return kinds;
}
