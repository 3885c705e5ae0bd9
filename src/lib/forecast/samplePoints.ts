import { createRange, sortBy } from '../collections';
import type { Coordinates } from '../geo/coordinates';
import { getPositionAt } from '../geo/path';
import type { Segment } from '../schedule/daySchedule';
import { SECOND_MS, type Timestamp } from '../time/units';
import { getRoutePath, type Route } from '../trip/route';
import { getLocationKey, type CacheRange, type ForecastCache } from '../weather/forecastCache';
import { getNearestHour } from '../weather/horizon';
import { UNKNOWN_WEATHER, type HourlyWeather } from '../weather/hourlyWeather';

const SAMPLE_INTERVAL_SECONDS = 30 * 60;
const MAX_SAMPLE_COUNT = 20;

interface SamplePosition extends Coordinates {
  /** Driving time from the segment's start. */
  etaOffsetSeconds: number;
  /** Index in the route's `landmarks`. A landmark has a forecast but no share. */
  landmarkIndex: number | null;
}

export interface SamplePoint extends SamplePosition {
  forecastHour: Timestamp;
  /** Null when no forecast has been fetched for this location and hour. */
  fetchedAt: Timestamp | null;
  weather: HourlyWeather;
}

/** Each routed segment's points in driving order, by segment id. */
export type SamplePointsBySegment = ReadonlyMap<string, SamplePoint[]>;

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

function listSamplePositions(route: Route, durationSeconds: number): SamplePosition[] {
  const path = getRoutePath(route);
  const samples = getSampleOffsets(durationSeconds).map((etaOffsetSeconds): SamplePosition => {
    const { lat, lon } = getPositionAt(path, etaOffsetSeconds / durationSeconds);
    return { lat, lon, etaOffsetSeconds, landmarkIndex: null };
  });
  const landmarks = route.landmarks.map(({ lat, lon, distanceMeters }, landmarkIndex) => {
    const fraction = Math.min(1, distanceMeters / Math.max(1, route.distanceMeters));
    return { lat, lon, etaOffsetSeconds: Math.round(fraction * durationSeconds), landmarkIndex };
  });
  return sortBy([...samples, ...landmarks], (position) => position.etaOffsetSeconds);
}

export function getArrivalTimestamp(segment: Segment, etaOffsetSeconds: number): Timestamp {
  return segment.departure.timestamp + etaOffsetSeconds * SECOND_MS;
}

export function getForecastHour(segment: Segment, etaOffsetSeconds: number): Timestamp {
  return getNearestHour(getArrivalTimestamp(segment, etaOffsetSeconds));
}

function buildSegmentPoints(
  segment: Segment,
  route: Route,
  cache: ForecastCache,
  previousPoints: SamplePoint[],
): SamplePoint[] {
  return listSamplePositions(route, segment.durationSeconds).map((position) => {
    const { lat, lon, etaOffsetSeconds, landmarkIndex } = position;
    const forecastHour = getForecastHour(segment, etaOffsetSeconds);
    const source =
      cache.get(getLocationKey(position))?.get(forecastHour) ??
      previousPoints.find(
        (point) =>
          point.forecastHour === forecastHour && getLocationKey(point) === getLocationKey(position),
      );
    const { fetchedAt = null, weather = UNKNOWN_WEATHER } = source ?? {};
    return { lat, lon, etaOffsetSeconds, landmarkIndex, forecastHour, fetchedAt, weather };
  });
}

/**
 * Gives each point of `segments` the cached forecast nearest its arrival. Where `cache` has none,
 * a point keeps the values of the one in `previousPoints` with the same location and hour.
 */
export function buildSamplePoints(
  segments: Segment[],
  cache: ForecastCache,
  previousPoints: SamplePointsBySegment = new Map(),
): SamplePointsBySegment {
  const fetchedPoints = listSamplePoints(previousPoints).filter(
    (point) => point.fetchedAt !== null,
  );
  const pointsBySegment = new Map<string, SamplePoint[]>();
  for (const segment of segments) {
    if (!segment.route) continue;
    pointsBySegment.set(
      segment.id,
      buildSegmentPoints(segment, segment.route, cache, fetchedPoints),
    );
  }
  return pointsBySegment;
}

export function listSamplePoints(pointsBySegment: SamplePointsBySegment): SamplePoint[] {
  return [...pointsBySegment.values()].flat();
}

/** Returns the cache rows that `segments` read when shifted up to `earlierMs` or `laterMs`. */
export function listCacheRanges(segments: Segment[], earlierMs = 0, laterMs = 0): CacheRange[] {
  return listSamplePoints(buildSamplePoints(segments, new Map())).map((point) => ({
    locationKey: getLocationKey(point),
    firstHour: point.forecastHour - earlierMs,
    lastHour: point.forecastHour + laterMs,
  }));
}
