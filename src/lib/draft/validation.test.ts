import { buildDay, buildStop, buildTrip, PLACES } from '../../../test/builders';
import { convertTripToDraft } from './conversion';
import { updateDay, type DayDraft } from './draft';
import { hasErrors, validateDraft } from './validation';

const { denver, frisco } = PLACES;
const validDraft = convertTripToDraft(buildTrip());

/** Validates a day from Denver to Vail with `changes` applied. */
function getDayError(changes: Partial<DayDraft>): string | null | undefined {
  return validateDraft(updateDay(validDraft, 0, (day) => ({ ...day, ...changes }))).days[0];
}

test('a name, a start and an end make a valid trip', () => {
  expect(hasErrors(validateDraft(validDraft))).toBe(false);
});

test.each(['', '  \n', '\u200b'])('the name %j counts as missing', (name) => {
  expect(validateDraft({ ...validDraft, name }).name).toBe('Give your trip a name');
});

test.each([
  [100, null],
  [101, 'Shorten the name to 100 characters'],
])('a name of %d emoji has the error %s', (length, expected) => {
  expect(validateDraft({ ...validDraft, name: '🚗'.repeat(length) }).name).toBe(expected);
});

test.each([
  [{ start: null }, 'Choose where it starts'],
  [{ end: null }, 'Choose where it ends'],
  [{ start: null, end: null }, 'Choose where it starts and ends'],
])('a day with %j says "%s"', (changes, expected) => {
  expect(getDayError(changes)).toBe(expected);
});

test.each([
  [99, 'Denver and Hotel are the same place'],
  [101, null],
])('consecutive stops %d m apart have the error %s', (meters, expected) => {
  const end = { ...denver, name: 'Hotel', lat: denver.lat + meters / 111_195 };

  expect(getDayError({ end })).toBe(expected);
});

test('a right-to-left name is isolated in an error', () => {
  const error = getDayError({ end: { ...denver, name: 'חיפה' } });

  expect(error).toBe('Denver and \u200e\u2068חיפה\u2069 are the same place');
});

test('a day may end where it started if it has a rest stop between', () => {
  expect(getDayError({ end: denver, restStops: [buildStop(frisco)] })).toBeNull();
});

test.each([0, 600])('a dwell time of %d minutes is valid', (dwellMinutes) => {
  expect(getDayError({ restStops: [buildStop(frisco, { dwellMinutes })] })).toBeNull();
});

test.each([-1, 601, 1.5, NaN])('a dwell time of %d minutes is invalid', (dwellMinutes) => {
  const error = getDayError({ restStops: [buildStop(frisco, { dwellMinutes })] });

  expect(error).toBe('Stop in Frisco for 10 hours or less');
});

test('a day without driving needs no stops', () => {
  const trip = buildTrip({ days: [buildDay(), buildDay([]), buildDay()] });

  expect(validateDraft(convertTripToDraft(trip)).days).toEqual([null, null, null]);
});
