import type { Coordinates } from '../geo/coordinates';
import type { DayTime, Segment } from '../schedule/daySchedule';
import type { Vehicle } from '../settings/settings';
import type { Timestamp } from '../time/units';
import type { Landmark } from '../trip/route';
import { detectHazardKinds, type HazardKind } from '../weather/hazardKinds';
import { getNearestHour } from '../weather/horizon';
import { UNKNOWN_WEATHER, type HourlyWeather } from '../weather/hourlyWeather';
import { getArrivalTimestamp, type SamplePoint } from './samplePoints';

/** A SamplePoint with everything that is derived from its segment. */
export interface ForecastPoint extends Coordinates {
  id: string;
  segment: Segment;
  /** Position along the segment, from 0 to 1. */
  fraction: number;
  time: DayTime;
  landmark: Landmark | null;
  weather: HourlyWeather;
  fetchedAt: Timestamp | null;
  hazardKinds: HazardKind[];
  /** Driving time that the point covers in the pie chart. Zero for a landmark. */
  shareSeconds: number;
  /** Driving time that the point's hazards cover, with landmarks counted as neighbours. */
  hazardSeconds: number;
}

/** Returns half the driving time to the previous point plus half to the next. */
function getCoveredSeconds(points: SamplePoint[], point: SamplePoint): number {
  const index = points.indexOf(point);
  const previous = points[index - 1] ?? point;
  const next = points[index + 1] ?? point;
  return (next.etaOffsetSeconds - previous.etaOffsetSeconds) / 2;
}

export function buildForecastPoints(
  segment: Segment,
  points: SamplePoint[],
  vehicle: Vehicle,
): ForecastPoint[] {
  const pointsWithShare = points.filter((point) => point.landmarkIndex === null);
  return points.map((point, index) => {
    const { lat, lon, etaOffsetSeconds, landmarkIndex } = point;
    const fraction = etaOffsetSeconds / segment.durationSeconds;
    const timestamp = getArrivalTimestamp(segment, etaOffsetSeconds);
    // Points loaded from the database can belong to an occurrence that has since ended.
    const matchesSchedule = point.forecastHour === getNearestHour(timestamp);
    const weather = matchesSchedule ? point.weather : UNKNOWN_WEATHER;
    return {
      id: `${segment.id}/${index}`,
      lat,
      lon,
      segment,
      fraction,
      time: fraction === 1 ? segment.arrival : { ...segment.departure, timestamp },
      landmark: landmarkIndex === null ? null : (segment.route?.landmarks[landmarkIndex] ?? null),
      weather,
      fetchedAt: matchesSchedule ? point.fetchedAt : null,
      hazardKinds: detectHazardKinds(weather, vehicle),
      shareSeconds: landmarkIndex === null ? getCoveredSeconds(pointsWithShare, point) : 0,
      hazardSeconds: getCoveredSeconds(points, point),
    };
  });
}
