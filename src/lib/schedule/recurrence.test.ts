import * as fc from 'fast-check';

import { assertProperty, createPlanArbitrary, nowArbitrary } from '../../../test/arbitraries';
import { buildForecast, buildPlan, buildTrip, parseDenverTime } from '../../../test/builders';
import { buildCommute, buildDays, leaveStopAt } from '../../../test/scenarios';
import { createRange } from '../collections';
import { addDays, getWeekday } from '../time/calendar';
import { findNextOccurrenceDate, scheduleNextOccurrence } from './recurrence';
import { scheduleTrip } from './tripSchedule';

test('on a Wednesday, a Monday trip is upcoming next Monday', () => {
  const forecast = buildForecast({ trip: buildCommute({ repeatDays: [1] }) });

  expect(forecast).toMatchObject({ status: 'upcoming', schedule: { startDate: '2027-01-18' } });
});

test('a commute is in progress during its drive', () => {
  const now = parseDenverTime('2027-01-18 07:30');

  const forecast = buildForecast({ trip: buildCommute(), routes: [40], now });

  expect(forecast).toMatchObject({ isInProgress: true, schedule: { startDate: '2027-01-18' } });
});

test.each([
  ['2027-01-18 08:54', '2027-01-18'],
  ['2027-01-18 08:55', '2027-01-20'],
  ['2027-01-18 18:00', '2027-01-20'],
])('at %s a commute that arrives at 07:55 next runs on %s', (now, expected) => {
  const plan = buildPlan({ trip: buildCommute(), routes: [40] });

  expect(findNextOccurrenceDate(plan, parseDenverTime(now))).toBe(expected);
});

test.each([
  ['2027-01-18 23:59', '2027-01-18'],
  ['2027-01-19 00:00', '2027-01-20'],
])('at %s a commute without a route next runs on %s', (now, expected) => {
  const plan = buildPlan({ trip: buildCommute(), routes: [null] });

  expect(findNextOccurrenceDate(plan, parseDenverTime(now))).toBe(expected);
});

test('a late departure keeps its occurrence current for longer', () => {
  const trip = leaveStopAt(buildCommute(), 0, '2027-01-18 08:50');
  const now = parseDenverTime('2027-01-18 10:00');

  expect(findNextOccurrenceDate(buildPlan({ trip, routes: [40] }), now)).toBe('2027-01-18');
});

test('on Saturday, three days that repeat on Friday are in progress since yesterday', () => {
  const trip = buildTrip({ startDate: '2027-01-01', repeatDays: [5], days: buildDays(3) });

  const forecast = buildForecast({ trip, now: parseDenverTime('2027-01-16 12:00') });

  expect(forecast).toMatchObject({ isInProgress: true, schedule: { startDate: '2027-01-15' } });
});

test('no occurrence starts before the start date', () => {
  const trip = buildCommute({ repeatDays: [1], startDate: '2027-02-03' });

  const forecast = buildForecast({ trip });

  expect(forecast).toMatchObject({ status: 'future', schedule: { startDate: '2027-02-08' } });
});

test('weekday 0 is Sunday', () => {
  const { schedule } = buildForecast({ trip: buildCommute({ repeatDays: [0] }) });

  expect(schedule.startDate).toBe('2027-01-17');
});

describe('for any repeating trip at any time', () => {
  const cases = fc.tuple(createPlanArbitrary({ repeats: true }), nowArbitrary);

  test('the next occurrence is on a chosen weekday, from the start date on, and has not ended', () => {
    assertProperty(cases, ([plan, now]) => {
      const { startDate, endsAt } = scheduleNextOccurrence(plan, now);

      expect(plan.trip.repeatDays).toContain(getWeekday(startDate));
      expect(startDate >= plan.trip.startDate).toBe(true);
      expect(endsAt).toBeGreaterThan(now);
    });
  });

  test('every earlier occurrence has ended', () => {
    assertProperty(cases, ([plan, now]) => {
      const { startDate, repeatDays } = plan.trip;
      const nextDate = findNextOccurrenceDate(plan, now);

      const skippedDates = createRange(14)
        .map((index) => addDays(nextDate, -1 - index))
        .filter((date) => date >= startDate && repeatDays.includes(getWeekday(date)))
        .filter((date) => scheduleTrip(plan, date).endsAt > now);

      expect(skippedDates).toEqual([]);
    });
  });
});
