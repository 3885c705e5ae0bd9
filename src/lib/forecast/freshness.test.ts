import { buildForecast, buildTrip, NOW, parseDenverTime } from '../../../test/builders';
import { buildDays, buildRestStopTrip } from '../../../test/scenarios';
import { MINUTE_MS } from '../time/units';
import { isStale, listLocationsToFetch } from './freshness';

test.each([
  ['manual', 60, 0],
  ['manual', 61, 2],
  ['automatic', 180, 0],
  ['automatic', 181, 2],
  ['automatic', -181, 2],
] as const)('a %s refresh at an age of %d minutes fetches %d locations', (mode, age, expected) => {
  const forecast = buildForecast({ routes: [10], fetchedAt: NOW - age * MINUTE_MS });

  expect(listLocationsToFetch([forecast], mode, NOW)).toHaveLength(expected);
});

test('a rest stop is fetched once for both of its segments', () => {
  const forecast = buildForecast({
    trip: buildRestStopTrip(),
    routes: [10, 10],
    weather: () => null,
  });

  expect(listLocationsToFetch([forecast], 'automatic', NOW)).toHaveLength(3);
});

test('only days inside the horizon are fetched', () => {
  const trip = buildTrip({ startDate: '2027-01-28', days: buildDays(3) });
  const forecast = buildForecast({ trip, routes: [10], weather: () => null });

  const locations = listLocationsToFetch([forecast], 'automatic', NOW);

  expect(locations.map(({ lat }) => lat)).toEqual([60, 59.5]);
});

test('a day that has ended is not fetched again', () => {
  const now = parseDenverTime('2027-01-16 06:00');
  const trip = buildTrip({ days: buildDays(2) });
  const forecast = buildForecast({ trip, routes: [10, 10], now, fetchedAt: NOW });

  const locations = listLocationsToFetch([forecast], 'automatic', now);

  expect(locations.map(({ lat }) => lat)).toEqual([59.5, 59]);
});

test('an hour that came back null is not fetched again while it is fresh', () => {
  const forecast = buildForecast({ weather: () => 'unknown' });

  expect(listLocationsToFetch([forecast], 'manual', NOW)).toEqual([]);
});

test.each([
  [360, false],
  [361, true],
])('a forecast aged %d minutes is stale: %s', (age, expected) => {
  expect(isStale(buildForecast({ fetchedAt: NOW - age * MINUTE_MS }), NOW)).toBe(expected);
});

test('a past trip is never stale', () => {
  const now = parseDenverTime('2027-02-01 08:00');

  expect(isStale(buildForecast({ now, fetchedAt: NOW }), now)).toBe(false);
});
