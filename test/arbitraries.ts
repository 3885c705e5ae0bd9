import * as fc from 'fast-check';

import { getElement } from '../src/lib/collections';
import type { TripPlan } from '../src/lib/schedule/daySchedule';
import { VEHICLES } from '../src/lib/settings/settings';
import { addDays } from '../src/lib/time/calendar';
import { DAY_MS, MINUTE_MS } from '../src/lib/time/units';
import { toLocalTime } from '../src/lib/time/zones';
import { buildDay, buildPlan, buildTrip, NOW, PLACES } from './builders';

/** Checks `predicate` on the same 200 generated values in every run. */
export function assertProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  predicate: (value: Value) => void,
): void {
  fc.assert(fc.property(arbitrary, predicate), { seed: 20270115, numRuns: 200 });
}

/** Both sides of the date line, a 45-minute offset, and a transition at midnight. */
const TIME_ZONES = [
  'America/Denver',
  'America/Santiago',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const departTimeArbitrary = fc
  .nat(24 * 60 - 1)
  .map((minutes) => toLocalTime(minutes * MINUTE_MS, 'UTC'));

const drivingDayArbitrary = fc
  .record({
    places: fc.shuffledSubarray(Object.values(PLACES).slice(0, 8), { minLength: 2, maxLength: 4 }),
    dwellTimes: fc.array(fc.nat(600), { minLength: 4, maxLength: 4 }),
    timeZone: fc.constantFrom(...TIME_ZONES),
    departTime: departTimeArbitrary,
  })
  .map(({ places, dwellTimes, timeZone, departTime }) => {
    const stops = places.map((place, index) => ({
      ...place,
      timeZone,
      dwellMinutes: getElement(dwellTimes, index),
    }));
    return buildDay(stops, { departTime });
  });

const daysArbitrary = fc
  .tuple(fc.array(drivingDayArbitrary, { minLength: 1, maxLength: 9 }), fc.boolean())
  .map(([days, hasDayOff]) =>
    hasDayOff && days.length > 1 ? [...days.slice(0, 1), buildDay([]), ...days.slice(1)] : days,
  );

/** Generates valid trips that start in 2027. Some segments have no route. */
export function createPlanArbitrary({ repeats }: { repeats: boolean }): fc.Arbitrary<TripPlan> {
  const weekdays = fc.subarray(
    [0, 1, 2, 3, 4, 5, 6],
    repeats ? { minLength: 1 } : { maxLength: 0 },
  );
  return fc
    .record({
      trip: fc
        .record({
          startDate: fc.nat(364).map((dayCount) => addDays('2027-01-01', dayCount)),
          repeatDays: weekdays,
          days: daysArbitrary,
        })
        .map(buildTrip),
      routes: fc.array(fc.option(fc.integer({ min: 1, max: 900 })), { maxLength: 27 }),
      vehicle: fc.constantFrom(...VEHICLES),
    })
    .map(buildPlan);
}

export const nowArbitrary = fc.integer({ min: NOW, max: NOW + 500 * DAY_MS });
