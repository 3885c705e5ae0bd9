import { buildTrip, NOW, parseDenverTime } from '../../../test/builders';
import { buildDays } from '../../../test/scenarios';
import {
  advanceTime,
  createLoadedStores,
  waitUntilIdle,
  type LoadedStores,
  type TestServices,
} from '../../../test/testServices';
import { DAY_MS } from '../../lib/time/units';
import type { Trip } from '../../lib/trip/model';
import { isOffline } from '../connectionStore';
import type { LoadOutcome } from './progress';

const NOON = parseDenverTime('2027-01-13 12:00');
const trip = buildTrip({ startDate: '2027-01-20' });
let app: LoadedStores;
let services: TestServices;

beforeEach(() => jest.useFakeTimers());

/** Loads `trips` with forecasts that are 4 hours old. */
async function loadExpiredTrips(...trips: Trip[]): Promise<void> {
  app = await createLoadedStores({ trips });
  services = app.services;
  services.clock.setNow(NOON);
}

function refreshManually(): Promise<LoadOutcome> {
  return app.stores.refresh.getState().refreshTrip(trip.id, { mode: 'manual' });
}

async function countRequestsAfter(durationMs: number): Promise<number> {
  await advanceTime(services, durationMs);
  return services.weatherApi.requests.length;
}

describe('with one trip', () => {
  beforeEach(() => loadExpiredTrips(trip));

  describe.each([
    ['unreachable', 0, true],
    ['timeout', 10_000, true],
    ['rate-limited', 0, false],
    ['server-error', 0, false],
    ['login-page', 0, false],
  ] as const)('the fault %s', (fault, failureDelayMs, countsAsOffline) => {
    beforeEach(async () => {
      services.weatherApi.fault = fault;
      void refreshManually();
      await advanceTime(services, failureDelayMs);
    });

    test('is reported and keeps the cached forecast', () => {
      expect(app.stores.refresh.getState().errors.get(trip.id)).toBe('weather');
      expect(app.getForecast(trip.id)).toMatchObject({
        lastUpdatedAt: NOW,
        summary: { isComplete: true },
      });
    });

    test(`counts as ${countsAsOffline ? 'offline' : 'online'}`, () => {
      expect(isOffline(app.stores.connection.getState())).toBe(countsAsOffline);
    });

    test('is retried 60 seconds after each failure', async () => {
      expect(await countRequestsAfter(59_999)).toBe(1);
      expect(await countRequestsAfter(1)).toBe(2);
      expect(await countRequestsAfter(failureDelayMs + 60_000)).toBe(3);
    });

    test('is cleared by the first retry that succeeds', async () => {
      services.weatherApi.fault = null;

      expect(await countRequestsAfter(600_000)).toBe(2);
      expect(app.stores.connection.getState().weatherOutage).toBeNull();
      expect(app.stores.refresh.getState().errors.size).toBe(0);
    });
  });

  test.each([
    [5, 60_000],
    [300, 300_000],
  ])(
    'a Retry-After of %d seconds delays the retry by %d ms',
    async (retryAfterSeconds, delayMs) => {
      services.weatherApi.retryAfterSeconds = retryAfterSeconds;

      await refreshManually();

      expect(await countRequestsAfter(delayMs - 1)).toBe(1);
      expect(await countRequestsAfter(1)).toBe(2);
    },
  );

  test('no tap, foreground or reconnect makes a request during a rate limit', async () => {
    services.weatherApi.fault = 'rate-limited';
    await refreshManually();

    await refreshManually();
    await app.stores.lifecycle.handleForeground();
    [false, true].forEach(services.network.setConnected);

    expect(await countRequestsAfter(59_999)).toBe(1);
  });

  test('setting the clock back does not prolong a rate limit', async () => {
    services.weatherApi.fault = 'rate-limited';
    await refreshManually();

    services.clock.tickTo(NOON - DAY_MS);

    expect(await countRequestsAfter(60_000)).toBe(2);
  });

  test.each(['unreachable', 'server-error'] as const)(
    'two refreshes at once make one request when it fails as %s',
    async (fault) => {
      services.weatherApi.fault = fault;

      await Promise.all([refreshManually(), refreshManually()]);

      expect(services.weatherApi.requests).toHaveLength(1);
    },
  );

  test('a failed manual refresh is retried as manual, even after an automatic one', async () => {
    services.clock.setNow(parseDenverTime('2027-01-13 10:00'));
    services.weatherApi.fault = 'rate-limited';

    await Promise.all([refreshManually(), app.stores.refresh.getState().refreshTrip(trip.id)]);

    expect(await countRequestsAfter(60_000)).toBe(2);
  });

  test('a disconnected phone makes no request until it reconnects', async () => {
    services.network.setConnected(false);
    await refreshManually();
    expect(await countRequestsAfter(600_000)).toBe(0);

    services.network.setConnected(true);

    expect(await countRequestsAfter(0)).toBe(1);
    expect(app.stores.refresh.getState().errors.size).toBe(0);
  });

  test('reconnecting ends an outage without waiting for the retry', async () => {
    services.weatherApi.fault = 'unreachable';
    await refreshManually();
    services.weatherApi.fault = null;

    [false, true].forEach(services.network.setConnected);
    await waitUntilIdle();

    expect(isOffline(app.stores.connection.getState())).toBe(false);
  });

  test('an outage ends once no trip needs weather', async () => {
    services.weatherApi.fault = 'unreachable';
    await refreshManually();

    await app.stores.trips.getState().deleteTrip(trip.id);

    expect(await countRequestsAfter(60_000)).toBe(1);
    expect(isOffline(app.stores.connection.getState())).toBe(false);
  });
});

describe('when the first batch of the soonest trip fails', () => {
  const longTrip = buildTrip({ days: buildDays(3, 8) });

  async function refreshAllWithFault(
    fault: 'server-error' | 'timeout' | 'rate-limited',
  ): Promise<void> {
    await loadExpiredTrips(longTrip, trip);
    services.weatherApi.fault = ({ locationCount }) => (locationCount === 50 ? fault : null);
    void app.stores.refresh.getState().refreshAllTrips();
    await advanceTime(services, 10_000);
  }

  describe.each(['server-error', 'timeout'] as const)('as %s', (fault) => {
    beforeEach(() => refreshAllWithFault(fault));

    test('its second batch is stored, and "Last updated" stays at the older fetch', () => {
      expect(app.getForecast(longTrip.id)).toMatchObject({ lastUpdatedAt: NOW });
      expect(app.getForecast(longTrip.id).days[2]?.points.at(-1)?.fetchedAt).toBeGreaterThanOrEqual(
        NOON,
      );
    });

    test('the next trip is refreshed', () => {
      expect(app.getForecast(trip.id).lastUpdatedAt).toBeGreaterThanOrEqual(NOON);
    });

    test('only that batch is retried', async () => {
      await advanceTime(services, 60_000);

      expect(services.weatherApi.requests.map((request) => request.locationCount)).toEqual([
        50, 8, 4, 50,
      ]);
    });
  });

  test('with a 429, every other batch waits for the retry', async () => {
    await refreshAllWithFault('rate-limited');
    expect(services.weatherApi.requests).toHaveLength(1);
    services.weatherApi.fault = null;

    expect(await countRequestsAfter(50_000)).toBe(4);
  });
});

test('a trip whose only batch times out does not block the next trip', async () => {
  await loadExpiredTrips(buildTrip({ days: buildDays(1, 8) }), trip);
  services.weatherApi.fault = ({ locationCount }) => (locationCount === 20 ? 'timeout' : null);

  void app.stores.refresh.getState().refreshAllTrips();
  await advanceTime(services, 10_000);

  expect(app.getForecast(trip.id).lastUpdatedAt).toBe(NOON + 10_000);
});
