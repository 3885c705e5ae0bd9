import {
  buildDay,
  buildForecast,
  buildLandmark,
  buildTrip,
  buildWeather,
  parseDenverTime,
  PLACES,
} from '../../../test/builders';
import {
  buildCommute,
  buildDays,
  buildRestStopTrip,
  leaveStopAt,
  toWallClock,
  VAIL_PASS_ROUTE,
} from '../../../test/scenarios';
import { formatHazardName } from '../format/hazards';
import type { DriveForecast } from './dayForecast';

function describeHazards({ hazards }: DriveForecast): string[] {
  return hazards.map((hazard) => `${formatHazardName(hazard)}, ${toWallClock(hazard.time)}`);
}

describe('along a drive', () => {
  test('one snow point in 5 hours of clear is a hazard beside a dominant clear', () => {
    const forecast = buildForecast({ routes: [300], weather: ['clear', 'clear', 'snow'] });

    expect(forecast.summary.dominant?.condition).toBe('clear');
    expect(describeHazards(forecast)).toEqual(['Snow, 2027-01-15 09:00']);
  });

  test('a hazard does not change the condition of its point', () => {
    const { hazards } = buildForecast({ weather: [buildWeather('rain', { temperatureC: -8 })] });

    expect(hazards).toMatchObject([
      { kind: 'ice-risk', point: { weather: { condition: 'rain' } } },
    ]);
  });

  test('consecutive points merge into one hazard with their driving time', () => {
    const forecast = buildForecast({ routes: [300], weather: ['clear', 'snow', 'snow', 'snow'] });

    expect(describeHazards(forecast)).toEqual(['Snow, 2027-01-15 08:30']);
    expect(forecast.hazards[0]?.durationSeconds).toBe(5400);
  });

  test('a hazard continues through a rest stop, without its dwell time', () => {
    const { hazards } = buildForecast({
      trip: buildRestStopTrip(),
      routes: [60, 60],
      weather: () => 'snow',
    });

    expect(hazards).toMatchObject([{ kind: 'snow', durationSeconds: 7200 }]);
  });

  test('hazards on both sides of a segment without a route stay separate', () => {
    const day = buildDay([PLACES.boulder, PLACES.denver, PLACES.vail, PLACES.moab]);
    const trip = buildTrip({ days: [day] });

    const forecast = buildForecast({ trip, routes: [60, null, 60], weather: () => 'snow' });

    expect(describeHazards(forecast)).toEqual(['Snow, 2027-01-15 08:00', 'Snow, 2027-01-15 10:29']);
  });

  test('hazards are listed worst first, then earliest first', () => {
    const forecast = buildForecast({
      routes: [120],
      weather: ['snow', 'clear', 'snow', 'freezing'],
    });

    expect(describeHazards(forecast)).toEqual([
      'Freezing rain, 2027-01-15 09:30',
      'Snow, 2027-01-15 08:00',
      'Snow, 2027-01-15 09:00',
    ]);
  });

  test('each segment has only its own hazards', () => {
    const { days } = buildForecast({ trip: buildRestStopTrip(), weather: ['thunder'] });

    expect(days[0]?.segments.map(describeHazards)).toEqual([
      ['Thunderstorm, 2027-01-15 08:00'],
      [],
    ]);
  });
});

describe('on passes', () => {
  test('snow on the pass alone is a hazard named after it', () => {
    const forecast = buildForecast({
      routes: [VAIL_PASS_ROUTE],
      weather: ['clear', 'clear', 'clear', 'snow'],
    });

    expect(describeHazards(forecast)).toEqual(['Snow on Vail Pass, 2027-01-15 09:25']);
  });

  test('a hazard over several landmarks is named after its highest pass', () => {
    const landmarks = [
      buildLandmark({ kind: 'tunnel', name: 'Eisenhower Tunnel', elevationMeters: 3700 }),
      buildLandmark({ name: 'Vail Pass', elevationMeters: 3250 }),
      buildLandmark({ name: 'Loveland Pass', elevationMeters: 3655 }),
    ];

    const { hazards } = buildForecast({ routes: [{ landmarks }], weather: () => 'snow' });

    expect(hazards.map(formatHazardName)).toEqual(['Snow on Loveland Pass']);
  });
});

describe('during the trip', () => {
  test.each([
    ['2027-01-15 10:30', ['Snow, 2027-01-15 09:00']],
    ['2027-01-15 23:59', ['Snow, 2027-01-15 09:00']],
    ['2027-01-16 00:00', []],
  ])('at %s the hazards of a drive with snow at 09:00 are %j', (time, expected) => {
    const now = parseDenverTime(time);

    const forecast = buildForecast({ weather: ['clear', 'clear', 'snow'], now });

    expect(describeHazards(forecast)).toEqual(expected);
  });

  test('only the current and later days have hazards', () => {
    const trip = buildTrip({ days: buildDays(3) });
    const now = parseDenverTime('2027-01-16 20:00');

    const forecast = buildForecast({ trip, weather: () => 'snow', now });

    expect(describeHazards(forecast)).toEqual(['Snow, 2027-01-16 08:00', 'Snow, 2027-01-17 08:00']);
  });

  test('the hazards of a commute stay after its planned arrival', () => {
    const now = parseDenverTime('2027-01-18 08:54');

    const forecast = buildForecast({ trip: buildCommute(), routes: [40], weather: ['snow'], now });

    expect(describeHazards(forecast)).toEqual(['Snow, 2027-01-18 07:15']);
  });

  test('leaving a rest stop drops the hazards of the segment before it', () => {
    const trip = leaveStopAt(buildRestStopTrip(), 1, '2027-01-15 13:00');

    const forecast = buildForecast({
      trip,
      routes: [10, 10],
      weather: ['snow', 'snow', 'thunder'],
    });

    expect(describeHazards(forecast)).toEqual(['Thunderstorm, 2027-01-15 13:00']);
    expect(forecast.days[0]?.segments[0]?.hazards).toEqual([]);
  });
});
