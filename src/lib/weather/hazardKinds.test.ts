import { buildWeather } from '../../../test/builders';
import { getCondition } from './condition';
import { detectHazardKinds, type HazardKind } from './hazardKinds';
import type { HourlyWeather } from './hourlyWeather';

test.each<[number | null, Partial<HourlyWeather>, HazardKind[]]>([
  [0, {}, []],
  [null, {}, []],
  [56, {}, ['freezing-rain']],
  [75, {}, ['heavy-snow']],
  [86, {}, ['heavy-snow']],
  [95, {}, ['thunderstorm']],
  [73, {}, ['snow']],
  [61, { temperatureC: -8 }, ['ice-risk']],
  [61, { temperatureC: 1 }, ['ice-risk']],
  [61, { temperatureC: 1.1 }, []],
  [61, { temperatureC: null }, []],
  [45, { temperatureC: 0 }, ['ice-risk']],
  [0, { temperatureC: 0, hasRecentPrecipitation: true }, ['ice-risk']],
  [0, { temperatureC: 2, hasRecentPrecipitation: true }, []],
  [0, { temperatureC: -20 }, []],
  [71, { temperatureC: -5, hasRecentPrecipitation: true }, ['snow']],
  [45, { visibilityMeters: 399 }, ['low-visibility']],
  [45, { visibilityMeters: 400 }, []],
  [63, { precipitationMm: 7.6 }, ['heavy-rain']],
  [63, { precipitationMm: 7.5 }, []],
  [73, { precipitationMm: 8 }, ['snow']],
  [65, {}, ['heavy-rain']],
  [82, {}, ['heavy-rain']],
  [75, { visibilityMeters: 0, gustKmh: 90 }, ['heavy-snow', 'low-visibility', 'strong-gusts']],
])('weather code %s with %j has the hazards %j', (weatherCode, values, expected) => {
  const weather = buildWeather(getCondition(weatherCode), { weatherCode, ...values });

  expect(detectHazardKinds(weather, 'car')).toEqual(expected);
});

test.each([
  ['car', 65],
  ['rv', 50],
  ['motorcycle', 50],
] as const)('gusts are strong for a %s from %d km/h', (vehicle, gustKmh) => {
  const atThreshold = buildWeather('clear', { gustKmh });
  const belowThreshold = buildWeather('clear', { gustKmh: gustKmh - 0.1 });

  expect(detectHazardKinds(atThreshold, vehicle)).toEqual(['strong-gusts']);
  expect(detectHazardKinds(belowThreshold, vehicle)).toEqual([]);
});
