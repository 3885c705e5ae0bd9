import { createRange } from '../../src/lib/collections';
import { HOUR_MS } from '../../src/lib/time/units';
import { getCondition } from '../../src/lib/weather/condition';
import { SAMPLE_PLACES } from './samplePlaces';
import { getSampleWeather } from './sampleWeather';

it('produces every known condition at the sample places within one horizon', () => {
  const conditions = Object.values(SAMPLE_PLACES).flatMap((place) =>
    createRange(16 * 24).map((hour) =>
      getCondition(getSampleWeather(place, Date.parse('2027-03-01') + hour * HOUR_MS).weather_code),
    ),
  );

  expect([...new Set(conditions)].sort()).toEqual([
    'clear',
    'cloudy',
    'fog',
    'freezing',
    'rain',
    'snow',
    'thunder',
  ]);
});

it.each([
  ['2027-01-15T19:00Z', 1],
  ['2027-01-15T07:00Z', 0],
])('has in Denver at %s an is_day of %i', (time, expected) => {
  expect(getSampleWeather(SAMPLE_PLACES.denver, Date.parse(time)).is_day).toBe(expected);
});
