import {
  buildDay,
  buildForecast,
  buildLandmark,
  buildLocale,
  buildTrip,
  buildWeather,
  NOW,
  parseDenverTime,
  PLACES,
  type RecordOptions,
} from '../../../test/builders';
import { createRange, getElement } from '../collections';
import type { Locale } from '../settings/settings';
import { HOUR_MS } from '../time/units';
import { buildWidgetContent } from './content';
import type { WidgetTrip } from './model';

function formatTrip(options: RecordOptions, locale?: Partial<Locale>): WidgetTrip {
  const { trips } = buildWidgetContent(
    [buildForecast(options)],
    options.now ?? NOW,
    buildLocale(locale),
  );
  return getElement(trips, 0);
}

describe('a trip on the widget', () => {
  it('has its link, start time, dominant condition and temperatures', () => {
    const weather = [buildWeather('cloudy', { temperatureC: 4 })];

    expect(formatTrip({ trip: buildTrip({ id: 'ski' }), weather })).toEqual({
      url: 'fairmile://trips/ski',
      name: 'Ski weekend',
      departure: 'Fri 8:00 AM',
      condition: 'clear',
      isNight: false,
      conditionLabel: 'Clear',
      temperatures: '4° to 10°',
      hazard: null,
      hasLandmark: false,
      summary: 'Fri 8:00 AM · Clear',
      hasWideSummary: false,
      footnote: null,
      accessibilityLabel: 'Ski weekend, Fri 8:00 AM, Clear, 4° to 10°',
    });
  });

  it('follows the temperature unit and the 24-hour clock', () => {
    const trip = formatTrip({}, { tempUnit: 'F', uses24HourClock: true });

    expect(trip).toMatchObject({ departure: 'Fri 08:00', temperatures: '50°' });
  });

  it('shows one snow point in five clear hours', () => {
    const trip = formatTrip({ routes: [300], weather: ['clear', 'clear', 'snow'] });

    expect(trip).toMatchObject({ condition: 'clear', hazard: 'Snow' });
  });

  it('shows the worst of several hazards', () => {
    expect(formatTrip({ weather: ['snow', 'clear', 'freezing'] }).hazard).toBe('Freezing rain');
  });

  it('names a hazard after its pass', () => {
    const trip = formatTrip({
      routes: [{ landmarks: [buildLandmark()] }],
      weather: (point) => (point.landmarkIndex === null ? 'clear' : 'snow'),
    });

    expect(trip).toMatchObject({ condition: 'clear', hazard: 'Snow on Vail Pass' });
  });

  it.each([
    [39, 'Fri 8:00 AM · Clear'],
    [40, 'Fri 8:00 AM · Clear · 40% precip.'],
  ])('with a precipitation probability of %i reads "%s"', (precipProbability, expected) => {
    const weather = [buildWeather('clear', { precipProbability })];

    expect(formatTrip({ weather }).summary).toBe(expected);
  });

  it('is less certain when it starts more than 7 days ahead', () => {
    expect(formatTrip({ trip: buildTrip({ startDate: '2027-01-22' }) })).toMatchObject({
      summary: 'Jan 22 8:00 AM · Clear · Less certain',
      hasWideSummary: true,
      footnote: 'Less certain',
    });
  });

  it('is less certain when its hazard is more than 7 days ahead', () => {
    const trip = formatTrip({
      trip: buildTrip({ days: createRange(8).map(() => buildDay()) }),
      weather: ({ forecastHour }) =>
        forecastHour > parseDenverTime('2027-01-22 00:00') ? 'snow' : 'clear',
    });

    expect(trip).toMatchObject({ hazard: 'Snow', footnote: 'Less certain' });
  });

  it('says which days its condition covers', () => {
    const trip = formatTrip({
      trip: buildTrip({ days: createRange(20).map(() => buildDay()) }),
      weather: ({ forecastHour }) =>
        forecastHour < parseDenverTime('2027-01-17 00:00') ? 'clear' : null,
    });

    expect(trip.summary).toBe('Fri 8:00 AM · Clear · first 2 of 20 days');
  });

  it('keeps its start time when it has no forecast', () => {
    expect(formatTrip({ routes: [null] })).toMatchObject({
      summary: 'Fri 8:00 AM · No forecast yet',
      condition: 'unknown',
      temperatures: null,
    });
  });

  it('keeps a hazard whose time has passed until the day ends', () => {
    const now = parseDenverTime('2027-01-15 10:30');

    expect(formatTrip({ now, weather: ['clear', 'clear', 'snow'] }).hazard).toBe('Snow');
  });

  it('follows "Leaving now" at a rest stop and drops the weather before it', () => {
    const now = parseDenverTime('2027-01-15 13:00');
    const day = buildDay([PLACES.denver, PLACES.boulder, PLACES.vail]);
    const override = { stopId: getElement(day.stops, 1).id, date: '2027-01-15', departsAt: now };

    const trip = formatTrip({
      now,
      trip: buildTrip({ days: [day], departureOverrides: [override] }),
      routes: [180, 30],
      weather: ({ forecastHour }) => (forecastHour < now ? 'snow' : 'cloudy'),
    });

    expect(trip).toMatchObject({ summary: 'Today 1:00 PM · Cloudy', hazard: null });
  });

  it.each([
    [6, null],
    [7, '7 hours old'],
    [50, '2 days old'],
  ])('with a forecast from %i hours ago has the footnote %p', (ageHours, expected) => {
    expect(formatTrip({ fetchedAt: NOW - ageHours * HOUR_MS }).footnote).toBe(expected);
  });

  it('is spoken without abbreviations', () => {
    const weather = [buildWeather('snow', { precipProbability: 80 })];

    expect(formatTrip({ weather, fetchedAt: NOW - 7 * HOUR_MS }).accessibilityLabel).toBe(
      'Ski weekend, Fri 8:00 AM, Clear, Snow, 10°, 80% chance of rain or snow, forecast 7 hours old',
    );
  });
});

describe('the footer', () => {
  it.each([
    [2, { text: 'Updated 6:00 AM · Open-Meteo.com', isStale: false }],
    [9, { text: 'Updated 9 hours ago · Open-Meteo.com', isStale: true }],
  ])('describes the oldest forecast, from %i hours ago', (ageHours, expected) => {
    const forecasts = [buildForecast(), buildForecast({ fetchedAt: NOW - ageHours * HOUR_MS })];

    expect(buildWidgetContent(forecasts, NOW, buildLocale()).footer).toEqual(expected);
  });

  it('is absent when no trip has a forecast', () => {
    const forecasts = [buildForecast({ weather: () => null })];

    expect(buildWidgetContent(forecasts, NOW, buildLocale()).footer).toBeNull();
  });
});
