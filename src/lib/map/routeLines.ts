import type { SegmentForecast } from '../forecast/dayForecast';
import type { Coordinates } from '../geo/coordinates';
import { slicePath } from '../geo/path';
import { getRoutePath } from '../trip/route';
import type { Condition } from '../weather/condition';

export interface RouteLine {
  id: string;
  positions: Coordinates[];
  /** Null for the straight line that stands for a missing route. */
  condition: Condition | null;
}

/** Splits each route where its condition changes, at the same fractions as the condition strip. */
export function buildRouteLines(segments: SegmentForecast[]): RouteLine[] {
  return segments.flatMap(({ segment, summary }): RouteLine[] => {
    const { id, from, to, route, durationSeconds } = segment;
    if (!route) return [{ id, positions: [from, to], condition: null }];
    let endSeconds = 0;
    return summary.runs.map(({ condition, seconds }, index) => {
      const startFraction = endSeconds / durationSeconds;
      endSeconds += seconds;
      const positions = slicePath(getRoutePath(route), startFraction, endSeconds / durationSeconds);
      return { id: `${id}/${index}`, positions, condition };
    });
  });
}
