import * as Location from 'expo-location';

import type { Coordinates } from '../lib/geo/coordinates';
import type { Result } from '../lib/result';
import { MINUTE_MS } from '../lib/time/units';

export type LocationFailure = 'refused' | 'unavailable';

/** Neither method rejects. */
export interface LocationService {
  /** Reads the permission without asking for it. */
  hasPermission(): Promise<boolean>;
  /** Asks for permission if needed. */
  getCurrentPosition(): Promise<Result<Coordinates, LocationFailure>>;
}

const POSITION_TIMEOUT_MS = 8000;
const LAST_KNOWN_LIMITS = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 500 };

async function readPosition(): Promise<Location.LocationObject> {
  const lastKnownPosition = await Location.getLastKnownPositionAsync(LAST_KNOWN_LIMITS);
  if (lastKnownPosition) return lastKnownPosition;

  // getCurrentPositionAsync has no timeout option and can hang indoors.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestPosition(): Promise<Result<Coordinates, LocationFailure>> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { ok: false, failure: 'refused' };
  const { coords } = await readPosition();
  return { ok: true, value: { lat: coords.latitude, lon: coords.longitude } };
}

export const deviceLocationService: LocationService = {
  hasPermission: () =>
    Location.getForegroundPermissionsAsync().then(
      ({ granted }) => granted,
      () => false,
    ),

  // expo-location rejects while the phone's location services are switched off.
  getCurrentPosition: () => requestPosition().catch(() => ({ ok: false, failure: 'unavailable' })),
};
