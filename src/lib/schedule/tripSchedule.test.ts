import { assertProperty, createPlanArbitrary } from '../../../test/arbitraries';
import {
  buildDay,
  buildLocale,
  buildRecord,
  buildTrip,
  parseDenverTime,
  PLACES,
} from '../../../test/builders';
import { buildRestStopTrip } from '../../../test/scenarios';
import { listAdjacentPairs } from '../collections';
import { formatDayOverlap } from '../format/schedule';
import { countDaysBetween } from '../time/calendar';
import { toLocalDate } from '../time/zones';
import {
  findCurrentDay,
  findDayOverlaps,
  getDriveTotals,
  scheduleTrip,
  type TripSchedule,
} from './tripSchedule';

/** The first day drives from 22:00 to 02:00. */
function scheduleOvernightTrip(secondDepartTime: string): TripSchedule {
  const days = [
    buildDay([PLACES.denver, PLACES.vail], { departTime: '22:00' }),
    buildDay([PLACES.vail, PLACES.moab], { departTime: secondDepartTime }),
  ];
  return buildRecord({ trip: buildTrip({ days }), routes: [240] }).schedule;
}

test('a day that departs before the previous day arrives gets a warning with both times', () => {
  const overlap = findDayOverlaps(scheduleOvernightTrip('01:00').days).get(1);

  expect(formatDayOverlap(overlap!, buildLocale())).toBe(
    'Leaves at 1:00 AM, before day 1 arrives at 2:00 AM +1',
  );
});

test('a day that departs as the previous day arrives gets no warning', () => {
  expect(findDayOverlaps(scheduleOvernightTrip('02:00').days).size).toBe(0);
});

test.each([
  ['2027-01-14 23:59', undefined],
  ['2027-01-15 00:00', 0],
  ['2027-01-16 01:59', 0],
  ['2027-01-16 02:00', 1],
  ['2027-01-17 00:00', undefined],
])('at %s the current day of an overnight trip has index %s', (now, expected) => {
  const day = findCurrentDay(scheduleOvernightTrip('10:00'), parseDenverTime(now));

  expect(day?.dayIndex).toBe(expected);
});

test('the totals exclude dwell time and count the segments without a route', () => {
  const routes = [null, { durationSeconds: 3600, distanceMeters: 90_000 }];
  const { schedule } = buildRecord({ trip: buildRestStopTrip(), routes });

  expect(getDriveTotals(schedule.segments)).toEqual({
    durationSeconds: 3600,
    distanceMeters: 90_000,
    missingRouteCount: 1,
  });
});

describe('for any trip', () => {
  const schedules = createPlanArbitrary({ repeats: false }).map((plan) =>
    scheduleTrip(plan, plan.trip.startDate),
  );

  test('the days have consecutive dates', () => {
    assertProperty(schedules, ({ startDate, days }) => {
      days.forEach((day, index) => expect(countDaysBetween(startDate, day.date)).toBe(index));
    });
  });

  test('each day departs on its own date in the zone of its start', () => {
    assertProperty(schedules, ({ days }) => {
      for (const { departure, from } of days.flatMap((day) => day.segments.slice(0, 1))) {
        expect(toLocalDate(departure.timestamp, from.timeZone)).toBe(departure.date);
      }
    });
  });

  test('the gap between two segments is the dwell time of the stop between them', () => {
    assertProperty(schedules, ({ days }) => {
      for (const [previous, next] of days.flatMap((day) => listAdjacentPairs(day.segments))) {
        const gapMs = next.departure.timestamp - previous.arrival.timestamp;
        expect(gapMs).toBe(previous.to.dwellMinutes * 60_000);
      }
    });
  });

  test('each segment takes time and lies within its day', () => {
    assertProperty(schedules, ({ days }) => {
      for (const { segments, startsAt, endsAt } of days) {
        for (const { departure, arrival } of segments) {
          expect(departure.timestamp).toBeGreaterThanOrEqual(startsAt);
          expect(arrival.timestamp).toBeGreaterThan(departure.timestamp);
          expect(arrival.timestamp).toBeLessThanOrEqual(endsAt);
        }
      }
    });
  });
});
