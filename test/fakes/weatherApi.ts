import { settleResponse } from '../../dev/fakes/httpResponses';
import {
  buildOpenMeteoResponse,
  type ForecastParameters,
  type OpenMeteoHour,
} from '../../dev/fakes/openMeteoResponse';
import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { Timestamp } from '../../src/lib/time/units';
import type { FakeClock, FakeNetwork } from './device';
import { createFakeHttpApi, type FakeHttpApi } from './httpApi';

export const CLEAR_HOUR: OpenMeteoHour = {
  temperature_2m: 10,
  precipitation_probability: 0,
  weather_code: 0,
  precipitation: 0,
  wind_gusts_10m: 10,
  visibility: 20_000,
  is_day: 1,
};

export interface WeatherRequest {
  parameters: ForecastParameters;
  locationCount: number;
}

export interface FakeWeatherApi extends FakeHttpApi<WeatherRequest> {
  /** Returns the values that differ from a clear hour at 10 °C. */
  model: (location: Coordinates, forecastHour: Timestamp) => Partial<OpenMeteoHour>;
  /** While set, every request gets a 429 with this `Retry-After` header. */
  retryAfterSeconds: number | null;
}

export function createFakeWeatherApi(network: FakeNetwork, clock: FakeClock): FakeWeatherApi {
  const httpApi = createFakeHttpApi<WeatherRequest>(
    network,
    ({ params }) => ({ parameters: params, locationCount: params.latitude.split(',').length }),
    async ({ parameters }, config) => {
      if (api.retryAfterSeconds !== null) {
        const headers = { 'retry-after': String(api.retryAfterSeconds) };
        return settleResponse(config, 429, { error: true, reason: 'Limit exceeded' }, headers);
      }
      const body = buildOpenMeteoResponse(
        parameters,
        (location, forecastHour) => ({ ...CLEAR_HOUR, ...api.model(location, forecastHour) }),
        clock.getNow(),
      );
      return settleResponse(config, 200, body);
    },
  );
  const api: FakeWeatherApi = Object.assign(httpApi, {
    model: () => ({}),
    retryAfterSeconds: null,
  });
  return api;
}
