import {
  buildDay,
  buildForecast,
  buildRecord,
  buildTrip,
  NOW,
  parseDenverTime,
  PLACES,
  type RecordOptions,
} from '../../../test/builders';
import { buildCommute, buildDays, toWallClock } from '../../../test/scenarios';
import { describeShares } from '../format/conditions';
import { scheduleTrip } from '../schedule/tripSchedule';
import { buildTripForecast } from './tripForecast';

/** Clear before `date`, null values from then to the horizon, and not fetched beyond it. */
function createClearWeatherBefore(date: string): RecordOptions['weather'] {
  return ({ forecastHour }) => {
    if (forecastHour < Date.parse(date)) return 'clear';
    return forecastHour < Date.parse('2027-01-29') ? 'unknown' : null;
  };
}

describe('near the horizon', () => {
  const weather = createClearWeatherBefore('2027-01-29');

  test('days beyond it count as unknown in the chart', () => {
    const trip = buildTrip({ startDate: '2027-01-27', days: buildDays(20) });

    const { summary } = buildForecast({ trip, weather });

    expect(describeShares(summary.shares)).toBe('Clear 10%, Unknown 90%');
  });

  test('the coverage counts the days inside it', () => {
    const trip = buildTrip({ startDate: '2027-01-23', days: buildDays(21) });

    const { coverage } = buildForecast({ trip, weather });

    expect(coverage).toEqual({ coveredDayCount: 6, dayCount: 21, isPrefix: true });
  });

  test('a trip wholly beyond it has times but no chart', () => {
    const trip = buildTrip({ startDate: '2027-02-12' });

    const forecast = buildForecast({ trip, routes: [105], weather });

    expect(forecast).toMatchObject({
      isBeyondHorizon: true,
      coverage: null,
      summary: { dominant: null },
    });
    expect(toWallClock(forecast.schedule.arrival)).toBe('2027-02-12 09:45');
  });

  test('a day whose hours all came back null is not yet available', () => {
    const trip = buildTrip({ startDate: '2027-01-27', days: buildDays(2) });

    const { days } = buildForecast({ trip, weather: createClearWeatherBefore('2027-01-28') });

    expect(days.map((day) => day.isBeyondHorizon)).toEqual([false, true]);
  });

  test('a day inside it that has not been fetched is not beyond it', () => {
    const trip = buildTrip({ startDate: '2027-01-27' });

    expect(buildForecast({ trip, weather: () => null }).isBeyondHorizon).toBe(false);
  });

  test('a day off after the last forecast is not covered', () => {
    const days = [...buildDays(2), buildDay([]), buildDay()];
    const trip = buildTrip({ startDate: '2027-01-26', days });

    const { coverage } = buildForecast({ trip, weather: createClearWeatherBefore('2027-01-27') });

    expect(coverage).toEqual({ coveredDayCount: 1, dayCount: 4, isPrefix: true });
  });

  test('days more than 7 days ahead are less certain', () => {
    const trip = buildTrip({ startDate: '2027-01-20', days: buildDays(2) });

    const { days } = buildForecast({ trip });

    expect(days.map((day) => day.isLessCertain)).toEqual([false, true]);
  });
});

test('a day without driving has no share and leaves the trip fully covered', () => {
  const trip = buildTrip({ days: [buildDay(), buildDay([]), buildDay()] });

  const { summary, coverage, days } = buildForecast({ trip });

  expect(days[1]?.summary.shares).toEqual([]);
  expect(describeShares(summary.shares)).toBe('Clear 100%');
  expect(coverage).toBeNull();
});

test('a day without any route is not covered', () => {
  const trip = buildTrip({ days: buildDays(3) });

  const { coverage } = buildForecast({ trip, routes: [60, null, 60] });

  expect(coverage).toEqual({ coveredDayCount: 2, dayCount: 3, isPrefix: false });
});

describe('with only some points fetched', () => {
  test.each([
    [1, false],
    [2, true],
  ])('a day with %d of its 4 points has a forecast: %s', (fetchedCount, expected) => {
    const forecast = buildForecast({
      routes: [90],
      weather: (_, index) => (index < fetchedCount ? 'clear' : null),
    });

    expect(forecast).toMatchObject({ hasForecast: expected, days: [{ hasForecast: expected }] });
  });

  test('a day with too few of them is not covered, and keeps their hazards', () => {
    const trip = buildTrip({ days: buildDays(2) });

    const { coverage, hazards } = buildForecast({
      trip,
      routes: [10, 60],
      weather: ['clear', 'clear', 'snow', null, null],
    });

    expect(coverage).toEqual({ coveredDayCount: 1, dayCount: 2, isPrefix: true });
    expect(hazards).toMatchObject([{ kind: 'snow' }]);
  });

  test('points beyond the horizon do not count as missing', () => {
    const trip = buildTrip({
      startDate: '2027-01-28',
      days: [buildDay(undefined, { departTime: '16:00' })],
    });

    const forecast = buildForecast({
      trip,
      routes: [300],
      weather: createClearWeatherBefore('2027-01-29'),
    });

    expect(forecast.hasForecast).toBe(true);
  });
});

test('a time between stops is in the zone of the stop before it', () => {
  const trip = buildTrip({ days: [buildDay([PLACES.denver, PLACES.omaha])] });

  const { days } = buildForecast({ trip, routes: [60] });

  expect(days[0]?.points.map((point) => point.time.timeZone)).toEqual([
    'America/Denver',
    'America/Denver',
    'America/Chicago',
  ]);
});

test('the remaining weather of a trip in progress excludes the days that have ended', () => {
  const forecast = buildForecast({
    trip: buildTrip({ days: buildDays(2) }),
    routes: [30, 10],
    weather: ['rain', 'rain'],
    now: parseDenverTime('2027-01-16 06:00'),
  });

  expect(describeShares(forecast.summary.shares)).toBe('Rain 75%, Clear 25%');
  expect(describeShares(forecast.remainingSummary.shares)).toBe('Clear 100%');
});

test('the points of one occurrence give no forecast for another', () => {
  const record = buildRecord({ trip: buildCommute(), weather: () => 'snow' });
  const schedule = scheduleTrip(record, '2027-01-18');

  const forecast = buildTripForecast({ ...record, schedule }, NOW);

  expect(forecast).toMatchObject({ hazards: [], summary: { dominant: null }, lastUpdatedAt: null });
});
