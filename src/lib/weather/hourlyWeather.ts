import type { Timestamp } from '../time/units';
import type { Condition } from './condition';

/** One hour's forecast at one location. Null means that the source has no value. */
export interface HourlyWeather {
  condition: Condition;
  weatherCode: number | null;
  temperatureC: number | null;
  /** 0 to 100. */
  precipProbability: number | null;
  precipitationMm: number | null;
  /** Whether any precipitation falls in the six hours up to this one. */
  hasRecentPrecipitation: boolean;
  gustKmh: number | null;
  visibilityMeters: number | null;
  isNight: boolean;
}

export const UNKNOWN_WEATHER: HourlyWeather = {
  condition: 'unknown',
  weatherCode: null,
  temperatureC: null,
  precipProbability: null,
  precipitationMm: null,
  hasRecentPrecipitation: false,
  gustKmh: null,
  visibilityMeters: null,
  isNight: false,
};

/** All the forecast hours of one location. */
export interface LocationForecast {
  locationKey: string;
  hours: { forecastHour: Timestamp; weather: HourlyWeather }[];
}

/** Used in place of a schema, which would allocate for each of a response's 140,000 values. */
export function isMeasurementArray(values: unknown): values is (number | null)[] {
  return (
    Array.isArray(values) && values.every((value) => value === null || typeof value === 'number')
  );
}
