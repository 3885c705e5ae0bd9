import { buildTrip } from '../../../test/builders';
import { buildCommute, buildDays, leaveStopAt } from '../../../test/scenarios';
import { removeDepartureOverride, setDepartTime, setStartDate } from './reschedule';

const lateTrip = leaveStopAt(buildTrip({ days: buildDays(2) }), 0, '2027-01-15 10:10');
const stopId = lateTrip.days[0]!.stops[0]!.id;

test('an override does not change the planned departure time', () => {
  expect(lateTrip.days[0]?.departTime).toBe('08:00');
});

test('undoing a second override restores the first', () => {
  const laterTrip = leaveStopAt(lateTrip, 0, '2027-01-15 11:00');

  expect(removeDepartureOverride(laterTrip, stopId)).toEqual(lateTrip);
});

test('one undo reverts a double tap on "Leaving now"', () => {
  const trip = leaveStopAt(lateTrip, 0, '2027-01-15 10:10');

  expect(removeDepartureOverride(trip, stopId).departureOverrides).toEqual([]);
});

test('an override replaces those of earlier occurrences', () => {
  const mondayTrip = leaveStopAt(buildCommute(), 0, '2027-01-18 07:50');

  const trip = leaveStopAt(mondayTrip, 0, '2027-01-20 07:30');

  expect(trip.departureOverrides).toMatchObject([{ date: '2027-01-20' }]);
});

test('only a different start date removes the overrides', () => {
  expect(setStartDate(lateTrip, '2027-01-15').departureOverrides).toHaveLength(1);
  expect(setStartDate(lateTrip, '2027-01-16').departureOverrides).toHaveLength(0);
});

test('a new departure time removes the overrides of its own day only', () => {
  expect(setDepartTime(lateTrip, 0, '09:00').departureOverrides).toHaveLength(0);
  expect(setDepartTime(lateTrip, 1, '09:00').departureOverrides).toHaveLength(1);
});
