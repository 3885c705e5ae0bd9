import { buildForecast, buildLocale, buildWeather } from '../../../test/builders';
import {
  describeShares,
  formatCoverage,
  formatPrecipProbability,
  formatSummary,
} from './conditions';

test('a summary has the dominant condition and the temperature range', () => {
  const { summary } = buildForecast({ weather: [buildWeather('snow', { temperatureC: -7 })] });

  expect(formatSummary(summary, buildLocale())).toBe('Clear · −7° to 10°');
});

test('a drive without a forecast has no summary', () => {
  const { summary } = buildForecast({ weather: () => null });

  expect(formatSummary(summary, buildLocale())).toBeNull();
});

test('the coverage says "first" only for the first days', () => {
  const coverage = { coveredDayCount: 2, dayCount: 20 };

  expect(formatCoverage({ ...coverage, isPrefix: true })).toBe('first 2 of 20 days');
  expect(formatCoverage({ ...coverage, isPrefix: false })).toBe('2 of 20 days');
});

test('a share of <1% is spoken in words', () => {
  expect(describeShares([{ condition: 'fog', seconds: 5, percent: 0 }])).toBe('Fog under 1%');
});

test('a precipitation probability reads as a chance', () => {
  expect(formatPrecipProbability(40)).toBe('40% chance of rain or snow');
});
