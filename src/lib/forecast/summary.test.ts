import { buildForecast, buildWeather, type PointWeather } from '../../../test/builders';
import { VAIL_PASS_ROUTE } from '../../../test/scenarios';
import type { WeatherSummary } from './summary';

/** Summarizes a drive with one point for each of `weather`. */
function summarizePoints(...weather: PointWeather[]): WeatherSummary {
  return buildForecast({ routes: [(weather.length - 1) * 30], weather }).summary;
}

test('the dominant condition has the largest share', () => {
  expect(summarizePoints('snow', 'cloudy', 'rain').dominant?.condition).toBe('cloudy');
});

test('unknown is never dominant', () => {
  expect(summarizePoints(null, null, 'rain').dominant?.condition).toBe('rain');
});

test.each([
  ['freezing', 'thunder'],
  ['thunder', 'snow'],
  ['snow', 'fog'],
  ['fog', 'rain'],
  ['rain', 'cloudy'],
  ['cloudy', 'clear'],
] as const)('%s wins a tie with %s', (severe, mild) => {
  expect(summarizePoints(mild, severe).dominant?.condition).toBe(severe);
});

test('null values give no condition and no temperature', () => {
  expect(summarizePoints('unknown', 'unknown')).toMatchObject({
    dominant: null,
    temperatureRange: null,
    precipProbability: null,
    isComplete: false,
    isNight: false,
  });
});

test('a null temperature does not count as 0°', () => {
  expect(summarizePoints('clear', 'unknown').temperatureRange).toEqual({ minC: 10, maxC: 10 });
});

test('a landmark counts toward the temperature range', () => {
  const pass = buildWeather('clear', { temperatureC: -12 });

  const { summary } = buildForecast({
    routes: [VAIL_PASS_ROUTE],
    weather: ['clear', 'clear', 'clear', pass],
  });

  expect(summary.temperatureRange).toEqual({ minC: -12, maxC: 10 });
});

test.each([
  [39, null],
  [40, 40],
])('a highest precipitation probability of %d is reported as %s', (precipProbability, expected) => {
  const summary = summarizePoints('clear', buildWeather('clear', { precipProbability }), 'clear');

  expect(summary.precipProbability).toBe(expected);
});

test('a drive is at night only when all of it is', () => {
  const night = buildWeather('clear', { isNight: true });

  expect(summarizePoints(night, night).isNight).toBe(true);
  expect(summarizePoints(night, 'clear').isNight).toBe(false);
});

test('one unknown point makes the forecast incomplete', () => {
  expect(summarizePoints('clear', 'clear').isComplete).toBe(true);
  expect(summarizePoints('clear', 'unknown').isComplete).toBe(false);
});
