import { buildLocale } from '../../../test/builders';
import {
  formatDistance,
  formatDrive,
  formatDuration,
  formatSpeed,
  formatTemperature,
  formatTemperatureRange,
  formatVisibility,
} from './units';

const metric = buildLocale();
const locales = [metric, buildLocale({ tempUnit: 'F', distanceUnit: 'mi' })];

test.each([
  [-0.4, ['0°', '31°']],
  [-17.9, ['−18°', '0°']],
  [-40, ['−40°', '−40°']],
  [37.6, ['38°', '100°']],
  [null, ['–', '–']],
])('%s °C reads %j', (temperatureC, expected) => {
  expect(locales.map((locale) => formatTemperature(temperatureC, locale))).toEqual(expected);
});

test.each([
  [{ minC: -7, maxC: 13 }, '−7° to 13°'],
  [{ minC: 4.6, maxC: 5.4 }, '5°'],
])('the range %j reads %s', (range, expected) => {
  expect(formatTemperatureRange(range, metric)).toBe(expected);
});

test.each([
  [2450, ['2.5 km', '1.5 mi']],
  [9990, ['10 km', '6.2 mi']],
  [156_000, ['156 km', '97 mi']],
  [2_000_000, ['2,000 km', '1,243 mi']],
])('a distance of %d m reads %j', (meters, expected) => {
  expect(locales.map((locale) => formatDistance(meters, locale))).toEqual(expected);
});

test.each([
  [380, ['380 m', '1,247 ft']],
  [24_140, ['24 km', '15 mi']],
])('a visibility of %d m reads %j', (meters, expected) => {
  expect(locales.map((locale) => formatVisibility(meters, locale))).toEqual(expected);
});

test('a speed follows the distance unit', () => {
  expect(locales.map((locale) => formatSpeed(65, locale))).toEqual(['65 km/h', '40 mph']);
});

test.each([
  [0, '0 min'],
  [5, '1 min'],
  [2700, '45 min'],
  [3590, '1 h'],
  [6300, '1 h 45 min'],
  [180_000, '50 h'],
])('%d seconds read %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('a drive has its duration and distance', () => {
  const drive = { durationSeconds: 6300, distanceMeters: 156_000 };

  expect(formatDrive(drive, metric)).toBe('1 h 45 min · 156 km');
});
