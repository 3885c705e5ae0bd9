import type { Locale } from '../../src/lib/settings/settings';
import type { Timestamp } from '../../src/lib/time/units';
import type { WidgetTimeline } from '../../src/lib/widget/model';
import { createPlaceService } from '../../src/services/placeService';
import { createRoutingService } from '../../src/services/routingService';
import type { Services } from '../../src/services/services';
import { createWeatherService } from '../../src/services/weatherService';
import { buildLocale, createTestId, NOW, PLACES } from '../builders';
import { openTestConnection, type TestConnection } from '../sqlite';
import {
  createFakePlaceApi,
  createFakeRoutingApi,
  type FakePlaceApi,
  type FakeRoutingApi,
} from './backendApi';
import {
  createFakeClock,
  createFakeLocation,
  createFakeNetwork,
  createFakeStorage,
  createFakeWidget,
  type FakeClock,
  type FakeLocation,
  type FakeNetwork,
  type FakeStorage,
  type FakeWidget,
} from './device';
import { createFakeWeatherApi, type FakeWeatherApi } from './weatherApi';

/** `Services` with the controls of each fake. The three HTTP services are the real ones. */
export interface TestServices extends Services {
  clock: FakeClock;
  network: FakeNetwork;
  storage: FakeStorage;
  location: FakeLocation;
  widget: FakeWidget<WidgetTimeline>;
  /** What `openDatabase` resolves to. */
  database: TestConnection;
  /** What `getLocale` returns. */
  locale: Locale;
  placeApi: FakePlaceApi;
  routingApi: FakeRoutingApi;
  weatherApi: FakeWeatherApi;
}

export interface TestServiceOptions {
  now?: Timestamp;
  locale?: Partial<Locale>;
  database?: TestConnection;
}

export async function createTestServices(options: TestServiceOptions = {}): Promise<TestServices> {
  const clock = createFakeClock(options.now ?? NOW);
  const network = createFakeNetwork();
  const placeApi = createFakePlaceApi(network);
  const routingApi = createFakeRoutingApi(network);
  const weatherApi = createFakeWeatherApi(network, clock);
  const services: TestServices = {
    clock,
    network,
    storage: createFakeStorage(),
    location: createFakeLocation(PLACES.boulder),
    widget: createFakeWidget(),
    createId: createTestId,
    database: options.database ?? (await openTestConnection()),
    openDatabase: async () => services.database,
    locale: buildLocale(options.locale),
    getLocale: () => services.locale,
    placeApi,
    places: createPlaceService(placeApi.client),
    routingApi,
    routing: createRoutingService(routingApi.client),
    weatherApi,
    weather: createWeatherService(weatherApi.client),
  };
  return services;
}

export function clearRequestLogs({ placeApi, routingApi, weatherApi }: TestServices): void {
  for (const api of [placeApi, routingApi, weatherApi]) api.requests.length = 0;
}
