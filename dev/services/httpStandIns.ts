import {
  create as createHttpClient,
  getAdapter,
  type AxiosAdapter,
  type AxiosInstance,
} from 'axios';
import Constants from 'expo-constants';

import { showToast } from '../../src/components/toast';
import type { ClockService } from '../../src/services/clockService';
import { createPlaceService } from '../../src/services/placeService';
import { createRoutingService, type RoutingService } from '../../src/services/routingService';
import type { Services } from '../../src/services/services';
import { createWeatherService, type WeatherService } from '../../src/services/weatherService';
import { devSettings, getFault } from '../devSettings';
import { settleResponse, simulateFault } from '../fakes/httpResponses';
import { buildOpenMeteoResponse } from '../fakes/openMeteoResponse';
import { getSampleWeather } from '../fakes/sampleWeather';
import { createStraightLineRoute } from '../fakes/straightLineRouting';

const sendRequest = getAdapter('xhr');

function createFaultyClient(
  service: 'weather' | 'backend',
  adapter: AxiosAdapter,
  baseURL?: string,
): AxiosInstance {
  return createHttpClient({
    baseURL,
    adapter(config) {
      const fault = getFault('network') === 'offline' ? 'unreachable' : getFault(service);
      return fault === 'none' ? adapter(config) : simulateFault(config, fault);
    },
  });
}

export function createDevWeather(clock: ClockService): WeatherService {
  const client = createFaultyClient('weather', async (config) => {
    if (devSettings.getState().weatherSource === 'live') return sendRequest(config);
    return settleResponse(
      config,
      200,
      buildOpenMeteoResponse(config.params, getSampleWeather, clock.getNow()),
    );
  });
  return createWeatherService(client);
}

function addStraightLineFallback(routing: RoutingService): RoutingService {
  return {
    async fetchRoute(from, to) {
      const result = await routing.fetchRoute(from, to);
      const isOutsideRoads = !result.ok && result.failure.kind === 'no-road-nearby';
      if (!isOutsideRoads || !devSettings.getState().usesStraightLineFallback) return result;
      devSettings.setState({ hasStraightLineRoutes: true });
      showToast('No roads are imported here, so this route is a straight line.');
      return { ok: true, value: createStraightLineRoute(from, to) };
    },
  };
}

/** The server runs on the computer that serves the bundle. */
export function createDevBackend(): Pick<Services, 'places' | 'routing'> {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
  const client = createFaultyClient(
    'backend',
    sendRequest,
    `http://${host}:${process.env.EXPO_PUBLIC_BACKEND_PORT}`,
  );
  return {
    places: createPlaceService(client),
    routing: addStraightLineFallback(createRoutingService(client)),
  };
}
