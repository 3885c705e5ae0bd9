import { getHorizonEnd, isInsideHorizon, isLessCertain } from './horizon';

const now = Date.parse('2027-01-13T15:00Z');

test.each(['2027-01-13T00:00Z', '2027-01-13T23:59Z'])(
  'at %s the horizon ends at 23:00 UTC on day +15',
  (time) => {
    expect(getHorizonEnd(Date.parse(time))).toBe(Date.parse('2027-01-28T23:00Z'));
  },
);

test.each([
  ['2027-01-11T23:00Z', false],
  ['2027-01-12T00:00Z', true],
  ['2027-01-28T23:00Z', true],
  ['2027-01-29T00:00Z', false],
])('a request on 13 January includes %s: %s', (hour, expected) => {
  expect(isInsideHorizon(Date.parse(hour), now)).toBe(expected);
});

test('a time is less certain only when more than 7 days ahead', () => {
  expect(isLessCertain(Date.parse('2027-01-20T15:00Z'), now)).toBe(false);
  expect(isLessCertain(Date.parse('2027-01-20T15:01Z'), now)).toBe(true);
});
