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

export interface DayForecast extends DriveForecast {
  schedule: DaySchedule;
  segments: SegmentForecast[];
  points: ForecastPoint[];
  /** The points of the segments that are not driven. Empty once the day has ended. */
  remainingPoints: ForecastPoint[];
  hasEnded: boolean;
  isBeyondHorizon: boolean;
  isLessCertain: boolean;
}

export interface DayForecastContext {
  samplePoints: SamplePointsBySegment;
  vehicle: Vehicle;
  now: Timestamp;
  hasEnded: boolean;
}

export function buildDayForecast(
  schedule: DaySchedule,
  { samplePoints, vehicle, now, hasEnded }: DayForecastContext,
): DayForecast {
  const segments = schedule.segments.map((segment): SegmentForecast => {
    const points = buildForecastPoints(segment, samplePoints.get(segment.id) ?? [], vehicle);
    const hazards = hasEnded || segment.isDriven ? [] : findHazards(points);
    return { segment, points, summary: summarizeWeather(points), hazards };
  });
  const points = segments.flatMap((segment) => segment.points);
  const remainingPoints = hasEnded ? [] : points.filter((point) => !point.segment.isDriven);
  const summary = summarizeWeather(points);

  const departsAt = schedule.segments[0]?.departure.timestamp ?? schedule.startsAt;
  const isDistant = isLessCertain(departsAt, now);
  // The weather models end up to two days before the horizon, and later hours come back null.
  const isBeyondModels = isDistant && points.some((point) => point.fetchedAt !== null);
  const isBeyondRequests = getNearestHour(departsAt) > getHorizonEnd(now);

  return {
    schedule,
    segments,
    points,
    remainingPoints,
    summary,
    hazards: findHazards(remainingPoints),
    hasEnded,
    isBeyondHorizon: !summary.dominant && (isBeyondRequests || isBeyondModels),
    isLessCertain: isDistant,
  };
}
