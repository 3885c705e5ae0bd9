import { buildLocale, buildTrip, NOW, parseDenverTime } from '../../test/builders';
import { setPhoneTimeZone } from '../../test/phoneTimeZone';
import { buildCommute } from '../../test/scenarios';
import {
  advanceTime,
  createLoadedStores,
  createTestServices,
  waitUntilIdle,
  type LoadedStores,
} from '../../test/testServices';
import { createStores } from './createStores';

const NOON = parseDenverTime('2027-01-13 12:00');
const trip = buildTrip();

test.each<[string, (app: LoadedStores) => unknown]>([
  ['on launch', ({ services }) => createLoadedStores({ services })],
  ['in a background task', ({ services }) => createStores(services).lifecycle.loadAndRefresh()],
  ['on foreground', ({ stores }) => stores.lifecycle.handleForeground()],
  ['on reconnect', ({ services }) => [false, true].forEach(services.network.setConnected)],
  ['as time passes', ({ services }) => services.clock.tickTo(NOON)],
])('a forecast that is 4 hours old is refreshed %s', async (_, triggerEvent) => {
  const app = await createLoadedStores({ trips: [trip] });
  app.services.clock.setNow(NOON);

  await triggerEvent(app);
  await waitUntilIdle();

  expect(app.services.weatherApi.requests).toHaveLength(1);
});

test('a launch with a fresh cache makes no request', async () => {
  const { services } = await createLoadedStores({ trips: [trip, buildCommute()] });

  await createLoadedStores({ services });

  expect([...services.weatherApi.requests, ...services.routingApi.requests]).toEqual([]);
});

test('the displayed time is updated on foreground', async () => {
  const { stores, services } = await createLoadedStores();
  services.clock.setNow(NOON);

  await stores.lifecycle.handleForeground();

  expect(stores.clock.getState().now).toBe(NOON);
});

describe('offline, a commute whose occurrence ends', () => {
  const commute = buildCommute();
  const expected = {
    schedule: { startDate: '2027-01-18' },
    summary: { dominant: { condition: 'snow' } },
  };
  let app: LoadedStores;

  beforeEach(async () => {
    const services = await createTestServices({ now: parseDenverTime('2027-01-13 08:43') });
    services.weatherApi.model = (_, hour) => ({
      weather_code: hour < Date.parse('2027-01-18') ? 0 : 71,
    });
    app = await createLoadedStores({ services, trips: [commute] });
    services.network.setConnected(false);
  });

  test('moves to the next one and its cached forecast as time passes', async () => {
    app.services.clock.tickTo(parseDenverTime('2027-01-13 08:45'));
    await waitUntilIdle();

    expect(app.getForecast(commute.id)).toMatchObject(expected);
  });

  test('moves to the next one and its cached forecast on launch', async () => {
    app.services.clock.setNow(NOON);

    const { getForecast } = await createLoadedStores({ services: app.services });

    expect(getForecast(commute.id)).toMatchObject(expected);
  });
});

describe('a changed clock', () => {
  test('that is set back refreshes the forecasts fetched in its future', async () => {
    const { services, getForecast } = await createLoadedStores({ trips: [trip], now: NOON });

    services.clock.tickTo(NOW);
    await waitUntilIdle();

    expect(getForecast(trip.id).lastUpdatedAt).toBe(NOW);
  });

  test('that jumps a year ahead and back loses no trip or chart', async () => {
    const { services, getForecast } = await createLoadedStores({ trips: [trip] });
    services.network.setConnected(false);

    for (const now of [parseDenverTime('2028-01-13 08:00'), NOW]) {
      services.clock.tickTo(now);
      await waitUntilIdle();
    }

    expect(getForecast(trip.id)).toMatchObject({
      status: 'upcoming',
      summary: { isComplete: true },
    });
  });
});

describe('a changed time zone', () => {
  test('is read on foreground', async () => {
    const { stores, services } = await createLoadedStores();
    services.locale = buildLocale({ timeZone: 'Asia/Tokyo' });

    await stores.lifecycle.handleForeground();

    expect(stores.settings.getState().locale.timeZone).toBe('Asia/Tokyo');
  });

  test('moves no trip', async () => {
    const { services } = await createLoadedStores({ trips: [trip] });
    setPhoneTimeZone('Pacific/Auckland');
    services.locale = buildLocale({ timeZone: 'Pacific/Auckland' });

    const { getRecord } = await createLoadedStores({ services });

    expect(getRecord(trip.id).schedule.departure.timestamp).toBe(Date.parse('2027-01-15T15:00Z'));
  });
});

test('the widget follows a change made after the launch refresh', async () => {
  jest.useFakeTimers();
  const { stores, services } = await createLoadedStores();

  await stores.trips.getState().saveTrip(buildTrip());
  await advanceTime(services, 1000);

  expect(services.widget.timelines.at(-1)?.entries[0]?.content.trips).toMatchObject([
    { name: 'Ski weekend' },
  ]);
});
