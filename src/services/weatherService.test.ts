import { NOW, PLACES } from '../../test/builders';
import { createStaticClient } from '../../test/fakes/staticClient';
import { createRange } from '../lib/collections';
import type { LocationForecast } from '../lib/weather/hourlyWeather';
import { createWeatherService } from './weatherService';

const { denver, vail } = PLACES;

/** A synthetic response for one location, starting at NOW. Series that are not given are null. */
function buildBody(series: Record<string, unknown[] | undefined> = {}, hourCount = 1): unknown {
  const nulls = Array(hourCount).fill(null);
  const hourly = {
    time: createRange(hourCount).map((index) => NOW / 1000 + index * 3600),
    temperature_2m: nulls,
    precipitation_probability: nulls,
    weather_code: nulls,
    precipitation: nulls,
    wind_gusts_10m: nulls,
    visibility: nulls,
    is_day: Array(hourCount).fill(1),
    ...series,
  };
  return { latitude: 39.75, longitude: -105, hourly };
}

async function parseBody(body: unknown, locations = [denver]): Promise<LocationForecast[]> {
  const result = await createWeatherService(createStaticClient(body).client).fetchForecasts(
    locations,
  );
  if (!result.ok) throw new Error(result.failure.kind);
  return result.value;
}

describe('the request', () => {
  async function getRequestUrl(apiKey?: string): Promise<string> {
    const { client, requests } = createStaticClient([]);
    await createWeatherService(client, apiKey).fetchForecasts([denver, vail]);
    return client.getUri(requests[0]);
  }

  test('lists rounded coordinates and asks for 16 days in UTC', async () => {
    expect((await getRequestUrl()).split(/[?&]/)).toEqual([
      'https://api.open-meteo.com/v1/forecast',
      'latitude=39.739,39.64',
      'longitude=-104.99,-106.374',
      'hourly=temperature_2m,precipitation_probability,weather_code,precipitation,wind_gusts_10m,visibility,is_day',
      'timeformat=unixtime',
      'timezone=GMT',
      'forecast_days=16',
      'past_days=1',
    ]);
  });

  test('goes to the commercial host when there is a key', async () => {
    expect(await getRequestUrl('example')).toMatch(
      /^https:\/\/customer-api\.open-meteo\.com\/.*&apikey=example$/,
    );
  });

  test('treats an empty key as none', async () => {
    expect(await getRequestUrl('')).toBe(await getRequestUrl());
  });
});

describe('the response', () => {
  test('gives each hour all its values', async () => {
    const body = buildBody({
      temperature_2m: [-4.8],
      precipitation_probability: [30],
      weather_code: [61],
      precipitation: [0.4],
      wind_gusts_10m: [52.2],
      visibility: [380],
      is_day: [0],
    });

    const [forecast] = await parseBody(body);

    expect(forecast?.hours[0]).toEqual({
      forecastHour: Date.parse('2027-01-13T15:00Z'),
      weather: {
        condition: 'rain',
        weatherCode: 61,
        temperatureC: -4.8,
        precipProbability: 30,
        precipitationMm: 0.4,
        hasRecentPrecipitation: true,
        gustKmh: 52.2,
        visibilityMeters: 380,
        isNight: true,
      },
    });
  });

  test('keeps null values unknown, never 0° or clear', async () => {
    const [forecast] = await parseBody(buildBody());

    expect(forecast?.hours[0]?.weather).toMatchObject({
      condition: 'unknown',
      temperatureC: null,
      visibilityMeters: null,
    });
  });

  test('counts precipitation as recent for 6 hours', async () => {
    const [forecast] = await parseBody(
      buildBody({ precipitation: [0, 0.1, 0, null, 0, 0, 0, 0] }, 8),
    );

    const flags = forecast?.hours.map(({ weather }) => Number(weather.hasRecentPrecipitation));
    expect(flags).toEqual([0, 1, 1, 1, 1, 1, 1, 0]);
  });

  test('is matched to the locations by index, not by the coordinates of its grid cells', async () => {
    const body = [buildBody({ weather_code: [0] }), buildBody({ weather_code: [71] })];

    expect(await parseBody(body, [denver, vail])).toMatchObject([
      { locationKey: '39.739,-104.99', hours: [{ weather: { condition: 'clear' } }] },
      { locationKey: '39.64,-106.374', hours: [{ weather: { condition: 'snow' } }] },
    ]);
  });

  test.each([
    ['another number of locations', [buildBody(), buildBody()]],
    ['a short series', buildBody({ weather_code: [0] }, 2)],
    ['a missing series', buildBody({ visibility: undefined })],
    ['text for a number', buildBody({ temperature_2m: ['5'] })],
    ['ISO times', buildBody({ time: ['2027-01-13T15:00'] })],
    ['a null time', buildBody({ time: [null] })],
    ['no hours', buildBody({}, 0)],
  ])('is invalid with %s', async (_, body) => {
    await expect(parseBody(body)).rejects.toThrow('invalid-response');
  });
});
