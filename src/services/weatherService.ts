import type { AxiosInstance } from 'axios';
import * as v from 'valibot';

import { getElement } from '../lib/collections';
import type { Coordinates } from '../lib/geo/coordinates';
import type { Result } from '../lib/result';
import { SECOND_MS } from '../lib/time/units';
import { getCondition } from '../lib/weather/condition';
import { getLocationKey, roundLocation } from '../lib/weather/forecastCache';
import { FORECAST_DAY_COUNT, PAST_DAY_COUNT } from '../lib/weather/horizon';
import {
  isMeasurementArray,
  type HourlyWeather,
  type LocationForecast,
} from '../lib/weather/hourlyWeather';
import { requestJson } from './http';

export interface WeatherService {
  /** Fetches every hour of the horizon for all `locations` in one request, in their order. */
  fetchForecasts(locations: Coordinates[]): Promise<Result<LocationForecast[]>>;
}

const FREE_URL = 'https://api.open-meteo.com/v1/forecast';
const COMMERCIAL_URL = 'https://customer-api.open-meteo.com/v1/forecast';
const RECENT_HOUR_COUNT = 6;

const seriesSchema = v.custom<(number | null)[]>(isMeasurementArray);

const VARIABLE_SCHEMAS = {
  temperature_2m: seriesSchema,
  precipitation_probability: seriesSchema,
  weather_code: seriesSchema,
  precipitation: seriesSchema,
  wind_gusts_10m: seriesSchema,
  visibility: seriesSchema,
  is_day: seriesSchema,
};

const hourlySchema = v.pipe(
  v.object({ time: v.pipe(v.array(v.number()), v.nonEmpty()), ...VARIABLE_SCHEMAS }),
  v.check((hourly) =>
    Object.values(hourly).every((series) => series.length === hourly.time.length),
  ),
);

type Hourly = v.InferOutput<typeof hourlySchema>;

/** Open-Meteo returns an object for one location and an array for several. */
function createResponseSchema(
  locationCount: number,
): v.GenericSchema<unknown, { hourly: Hourly }[]> {
  return v.pipe(
    v.unknown(),
    v.transform((body) => [body].flat()),
    v.array(v.object({ hourly: hourlySchema })),
    v.length(locationCount),
  );
}

function readHour(hourly: Hourly, index: number): HourlyWeather {
  const weatherCode = hourly.weather_code[index] ?? null;
  const recentAmounts = hourly.precipitation.slice(
    Math.max(0, index + 1 - RECENT_HOUR_COUNT),
    index + 1,
  );
  return {
    condition: getCondition(weatherCode),
    weatherCode,
    temperatureC: hourly.temperature_2m[index] ?? null,
    precipProbability: hourly.precipitation_probability[index] ?? null,
    precipitationMm: hourly.precipitation[index] ?? null,
    hasRecentPrecipitation: recentAmounts.some((amount) => amount !== null && amount > 0),
    gustKmh: hourly.wind_gusts_10m[index] ?? null,
    visibilityMeters: hourly.visibility[index] ?? null,
    isNight: hourly.is_day[index] === 0,
  };
}

/** With an `apiKey`, uses Open-Meteo's commercial endpoint. */
export function createWeatherService(client: AxiosInstance, apiKey?: string): WeatherService {
  return {
    async fetchForecasts(locations) {
      const roundedLocations = locations.map(roundLocation);
      const params = {
        latitude: roundedLocations.map((location) => location.lat).join(),
        longitude: roundedLocations.map((location) => location.lon).join(),
        hourly: Object.keys(VARIABLE_SCHEMAS).join(),
        timeformat: 'unixtime',
        timezone: 'GMT',
        forecast_days: FORECAST_DAY_COUNT,
        past_days: PAST_DAY_COUNT,
        apikey: apiKey || undefined,
      };
      const url = apiKey ? COMMERCIAL_URL : FREE_URL;
      const result = await requestJson(
        client,
        { url, params },
        createResponseSchema(locations.length),
      );
      if (!result.ok) return result;

      // The response holds the grid cells' coordinates, so locations are matched by index.
      const forecasts = result.value.map(({ hourly }, locationIndex) => ({
        locationKey: getLocationKey(getElement(locations, locationIndex)),
        hours: hourly.time.map((epochSeconds, index) => ({
          forecastHour: epochSeconds * SECOND_MS,
          weather: readHour(hourly, index),
        })),
      }));
      return { ok: true, value: forecasts };
    },
  };
}
