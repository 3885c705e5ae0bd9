import { memoizeByObject } from '../memoize';
import type { DaySchedule, Segment } from '../schedule/daySchedule';
import type { Vehicle } from '../settings/settings';
import type { Timestamp } from '../time/units';
import { getHorizonEnd, getNearestHour, isLessCertain } from '../weather/horizon';
import { buildForecastPoints, type ForecastPoint } from './forecastPoints';
import { findHazards, type Hazard } from './hazards';
import type { SamplePointsBySegment } from './samplePoints';
import { summarizeWeather, type WeatherSummary } from './summary';

/** The weather along a segment, a day or a trip. */
export interface DriveForecast {
  summary: WeatherSummary;
  /** Worst first. Excludes driven segments and days that have ended. */
  hazards: Hazard[];
}

export interface SegmentForecast extends DriveForecast {
  segment: Segment;
  points: ForecastPoint[];
}

interface DayWeather extends DriveForecast {
  segments: SegmentForecast[];
  points: ForecastPoint[];
  /** The points of the segments that are not driven. Empty once the day has ended. */
  remainingPoints: ForecastPoint[];
}

export interface DayForecast extends DayWeather {
  schedule: DaySchedule;
  hasEnded: boolean;
  /** Whether enough points are known for `summary` to describe the day. */
  hasForecast: boolean;
  isBeyondHorizon: boolean;
  isLessCertain: boolean;
}

export interface DayForecastContext {
  samplePoints: SamplePointsBySegment;
  vehicle: Vehicle;
  now: Timestamp;
  hasEnded: boolean;
}

function buildDayWeather(
  schedule: DaySchedule,
  samplePoints: SamplePointsBySegment,
  vehicle: Vehicle,
  hasEnded: boolean,
): DayWeather {
  const segments = schedule.segments.map((segment): SegmentForecast => {
    const points = buildForecastPoints(segment, samplePoints.get(segment.id) ?? [], vehicle);
    const hazards = hasEnded || segment.isDriven ? [] : findHazards(points);
    return { segment, points, summary: summarizeWeather(points), hazards };
  });
  const points = segments.flatMap((segment) => segment.points);
  const remainingPoints = hasEnded ? [] : points.filter((point) => !point.segment.isDriven);
  const hazards = findHazards(remainingPoints);
  return { segments, points, remainingPoints, summary: summarizeWeather(points), hazards };
}

/** Memoized, because forecasts are rebuilt every minute and for each entry of the widget. */
const getDayWeather = memoizeByObject(buildDayWeather);

/** A new trip can find a few of its locations in the cache, because another trip passes them. */
function isMostlyFetched(points: ForecastPoint[], horizonEnd: Timestamp): boolean {
  const fetchedCount = points.filter((point) => point.fetchedAt !== null).length;
  const missingCount = points.filter(
    (point) => point.fetchedAt === null && getNearestHour(point.time.timestamp) <= horizonEnd,
  ).length;
  return fetchedCount >= missingCount;
}

export function buildDayForecast(
  schedule: DaySchedule,
  { samplePoints, vehicle, now, hasEnded }: DayForecastContext,
): DayForecast {
  const weather = getDayWeather(schedule, samplePoints, vehicle, hasEnded);
  const { segments, points, remainingPoints, summary, hazards } = weather;

  const departsAt = schedule.segments[0]?.departure.timestamp ?? schedule.startsAt;
  const isDistant = isLessCertain(departsAt, now);
  // The weather models end up to two days before the horizon, and later hours come back null.
  const isBeyondModels = isDistant && points.some((point) => point.fetchedAt !== null);
  const horizonEnd = getHorizonEnd(now);
  const isBeyondRequests = getNearestHour(departsAt) > horizonEnd;

  return {
    schedule,
    segments,
    points,
    remainingPoints,
    summary,
    hazards,
    hasEnded,
    hasForecast: summary.dominant !== null && isMostlyFetched(points, horizonEnd),
    isBeyondHorizon: !summary.dominant && (isBeyondRequests || isBeyondModels),
    isLessCertain: isDistant,
  };
}
