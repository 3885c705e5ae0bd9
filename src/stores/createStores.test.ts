import * as fc from 'fast-check';

import { buildDay, PLACES } from '../../test/builders';
import { buildCommute, buildRestStopTrip } from '../../test/scenarios';
import { createLoadedStores, waitUntilIdle, type LoadedStores } from '../../test/testServices';
import { selectTripRecords } from '../db/repositories/tripRecords';
import type { TripRecord } from '../lib/forecast/tripRecord';
import { HOUR_MS } from '../lib/time/units';

const ACTIONS: Record<string, (app: LoadedStores, record: TripRecord) => unknown> = {
  changeStops: ({ stores }, { trip }) =>
    stores.trips.getState().saveTrip({
      ...trip,
      days: [buildDay([PLACES.frisco, PLACES.vail])],
      departureOverrides: [],
    }),
  clearForecasts: ({ stores }) => stores.trips.getState().clearForecasts(),
  deleteTrip: ({ stores }, { trip }) => stores.trips.getState().deleteTrip(trip.id),
  duplicateTrip: ({ stores }, { trip }) => stores.commands.duplicateTrip(trip),
  moveTrip: ({ stores }, { trip }) => stores.commands.moveTrip(trip.id, '2027-01-20'),
  selectRv: ({ stores }) => stores.settings.getState().updateSettings({ vehicle: 'rv' }),
  advanceClock: ({ services: { clock } }) => clock.tickTo(clock.getNow() + 4 * HOUR_MS),
  toggleNetwork: ({ services: { network } }) => network.setConnected(!network.isConnected()),
};

/** A step does not wait for its action, so the next one starts at an arbitrary point of it. */
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  tripIndex: fc.nat(1),
  microtaskCount: fc.nat(300),
});

test('after any overlapping actions, the state equals the database and every trip has its forecast', async () => {
  const steps = fc.array(stepArbitrary, { minLength: 6, maxLength: 8 });
  const property = fc.asyncProperty(steps, async (generatedSteps) => {
    const app = await createLoadedStores({ trips: [buildRestStopTrip(), buildCommute()] });
    const { stores, services } = app;

    for (const { actionName, tripIndex, microtaskCount } of generatedSteps) {
      const record = [...stores.trips.getState().records.values()][tripIndex];
      if (record) void ACTIONS[actionName]?.(app, record);
      for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
    }
    await waitUntilIdle();
    services.network.setConnected(true);
    await stores.lifecycle.handleForeground();

    const records = await selectTripRecords(services.database, services.clock.getNow());
    expect(stores.trips.getState().records).toEqual(
      new Map(records.map((record) => [record.trip.id, record])),
    );
    expect(records.filter(({ trip }) => !app.getForecast(trip.id).summary.isComplete)).toEqual([]);
    expect(stores.refresh.getState()).toMatchObject({ errors: new Map(), progress: new Map() });
  });

  await fc.assert(property, { seed: 20270115, numRuns: 20 });
});
