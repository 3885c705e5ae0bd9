import {
  buildDay,
  buildRecord,
  buildTrip,
  PLACES,
  type RecordOptions,
} from '../../../test/builders';
import { buildCache, buildDays, buildRestStopTrip, VAIL_PASS_ROUTE } from '../../../test/scenarios';
import { scheduleTrip } from '../schedule/tripSchedule';
import { toLocalTime } from '../time/zones';
import {
  buildSamplePoints,
  listCacheRanges,
  listSamplePoints,
  type SamplePoint,
  type SamplePointsBySegment,
} from './samplePoints';
import { getSampleOffsets } from './samplePositions';

function listPoints(options: RecordOptions): SamplePoint[] {
  return listSamplePoints(buildRecord(options).samplePoints);
}

function listForecastHours(options: RecordOptions): string[] {
  return listPoints(options).map((point) => toLocalTime(point.forecastHour, 'America/Denver'));
}

function listConditions(points: SamplePointsBySegment): string[] {
  return listSamplePoints(points).map((point) => point.weather.condition);
}

describe('positions', () => {
  test.each([
    [0, 2],
    [10, 2],
    [120, 5],
    [570, 20],
    [571, 20],
    [840, 20],
  ])('a segment of %d minutes has %d points', (minutes, expected) => {
    expect(listPoints({ routes: [minutes] })).toHaveLength(expected);
  });

  test('points are 30 minutes apart, with one at each stop', () => {
    expect(getSampleOffsets(6000)).toEqual([0, 1800, 3600, 5400, 6000]);
  });

  test('the 20 points of a long segment are evenly spaced and include both stops', () => {
    const hours = getSampleOffsets(19 * 3600).map((seconds) => seconds / 3600);

    expect(hours).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19]);
  });

  test('a point lies as far along the route as it is into the driving time', () => {
    const points = listPoints({ trip: buildTrip({ days: buildDays(1, 1) }), routes: [100] });

    expect(points.map(({ lat }) => lat.toFixed(2))).toEqual([
      '60.00',
      '59.70',
      '59.40',
      '59.10',
      '59.00',
    ]);
  });

  test('the same route is sampled anew for a slower vehicle', () => {
    const record = buildRecord({ routes: [60] });
    const { segments } = scheduleTrip({ ...record, vehicle: 'rv' }, '2027-01-15');

    const points = listSamplePoints(buildSamplePoints(segments, new Map()));

    expect(points.map((point) => point.etaOffsetSeconds)).toEqual([0, 1800, 3600, 4140]);
  });

  test('a landmark gets a point at its own coordinates and arrival time', () => {
    expect(listPoints({ routes: [VAIL_PASS_ROUTE] })[3]).toMatchObject({
      lat: 39.5306,
      lon: -106.2172,
      etaOffsetSeconds: 5100,
      landmarkIndex: 0,
    });
  });

  test('a landmark is not one of the 20 points', () => {
    const route = { ...VAIL_PASS_ROUTE, durationSeconds: 14 * 3600 };

    expect(listPoints({ routes: [route] })).toHaveLength(21);
  });
});

describe('forecast hours', () => {
  test('an arrival at 29 minutes past takes the earlier hour', () => {
    expect(listForecastHours({ routes: [29] })).toEqual(['08:00', '08:00']);
  });

  test('an arrival exactly at half past takes the later hour', () => {
    expect(listForecastHours({ routes: [30] })).toEqual(['08:00', '09:00']);
  });

  test('dwell time delays the later points', () => {
    const hours = listForecastHours({ trip: buildRestStopTrip(), routes: [10, 10] });

    expect(hours).toEqual(['08:00', '08:00', '09:00', '09:00']);
  });

  test('an arrival after midnight takes the forecast of the next date', () => {
    const day = buildDay([PLACES.auckland, PLACES.taupo], { departTime: '22:00' });

    const points = listPoints({ trip: buildTrip({ days: [day] }), routes: [240] });

    expect(points.at(-1)?.forecastHour).toBe(Date.parse('2027-01-16T02:00+13:00'));
  });
});

describe('rebuilding points that had snow', () => {
  const record = buildRecord({ routes: [10], weather: ['snow', 'snow'] });
  const { segments } = record.schedule;

  test('an unchanged point keeps its values when its cache row is gone', () => {
    const points = buildSamplePoints(segments, new Map(), record.samplePoints);

    expect(listConditions(points)).toEqual(['snow', 'snow']);
  });

  test('a cache row replaces the earlier values', () => {
    const cache = buildCache(listCacheRanges(segments), () => 'rain');

    const points = buildSamplePoints(segments, cache, record.samplePoints);

    expect(listConditions(points)).toEqual(['rain', 'rain']);
  });

  test('a point whose hour changed loses its values', () => {
    const nextDay = scheduleTrip(record, '2027-01-16');

    const points = buildSamplePoints(nextDay.segments, new Map(), record.samplePoints);

    expect(listConditions(points)).toEqual(['unknown', 'unknown']);
  });

  test('a point whose position changed loses its values', () => {
    const trip = buildTrip({ days: [buildDay([PLACES.denver, PLACES.boulder])] });
    const { schedule } = buildRecord({ trip, routes: [10] });

    const points = buildSamplePoints(schedule.segments, new Map(), record.samplePoints);

    expect(listConditions(points)).toEqual(['snow', 'unknown']);
  });
});
