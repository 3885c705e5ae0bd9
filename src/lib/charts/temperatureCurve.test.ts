import { buildForecast, buildWeather } from '../../../test/builders';
import { buildRestStopTrip } from '../../../test/scenarios';
import { buildTemperatureCurve, listAxisTimes } from './temperatureCurve';

function buildCurve(temperatures: (number | null)[]) {
  const weather = temperatures.map((temperatureC) => buildWeather('clear', { temperatureC }));
  return buildTemperatureCurve(buildForecast({ routes: [120], weather }).days[0].segments);
}

it('puts the warmest point at the top and the coldest at the bottom', () => {
  expect(buildCurve([10, 5, 0, -10, 0]).points.map(({ x, y }) => [x, y])).toEqual([
    [0, 0],
    [0.25, 0.25],
    [0.5, 0.5],
    [0.75, 1],
    [1, 0.5],
  ]);
});

it('labels the extremes and both ends', () => {
  expect(buildCurve([3, 9, 4, -2, 1]).labelledPoints.map((point) => point.temperatureC)).toEqual([
    -2, 9, 3, 1,
  ]);
});

it('has a freezing line when 0 °C is in range', () => {
  expect(buildCurve([6, 4, 2, 0, -2]).freezingY).toBe(0.75);
});

it('has no freezing line on a warm day', () => {
  expect(buildCurve([20, 21, 22, 23, 24]).freezingY).toBeNull();
});

it('has no curve with a single temperature', () => {
  expect(buildCurve([5, null, null, null, null])).toBeNull();
});

it('skips dwell time on the time axis', () => {
  const { days } = buildForecast({ trip: buildRestStopTrip(), routes: [40, 80] });

  expect(listAxisTimes(days[0].segments)).toEqual(['08:00', '09:30', '10:30']);
});

it('labels a long drive with whole hours', () => {
  const { days } = buildForecast({ trip: buildRestStopTrip(), routes: [105, 230] });

  expect(listAxisTimes(days[0].segments)).toEqual(['08:00', '10:00', '12:00', '14:00']);
});
