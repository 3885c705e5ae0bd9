import { buildWeather, NOW } from '../../../test/builders';
import { openTestConnection, type TestConnection } from '../../../test/sqlite';
import { HOUR_MS } from '../../lib/time/units';
import type { CacheRange } from '../../lib/weather/forecastCache';
import type { LocationForecast } from '../../lib/weather/hourlyWeather';
import { prepareDatabase } from '../database';
import { deleteExpiredForecasts, insertForecasts, selectForecasts } from './forecastCache';

const VAIL = '39.64,-106.374';
const MOAB = '38.573,-109.55';

let connection: TestConnection;

beforeEach(async () => {
  connection = await openTestConnection();
  await prepareDatabase(connection);
});

// Hours are given as offsets from NOW.

function buildLocationForecast(
  locationKey: string,
  offsets: number[],
  weather = buildWeather(),
): LocationForecast {
  return {
    locationKey,
    hours: offsets.map((offset) => ({ forecastHour: NOW + offset * HOUR_MS, weather })),
  };
}

function buildRange(firstOffset: number, lastOffset: number): CacheRange {
  return {
    locationKey: VAIL,
    firstHour: NOW + firstOffset * HOUR_MS,
    lastHour: NOW + lastOffset * HOUR_MS,
  };
}

async function listCachedOffsets(ranges = [buildRange(-100, 100)]): Promise<number[]> {
  const cache = await selectForecasts(connection, ranges);
  return [...(cache.get(VAIL)?.keys() ?? [])].map((hour) => (hour - NOW) / HOUR_MS);
}

test('a range selects its hours, both bounds included', async () => {
  await insertForecasts(connection, [buildLocationForecast(VAIL, [0, 1, 2, 3])], NOW);

  expect(await listCachedOffsets([buildRange(1, 2)])).toEqual([1, 2]);
});

test('several ranges of one location are combined', async () => {
  await insertForecasts(connection, [buildLocationForecast(VAIL, [0, 1, 2, 3])], NOW);

  expect(await listCachedOffsets([buildRange(0, 1), buildRange(1, 1), buildRange(3, 3)])).toEqual([
    0, 1, 3,
  ]);
});

test('a range selects no hours of another location', async () => {
  await insertForecasts(connection, [buildLocationForecast(MOAB, [0])], NOW);

  expect(await listCachedOffsets()).toEqual([]);
});

test('a later fetch replaces the values and the fetch time of an hour', async () => {
  const weather = buildWeather('snow', { temperatureC: -3.5, gustKmh: null, isNight: true });
  await insertForecasts(connection, [buildLocationForecast(VAIL, [0])], NOW);

  await insertForecasts(connection, [buildLocationForecast(VAIL, [0], weather)], NOW + 1);

  const cache = await selectForecasts(connection, [buildRange(0, 0)]);
  expect(cache.get(VAIL)?.get(NOW)).toEqual({ weather, fetchedAt: NOW + 1 });
});

test.each(['', '[0,10', '{}', 'null', '[0,10]', '["0",10,0,0,10,9000,0,0]'])(
  'a row with the corrupt payload %j is skipped and the others are read',
  async (payload) => {
    await insertForecasts(connection, [buildLocationForecast(VAIL, [-1, 0, 1])], NOW);

    await connection.runAsync('UPDATE forecast_cache SET payload = ? WHERE forecast_hour = ?', [
      payload,
      NOW,
    ]);

    expect(await listCachedOffsets()).toEqual([-1, 1]);
  },
);

test('a row expires a day after its forecast hour, however long ago it was fetched', async () => {
  const fetchedAt = Date.parse('2027-01-01');
  await insertForecasts(connection, [buildLocationForecast(VAIL, [-25, -24, 5])], fetchedAt);

  await deleteExpiredForecasts(connection, NOW);

  expect(await listCachedOffsets()).toEqual([-24, 5]);
});
