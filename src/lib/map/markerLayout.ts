import { getElement, listAdjacentPairs, sortBy } from '../collections';
import type { SegmentForecast } from '../forecast/dayForecast';
import type { ForecastPoint } from '../forecast/forecastPoints';
import type { Stop } from '../trip/model';
import { getHazardSeverity } from '../weather/hazardKinds';
import { projectCoordinates, type Camera, type ScreenOffset, type Size } from './camera';

export const PILL_SIZE: Size = { width: 78, height: 36 };
export const STOP_LABEL_SIZE: Size = { width: 104, height: 16 };
/** The distance from a position to the near edge of its pill or label. */
export const MARKER_GAP = 10;

const DOT_SIZE: Size = { width: 12, height: 12 };
/** A marker may clip the edge of a neighbouring dot, in square points. */
const MAX_HIDDEN_DOT_AREA = 90;
const LABEL_CHARACTER_WIDTH = 7;
const MIN_PILL_COUNT = 5;

export type Side = 'above' | 'below' | 'left' | 'right';

/** The direction from a position to a marker on each side of it. */
export const SIDE_DIRECTIONS: Record<Side, ScreenOffset> = {
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

type Box = ScreenOffset & Size;

/** Returns the points to mark. A stop without dwell has one, for both arrival and departure. */
export function listMarkerPoints(
  segments: SegmentForecast[],
  selectedId: string | null,
): ForecastPoint[] {
  const points = segments.flatMap((segment) => segment.points);
  const duplicates = listAdjacentPairs(points)
    .filter(
      ([arrival, departure]) =>
        arrival.segment !== departure.segment &&
        arrival.time.timestamp === departure.time.timestamp,
    )
    .map(([arrival, departure]) => (departure.id === selectedId ? arrival : departure));
  return points.filter((point) => !duplicates.includes(point));
}

function getBox(position: ScreenOffset, side: Side, { width, height }: Size): Box {
  const direction = SIDE_DIRECTIONS[side];
  return {
    x: position.x + direction.x * (MARKER_GAP + width / 2),
    y: position.y + direction.y * (MARKER_GAP + height / 2),
    width,
    height,
  };
}

function getOverlapArea(box: Box, obstacles: Box[]): number {
  return obstacles.reduce((area, other) => {
    const width = (box.width + other.width) / 2 + 2 - Math.abs(box.x - other.x);
    const height = (box.height + other.height) / 2 + 2 - Math.abs(box.y - other.y);
    return area + Math.max(0, width) * Math.max(0, height);
  }, 0);
}

/** The selected point, then hazards, passes, the two ends and changes of condition. */
function sortByImportance(points: ForecastPoint[], selectedId: string | null): ForecastPoint[] {
  const ranked = sortBy(
    points.map((point, index) => ({ point, index })),
    ({ point }) => Number(point.id !== selectedId),
    ({ point }) => -Math.max(0, ...point.hazardKinds.map(getHazardSeverity)),
    ({ point }) => Number(point.landmark?.kind !== 'pass'),
    ({ index }) => Number(index > 0 && index < points.length - 1),
    ({ point, index }) => Number(point.weather.condition === points[index - 1]?.weather.condition),
  );
  return ranked.map(({ point }) => point);
}

/**
 * Returns the side of each point's pill and each stop's label, by id. Points without a side shrink
 * to dots. `camera` must be centred on the route, so that markers at its edges turn inwards.
 */
export function layOutMarkers(
  points: ForecastPoint[],
  stops: Stop[],
  camera: Camera,
  selectedId: string | null,
): Map<string, Side> {
  const sides = new Map<string, Side>();
  const getDotBox = (item: ForecastPoint | Stop): Box => ({
    ...projectCoordinates(item, camera),
    ...DOT_SIZE,
  });
  const dotBoxes = [...points, ...stops].map(getDotBox);
  const markerBoxes: Box[] = [];

  function placeMarker(
    item: ForecastPoint | Stop,
    size: Size,
    verticalSides: Side[],
    isRequired: boolean,
  ): void {
    if (sides.has(item.id)) return;
    const position = getDotBox(item);
    const getOverlap = (side: Side, boxes: Box[]): number =>
      getOverlapArea(getBox(position, side, size), boxes);
    const side = getElement(
      sortBy<Side>(
        [...verticalSides, position.x > 0 ? 'left' : 'right'],
        (candidate) => getOverlap(candidate, markerBoxes),
        (candidate) => getOverlap(candidate, dotBoxes),
      ),
      0,
    );
    const isFree =
      getOverlap(side, markerBoxes) === 0 && getOverlap(side, dotBoxes) <= MAX_HIDDEN_DOT_AREA;
    if (!isFree && !isRequired) return;
    sides.set(item.id, side);
    markerBoxes.push(getBox(position, side, size));
  }

  function placePill(point: ForecastPoint, isRequired: boolean): void {
    placeMarker(point, PILL_SIZE, ['above', 'below'], isRequired);
  }

  const rankedPoints = sortByImportance(points, selectedId);
  for (const point of rankedPoints) {
    if (point.id === selectedId || point.hazardKinds.length > 0)
      placePill(point, point.id === selectedId);
  }
  for (const stop of stops) {
    const width = Math.min(STOP_LABEL_SIZE.width, stop.name.length * LABEL_CHARACTER_WIDTH);
    placeMarker(stop, { ...STOP_LABEL_SIZE, width }, ['below', 'above'], false);
  }
  for (const point of rankedPoints) placePill(point, false);
  for (const point of rankedPoints) {
    if (points.filter(({ id }) => sides.has(id)).length < MIN_PILL_COUNT) placePill(point, true);
  }
  return sides;
}
