import * as Location from 'expo-location';

import { deviceLocationService } from './locationService';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const position = { coords: { latitude: 40, longitude: -105 } } as Location.LocationObject;
const FOUND = { ok: true, value: { lat: 40, lon: -105 } };
const UNAVAILABLE = { ok: false, failure: 'unavailable' };

function buildPermission(granted: boolean): Location.LocationPermissionResponse {
  return { granted } as Location.LocationPermissionResponse;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  location.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission(true));
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(position);
});

test('a recent last known position is used without waiting for a new one', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(position);

  expect(await deviceLocationService.getCurrentPosition()).toEqual(FOUND);
  expect(location.getLastKnownPositionAsync).toHaveBeenCalledWith({
    maxAge: 120_000,
    requiredAccuracy: 500,
  });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('without a recent position, a new one is requested', async () => {
  expect(await deviceLocationService.getCurrentPosition()).toEqual(FOUND);
});

test('a refusal reads no position', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission(false));

  expect(await deviceLocationService.getCurrentPosition()).toEqual({
    ok: false,
    failure: 'refused',
  });
  expect(location.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test('a position request that hangs times out after 8 seconds', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = deviceLocationService.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await result).toEqual(UNAVAILABLE);
});

test.each([
  'requestForegroundPermissionsAsync',
  'getLastKnownPositionAsync',
  'getCurrentPositionAsync',
] as const)('the position is unavailable when %s rejects', async (functionName) => {
  location[functionName].mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocationService.getCurrentPosition()).toEqual(UNAVAILABLE);
});

test('reading the permission does not ask for it', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(true));

  expect(await deviceLocationService.hasPermission()).toBe(true);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a permission that cannot be read counts as not granted', async () => {
  location.getForegroundPermissionsAsync.mockRejectedValue(new Error('No permissions module'));

  expect(await deviceLocationService.hasPermission()).toBe(false);
});
