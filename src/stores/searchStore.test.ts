import { PLACES } from '../../test/builders';
import {
  advanceTime,
  createTestServices,
  waitUntilIdle,
  type TestServices,
} from '../../test/testServices';
import { createSearchStore, SEARCH_DEBOUNCE_MS, type SearchStore } from './searchStore';

let services: TestServices;
let store: SearchStore;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices();
  store = createSearchStore(services);
});

async function typeQuery(query: string, pauseMs = SEARCH_DEBOUNCE_MS): Promise<void> {
  store.getState().searchPlaces(query, PLACES.denver);
  await advanceTime(services, pauseMs);
}

test('fast typing makes one request, for the trimmed query near the origin', async () => {
  await typeQuery('v', 50);
  await typeQuery('va', 50);
  await typeQuery('vail ');

  expect(services.placeApi.requests).toEqual([{ q: 'vail', lat: 39.7392, lon: -104.9903 }]);
  expect(store.getState()).toMatchObject({ status: 'loaded', results: [{ name: 'Vail' }] });
});

test('the previous results stay while the next query loads', async () => {
  await typeQuery('vail');

  await typeQuery('moab', 0);

  expect(store.getState()).toMatchObject({ status: 'loading', results: [{ name: 'Vail' }] });
});

test.each([
  ['moab', { status: 'loaded', results: [{ name: 'Moab' }] }],
  [' ', { status: 'idle', results: [] }],
])('an older response never replaces the state of the newer query %j', async (query, expected) => {
  const releaseResponses = services.placeApi.holdResponses(({ q }) => q === 'vail');
  await typeQuery('vail');
  await typeQuery(query);

  releaseResponses();
  await waitUntilIdle();

  expect(store.getState()).toMatchObject(expected);
});

test.each([
  ['unreachable', 'network'],
  ['server-error', 'server'],
  ['timeout', 'timeout'],
] as const)('the fault %s fails the search as %s', async (fault, failure) => {
  services.placeApi.fault = fault;

  await typeQuery('vail', SEARCH_DEBOUNCE_MS + 10_000);

  expect(store.getState()).toMatchObject({ status: 'failed', failure, results: [] });
});

test('repeating a failed query retries it', async () => {
  services.placeApi.fault = 'server-error';
  await typeQuery('vail');
  services.placeApi.fault = null;

  await typeQuery('vail');

  expect(store.getState()).toMatchObject({ status: 'loaded', failure: null });
});
