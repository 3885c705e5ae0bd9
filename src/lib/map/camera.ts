import { getElement } from '../collections';
import { RADIANS_PER_DEGREE, wrapLongitude, type Coordinates } from '../geo/coordinates';

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 256;
const MAX_FIT_ZOOM = 15;

export interface Camera {
  center: Coordinates;
  /** Web Mercator zoom level, as Google Maps defines it. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points right of and below the camera's centre. */
export interface ScreenOffset {
  x: number;
  y: number;
}

function toMercatorY(lat: number): number {
  return -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function projectCoordinates(
  { lat, lon }: Coordinates,
  { center, zoom }: Camera,
): ScreenOffset {
  const scale = WORLD_SIZE * 2 ** zoom;
  return {
    x: (wrapLongitude(lon - center.lon) / 360) * scale,
    y: (toMercatorY(lat) - toMercatorY(center.lat)) * scale,
  };
}

export function unprojectOffset({ x, y }: ScreenOffset, { center, zoom }: Camera): Coordinates {
  const scale = WORLD_SIZE * 2 ** zoom;
  const mercatorY = toMercatorY(center.lat) + y / scale;
  return {
    lat: Math.atan(Math.sinh(-mercatorY * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(center.lon + (x / scale) * 360),
  };
}

/** Returns the closest camera that shows all of `positions` inside `viewport`. */
export function fitCamera(positions: readonly Coordinates[], viewport: Size): Camera {
  const reference = { center: getElement(positions, 0), zoom: 0 };
  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const position of positions) {
    const { x, y } = projectCoordinates(position, reference);
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const scale = Math.min(viewport.width / (right - left), viewport.height / (bottom - top));
  return {
    center: unprojectOffset({ x: (left + right) / 2, y: (top + bottom) / 2 }, reference),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(scale)),
  };
}

export function isInViewport(position: Coordinates, camera: Camera, viewport: Size): boolean {
  const { x, y } = projectCoordinates(position, camera);
  return (
    Math.floor(Math.abs(x)) <= viewport.width / 2 && Math.floor(Math.abs(y)) <= viewport.height / 2
  );
}
