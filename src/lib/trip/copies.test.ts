import { assertProperty, createPlanArbitrary } from '../../../test/arbitraries';
import {
  buildDay,
  buildRecord,
  buildTrip,
  createTestId,
  NOW,
  PLACES,
  type RecordOptions,
} from '../../../test/builders';
import {
  buildCommute,
  buildRestStopTrip,
  leaveStopAt,
  listStopNames,
} from '../../../test/scenarios';
import { convertTripToDraft } from '../draft/conversion';
import { hasErrors, validateDraft } from '../draft/validation';
import { scheduleTrip } from '../schedule/tripSchedule';
import { createDuplicate, createReturnCommute, createReturnTrip, isCommute } from './copies';
import type { Trip } from './model';

const { denver, vail, moab } = PLACES;
const context = { createId: createTestId, now: NOW };

function buildReturnTrip(options: RecordOptions): Trip {
  const { trip, schedule } = buildRecord(options);
  return createReturnTrip(trip, schedule, context);
}

function listIds({ id, days }: Trip): string[] {
  return [id, ...days.flatMap((day) => [day.id, ...day.stops.map((stop) => stop.id)])];
}

function listDaysWithoutIds({ days }: Trip): unknown[] {
  return days.map(({ departTime, stops }) => [departTime, stops.map(({ id, ...stop }) => stop)]);
}

describe('a duplicate', () => {
  test('has the same dates, days and stops under the name "Copy of …"', () => {
    const trip = buildRestStopTrip({ repeatDays: [5] });

    const copy = createDuplicate(trip, context);

    expect(copy).toMatchObject({
      name: 'Copy of Ski weekend',
      startDate: '2027-01-15',
      repeatDays: [5],
    });
    expect(listDaysWithoutIds(copy)).toEqual(listDaysWithoutIds(trip));
  });

  test('does not inherit "Leaving now"', () => {
    const trip = leaveStopAt(buildTrip(), 0, '2027-01-15 10:10');

    expect(createDuplicate(trip, context).departureOverrides).toEqual([]);
  });

  test('shortens a long name without splitting an emoji', () => {
    const { name } = createDuplicate(buildTrip({ name: '🚗'.repeat(100) }), context);

    expect(name).toBe(`Copy of ${'🚗'.repeat(91)}…`);
  });
});

describe('a return trip', () => {
  const days = [buildDay([denver, vail]), buildDay([vail, moab], { departTime: '22:00' })];

  test('reverses the days and their stops', () => {
    const trip = buildReturnTrip({ trip: buildTrip({ days }) });

    expect(trip.name).toBe('Return: Ski weekend');
    expect(listStopNames(trip)).toEqual([
      ['Moab', 'Vail'],
      ['Vail', 'Denver'],
    ]);
  });

  test.each([
    [60, '2027-01-17'],
    [180, '2027-01-18'],
  ])('after %d minutes from 22:00 on 16 January starts on %s', (minutes, expected) => {
    const trip = buildReturnTrip({ trip: buildTrip({ days }), routes: [60, minutes] });

    expect(trip.startDate).toBe(expected);
  });

  test('keeps the departure time of each mirrored day', () => {
    const trip = buildReturnTrip({ trip: buildTrip({ days }) });

    expect(trip.days.map((day) => day.departTime)).toEqual(['22:00', '08:00']);
  });

  test('keeps the dwell time of a rest stop', () => {
    expect(buildReturnTrip({ trip: buildRestStopTrip() }).days[0]?.stops).toMatchObject([
      { name: 'Moab', kind: 'start', dwellMinutes: 0 },
      { name: 'Vail', kind: 'rest', dwellMinutes: 30 },
      { name: 'Denver', kind: 'end', dwellMinutes: 0 },
    ]);
  });

  test('drives a loop the other way round', () => {
    const loop = buildTrip({ days: [buildDay([denver, vail, moab, denver])] });

    const trip = buildReturnTrip({ trip: loop });

    expect(listStopNames(trip)).toEqual([['Denver', 'Moab', 'Vail', 'Denver']]);
  });

  test('follows the next occurrence of a repeating trip and does not repeat', () => {
    const original = buildTrip({ days, startDate: '2026-11-02', repeatDays: [1] });

    const trip = buildReturnTrip({ trip: original, routes: [60, 60] });

    expect(trip).toMatchObject({ startDate: '2027-01-20', repeatDays: [] });
  });
});

describe('a commute', () => {
  test('is a repeating trip of one day', () => {
    const trips = [buildCommute(), buildTrip(), buildCommute({ days: [buildDay(), buildDay()] })];

    expect(trips.map(isCommute)).toEqual([true, false, false]);
  });

  test('returns on the same weekdays at the given time', () => {
    expect(createReturnCommute(buildCommute(), '17:30', context)).toMatchObject({
      repeatDays: [1, 3],
      days: [{ departTime: '17:30', stops: [{ name: 'Boulder' }, { name: 'Denver' }] }],
    });
  });
});

describe('the return of any trip', () => {
  const cases = createPlanArbitrary({ repeats: false }).map((plan) => {
    const schedule = scheduleTrip(plan, plan.trip.startDate);
    return { plan, schedule, returnTrip: createReturnTrip(plan.trip, schedule, context) };
  });

  test('is valid', () => {
    assertProperty(cases, ({ returnTrip }) => {
      expect(hasErrors(validateDraft(convertTripToDraft(returnTrip)))).toBe(false);
    });
  });

  test('shares no id with the original', () => {
    assertProperty(cases, ({ plan, returnTrip }) => {
      expect(listIds(returnTrip).filter((id) => listIds(plan.trip).includes(id))).toEqual([]);
    });
  });

  test('departs once the original has ended', () => {
    assertProperty(cases, ({ plan, schedule, returnTrip }) => {
      const { departure } = scheduleTrip({ ...plan, trip: returnTrip }, returnTrip.startDate);

      expect(departure.timestamp).toBeGreaterThanOrEqual(schedule.endsAt);
    });
  });

  test('has the original days as its own return', () => {
    assertProperty(cases, ({ plan, schedule, returnTrip }) => {
      const secondReturn = createReturnTrip(returnTrip, schedule, context);

      expect(listDaysWithoutIds(secondReturn)).toEqual(listDaysWithoutIds(plan.trip));
    });
  });
});
