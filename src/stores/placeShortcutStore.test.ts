import { PLACES } from '../../test/builders';
import { createTestServices, type TestServices } from '../../test/testServices';
import {
  createPlaceShortcutStore,
  PLACE_SHORTCUTS_KEY,
  type PlaceShortcutState,
} from './placeShortcutStore';

const { aspen, boulder, denver, durango, frisco, moab, vail } = PLACES;
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ locale: { timeZone: 'America/Phoenix' } });
});

/** Returns the state of a new store, as after a restart. */
async function loadState(): Promise<PlaceShortcutState> {
  const store = createPlaceShortcutStore(services);
  await store.getState().loadShortcuts();
  return store.getState();
}

describe('recent places', () => {
  test('are the last six distinct picks, newest first', async () => {
    const { addRecentPlace } = await loadState();

    [aspen, boulder, denver, durango, frisco, moab, vail, denver].forEach(addRecentPlace);

    expect((await loadState()).recentPlaces).toEqual([
      denver,
      vail,
      moab,
      frisco,
      durango,
      boulder,
    ]);
  });

  test('can be cleared', async () => {
    const { addRecentPlace, clearRecentPlaces } = await loadState();
    addRecentPlace(vail);

    clearRecentPlaces();

    expect((await loadState()).recentPlaces).toEqual([]);
  });

  test('are empty when the stored value is corrupt', async () => {
    services.storage.items.set(PLACE_SHORTCUTS_KEY, '{"recentPlaces":[{"name":5}]}');

    expect((await loadState()).recentPlaces).toEqual([]);
  });
});

describe('the current location', () => {
  test('is not requested before it is tapped', async () => {
    await loadState();

    expect(services.location.positionRequestCount).toBe(0);
  });

  test('has the name of the nearest town, its own coordinates and the zone of the phone', async () => {
    services.location.position = { lat: 40.02, lon: -105.3 };
    services.placeApi.results = [boulder];

    const result = await (await loadState()).getCurrentPlace();

    expect(services.placeApi.requests).toEqual([{ q: '40.020, -105.300' }]);
    expect(result).toEqual({
      ok: true,
      value: { name: 'Boulder', lat: 40.02, lon: -105.3, timeZone: 'America/Phoenix' },
    });
  });

  test('is named by its coordinates while offline', async () => {
    services.location.position = { lat: 40.02, lon: -105.3 };
    services.network.setConnected(false);

    const result = await (await loadState()).getCurrentPlace();

    expect(result).toMatchObject({ value: { name: '40.020, -105.300' } });
  });

  test('is hidden after a refusal', async () => {
    services.location.isPermissionGranted = false;

    await (await loadState()).getCurrentPlace();

    expect((await loadState()).isLocationRefused).toBe(true);
  });

  test('is offered again once the permission is granted in the settings of the phone', async () => {
    services.location.isPermissionGranted = false;
    await (await loadState()).getCurrentPlace();

    services.location.isPermissionGranted = true;

    expect((await loadState()).isLocationRefused).toBe(false);
  });

  test('stays on offer when the position is only unavailable', async () => {
    services.location.position = null;

    const result = await (await loadState()).getCurrentPlace();

    expect(result).toEqual({ ok: false, failure: 'unavailable' });
    expect((await loadState()).isLocationRefused).toBe(false);
  });
});
