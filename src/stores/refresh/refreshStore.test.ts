import { buildDay, buildTrip, NOW, parseDenverTime, PLACES } from '../../../test/builders';
import { buildCommute, buildDays, buildRestStopTrip } from '../../../test/scenarios';
import { createLoadedStores, waitUntilIdle } from '../../../test/testServices';
import { buildCandidates, listCandidateCacheRanges } from '../../lib/planning/startDates';

const NOON = parseDenverTime('2027-01-13 12:00');
const trip = buildTrip();
/** Three days of 20 points each, at 58 distinct locations. */
const longTrip = buildTrip({ days: buildDays(3, 8) });

describe('cache ages', () => {
  test.each([
    ['manual', '09:00', 'skipped', '08:00'],
    ['manual', '09:01', 'loaded', '09:01'],
    ['automatic', '11:00', 'skipped', '08:00'],
    ['automatic', '11:01', 'loaded', '11:01'],
  ] as const)(
    'a %s refresh at %s is %s, and "Last updated" is %s',
    async (mode, time, expected, updatedAt) => {
      const { stores, services, getForecast } = await createLoadedStores({ trips: [trip] });
      services.clock.setNow(parseDenverTime(`2027-01-13 ${time}`));

      const outcome = await stores.refresh.getState().refreshTrip(trip.id, { mode });

      expect(outcome).toBe(expected);
      expect(getForecast(trip.id).lastUpdatedAt).toBe(parseDenverTime(`2027-01-13 ${updatedAt}`));
      expect(services.routingApi.requests).toEqual([]);
    },
  );

  test('"Last updated" ignores the days that have ended', async () => {
    const { stores, services, getForecast } = await createLoadedStores({ trips: [longTrip] });
    services.clock.setNow(parseDenverTime('2027-01-17 06:00'));

    await stores.refresh.getState().refreshAllTrips();

    expect(getForecast(longTrip.id).lastUpdatedAt).toBe(parseDenverTime('2027-01-17 06:00'));
  });

  test('a refresh with nothing to load notifies no subscriber', async () => {
    const { stores } = await createLoadedStores({ trips: [trip, buildCommute()] });
    const listener = jest.fn();
    [stores.trips, stores.routes, stores.refresh].forEach((store) =>
      store.subscribe(() => listener()),
    );

    await stores.refresh.getState().refreshAllTrips();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('requests', () => {
  test('two refreshes at once make one set, with 50 locations in a batch', async () => {
    const { stores, services } = await createLoadedStores();
    await stores.trips.getState().saveTrip(longTrip);
    const { refreshTrip, refreshAllTrips } = stores.refresh.getState();

    await Promise.all([refreshTrip(longTrip.id, { mode: 'manual' }), refreshAllTrips()]);

    expect(services.routingApi.requests).toHaveLength(3);
    expect(services.weatherApi.requests.map((request) => request.locationCount)).toEqual([50, 8]);
  });

  test('two trips on the same road share one', async () => {
    const laterTrip = buildTrip({ startDate: '2027-01-20' });
    const { stores, services, getForecast } = await createLoadedStores({
      trips: [trip, laterTrip],
    });
    services.clock.setNow(NOON);

    await stores.refresh.getState().refreshAllTrips();

    expect(services.weatherApi.requests).toHaveLength(1);
    expect(getForecast(laterTrip.id).lastUpdatedAt).toBe(NOON);
  });

  test('are sent one at a time, soonest trip first', async () => {
    const days = [buildDay([PLACES.aspen, PLACES.moab])];
    const tomorrowsCommute = buildCommute({ repeatDays: [3, 4], days });
    const { stores, services } = await createLoadedStores({ trips: [trip, tomorrowsCommute] });
    services.clock.setNow(parseDenverTime('2027-01-13 20:00'));
    services.weatherApi.holdResponses();

    void stores.refresh.getState().refreshAllTrips();
    await waitUntilIdle();

    expect(services.weatherApi.requests).toMatchObject([
      { parameters: { latitude: expect.stringMatching(/^39\.191,/) } },
    ]);
  });

  test.each(['2027-02-12', '2026-12-01'])(
    'a trip on %s gets its route and no weather',
    async (startDate) => {
      const { stores, services } = await createLoadedStores();
      await stores.trips.getState().saveTrip({ ...trip, startDate });

      await stores.refresh.getState().refreshTrip(trip.id);

      expect(services.routingApi.requests).toHaveLength(1);
      expect(services.weatherApi.requests).toEqual([]);
    },
  );

  test('a trip deleted during its refresh stores no response and makes no more', async () => {
    const { stores, services } = await createLoadedStores();
    const releaseResponses = services.weatherApi.holdResponses();
    const { id } = await stores.commands.duplicateTrip(longTrip);
    await waitUntilIdle();

    await stores.trips.getState().deleteTrip(id);
    releaseResponses();
    await waitUntilIdle();

    expect(await services.database.countRows('trips')).toBe(0);
    expect(await services.database.countRows('forecast_cache')).toBe(0);
    expect(services.weatherApi.requests).toHaveLength(1);
  });

  test('a trip moved during its refresh keeps the edit and gets the weather of its new date', async () => {
    const { stores, services, getForecast } = await createLoadedStores();
    services.weatherApi.model = (_, hour) => ({
      weather_code: hour > Date.parse('2027-01-20') ? 61 : 0,
    });
    const releaseResponses = services.weatherApi.holdResponses();
    const { id } = await stores.commands.duplicateTrip(trip);
    await waitUntilIdle();

    await stores.commands.moveTrip(id, '2027-01-20');
    releaseResponses();
    await waitUntilIdle();

    expect(getForecast(id).summary.dominant).toMatchObject({ condition: 'rain', percent: 100 });
  });
});

test('progress counts the routes, then the weather, then ends', async () => {
  const { stores } = await createLoadedStores();
  const steps = new Set<string>();
  stores.refresh.subscribe(({ progress }) => {
    const [step] = progress.values();
    steps.add(step ? `${step.stage} ${step.completedCount}/${step.totalCount}` : 'idle');
  });

  await stores.commands.duplicateTrip(buildRestStopTrip());
  await waitUntilIdle();

  expect([...steps]).toEqual(['routes 0/2', 'routes 1/2', 'routes 2/2', 'weather 0/1', 'idle']);
});

test.each([
  ['a near', '2027-01-15', 0],
  ['a distant', '2027-06-01', 2],
  ['a past', '2026-12-01', 2],
])(
  'the candidate dates of %s trip on %s take %d more requests, and then none',
  async (_, startDate, expected) => {
    const { stores, services, getRecord } = await createLoadedStores({
      trips: [{ ...longTrip, startDate }],
    });
    const request = { mode: 'automatic', includesCandidates: true } as const;

    await stores.refresh.getState().refreshTrip(longTrip.id, request);
    await stores.refresh.getState().refreshTrip(longTrip.id, request);

    const record = getRecord(longTrip.id);
    const cache = await stores.trips
      .getState()
      .readForecasts(listCandidateCacheRanges(record, NOW));
    expect(
      buildCandidates(record, cache, NOW).filter(({ summary }) => summary.isComplete),
    ).toHaveLength(13);
    expect(services.weatherApi.requests).toHaveLength(expected);
  },
);
