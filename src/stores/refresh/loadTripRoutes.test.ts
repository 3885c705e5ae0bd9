import { buildDay, buildTrip, PLACES } from '../../../test/builders';
import type { RouteRequest } from '../../../test/fakes/backendApi';
import { buildDays, buildRestStopTrip } from '../../../test/scenarios';
import {
  advanceTime,
  createLoadedStores,
  waitUntilIdle,
  type LoadedStores,
  type TestServices,
} from '../../../test/testServices';
import type { FailureKind } from '../../lib/result';
import type { Trip } from '../../lib/trip/model';

const trip = buildRestStopTrip();
const longTrip = buildTrip({ days: buildDays(20) });
let app: LoadedStores;
let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createLoadedStores();
  services = app.services;
});

async function saveAndRefresh(savedTrip: Trip): Promise<void> {
  await app.stores.trips.getState().saveTrip(savedTrip);
  void app.stores.refresh.getState().refreshTrip(savedTrip.id);
  await waitUntilIdle();
}

function isFirstSegment({ from }: RouteRequest): boolean {
  return from.lat === PLACES.denver.lat;
}

function listFailures(): FailureKind[] {
  return [...app.stores.routes.getState().failures.values()];
}

describe('one segment of two', () => {
  test.each([
    ['server-error', 'server'],
    ['timeout', 'timeout'],
    ['login-page', 'invalid-response'],
  ] as const)('that fails as %s is marked and left out of the chart', async (fault, expected) => {
    services.routingApi.fault = (request) => (isFirstSegment(request) ? fault : null);

    await saveAndRefresh(trip);
    await advanceTime(services, 10_000);

    expect(listFailures()).toEqual([expected]);
    expect(app.getForecast(trip.id)).toMatchObject({
      totals: { missingRouteCount: 1 },
      summary: { shares: [{ condition: 'clear', percent: 100 }] },
    });
  });

  test('that is slow does not delay storing the other', async () => {
    services.routingApi.holdResponses(isFirstSegment);

    await saveAndRefresh(trip);

    expect(await services.database.countRows('segments')).toBe(1);
  });
});

describe('a failed route', () => {
  test('is retried by the automatic refresh when the failure is transient', async () => {
    services.routingApi.fault = 'server-error';
    await saveAndRefresh(trip);
    services.routingApi.fault = null;

    await app.stores.refresh.getState().refreshAllTrips();

    expect(listFailures()).toEqual([]);
    expect(app.getRecord(trip.id).routes.size).toBe(2);
  });

  test('is retried only by a manual refresh when no road exists', async () => {
    services.routingApi.findRoute = () => 'no_route';
    await saveAndRefresh(trip);

    await app.stores.refresh.getState().refreshAllTrips();
    expect(services.routingApi.requests).toHaveLength(2);

    const outcome = await app.stores.refresh.getState().refreshTrip(trip.id, { mode: 'manual' });
    expect(services.routingApi.requests).toHaveLength(4);
    expect(outcome).toBe('failed');
  });
});

describe('offline', () => {
  test('a new trip waits without a failure, and loads on reconnect', async () => {
    services.network.setConnected(false);
    await saveAndRefresh(trip);
    expect([...services.routingApi.requests, ...listFailures()]).toEqual([]);

    services.network.setConnected(true);
    await waitUntilIdle();

    expect(app.getForecast(trip.id).summary.isComplete).toBe(true);
  });

  test('losing the connection while routes load marks none of them as unavailable', async () => {
    const releaseResponses = services.routingApi.holdResponses();
    await saveAndRefresh(longTrip);

    services.network.setConnected(false);
    releaseResponses();
    await waitUntilIdle();

    expect(listFailures()).toEqual([]);
  });
});

describe('while routes load', () => {
  let releaseResponses: () => void;

  beforeEach(async () => {
    releaseResponses = services.routingApi.holdResponses();
    await saveAndRefresh(longTrip);
  });

  test('at most 4 requests are in progress', () => {
    expect(services.routingApi.requests).toHaveLength(4);
  });

  test('deleting the trip discards their responses and cancels the rest', async () => {
    await app.stores.trips.getState().deleteTrip(longTrip.id);
    releaseResponses();
    await waitUntilIdle();

    expect(await services.database.countRows('segments')).toBe(0);
    expect(services.routingApi.requests).toHaveLength(4);
    expect(app.stores.refresh.getState()).toMatchObject({ errors: new Map(), progress: new Map() });
  });

  test('changing the stops discards the responses for the old ones', async () => {
    await saveAndRefresh({ ...longTrip, days: [buildDay()] });
    releaseResponses();
    await waitUntilIdle();

    expect([...app.getRecord(longTrip.id).routes.keys()]).toEqual([
      '39.7392,-104.9903;39.6403,-106.3742',
    ]);
    expect(services.routingApi.requests).toHaveLength(5);
  });

  test('another trip does not wait for all of them', async () => {
    await saveAndRefresh(buildTrip());
    releaseResponses();
    await waitUntilIdle();

    expect(services.routingApi.requests.findIndex(isFirstSegment)).toBe(4);
  });
});

test('days with the same stops share one route request', async () => {
  await saveAndRefresh(buildTrip({ days: [buildDay(), ...buildDays(8), buildDay()] }));

  expect(services.routingApi.requests.filter(isFirstSegment)).toHaveLength(1);
});
