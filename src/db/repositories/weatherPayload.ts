import * as v from 'valibot';

import { getCondition } from '../../lib/weather/condition';
import type { HourlyWeather } from '../../lib/weather/hourlyWeather';

// A payload is a JSON array, a fifth the size of an object. Only append to its fields.

const measurement = v.nullable(v.number());

const payloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.tuple([
    measurement,
    measurement,
    measurement,
    measurement,
    measurement,
    measurement,
    v.number(),
    v.number(),
  ]),
);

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

/** Returns null for a corrupt payload. */
export function decodeWeather(payload: string): HourlyWeather | null {
  const { success, output: fields } = v.safeParse(payloadSchema, payload);
  if (!success) return null;
  return {
    condition: getCondition(fields[0]),
    weatherCode: fields[0],
    temperatureC: fields[1],
    precipProbability: fields[2],
    precipitationMm: fields[3],
    gustKmh: fields[4],
    visibilityMeters: fields[5],
    hasRecentPrecipitation: fields[6] === 1,
    isNight: fields[7] === 1,
  };
}
