import { listAdjacentPairs, sortBy } from '../collections';
import type { SegmentForecast } from '../forecast/dayForecast';
import type { ForecastPoint } from '../forecast/forecastPoints';
import type { Stop } from '../trip/model';
import { getHazardSeverity } from '../weather/hazardKinds';
import { projectCoordinates, type Camera, type ScreenOffset, type Size } from './camera';

export const PILL_SIZE: Size = { width: 78, height: 36 };
export const STOP_LABEL_SIZE: Size = { width: 94, height: 16 };
/** The distance from a position to the near edge of its pill or label. */
export const MARKER_GAP = 10;
/** Room around a fitted route for the markers of its outermost points. */
export const FIT_MARGIN = 48;

const DOT_SIZE: Size = { width: 12, height: 12 };
/** A marker may clip the edge of a neighbouring dot, in square points. */
const MAX_HIDDEN_DOT_AREA = 90;
const LABEL_CHARACTER_WIDTH = 7;
const MIN_PILL_COUNT = 5;
const NARROWEST_SCREEN_WIDTH = 320;

/** The direction from a position to a marker on each side of it, in order of preference. */
export const SIDE_DIRECTIONS = {
  above: { x: 0, y: -1 },
  aboveLeft: { x: -0.65, y: -1 },
  aboveRight: { x: 0.65, y: -1 },
  below: { x: 0, y: 1 },
  belowLeft: { x: -0.65, y: 1 },
  belowRight: { x: 0.65, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
} satisfies Record<string, ScreenOffset>;

export type Side = keyof typeof SIDE_DIRECTIONS;

const PILL_SIDES = Object.keys(SIDE_DIRECTIONS) as Side[];
const STOP_LABEL_SIDES: Side[] = ['below', 'above', 'left', 'right'];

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

/** Hazards first, then passes, the two ends and changes of condition. */
function sortByImportance(points: ForecastPoint[]): ForecastPoint[] {
  const ranked = sortBy(
    points.map((point, index) => ({ point, index })),
    ({ point }) => -Math.max(0, ...point.hazardKinds.map(getHazardSeverity)),
    ({ point }) => Number(point.landmark?.kind !== 'pass'),
    ({ index }) => Number(index > 0 && index < points.length - 1),
    ({ point, index }) => Number(point.weather.condition === points[index - 1]?.weather.condition),
  );
  return ranked.map(({ point }) => point);
}

interface Placement {
  id: string;
  side: Side;
  box: Box;
  /** The area of other markers that `box` covers. */
  markerOverlap: number;
  /** The area of the route's dots that `box` covers. */
  dotOverlap: number;
}

function sortByOverlap(placements: Placement[]): Placement[] {
  return sortBy(
    placements,
    (placement) => placement.markerOverlap,
    (placement) => placement.dotOverlap,
  );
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
  const getDotBox = (item: ForecastPoint | Stop): Box => ({
    ...projectCoordinates(item, camera),
    ...DOT_SIZE,
  });
  const dotBoxes = [...points, ...stops].map(getDotBox);
  const screenEdgeX = Math.max(
    NARROWEST_SCREEN_WIDTH / 2,
    ...dotBoxes.map(({ x }) => Math.abs(x) + FIT_MARGIN),
  );
  const markerBoxes: Box[] = [];
  const sides = new Map<string, Side>();

  function listPlacements(
    item: ForecastPoint | Stop,
    size: Size,
    allowedSides: Side[],
  ): Placement[] {
    if (sides.has(item.id)) return [];
    const position = getDotBox(item);
    return allowedSides.flatMap((side) => {
      const box = getBox(position, side, size);
      if (Math.abs(box.x) + box.width / 2 > screenEdgeX) return [];
      const markerOverlap = getOverlapArea(box, markerBoxes);
      return { id: item.id, side, box, markerOverlap, dotOverlap: getOverlapArea(box, dotBoxes) };
    });
  }

  /** Applies the best of `placements`, if it is free or `isRequired`. */
  function placeMarker(placements: Placement[], isRequired = false): void {
    const [best] = sortByOverlap(placements);
    if (!best) return;
    if (!isRequired && (best.markerOverlap > 0 || best.dotOverlap > MAX_HIDDEN_DOT_AREA)) return;
    sides.set(best.id, best.side);
    markerBoxes.push(best.box);
  }

  const listPillPlacements = (point: ForecastPoint): Placement[] =>
    listPlacements(point, PILL_SIZE, PILL_SIDES);
  const hasPill = ({ id }: ForecastPoint): boolean => sides.has(id);
  const rankedPoints = sortByImportance(points);
  const worstKind = rankedPoints[0]?.hazardKinds[0];
  const worstPoints = rankedPoints.filter(
    (point) => worstKind && point.hazardKinds[0] === worstKind,
  );

  placeMarker(points.filter(({ id }) => id === selectedId).flatMap(listPillPlacements), true);
  for (const point of worstPoints) placeMarker(listPillPlacements(point));
  if (!worstPoints.some(hasPill)) placeMarker(worstPoints.flatMap(listPillPlacements), true);
  for (const stop of stops) {
    const width = Math.min(STOP_LABEL_SIZE.width, stop.name.length * LABEL_CHARACTER_WIDTH);
    placeMarker(listPlacements(stop, { ...STOP_LABEL_SIZE, width }, STOP_LABEL_SIDES));
  }
  for (const point of rankedPoints) placeMarker(listPillPlacements(point));

  const isOneSegment = stops.length <= 2;
  while (isOneSegment && points.filter(hasPill).length < Math.min(MIN_PILL_COUNT, points.length)) {
    placeMarker(rankedPoints.flatMap(listPillPlacements), true);
  }
  return sides;
}
