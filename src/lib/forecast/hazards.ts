import { getElement, sortBy, sumBy } from '../collections';
import type { DayTime } from '../schedule/daySchedule';
import { getHazardSeverity, type HazardKind } from '../weather/hazardKinds';
import type { ForecastPoint } from './forecastPoints';

/** Consecutive points that have the same kind of hazard. */
export interface Hazard {
  kind: HazardKind;
  /** Arrival at the first of the points. */
  time: DayTime;
  durationSeconds: number;
  /** The point that locates the hazard: its highest pass, else a tunnel, else its first point. */
  point: ForecastPoint;
}

function createHazard(kind: HazardKind, points: ForecastPoint[]): Hazard {
  const firstPoint = getElement(points, 0);
  const [landmarkPoint] = sortBy(
    points.filter((point) => point.landmark),
    (point) => Number(point.landmark?.kind !== 'pass'),
    (point) => -(point.landmark?.elevationMeters ?? 0),
  );
  return {
    kind,
    time: firstPoint.time,
    durationSeconds: sumBy(points, (point) => point.hazardSeconds),
    point: landmarkPoint ?? firstPoint,
  };
}

/** Sorts worst first, then earliest first. */
export function sortHazards(hazards: Hazard[]): Hazard[] {
  return sortBy(
    hazards,
    (hazard) => -getHazardSeverity(hazard.kind),
    (hazard) => hazard.time.timestamp,
  );
}

/** Points on either side of a segment without a route are not consecutive. */
function isSameHazard(kind: HazardKind, point?: ForecastPoint, next?: ForecastPoint): boolean {
  if (!point?.hazardKinds.includes(kind) || !next?.hazardKinds.includes(kind)) return false;
  return point.segment === next.segment || point.segment.to === next.segment.from;
}

/** Returns the hazards along `points`, worst first. */
export function findHazards(points: ForecastPoint[]): Hazard[] {
  const hazards: Hazard[] = [];
  points.forEach((point, startIndex) => {
    for (const kind of point.hazardKinds) {
      if (isSameHazard(kind, points[startIndex - 1], point)) continue;
      let endIndex = startIndex + 1;
      while (isSameHazard(kind, points[endIndex - 1], points[endIndex])) endIndex += 1;
      hazards.push(createHazard(kind, points.slice(startIndex, endIndex)));
    }
  });
  return sortHazards(hazards);
}

/** Returns the time in hazards, weighted by severity. Lower is better. */
export function scoreHazards(hazards: Hazard[]): number {
  return sumBy(hazards, (hazard) => hazard.durationSeconds * getHazardSeverity(hazard.kind));
}

/** Returns the worst of `hazards` if every hazard in `alternative` is milder than it. */
export function findAvoidedHazard(hazards: Hazard[], alternative: Hazard[]): Hazard | null {
  const [worst] = hazards;
  if (!worst) return null;
  const isAvoided = alternative.every(
    ({ kind }) => getHazardSeverity(kind) < getHazardSeverity(worst.kind),
  );
  return isAvoided ? worst : null;
}
