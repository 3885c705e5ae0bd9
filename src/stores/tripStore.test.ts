import { buildTrip, parseDenverTime } from '../../test/builders';
import { buildRestStopTrip, toWallClock } from '../../test/scenarios';
import { createLoadedStores, waitUntilIdle } from '../../test/testServices';

test('a fresh install has no trips', async () => {
  const { stores } = await createLoadedStores();

  expect(stores.trips.getState()).toMatchObject({ loadState: 'ready', records: new Map() });
});

test('a trip has its forecast after a restart without a connection', async () => {
  const trip = buildRestStopTrip();
  const { services } = await createLoadedStores({ trips: [trip] });
  services.network.setConnected(false);

  const { getForecast } = await createLoadedStores({ services });

  expect(getForecast(trip.id).summary.shares).toMatchObject([{ condition: 'clear', percent: 100 }]);
});

test('concurrent updates of one trip are all stored', async () => {
  const trip = buildTrip();
  const { stores, services } = await createLoadedStores({ trips: [trip] });
  const { updateTrip } = stores.trips.getState();

  await Promise.all([
    updateTrip(trip.id, (stored) => ({ ...stored, name: 'Renamed' })),
    updateTrip(trip.id, (stored) => ({ ...stored, startDate: '2027-01-20' })),
  ]);

  const { getRecord } = await createLoadedStores({ services });
  expect(getRecord(trip.id).trip).toMatchObject({ name: 'Renamed', startDate: '2027-01-20' });
});

test('a deleted trip is gone with its segments', async () => {
  const trip = buildTrip();
  const { stores, services } = await createLoadedStores({ trips: [trip] });

  await stores.trips.getState().deleteTrip(trip.id);

  expect(stores.trips.getState().records.size).toBe(0);
  expect(await services.database.countRows('segments')).toBe(0);
});

test('clearing the cached forecasts keeps trips and routes', async () => {
  const trip = buildRestStopTrip();
  const { stores, services, getForecast } = await createLoadedStores({ trips: [trip] });

  await stores.trips.getState().clearForecasts();

  expect(await services.database.countRows('forecast_cache')).toBe(0);
  expect(getForecast(trip.id)).toMatchObject({
    trip: { lastForecastAt: null },
    summary: { dominant: null },
    totals: { missingRouteCount: 0 },
  });
});

test('a past trip keeps its chart after its cache rows have expired', async () => {
  const trip = buildTrip();
  const { services } = await createLoadedStores({ trips: [trip] });
  services.clock.setNow(parseDenverTime('2027-03-01 08:00'));
  const { stores, getForecast } = await createLoadedStores({ services });

  await stores.trips.getState().updateTrip(trip.id, (stored) => ({ ...stored, name: 'Renamed' }));

  expect(await services.database.countRows('forecast_cache')).toBe(0);
  expect(getForecast(trip.id)).toMatchObject({ status: 'past', summary: { isComplete: true } });
});

describe('choosing "RV or trailer"', () => {
  test.each([
    ['lengthens an upcoming trip', '2027-01-13 08:00', '2027-01-15 09:42'],
    ['leaves a past trip as it was driven', '2027-02-01 08:00', '2027-01-15 09:29'],
  ])('%s', async (_, now, expectedArrival) => {
    const trip = buildTrip();
    const { stores, services, getForecast } = await createLoadedStores({ trips: [trip] });
    services.clock.setNow(parseDenverTime(now));

    await stores.settings.getState().updateSettings({ vehicle: 'rv' });
    await stores.refresh.getState().refreshTrip(trip.id);

    expect(toWallClock(getForecast(trip.id).schedule.arrival)).toBe(expectedArrival);
    expect(getForecast(trip.id).summary.isComplete).toBe(true);
  });

  test('applies without waiting for a request in progress', async () => {
    const trip = buildTrip();
    const { stores, services, getRecord } = await createLoadedStores({ trips: [trip] });
    services.weatherApi.holdResponses();
    services.clock.tickTo(parseDenverTime('2027-01-13 12:00'));
    await waitUntilIdle();

    await stores.settings.getState().updateSettings({ vehicle: 'rv' });
    await waitUntilIdle();

    expect(getRecord(trip.id).vehicle).toBe('rv');
  });
});
