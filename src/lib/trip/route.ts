import type { Coordinates } from '../geo/coordinates';
import { decodePath, type Path } from '../geo/path';
import { memoizeByObject } from '../memoize';
import type { Timestamp } from '../time/units';

/** A mountain pass, or the entrance of a long tunnel. */
export interface Landmark extends Coordinates {
  kind: 'pass' | 'tunnel';
  name: string | null;
  elevationMeters: number | null;
  /** Distance from the start of the route. */
  distanceMeters: number;
}

export interface Route {
  polyline: string;
  distanceMeters: number;
  durationSeconds: number;
  landmarks: Landmark[];
}

export interface CachedRoute extends Route {
  routedAt: Timestamp;
}

/** Routes by `getRouteKey`, so a route stays valid for as long as its endpoints do. */
export type RouteCache = ReadonlyMap<string, CachedRoute>;

export function getRouteKey(from: Coordinates, to: Coordinates): string {
  return `${from.lat},${from.lon};${to.lat},${to.lon}`;
}

/** Memoized, because the map slices a route once for each of its conditions. */
export const getRoutePath = memoizeByObject((route: Route): Path => decodePath(route.polyline));
