export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latSine ** 2 + cosines * lonSine ** 2));
}

/** Maps any angle to the range -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Takes the short way across the antimeridian. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}
