import { createRange, sortBy } from '../collections';
import type { Coordinates } from '../geo/coordinates';
import { decodePath, getPositionAt } from '../geo/path';
import { memoizeByObject } from '../memoize';
import type { Segment } from '../schedule/daySchedule';
import type { Route } from '../trip/route';
import { getLocationKey } from '../weather/forecastCache';

const SAMPLE_INTERVAL_SECONDS = 30 * 60;
const MAX_SAMPLE_COUNT = 20;

/** Where along a segment a forecast is needed. It does not depend on the departure time. */
export interface SamplePosition extends Coordinates {
  locationKey: string;
  /** Driving time from the segment's start. */
  etaOffsetSeconds: number;
  /** Index in the route's `landmarks`. A landmark has a forecast but no share. */
  landmarkIndex: number | null;
}

/** Returns the driving time, in seconds, at each of a segment's sample points. */
export function getSampleOffsets(durationSeconds: number): number[] {
  const sampleCount = Math.ceil(durationSeconds / SAMPLE_INTERVAL_SECONDS) + 1;
  const intervalSeconds =
    sampleCount > MAX_SAMPLE_COUNT
      ? durationSeconds / (MAX_SAMPLE_COUNT - 1)
      : SAMPLE_INTERVAL_SECONDS;
  return createRange(Math.min(sampleCount, MAX_SAMPLE_COUNT)).map((index) =>
    Math.min(durationSeconds, Math.round(index * intervalSeconds)),
  );
}

function createPosition(
  location: Coordinates,
  etaOffsetSeconds: number,
  landmarkIndex: number | null,
): SamplePosition {
  const { lat, lon } = location;
  return { lat, lon, locationKey: getLocationKey(location), etaOffsetSeconds, landmarkIndex };
}

function computePositions(route: Route, durationSeconds: number): SamplePosition[] {
  const path = decodePath(route.polyline);
  const samples = getSampleOffsets(durationSeconds).map((seconds) =>
    createPosition(getPositionAt(path, seconds / durationSeconds), seconds, null),
  );
  const landmarks = route.landmarks.map((landmark, landmarkIndex) => {
    const fraction = Math.min(1, landmark.distanceMeters / Math.max(1, route.distanceMeters));
    return createPosition(landmark, Math.round(fraction * durationSeconds), landmarkIndex);
  });
  return sortBy([...samples, ...landmarks], (position) => position.etaOffsetSeconds);
}

/** Memoized, because every candidate date and hour has the same positions. */
const getPositions = memoizeByObject(computePositions);

/** Returns the positions in driving order, or none for a segment without a route. */
export function listSamplePositions({
  route,
  durationSeconds,
}: Segment): readonly SamplePosition[] {
  return route ? getPositions(route, durationSeconds) : [];
}
