import * as fc from 'fast-check';

import { assertProperty } from '../../../test/arbitraries';
import { buildForecast, type RecordOptions } from '../../../test/builders';
import { buildRestStopTrip, VAIL_PASS_ROUTE } from '../../../test/scenarios';
import { sumBy } from '../collections';
import { describeShares, formatShare } from '../format/conditions';
import { CONDITIONS } from '../weather/condition';
import { computeShares } from './shares';

function describeChart(options: RecordOptions): string {
  return describeShares(buildForecast(options).summary.shares);
}

test('each point covers half the interval to its neighbours', () => {
  const chart = describeChart({
    routes: [100],
    weather: ['clear', 'clear', 'rain', 'snow', 'snow'],
  });

  expect(chart).toBe('Clear 45%, Rain 30%, Snow 25%');
});

test('three equal times get 34%, 33% and 33%', () => {
  const chart = describeChart({ routes: [90], weather: ['clear', 'rain', 'snow', 'clear'] });

  expect(chart).toBe('Snow 34%, Rain 33%, Clear 33%');
});

test('dwell time has no share', () => {
  const chart = describeChart({
    trip: buildRestStopTrip(),
    routes: [10, 30],
    weather: ['rain', 'rain'],
  });

  expect(chart).toBe('Clear 75%, Rain 25%');
});

test('points without a forecast count as unknown, which is listed last', () => {
  const chart = describeChart({ routes: [60], weather: [null, 'unknown', 'clear'] });

  expect(chart).toBe('Clear 25%, Unknown 75%');
});

test('a segment without a route is excluded', () => {
  expect(describeChart({ trip: buildRestStopTrip(), routes: [null, 60] })).toBe('Clear 100%');
});

test('a landmark has no share', () => {
  const chart = describeChart({
    routes: [VAIL_PASS_ROUTE],
    weather: ['clear', 'clear', 'clear', 'snow'],
  });

  expect(chart).toBe('Clear 100%');
});

test('a condition that rounds to nothing reads <1%', () => {
  const shares = computeShares([
    { condition: 'clear', seconds: 999 },
    { condition: 'snow', seconds: 1 },
  ]);

  expect(shares.map(formatShare)).toEqual(['100%', '<1%']);
});

test('the runs list the conditions in driving order', () => {
  const { summary } = buildForecast({ routes: [90], weather: ['clear', 'rain', 'rain', 'clear'] });

  expect(summary.runs).toEqual([
    { condition: 'clear', seconds: 900 },
    { condition: 'rain', seconds: 3600 },
    { condition: 'clear', seconds: 900 },
  ]);
});

describe('for any drive in any weather', () => {
  const route = fc.record({ durationSeconds: fc.integer({ min: 1, max: 20 * 3600 }) });
  const forecasts = fc
    .record({
      routes: fc.tuple(
        route.map((fields) => ({ ...VAIL_PASS_ROUTE, ...fields })),
        route,
      ),
      weather: fc.array(fc.constantFrom(...CONDITIONS), { minLength: 41, maxLength: 41 }),
    })
    .map((options) => buildForecast({ trip: buildRestStopTrip(), ...options }));

  test('the percentages are whole numbers that total 100', () => {
    assertProperty(forecasts, ({ summary: { shares } }) => {
      expect(shares.every((share) => Number.isInteger(share.percent))).toBe(true);
      expect(sumBy(shares, (share) => share.percent)).toBe(100);
    });
  });

  test('the shares add up to the driving time', () => {
    assertProperty(forecasts, ({ summary, totals }) => {
      expect(sumBy(summary.shares, (share) => share.seconds)).toBe(totals.durationSeconds);
    });
  });

  test('each percentage is within 1 of the exact value', () => {
    assertProperty(forecasts, ({ summary, totals }) => {
      for (const { percent, seconds } of summary.shares) {
        expect(Math.abs(percent - (seconds * 100) / totals.durationSeconds)).toBeLessThan(1);
      }
    });
  });

  test('the chart has exactly the conditions of the sample points', () => {
    assertProperty(forecasts, ({ summary, days }) => {
      const points = days.flatMap((day) => day.points).filter((point) => !point.landmark);

      expect(new Set(summary.shares.map((share) => share.condition))).toEqual(
        new Set(points.map((point) => point.weather.condition)),
      );
    });
  });
});
