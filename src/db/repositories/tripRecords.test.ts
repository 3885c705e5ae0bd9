import {
  buildDay,
  buildRecord,
  buildTrip,
  buildWeather,
  NOW,
  PLACES,
} from '../../../test/builders';
import {
  buildDays,
  buildRestStopTrip,
  leaveStopAt,
  VAIL_PASS_ROUTE,
} from '../../../test/scenarios';
import { openTestConnection, type TestConnection } from '../../../test/sqlite';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { prepareDatabase } from '../database';
import { replaceTripRecord, selectTripRecords } from './tripRecords';
import { deleteTrip } from './trips';

const TABLES = ['trips', 'trip_days', 'stops', 'departure_overrides', 'segments', 'sample_points'];

let connection: TestConnection;

beforeEach(async () => {
  connection = await openTestConnection();
  await prepareDatabase(connection);
});

async function storeAndReload(record: TripRecord): Promise<TripRecord | undefined> {
  await replaceTripRecord(connection, record);
  return (await selectTripRecords(connection, NOW)).at(0);
}

function countRowsByTable(): Promise<number[]> {
  return Promise.all(TABLES.map(connection.countRows));
}

test('a trip keeps all its fields, days, stops and overrides', async () => {
  const days = [...buildRestStopTrip().days, buildDay([]), buildDay([PLACES.denver, PLACES.omaha])];
  const lateTrip = leaveStopAt(buildTrip({ days, repeatDays: [0, 5] }), 0, '2027-01-15 10:10');
  const record = buildRecord({ trip: leaveStopAt(lateTrip, 1, '2027-01-15 13:00'), vehicle: 'rv' });

  const loaded = await storeAndReload(record);

  expect(loaded?.trip).toEqual(record.trip);
  expect(loaded?.schedule).toEqual(record.schedule);
});

test('routes, landmarks and sample points keep all their values', async () => {
  const record = buildRecord({
    routes: [{ ...VAIL_PASS_ROUTE, durationSeconds: 600 }],
    weather: [
      buildWeather('snow', { temperatureC: -0.4, hasRecentPrecipitation: true, isNight: true }),
      'unknown',
      null,
    ],
  });

  expect(await storeAndReload(record)).toEqual(record);
});

test('60 days keep their order', async () => {
  const record = buildRecord({ trip: buildTrip({ days: buildDays(60) }) });

  expect((await storeAndReload(record))?.trip.days).toEqual(record.trip.days);
});

test.each([
  '👨‍👩‍👧 🇮🇸 trip',
  `Coeur d'Alene "loop" \\n'); DROP TABLE trips; --`,
  'رحلة إلى دبي',
  '007',
  'null',
  '["a"]',
])('the name %s is stored unchanged, for a trip and for a stop', async (name) => {
  const trip = buildTrip({ name, days: [buildDay([{ ...PLACES.denver, name }, PLACES.vail])] });

  const loaded = await storeAndReload(buildRecord({ trip }));

  expect(loaded?.trip.name).toBe(name);
  expect(loaded?.trip.days[0]?.stops[0]?.name).toBe(name);
});

test('replacing a trip leaves no rows of its removed days', async () => {
  const trip = buildTrip({ days: buildDays(3) });
  await replaceTripRecord(connection, buildRecord({ trip }));

  await replaceTripRecord(
    connection,
    buildRecord({ trip: { ...trip, days: trip.days.slice(0, 1) }, routes: [10] }),
  );

  expect(await countRowsByTable()).toEqual([1, 1, 2, 0, 1, 2]);
});

test('deleting a trip removes all its rows and none of another trip', async () => {
  const trip = leaveStopAt(buildRestStopTrip(), 0, '2027-01-15 10:10');
  await replaceTripRecord(connection, buildRecord({ trip }));
  await replaceTripRecord(connection, buildRecord({ routes: [60] }));

  await deleteTrip(connection, trip.id);

  expect(await countRowsByTable()).toEqual([1, 1, 2, 0, 1, 3]);
});

test('the schema rejects a trip of 61 days', async () => {
  const record = buildRecord({ trip: buildTrip({ days: buildDays(61) }) });

  await expect(replaceTripRecord(connection, record)).rejects.toThrow('CHECK constraint failed');
});
