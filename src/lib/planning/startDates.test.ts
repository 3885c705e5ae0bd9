import {
  buildDay,
  buildRecord,
  buildTrip,
  buildWeather,
  NOW,
  parseDenverTime,
  PLACES,
  type PointWeather,
  type RecordOptions,
} from '../../../test/builders';
import {
  buildCache,
  buildCommute,
  buildDays,
  leaveStopAt,
  VAIL_PASS_ROUTE,
} from '../../../test/scenarios';
import { setDepartTime } from '../trip/reschedule';
import {
  buildCandidates,
  findBestDate,
  listCandidateCacheRanges,
  listCandidateDates,
} from './startDates';

function listDates(options: RecordOptions): string[] {
  return listCandidateDates(buildRecord(options), options.now ?? NOW);
}

describe('candidate dates', () => {
  test.each([
    [1, '2027-01-28'],
    [3, '2027-01-26'],
    [16, '2027-01-13'],
  ])('a trip of %d days can start from today to %s', (dayCount, expected) => {
    const dates = listDates({ trip: buildTrip({ days: buildDays(dayCount) }) });

    expect([dates.at(0), dates.at(-1)]).toEqual(['2027-01-13', expected]);
  });

  test('a trip longer than the horizon has none and reads no cache rows', () => {
    const record = buildRecord({ trip: buildTrip({ days: buildDays(17) }) });

    expect(listCandidateDates(record, NOW)).toEqual([]);
    expect(listCandidateCacheRanges(record, NOW)).toEqual([]);
  });

  test('a date is offered only if the last arrival is by 23:00 UTC on day +15', () => {
    expect(listDates({ routes: [480] }).at(-1)).toBe('2027-01-28');
    expect(listDates({ routes: [481] }).at(-1)).toBe('2027-01-27');
  });

  test('today is the date at the start of the trip', () => {
    const trip = buildTrip({ days: [buildDay([PLACES.auckland, PLACES.taupo])] });

    expect(listDates({ trip }).at(0)).toBe('2027-01-14');
  });

  test('a repeating trip is offered its own weekdays only', () => {
    const trip = buildCommute({ repeatDays: [1] });

    expect(listDates({ trip })).toEqual(['2027-01-18', '2027-01-25']);
  });

  test('a repeating trip is not offered today once that occurrence has ended', () => {
    const trip = buildCommute({ repeatDays: [3] });

    expect(listDates({ trip, now: parseDenverTime('2027-01-13 18:00') })).toEqual([
      '2027-01-20',
      '2027-01-27',
    ]);
  });
});

describe('the cache ranges', () => {
  const now = parseDenverTime('2027-03-08 00:00');
  const trip = buildTrip({ startDate: '2027-03-08', days: buildDays(3) });

  test.each([
    ['00:00', trip],
    ['08:00', trip],
    ['23:59', trip],
    ['23:59', leaveStopAt(trip, 0, '2027-03-08 00:00')],
    ['00:00', leaveStopAt(trip, 0, '2027-03-08 23:59')],
  ])('cover every date across a clock change, for a first departure at %s', (time, storedTrip) => {
    const record = buildRecord({ trip: storedTrip, now });
    const cache = buildCache(listCandidateCacheRanges(record, now));

    const candidates = buildCandidates(
      { ...record, trip: setDepartTime(trip, 0, time) },
      cache,
      now,
    );

    expect(candidates.filter(({ summary }) => summary.isComplete)).toHaveLength(14);
  });
});

describe('the Best date', () => {
  const PASS_KEY = '39.531,-106.217';

  /**
   * Ranks a drive from 08:00 to 10:00 that is planned for 15 January. A key of `weather` is a day
   * ("15"), an hour of it ("15 09:00") or its pass ("15 pass"). Other days have freezing rain.
   */
  function findBest(weather: Record<string, PointWeather>, now = NOW): string | null {
    const record = buildRecord({ routes: [VAIL_PASS_ROUTE] });
    const cache = buildCache(listCandidateCacheRanges(record, now), (time, locationKey) => {
      const day = time.slice(8, 10);
      const key = locationKey === PASS_KEY ? `${day} pass` : time.slice(8);
      return weather[key] ?? weather[day] ?? 'freezing';
    });
    return findBestDate(buildCandidates(record, cache, now), '2027-01-15', now);
  }

  test('is a partly cloudy Saturday when a clear Friday has snow on the pass', () => {
    const best = findBest({ 15: 'clear', '15 pass': 'snow', 16: 'clear', '16 08:00': 'cloudy' });

    expect(best).toBe('2027-01-16');
  });

  test('has the least time in hazards, however much it rains', () => {
    const best = findBest({ 15: 'clear', '15 09:00': 'snow', 20: 'rain', '20 08:00': 'snow' });

    expect(best).toBe('2027-01-20');
  });

  test('has the milder hazard when the times are equal', () => {
    const gusts = buildWeather('rain', { gustKmh: 80 });
    const ice = buildWeather('clear', { temperatureC: -3, hasRecentPrecipitation: true });

    expect(findBest({ 15: ice, 20: gusts })).toBe('2027-01-20');
  });

  test.each(['rain', 'fog'] as const)(
    'has the least %s before it has the most clear',
    (condition) => {
      expect(findBest({ 15: 'clear', '15 08:00': condition, 20: 'cloudy' })).toBe('2027-01-20');
    },
  );

  test('is the clearest of the dry dates', () => {
    expect(findBest({ 15: 'clear', '15 08:00': 'cloudy', 20: 'clear' })).toBe('2027-01-20');
  });

  test('is the nearest to the current date among equals', () => {
    expect(findBest({ 13: 'clear', 16: 'clear', 20: 'clear' })).toBe('2027-01-16');
  });

  test('never has an unknown point', () => {
    expect(findBest({ 15: 'clear', '15 pass': 'unknown', 20: 'snow' })).toBe('2027-01-20');
  });

  test('is never a date whose departure has passed', () => {
    const now = parseDenverTime('2027-01-13 08:01');

    expect(findBest({ 13: 'clear', 20: 'rain' }, now)).toBe('2027-01-20');
  });

  test('does not exist without cached forecasts', () => {
    const candidates = buildCandidates(buildRecord(), new Map(), NOW);

    expect(findBestDate(candidates, '2027-01-15', NOW)).toBeNull();
  });
});
