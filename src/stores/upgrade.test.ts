import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseDenverTime } from '../../test/builders';
import storedValues from '../../test/fixtures/version-1.0-storage.json';
import { listStopNames, toWallClock } from '../../test/scenarios';
import { createLoadedStores, createTestServices, type LoadedStores } from '../../test/testServices';

const DATABASE_DUMP = readFileSync(join(__dirname, '../../test/fixtures/version-1.0.sql'), 'utf8');

const PASS_WEATHER = {
  condition: 'snow',
  weatherCode: 71,
  temperatureC: -8.5,
  precipProbability: 80,
  precipitationMm: 1.2,
  hasRecentPrecipitation: true,
  gustKmh: 31,
  visibilityMeters: 900,
  isNight: true,
};

describe('the data of version 1.0, opened offline,', () => {
  let app: LoadedStores;

  beforeEach(async () => {
    const services = await createTestServices({ now: parseDenverTime('2027-01-15 10:30') });
    await services.database.execAsync(DATABASE_DUMP);
    services.storage.items = new Map(Object.entries(storedValues));
    services.network.setConnected(false);
    app = await createLoadedStores({ services });
  });

  test('has a trip with its name, days and stops', () => {
    const { trip } = app.getRecord('ski-trip');

    expect(trip).toMatchObject({ name: "Zoë's ski trip ⛷️", startDate: '2027-01-15' });
    expect(trip.days.map((day) => day.departTime)).toEqual(['08:00', '08:00', '09:30']);
    expect(listStopNames(trip)).toEqual([['Denver', 'Frisco', 'Vail'], [], ['Vail', 'Aspen']]);
  });

  test('has the times that follow from its routes, dwell time and "Leaving now"', () => {
    const { segments } = app.getRecord('ski-trip').schedule.days[0]!;

    expect(segments.map(({ arrival }) => toWallClock(arrival))).toEqual([
      '2027-01-15 11:10',
      '2027-01-15 12:10',
    ]);
  });

  test('has its forecast, with the snow on the pass', () => {
    expect(app.getForecast('ski-trip')).toMatchObject({
      summary: { shares: [{ condition: 'clear', percent: 100 }] },
      hazards: [{ point: { landmark: { name: 'Vail Pass' }, weather: PASS_WEATHER } }],
      lastUpdatedAt: parseDenverTime('2027-01-15 10:10'),
    });
  });

  test('has its cached forecasts', async () => {
    const [locationKey, hour] = ['39.531,-106.217', parseDenverTime('2027-01-15 11:00')];

    const cache = await app.stores.trips
      .getState()
      .readForecasts([{ locationKey, firstHour: hour, lastHour: hour }]);

    expect(cache.get(locationKey)?.get(hour)?.weather).toEqual(PASS_WEATHER);
  });

  test('has a repeating trip at its next occurrence', () => {
    expect(toWallClock(app.getRecord('commute').schedule.departure)).toBe('2027-01-18 07:15');
  });

  test('has its settings', () => {
    expect(app.stores.settings.getState().settings).toMatchObject({
      tempUnit: 'F',
      distanceUnit: 'mi',
      vehicle: 'motorcycle',
      appearance: 'dark',
    });
  });

  test('has its recent places', () => {
    expect(app.stores.placeShortcuts.getState().recentPlaces).toMatchObject([{ name: 'Vail' }]);
  });

  test('can be edited', async () => {
    await app.stores.commands.moveTrip('ski-trip', '2027-01-22');

    const { getRecord } = await createLoadedStores({ services: app.services });
    expect(getRecord('ski-trip').trip.startDate).toBe('2027-01-22');
  });
});
