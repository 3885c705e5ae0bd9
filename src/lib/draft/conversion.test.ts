import { assertProperty, createPlanArbitrary } from '../../../test/arbitraries';
import { buildTrip, NOW, PLACES } from '../../../test/builders';
import { buildDays, leaveStopAt } from '../../../test/scenarios';
import { convertDraftToTrip, convertTripToDraft, normalizeName } from './conversion';
import { updateDay } from './draft';

test('saving any trip without edits leaves it unchanged', () => {
  assertProperty(createPlanArbitrary({ repeats: true }), ({ trip }) => {
    expect(convertDraftToTrip(convertTripToDraft(trip), trip, NOW)).toEqual(trip);
  });
});

test('an edit keeps the creation time and sets the update time', () => {
  const trip = buildTrip({ createdAt: 1000 });

  const edited = convertDraftToTrip(convertTripToDraft(trip), trip, 2000);

  expect(edited).toMatchObject({ createdAt: 1000, updatedAt: 2000 });
});

describe('after "Leaving now" on the first day', () => {
  const trip = leaveStopAt(buildTrip({ days: buildDays(2) }), 0, '2027-01-15 10:10');
  const draft = convertTripToDraft(trip);

  test.each([
    ['the name', 1, { ...draft, name: 'Renamed' }],
    ['another day', 1, updateDay(draft, 1, (day) => ({ ...day, end: PLACES.moab }))],
    ['a stop of that day', 0, updateDay(draft, 0, (day) => ({ ...day, end: PLACES.moab }))],
    ['the time of that day', 0, updateDay(draft, 0, (day) => ({ ...day, departTime: '09:00' }))],
    ['the start date', 0, { ...draft, startDate: '2027-01-16' }],
  ])('editing %s leaves %d overrides', (_, expected, editedDraft) => {
    expect(convertDraftToTrip(editedDraft, trip, NOW).departureOverrides).toHaveLength(expected);
  });
});

test('pasted whitespace and control characters collapse to single spaces', () => {
  expect(normalizeName('  Ski\n\tweekend\u0000 ')).toBe('Ski weekend');
});

test('a joined emoji stays intact', () => {
  expect(normalizeName('👨‍👩‍👧 trip')).toBe('👨‍👩‍👧 trip');
});
