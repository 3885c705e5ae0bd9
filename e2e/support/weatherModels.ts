import type { OpenMeteoHour, WeatherModel } from '../../dev/fakes/openMeteoResponse';
import { getDistanceMeters } from '../../src/lib/geo/coordinates';

const VAIL_PASS = { lat: 39.5306, lon: -106.2172 };

const CLEAR: OpenMeteoHour = {
  temperature_2m: 10,
  precipitation_probability: 0,
  weather_code: 0,
  precipitation: 0,
  wind_gusts_10m: 10,
  visibility: 20_000,
  is_day: 1,
};

const SNOW: OpenMeteoHour = { ...CLEAR, temperature_2m: -5, weather_code: 71 };

export const clearWeather: WeatherModel = () => CLEAR;

/** Snow everywhere until `endTime`, then clear. */
export function createSnowUntil(endTime: string): WeatherModel {
  return (_, forecastHour) => (forecastHour < Date.parse(endTime) ? SNOW : CLEAR);
}

/** Snow on the summit of Vail Pass from `startTime`, and clear everywhere else. */
export function createSnowOnVailPass(startTime: string): WeatherModel {
  return (location, forecastHour) =>
    getDistanceMeters(location, VAIL_PASS) < 150 && forecastHour >= Date.parse(startTime)
      ? SNOW
      : CLEAR;
}
