import type { Coordinates } from '../src/lib/geo/coordinates';
import { buildRoute, parseDenverTime } from './builders';
import { VAIL_PASS_ROUTE } from './scenarios';

/** Render options for a 2-hour route with snow on Vail Pass alone, from `denverTime` on. */
export function buildSnowyPass(denverTime = '2027-01-01 00:00') {
  return {
    findRoute: (from: Coordinates, to: Coordinates) => buildRoute(from, to, VAIL_PASS_ROUTE),
    weather: ({ lon }: Coordinates, hour: number) =>
      lon === -106.217 && hour >= parseDenverTime(denverTime)
        ? { weather_code: 71, temperature_2m: -5 }
        : {},
  };
}

/** Render options for snow everywhere until `denverTime`. */
export function buildSnowUntil(denverTime: string) {
  return {
    weather: (_: Coordinates, hour: number) =>
      hour < parseDenverTime(denverTime) ? { weather_code: 71 } : {},
  };
}
