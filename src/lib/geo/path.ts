import { decode } from '@googlemaps/polyline-codec';

import { getElement } from '../collections';
import { getDistanceMeters, interpolateCoordinates, type Coordinates } from './coordinates';

interface Vertex extends Coordinates {
  /** Distance along the path from its first vertex. */
  offsetMeters: number;
}

export type Path = readonly Vertex[];

/** Decodes a polyline of precision 5. */
export function decodePath(polyline: string): Path {
  let previous: Vertex | undefined;
  return decode(polyline).map(([lat, lon]) => {
    const vertex = { lat, lon, offsetMeters: 0 };
    if (previous) vertex.offsetMeters = previous.offsetMeters + getDistanceMeters(previous, vertex);
    previous = vertex;
    return vertex;
  });
}

/** Returns the index of the first vertex at or after `offsetMeters`, by binary search. */
function findVertexIndex(path: Path, offsetMeters: number): number {
  let low = 0;
  let high = path.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getElement(path, middle).offsetMeters < offsetMeters) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getOffsetMeters(path: Path, fraction: number): number {
  return getElement(path, -1).offsetMeters * fraction;
}

/** Returns the position at `fraction` (0 to 1) of the path's length. */
export function getPositionAt(path: Path, fraction: number): Coordinates {
  const offsetMeters = getOffsetMeters(path, fraction);
  const index = findVertexIndex(path, offsetMeters);
  const next = getElement(path, index);
  if (index === 0) return { lat: next.lat, lon: next.lon };
  const previous = getElement(path, index - 1);
  const edgeMeters = next.offsetMeters - previous.offsetMeters;
  return interpolateCoordinates(
    previous,
    next,
    (offsetMeters - previous.offsetMeters) / edgeMeters,
  );
}

/** Returns the part of the path between two fractions of its length. */
export function slicePath(path: Path, startFraction: number, endFraction: number): Coordinates[] {
  const innerVertices = path.slice(
    findVertexIndex(path, getOffsetMeters(path, startFraction)),
    findVertexIndex(path, getOffsetMeters(path, endFraction)),
  );
  return [getPositionAt(path, startFraction), ...innerVertices, getPositionAt(path, endFraction)];
}
