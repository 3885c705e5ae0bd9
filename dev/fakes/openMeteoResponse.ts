import { createRange } from '../../src/lib/collections';
import type { Coordinates } from '../../src/lib/geo/coordinates';
import {
  DAY_MS,
  floorTimestamp,
  HOUR_MS,
  SECOND_MS,
  type Timestamp,
} from '../../src/lib/time/units';

/** One hour's values, under Open-Meteo's variable names. */
export interface OpenMeteoHour {
  temperature_2m: number | null;
  precipitation_probability: number | null;
  weather_code: number | null;
  precipitation: number | null;
  wind_gusts_10m: number | null;
  visibility: number | null;
  is_day: 0 | 1;
}

export type WeatherModel = (location: Coordinates, forecastHour: Timestamp) => OpenMeteoHour;

export interface ForecastParameters {
  latitude: string;
  longitude: string;
  hourly: string;
  forecast_days: number;
  past_days: number;
}

/** Builds the body that `/v1/forecast` returns for `parameters`, with values from `model`. */
export function buildOpenMeteoResponse(
  parameters: ForecastParameters,
  model: WeatherModel,
  now: Timestamp,
): unknown {
  const firstHour = floorTimestamp(now, DAY_MS) - parameters.past_days * DAY_MS;
  const hourCount = (parameters.past_days + parameters.forecast_days) * 24;
  const forecastHours = createRange(hourCount).map((index) => firstHour + index * HOUR_MS);
  const variables = parameters.hourly.split(',') as (keyof OpenMeteoHour)[];
  const longitudes = parameters.longitude.split(',');

  const bodies = parameters.latitude.split(',').map((latitude, index) => {
    const location = { lat: Number(latitude), lon: Number(longitudes[index]) };
    const hours = forecastHours.map((forecastHour) => model(location, forecastHour));
    const series = variables.map((variable) => [variable, hours.map((hour) => hour[variable])]);
    const time = forecastHours.map((forecastHour) => forecastHour / SECOND_MS);
    return {
      latitude: location.lat,
      longitude: location.lon,
      hourly: { time, ...Object.fromEntries(series) },
    };
  });
  return bodies.length === 1 ? bodies[0] : bodies;
}
