import { getCondition } from './condition';

test.each([
  ['clear', [0, 1]],
  ['cloudy', [2, 3]],
  ['fog', [45, 48]],
  ['rain', [51, 53, 55, 61, 63, 65, 80, 81, 82]],
  ['freezing', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunder', [95, 96, 97, 99]],
  ['unknown', [null, 4, 100, -1]],
])('%s is the condition of the weather codes %j', (expected, weatherCodes) => {
  expect(new Set(weatherCodes.map(getCondition))).toEqual(new Set([expected]));
});
