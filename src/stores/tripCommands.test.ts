import { buildRoute, buildTrip, parseDenverTime, PLACES } from '../../test/builders';
import {
  buildCommute,
  buildDays,
  buildRestStopTrip,
  listStopNames,
  toWallClock,
} from '../../test/scenarios';
import {
  createLoadedStores,
  createTestServices,
  waitUntilIdle,
  type LoadedStores,
} from '../../test/testServices';

describe('copies', () => {
  test('a duplicate is stored before its routes arrive, and requests them anew', async () => {
    const trip = buildRestStopTrip();
    const { stores, services } = await createLoadedStores({ trips: [trip] });
    services.routingApi.holdResponses();

    await stores.commands.duplicateTrip(trip);
    await waitUntilIdle();

    expect(await services.database.countRows('trips')).toBe(2);
    expect(services.routingApi.requests).toHaveLength(2);
  });

  test('a return trip requests its routes in the opposite direction', async () => {
    const trip = buildTrip();
    const { stores, services, getRecord, getForecast } = await createLoadedStores({
      trips: [trip],
    });

    const { id } = await stores.commands.makeReturnTrip(getRecord(trip.id));
    await waitUntilIdle();

    expect(services.routingApi.requests).toMatchObject([
      { from: { lon: -106.3742 }, to: { lon: -104.9903 } },
    ]);
    expect(getForecast(id).summary.isComplete).toBe(true);
  });

  test('the return of a commute next runs this evening', async () => {
    const trip = buildCommute();
    const { stores, getRecord } = await createLoadedStores({ trips: [trip] });

    const { id } = await stores.commands.makeReturnCommute(trip, '17:30');

    expect(listStopNames(getRecord(id).trip)).toEqual([['Boulder', 'Denver']]);
    expect(toWallClock(getRecord(id).schedule.departure)).toBe('2027-01-13 17:30');
  });
});

describe('moving a trip', () => {
  test('stores the date, and the hour for the first day only', async () => {
    const trip = buildTrip({ days: buildDays(2) });
    const { stores, services } = await createLoadedStores({ trips: [trip] });

    await stores.commands.moveTrip(trip.id, '2027-01-20', '10:00');

    const { getRecord } = await createLoadedStores({ services });
    expect(getRecord(trip.id).trip).toMatchObject({
      startDate: '2027-01-20',
      days: [{ departTime: '10:00' }, { departTime: '08:00' }],
    });
  });

  test('recalculates the chart from the cache', async () => {
    const trip = buildTrip();
    const services = await createTestServices();
    services.weatherApi.model = (_, hour) => ({
      weather_code: hour < Date.parse('2027-01-20') ? 0 : 71,
    });
    const { stores, getForecast } = await createLoadedStores({ services, trips: [trip] });

    await stores.commands.moveTrip(trip.id, '2027-01-20');
    await waitUntilIdle();

    expect(getForecast(trip.id).summary.dominant).toMatchObject({
      condition: 'snow',
      percent: 100,
    });
    expect(services.weatherApi.requests).toEqual([]);
  });

  test('that repeats skips the earlier occurrences and keeps its usual hour', async () => {
    const trip = buildCommute();
    const { stores, getRecord } = await createLoadedStores({ trips: [trip] });

    await stores.commands.moveTrip(trip.id, '2027-01-25', '09:15');

    expect(toWallClock(getRecord(trip.id).schedule.departure)).toBe('2027-01-25 07:15');
  });
});

test('a later day can take another departure time', async () => {
  const trip = buildTrip({ days: buildDays(2) });
  const { stores, getRecord } = await createLoadedStores({ trips: [trip] });

  await stores.commands.setDepartTime(trip.id, 1, '13:00');

  expect(getRecord(trip.id).trip.days.map((day) => day.departTime)).toEqual(['08:00', '13:00']);
});

describe('"Leaving now", offline at 10:10, on a day planned from 08:00 to 14:05', () => {
  const trip = buildRestStopTrip();
  let app: LoadedStores;

  beforeEach(async () => {
    const services = await createTestServices();
    const snowStartsAt = parseDenverTime('2027-01-15 16:00');
    services.weatherApi.model = (_, hour) => ({ weather_code: hour < snowStartsAt ? 0 : 71 });
    services.routingApi.findRoute = (from, to) =>
      buildRoute(from, to, { durationSeconds: (from.lon === PLACES.denver.lon ? 105 : 230) * 60 });
    app = await createLoadedStores({ services, trips: [trip] });
    services.network.setConnected(false);
    services.clock.setNow(parseDenverTime('2027-01-15 10:10') + 42_000);

    await app.stores.commands.leaveNow(trip.id, app.getRecord(trip.id).schedule.segments[0]!);
    await waitUntilIdle();
  });

  test('arrives at 16:15 with the forecasts of those hours', () => {
    const { schedule, hazards, summary } = app.getForecast(trip.id);

    expect(schedule.arrival.timestamp).toBe(parseDenverTime('2027-01-15 16:15'));
    expect(hazards).toMatchObject([{ kind: 'snow' }]);
    expect(summary.isComplete).toBe(true);
  });

  test('makes no request', () => {
    expect([...app.services.weatherApi.requests, ...app.services.routingApi.requests]).toEqual([]);
  });

  test('is kept across a restart', async () => {
    const { getForecast } = await createLoadedStores({ services: app.services });

    expect(toWallClock(getForecast(trip.id).schedule.arrival)).toBe('2027-01-15 16:15');
    expect(getForecast(trip.id).hazards).toHaveLength(1);
  });

  test('can be undone', async () => {
    await app.stores.commands.undoDeparture(trip.id, trip.days[0]!.stops[0]!.id);

    const { getForecast } = await createLoadedStores({ services: app.services });
    expect(toWallClock(getForecast(trip.id).schedule.arrival)).toBe('2027-01-15 14:05');
    expect(getForecast(trip.id)).toMatchObject({ hazards: [], summary: { isComplete: true } });
  });
});
