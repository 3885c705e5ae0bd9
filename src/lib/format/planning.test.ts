import { buildForecast, type PointWeather } from '../../../test/builders';
import type { TripForecast } from '../forecast/tripForecast';
import { formatBestDateReason, formatClearChange } from './planning';

/** A drive whose two halves have the given weather. The default is clear. */
function buildDrive(...weather: PointWeather[]): TripForecast {
  return buildForecast({ routes: [30], weather });
}

test.each([
  ['clear', 'snow', 'Avoids the snow'],
  ['snow', 'freezing', 'Avoids the freezing rain'],
  ['snow', 'snow', 'The least time in hazards'],
  ['rain', 'rain', 'No hazards in the forecast, and the least rain or fog'],
  ['clear', 'cloudy', 'The clearest of the dry dates'],
] as const)('a Best date with %s, against %s, is explained as "%s"', (best, current, expected) => {
  expect(formatBestDateReason(buildDrive(best), buildDrive(current))).toBe(expected);
});

test.each<[PointWeather[], string | null]>([
  [['clear', 'clear'], 'Up from 50% clear'],
  [['rain', 'rain'], 'Down from 50% clear'],
  [['clear', 'fog'], 'As clear as your current plan'],
  [['clear', null], null],
])('%j, against a half-clear plan, reads %j', (weather, expected) => {
  expect(formatClearChange(buildDrive(...weather), buildDrive('rain'))).toBe(expected);
});
