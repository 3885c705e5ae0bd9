import type { SamplePoint, SamplePointsBySegment } from '../../lib/forecast/samplePoints';
import type { Timestamp } from '../../lib/time/units';
import { UNKNOWN_WEATHER } from '../../lib/weather/hourlyWeather';
import { insertRows, type SqlConnection } from '../sql';
import { decodeWeather, encodeWeather } from './weatherPayload';

type PointColumns = [
  lat: number,
  lon: number,
  etaOffsetSeconds: number,
  landmarkIndex: number | null,
  forecastHour: Timestamp,
  payload: string,
  fetchedAt: Timestamp | null,
];

/** Replaces all the points of each segment in `pointsBySegment`. */
export async function replaceSamplePoints(
  connection: SqlConnection,
  pointsBySegment: SamplePointsBySegment,
): Promise<void> {
  const rows = [...pointsBySegment].flatMap(([segmentId, points]) =>
    points.map((point, pointIndex) => ({
      segment_id: segmentId,
      point_index: pointIndex,
      lat: point.lat,
      lon: point.lon,
      eta_offset_seconds: point.etaOffsetSeconds,
      landmark_index: point.landmarkIndex,
      forecast_hour: point.forecastHour,
      payload: encodeWeather(point.weather),
      fetched_at: point.fetchedAt,
    })),
  );
  await connection.runAsync(
    'DELETE FROM sample_points WHERE segment_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...pointsBySegment.keys()])],
  );
  await insertRows(connection, 'sample_points', rows);
}

/** A point with a corrupt payload counts as not fetched. */
function toSamplePoint(columns: PointColumns): SamplePoint {
  const [lat, lon, etaOffsetSeconds, landmarkIndex, forecastHour, payload, fetchedAt] = columns;
  const weather = decodeWeather(payload);
  return {
    lat,
    lon,
    etaOffsetSeconds,
    landmarkIndex,
    forecastHour,
    fetchedAt: weather ? fetchedAt : null,
    weather: weather ?? UNKNOWN_WEATHER,
  };
}

export async function selectSamplePoints(
  connection: SqlConnection,
): Promise<SamplePointsBySegment> {
  // One JSON value per segment loads several times faster than one row per point.
  const rows = await connection.getAllAsync<{ segmentId: string; points: string }>(
    `SELECT segment_id AS segmentId, json_group_array(
       json_array(lat, lon, eta_offset_seconds, landmark_index, forecast_hour, payload, fetched_at)
       ORDER BY point_index
     ) AS points
     FROM sample_points GROUP BY segment_id`,
    [],
  );
  return new Map(
    rows.map((row) => [
      row.segmentId,
      (JSON.parse(row.points) as PointColumns[]).map(toSamplePoint),
    ]),
  );
}
