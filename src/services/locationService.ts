import * as Location from 'expo-location';

import type { Coordinates } from '../lib/geo/coordinates';
import type { Result } from '../lib/result';
import { MINUTE_MS } from '../lib/time/units';

export type LocationFailure = 'refused' | 'unavailable';

export interface LocationService {
  /** Reads the permission without asking for it. */
  hasPermission(): Promise<boolean>;
  /** Asks for permission if needed. */
  getCurrentPosition(): Promise<Result<Coordinates, LocationFailure>>;
}

const POSITION_TIMEOUT_MS = 8000;
const LAST_KNOWN_LIMITS = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 500 };

async function readPosition(): Promise<Location.LocationObject | null> {
  const lastKnownPosition = await Location.getLastKnownPositionAsync(LAST_KNOWN_LIMITS);
  if (lastKnownPosition) return lastKnownPosition;

  // getCurrentPositionAsync has no timeout option and can hang indoors.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocationService: LocationService = {
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },

  async getCurrentPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { ok: false, failure: 'refused' };
    // expo-location rejects while the phone's location services are switched off.
    const position = await readPosition().catch(() => null);
    if (!position) return { ok: false, failure: 'unavailable' };
    return { ok: true, value: { lat: position.coords.latitude, lon: position.coords.longitude } };
  },
};
