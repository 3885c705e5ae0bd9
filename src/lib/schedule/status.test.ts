import { buildDay, buildRecord, buildTrip, NOW, parseDenverTime } from '../../../test/builders';
import { buildCommute, buildRestStopTrip, leaveStopAt } from '../../../test/scenarios';
import { getTripStatus, groupByStatus, isInProgress } from './status';

test.each([
  ['2027-01-05 08:00', 'future', false],
  ['2027-01-05 08:01', 'upcoming', false],
  ['2027-01-15 07:59', 'upcoming', false],
  ['2027-01-15 08:00', 'upcoming', true],
  ['2027-01-15 23:59', 'upcoming', true],
  ['2027-01-16 00:00', 'past', false],
])('at %s a trip on 15 January at 08:00 is %s (in progress: %s)', (time, status, inProgress) => {
  const record = buildRecord();
  const now = parseDenverTime(time);

  expect(getTripStatus(record, now)).toBe(status);
  expect(isInProgress(record.schedule, now)).toBe(inProgress);
});

test('a trip that arrives after midnight is past only once it has arrived', () => {
  const trip = buildTrip({ days: [buildDay(undefined, { departTime: '22:00' })] });
  const record = buildRecord({ trip, routes: [240] });

  expect(getTripStatus(record, parseDenverTime('2027-01-16 01:59'))).toBe('upcoming');
  expect(getTripStatus(record, parseDenverTime('2027-01-16 02:00'))).toBe('past');
});

test('leaving a rest stop before the planned start puts the trip in progress', () => {
  const trip = leaveStopAt(buildRestStopTrip(), 1, '2027-01-15 07:00');

  const { schedule } = buildRecord({ trip });

  expect(isInProgress(schedule, parseDenverTime('2027-01-15 07:00'))).toBe(true);
});

test('a repeating trip is never past, even with the schedule of an ended occurrence', () => {
  const record = buildRecord({ trip: buildCommute() });

  expect(getTripStatus(record, parseDenverTime('2028-01-01 00:00'))).toBe('upcoming');
});

test.each([
  ['upcoming', ['2027-01-14', '2027-01-20']],
  ['future', ['2027-02-12', '2027-06-01']],
  ['past', ['2027-01-02', '2026-12-01']],
] as const)('the %s trips are ordered %j', (status, expected) => {
  const dates = [
    '2027-06-01',
    '2027-01-20',
    '2026-12-01',
    '2027-01-14',
    '2027-01-02',
    '2027-02-12',
  ];
  const records = dates.map((startDate) => buildRecord({ trip: buildTrip({ startDate }) }));

  const groups = groupByStatus(records, NOW);

  expect(groups[status].map(({ trip }) => trip.startDate)).toEqual(expected);
});
