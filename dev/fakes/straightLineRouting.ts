import { encode } from '@googlemaps/polyline-codec';

import { getDistanceMeters, type Coordinates } from '../../src/lib/geo/coordinates';
import { STRAIGHT_LINE_METERS_PER_SECOND } from '../../src/lib/schedule/daySchedule';
import type { Route } from '../../src/lib/trip/route';

/** Returns a straight line at 80 km/h. */
export function createStraightLineRoute(from: Coordinates, to: Coordinates): Route {
  const distanceMeters = Math.round(getDistanceMeters(from, to));
  return {
    polyline: encode([from, to].map(({ lat, lon }) => [lat, lon])),
    distanceMeters,
    durationSeconds: Math.round(distanceMeters / STRAIGHT_LINE_METERS_PER_SECOND),
    landmarks: [],
  };
}
