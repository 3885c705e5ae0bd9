import { getCondition } from '../../lib/weather/condition';
import { isMeasurementArray, type HourlyWeather } from '../../lib/weather/hourlyWeather';

// A payload is a JSON array, a fifth the size of an object. Only append to its fields.

const REQUIRED_FIELD_COUNT = 8;

export function encodeWeather(weather: HourlyWeather): string {
  return JSON.stringify([
    weather.weatherCode,
    weather.temperatureC,
    weather.precipProbability,
    weather.precipitationMm,
    weather.gustKmh,
    weather.visibilityMeters,
    Number(weather.hasRecentPrecipitation),
    Number(weather.isNight),
  ]);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns null for a corrupt payload. */
export function decodeWeather(payload: string): HourlyWeather | null {
  const fields = parseJson(payload);
  if (!isMeasurementArray(fields) || fields.length < REQUIRED_FIELD_COUNT) return null;
  const weatherCode = fields[0] ?? null;
  return {
    condition: getCondition(weatherCode),
    weatherCode,
    temperatureC: fields[1] ?? null,
    precipProbability: fields[2] ?? null,
    precipitationMm: fields[3] ?? null,
    gustKmh: fields[4] ?? null,
    visibilityMeters: fields[5] ?? null,
    hasRecentPrecipitation: fields[6] === 1,
    isNight: fields[7] === 1,
  };
}
