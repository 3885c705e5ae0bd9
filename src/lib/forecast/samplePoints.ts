import { groupBy } from '../collections';
import type { Segment } from '../schedule/daySchedule';
import { SECOND_MS, type Timestamp } from '../time/units';
import { getLocationKey, type CacheRange, type ForecastCache } from '../weather/forecastCache';
import { getNearestHour } from '../weather/horizon';
import { UNKNOWN_WEATHER, type HourlyWeather } from '../weather/hourlyWeather';
import { listSamplePositions, type SamplePosition } from './samplePositions';

export interface SamplePoint extends Omit<SamplePosition, 'locationKey'> {
  forecastHour: Timestamp;
  /** Null when no forecast has been fetched for this location and hour. */
  fetchedAt: Timestamp | null;
  weather: HourlyWeather;
}

/** Each routed segment's points in driving order, by segment id. */
export type SamplePointsBySegment = ReadonlyMap<string, SamplePoint[]>;

export function getArrivalTimestamp(segment: Segment, etaOffsetSeconds: number): Timestamp {
  return segment.departure.timestamp + etaOffsetSeconds * SECOND_MS;
}

export function getForecastHour(segment: Segment, etaOffsetSeconds: number): Timestamp {
  return getNearestHour(getArrivalTimestamp(segment, etaOffsetSeconds));
}

function buildSegmentPoints(
  segment: Segment,
  cache: ForecastCache,
  previousPointsByHour: ReadonlyMap<Timestamp, SamplePoint[]>,
): SamplePoint[] {
  return listSamplePositions(segment).map((position) => {
    const { lat, lon, locationKey, etaOffsetSeconds, landmarkIndex } = position;
    const forecastHour = getForecastHour(segment, etaOffsetSeconds);
    const source =
      cache.get(locationKey)?.get(forecastHour) ??
      previousPointsByHour
        .get(forecastHour)
        ?.find((point) => getLocationKey(point) === locationKey);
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
  const previousPointsByHour = groupBy(fetchedPoints, (point) => point.forecastHour);
  return new Map(
    segments
      .filter((segment) => segment.route)
      .map((segment) => [segment.id, buildSegmentPoints(segment, cache, previousPointsByHour)]),
  );
}

export function listSamplePoints(pointsBySegment: SamplePointsBySegment): SamplePoint[] {
  return [...pointsBySegment.values()].flat();
}

/** Returns the cache rows that `segments` read when shifted up to `earlierMs` or `laterMs`. */
export function listCacheRanges(segments: Segment[], earlierMs = 0, laterMs = 0): CacheRange[] {
  return segments.flatMap((segment) =>
    listSamplePositions(segment).map(({ locationKey, etaOffsetSeconds }) => {
      const forecastHour = getForecastHour(segment, etaOffsetSeconds);
      return { locationKey, firstHour: forecastHour - earlierMs, lastHour: forecastHour + laterMs };
    }),
  );
}
