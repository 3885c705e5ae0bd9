import type { OpenMeteoHour, WeatherModel } from '../../dev/fakes/openMeteoResponse';
import { getDistanceMeters } from '../../src/lib/geo/coordinates';
import { CLEAR_HOUR } from '../../test/fakes/weatherApi';

const VAIL_PASS = { lat: 39.5306, lon: -106.2172 };

const SNOW_HOUR: OpenMeteoHour = { ...CLEAR_HOUR, temperature_2m: -5, weather_code: 71 };

export const clearWeather: WeatherModel = () => CLEAR_HOUR;

/** Snow everywhere until `endTime`, then clear. */
export function createSnowUntil(endTime: string): WeatherModel {
  return (_, forecastHour) => (forecastHour < Date.parse(endTime) ? SNOW_HOUR : CLEAR_HOUR);
}

/** Snow on the summit of Vail Pass from `startTime`, and clear everywhere else. */
export function createSnowOnVailPass(startTime: string): WeatherModel {
  return (location, forecastHour) =>
    getDistanceMeters(location, VAIL_PASS) < 150 && forecastHour >= Date.parse(startTime)
      ? SNOW_HOUR
      : CLEAR_HOUR;
}
