import { buildDay, buildPlan, buildTrip, createTestId, NOW, PLACES } from '../../../test/builders';
import { buildDays, buildRestStopTrip, listStopNames, toWallClock } from '../../../test/scenarios';
import type { Place } from '../trip/model';
import { convertDraftToTrip, convertTripToDraft } from './conversion';
import {
  canSkipDriving,
  createDraft,
  findSearchOrigin,
  moveRestStop,
  removeRestStop,
  setDayCount,
  setStopPlace,
  toggleRepeatDay,
  updateDay,
  type StopTarget,
  type TripDraft,
} from './draft';
import { scheduleDraft } from './draftSchedule';

const { aspen, denver, frisco, moab, vail } = PLACES;
const threeDayDraft = convertTripToDraft(buildTrip({ days: buildDays(3) }));

function pickPlace(
  draft: TripDraft,
  dayIndex: number,
  target: StopTarget,
  place: Place,
): TripDraft {
  return updateDay(draft, dayIndex, (day) => setStopPlace(day, target, place, createTestId));
}

function describeDays(draft: TripDraft): string[] {
  return listStopNames(convertDraftToTrip(draft, undefined, NOW)).map((names) => names.join(' > '));
}

describe('days', () => {
  test('a start follows the end of the previous day', () => {
    const draft = pickPlace(threeDayDraft, 0, { kind: 'end' }, aspen);

    expect(describeDays(draft)).toEqual(['Town 0 > Aspen', 'Aspen > Town 2', 'Town 2 > Town 3']);
  });

  test('a picked start no longer follows the previous day', () => {
    const detachedDraft = pickPlace(threeDayDraft, 1, { kind: 'start' }, vail);

    const draft = pickPlace(detachedDraft, 0, { kind: 'end' }, aspen);

    expect(describeDays(draft)[1]).toBe('Vail > Town 2');
  });

  test('a new day takes the previous departure time', () => {
    const trip = buildTrip({ days: [buildDay(undefined, { departTime: '06:45' })] });

    const { days } = setDayCount(convertTripToDraft(trip), 2, createTestId);

    expect(days[1]?.departTime).toBe('06:45');
  });

  test('lowering the day count leaves the removed days out of the trip', () => {
    expect(describeDays(setDayCount(threeDayDraft, 1, createTestId))).toEqual(['Town 0 > Town 1']);
  });

  test('raising the day count again restores the removed days', () => {
    const draft = setDayCount(setDayCount(threeDayDraft, 1, createTestId), 3, createTestId);

    expect(draft).toEqual(threeDayDraft);
  });

  test.each([
    [0, 3],
    [1, 1],
    [60, 60],
    [61, 3],
    [1.5, 3],
    [NaN, 3],
  ])('setting the count of a 3-day draft to %d gives %d days', (dayCount, expected) => {
    expect(setDayCount(threeDayDraft, dayCount, createTestId).dayCount).toBe(expected);
  });

  test('toggling weekdays keeps them sorted', () => {
    expect([5, 1, 3, 5].reduce(toggleRepeatDay, threeDayDraft).repeatDays).toEqual([1, 3]);
  });
});

describe('a day without driving', () => {
  const draft = updateDay(threeDayDraft, 1, (day) => ({ ...day, skipsDriving: true }));

  test('cannot be the first or the last', () => {
    expect([0, 1, 2].map((index) => canSkipDriving(draft, index))).toEqual([false, true, false]);
  });

  test('has no stops, and the next day starts where the last drive ended', () => {
    expect(describeDays(draft)).toEqual(['Town 0 > Town 1', '', 'Town 1 > Town 3']);
  });

  test('drives again once it becomes the last day', () => {
    expect(describeDays(setDayCount(draft, 2, createTestId))[1]).toBe('Town 1 > Town 2');
  });
});

describe('rest stops', () => {
  const day = buildDay([denver, { ...frisco, dwellMinutes: 20 }, vail, moab]);
  const draft = convertTripToDraft(buildTrip({ days: [day] }));
  const friscoId = day.stops[1]!.id;

  test('a new one comes last', () => {
    const edited = pickPlace(draft, 0, { kind: 'rest' }, aspen);

    expect(describeDays(edited)).toEqual(['Denver > Frisco > Vail > Aspen > Moab']);
  });

  test('a replaced one keeps its dwell time', () => {
    const { days } = pickPlace(draft, 0, { kind: 'rest', stopId: friscoId }, aspen);

    expect(days[0]?.restStops[0]).toMatchObject({ name: 'Aspen', kind: 'rest', dwellMinutes: 20 });
  });

  test('they can be reordered', () => {
    const edited = updateDay(draft, 0, (dayDraft) => moveRestStop(dayDraft, 0, 1));

    expect(describeDays(edited)).toEqual(['Denver > Vail > Frisco > Moab']);
  });

  test('one can be removed', () => {
    const edited = updateDay(draft, 0, (dayDraft) => removeRestStop(dayDraft, friscoId));

    expect(describeDays(edited)).toEqual(['Denver > Vail > Moab']);
  });
});

describe('the origin of a search', () => {
  test.each([
    ['end', 'Vail'],
    ['rest', 'Vail'],
    ['start', 'Denver'],
  ] as const)('for a new %s stop is %s', (kind, expected) => {
    const draft = convertTripToDraft(buildRestStopTrip());

    expect(findSearchOrigin(draft, 0, { kind })?.name).toBe(expected);
  });

  test('for the start of a later day is the end of the day before', () => {
    expect(findSearchOrigin(threeDayDraft, 2, { kind: 'start' })?.name).toBe('Town 2');
  });

  test('is null in an empty draft', () => {
    const draft = createDraft('2027-01-15', createTestId);

    expect(findSearchOrigin(draft, 0, { kind: 'start' })).toBeNull();
  });
});

test('an incomplete draft has driving times for the stops picked so far', () => {
  const { trip, routes } = buildPlan({ routes: [105] });
  const draft = setDayCount(convertTripToDraft(trip), 3, createTestId);

  const segments = scheduleDraft(draft, routes, 'car').flatMap((day) => day.segments);

  expect(segments.map(({ arrival }) => toWallClock(arrival))).toEqual(['2027-01-15 09:45']);
});
