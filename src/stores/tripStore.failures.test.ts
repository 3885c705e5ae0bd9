import { buildTrip, NOW, parseDenverTime } from '../../test/builders';
import { buildDays, buildRestStopTrip } from '../../test/scenarios';
import { createLoadedStores, createTestServices, type LoadedStores } from '../../test/testServices';

const trip = buildRestStopTrip();
let app: LoadedStores;

beforeEach(async () => {
  app = await createLoadedStores({ trips: [trip] });
});

/** Asserts that `trip` is the only trip and has its forecast, now and after an offline restart. */
async function expectTripIntact(): Promise<void> {
  app.services.database.failingSql = null;
  app.services.network.setConnected(false);
  const restartedApp = await createLoadedStores({ services: app.services });
  for (const { stores, getForecast } of [app, restartedApp]) {
    expect([...stores.trips.getState().records.keys()]).toEqual([trip.id]);
    expect(getForecast(trip.id).trip).toEqual({ ...trip, lastForecastAt: NOW });
    expect(getForecast(trip.id).summary.isComplete).toBe(true);
  }
}

describe('a failure partway through', () => {
  test.each([
    /INTO trips/,
    /INTO trip_days/,
    /INTO stops/,
    /INTO segments/,
    /INTO sample_points/,
    /COMMIT/,
  ])('a save, at %s, leaves the stored trip intact', async (failingSql) => {
    app.services.database.failingSql = failingSql;

    const save = app.stores.trips
      .getState()
      .saveTrip({ ...trip, name: 'Renamed', days: buildRestStopTrip().days });

    await expect(save).rejects.toThrow('disk I/O error');
    await expectTripIntact();
  });

  test('a delete leaves the trip intact', async () => {
    app.services.database.failingSql = /COMMIT/;

    await expect(app.stores.trips.getState().deleteTrip(trip.id)).rejects.toThrow('disk I/O error');

    await expectTripIntact();
  });

  test('clearing the forecasts leaves them intact', async () => {
    app.services.database.failingSql = /UPDATE sample_points/;

    await expect(app.stores.trips.getState().clearForecasts()).rejects.toThrow('disk I/O error');

    await expectTripIntact();
  });

  test('the first launch is reported, and loading again succeeds', async () => {
    const services = await createTestServices();
    services.database.failingSql = /user_version =/;
    const { stores } = await createLoadedStores({ services });
    expect(stores.trips.getState().loadState).toBe('failed');
    services.database.failingSql = null;

    await stores.lifecycle.loadAndRefresh();

    expect(stores.trips.getState().loadState).toBe('ready');
  });
});

describe('on a full disk', () => {
  beforeEach(async () => {
    const { database } = app.services;
    await database.execAsync(`PRAGMA max_page_count = ${await database.readPragma('page_count')}`);
  });

  test.each([
    ['a new trip', buildTrip({ days: buildDays(60) })],
    ['an edit', { ...trip, days: buildDays(60) }],
  ])('saving %s rejects and loses nothing', async (_, largeTrip) => {
    await expect(app.stores.trips.getState().saveTrip(largeTrip)).rejects.toThrow('disk is full');

    await expectTripIntact();
  });

  test('a refresh reports a storage error and keeps the cached forecast', async () => {
    app.services.weatherApi.model = () => ({ temperature_2m: -12.345678901234 });
    app.services.clock.setNow(parseDenverTime('2027-01-15 06:00'));

    const outcome = await app.stores.refresh.getState().refreshTrip(trip.id);

    expect(outcome).toBe('failed');
    expect(app.stores.refresh.getState().errors.get(trip.id)).toBe('storage');
    await expectTripIntact();
  });

  test('clearing the forecasts makes room for a save', async () => {
    await app.stores.trips.getState().clearForecasts();

    await app.stores.trips.getState().saveTrip(buildTrip({ days: buildDays(60) }));

    expect(await app.services.database.countRows('trips')).toBe(2);
  });
});

describe('corrupt rows', () => {
  test.each([
    ["UPDATE segments SET polyline = '' WHERE duration_seconds < 6000", 1, 0],
    ["UPDATE segments SET polyline = 'garbage' WHERE duration_seconds < 6000", 1, 0],
    ["UPDATE segments SET landmarks = '[{' WHERE duration_seconds < 6000", 1, 0],
    ['UPDATE segments SET duration_seconds = -1', 2, 0],
    ["UPDATE sample_points SET payload = '[0,' WHERE point_index = 1", 0, 1],
    ["UPDATE sample_points SET payload = '{}'; UPDATE forecast_cache SET payload = '?'", 0, 1],
  ])(
    'from "%s" are repaired on launch by %d route and %d weather requests',
    async (sql, routeCount, weatherCount) => {
      const { services } = app;
      await services.database.execAsync(sql);

      await createLoadedStores({ services });

      expect(services.routingApi.requests).toHaveLength(routeCount);
      expect(services.weatherApi.requests).toHaveLength(weatherCount);
      await expectTripIntact();
    },
  );
});

test('a database from a newer version is reported and left byte for byte as it was', async () => {
  const { services } = app;
  await services.database.execAsync('PRAGMA user_version = 99');
  const originalBytes = services.database.exportBytes();
  services.clock.setNow(parseDenverTime('2027-03-01 08:00'));

  const { stores } = await createLoadedStores({ services });
  await stores.lifecycle.handleForeground();

  expect(stores.trips.getState().loadState).toBe('newer-version');
  await expect(stores.trips.getState().saveTrip(buildTrip())).rejects.toThrow('not open');
  expect(Buffer.compare(services.database.exportBytes(), originalBytes)).toBe(0);
});
