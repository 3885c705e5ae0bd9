import {
  buildDay,
  buildLocale,
  buildPlan,
  buildTrip,
  PLACES,
  type PlanOptions,
} from '../../../test/builders';
import { buildCommute, buildDays, buildRestStopTrip, leaveStopAt } from '../../../test/scenarios';
import { formatDayTime } from '../format/times';
import { scheduleDay } from './daySchedule';

/** Returns the departure and arrival of each segment, as displayed. */
function listTimes(options: PlanOptions, startDate = '2027-01-15', dayIndex = 0): string[] {
  return scheduleDay(buildPlan(options), startDate, dayIndex)
    .segments.flatMap(({ departure, arrival }) => [departure, arrival])
    .map((time) => formatDayTime(time, buildLocale()));
}

describe('planned times', () => {
  test('a segment departs after the previous arrival and the dwell time', () => {
    const times = listTimes({ trip: buildRestStopTrip(), routes: [105, 230] });

    expect(times).toEqual(['8:00 AM', '9:45 AM', '10:15 AM', '2:05 PM']);
  });

  test('on a day that changes zone, each time carries the zone of its stop', () => {
    const trip = buildTrip({ days: [buildDay([PLACES.denver, PLACES.omaha])] });

    expect(listTimes({ trip, routes: [480] })).toEqual(['8:00 AM MST', '5:00 PM CST']);
  });

  test('3 hours from 00:30 arrive at 04:30 when the clocks go forward', () => {
    const trip = buildTrip({ days: [buildDay(undefined, { departTime: '00:30' })] });

    expect(listTimes({ trip, routes: [180] }, '2027-03-14')).toEqual(['12:30 AM', '4:30 AM']);
  });

  test('a departure at 02:30, which the clocks skip, moves to 03:30', () => {
    const trip = buildTrip({ days: [buildDay(undefined, { departTime: '02:30' })] });

    expect(listTimes({ trip }, '2027-03-14')[0]).toBe('3:30 AM');
  });

  test('a later day keeps its wall-clock departure after the clocks change', () => {
    expect(listTimes({ trip: buildTrip({ days: buildDays(2) }) }, '2027-03-13', 1)[0]).toBe(
      '8:00 AM',
    );
  });

  test('an arrival after midnight carries +1', () => {
    const day = buildDay([PLACES.auckland, PLACES.taupo], { departTime: '22:00' });

    const times = listTimes({ trip: buildTrip({ days: [day] }), routes: [240] });

    expect(times).toEqual(['10:00 PM', '2:00 AM +1']);
  });

  test('times after a segment without a route are approximate, at 80 km/h in a straight line', () => {
    const times = listTimes({ trip: buildRestStopTrip(), routes: [null, 60] });

    expect(times).toEqual(['8:00 AM', '~9:29 AM', '~9:59 AM', '~10:59 AM']);
  });

  test('a missing route leaves the next day exact', () => {
    const options = { trip: buildTrip({ days: buildDays(2) }), routes: [null, 60] };

    expect(listTimes(options, '2027-01-15', 1)).toEqual(['8:00 AM', '9:00 AM']);
  });

  test.each([
    ['car', '11:50 AM'],
    ['motorcycle', '11:50 AM'],
    ['rv', '12:20 PM'],
  ] as const)('200 minutes of driving and 30 of dwell by %s end at %s', (vehicle, expected) => {
    const times = listTimes({ trip: buildRestStopTrip(), routes: [100, 100], vehicle });

    expect(times.at(-1)).toBe(expected);
  });

  test('a day without driving is spent at the last stop before it, in its zone', () => {
    const days = [buildDay([PLACES.denver, PLACES.omaha]), buildDay([]), buildDay()];

    const day = scheduleDay(buildPlan({ trip: buildTrip({ days }) }), '2027-01-15', 1);

    expect(day).toMatchObject({
      segments: [],
      lastStop: { name: 'Omaha' },
      startsAt: Date.parse('2027-01-16T06:00Z'),
      endsAt: Date.parse('2027-01-17T06:00Z'),
    });
  });
});

describe('"Leaving now"', () => {
  const routes = [105, 230];

  test('at the start moves the whole day', () => {
    const trip = leaveStopAt(buildRestStopTrip(), 0, '2027-01-15 10:10');

    expect(listTimes({ trip, routes })).toEqual(['10:10 AM', '11:55 AM', '12:25 PM', '4:15 PM']);
  });

  test('at a rest stop moves only the rest of the day', () => {
    const trip = leaveStopAt(buildRestStopTrip(), 1, '2027-01-15 13:00');

    expect(listTimes({ trip, routes })).toEqual(['8:00 AM', '9:45 AM', '1:00 PM', '4:50 PM']);
  });

  test('marks the earlier segments as driven', () => {
    const trip = leaveStopAt(buildRestStopTrip(), 1, '2027-01-15 13:00');

    const { segments } = scheduleDay(buildPlan({ trip }), '2027-01-15', 0);

    expect(segments.map((segment) => segment.isDriven)).toEqual([true, false]);
  });

  test('at an earlier stop cancels the one made at a later stop', () => {
    const mistakenTrip = leaveStopAt(buildRestStopTrip(), 1, '2027-01-15 10:09');

    const trip = leaveStopAt(mistakenTrip, 0, '2027-01-15 10:10');

    expect(listTimes({ trip, routes }).at(-1)).toBe('4:15 PM');
  });

  test('makes the times after a segment without a route exact again', () => {
    const trip = leaveStopAt(buildRestStopTrip(), 1, '2027-01-15 13:00');

    expect(listTimes({ trip, routes: [null, 60] }).slice(2)).toEqual(['1:00 PM', '2:00 PM']);
  });

  test('leaves other days as planned', () => {
    const trip = leaveStopAt(buildTrip({ days: buildDays(2) }), 0, '2027-01-15 10:10');

    expect(listTimes({ trip }, '2027-01-15', 1)[0]).toBe('8:00 AM');
  });

  test('on Monday leaves the Wednesday occurrence at 07:15', () => {
    const trip = leaveStopAt(buildCommute(), 0, '2027-01-18 07:50');

    expect(listTimes({ trip }, '2027-01-18')[0]).toBe('7:50 AM');
    expect(listTimes({ trip }, '2027-01-20')[0]).toBe('7:15 AM');
  });
});
