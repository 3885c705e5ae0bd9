import { settleResponse } from '../../dev/fakes/httpResponses';
import { samplePlaceService } from '../../dev/fakes/samplePlaces';
import { createStraightLineRoute } from '../../dev/fakes/straightLineRouting';
import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { PlaceSuggestion } from '../../src/lib/trip/model';
import type { Route } from '../../src/lib/trip/route';
import type { FakeNetwork } from './device';
import { createFakeHttpApi, type FakeHttpApi } from './httpApi';

export interface RouteRequest {
  from: Coordinates;
  to: Coordinates;
}

export interface FakeRoutingApi extends FakeHttpApi<RouteRequest> {
  /** Returns the route, or the server's error code. Defaults to a straight line at 80 km/h. */
  findRoute: (from: Coordinates, to: Coordinates) => Route | 'no_road_nearby' | 'no_route';
}

export function createFakeRoutingApi(network: FakeNetwork): FakeRoutingApi {
  const httpApi = createFakeHttpApi<RouteRequest>(
    network,
    ({ data }) => JSON.parse(data),
    async ({ from, to }, config) => {
      const route = api.findRoute(from, to);
      return typeof route === 'string'
        ? settleResponse(config, 422, { code: route, message: route })
        : settleResponse(config, 200, route);
    },
  );
  const api: FakeRoutingApi = Object.assign(httpApi, { findRoute: createStraightLineRoute });
  return api;
}

export interface PlaceRequest extends Partial<Coordinates> {
  q: string;
}

export interface FakePlaceApi extends FakeHttpApi<PlaceRequest> {
  /** While set, the results of every query. Otherwise SAMPLE_PLACES are searched by prefix. */
  results: PlaceSuggestion[] | null;
}

export function createFakePlaceApi(network: FakeNetwork): FakePlaceApi {
  const httpApi = createFakeHttpApi<PlaceRequest>(
    network,
    ({ params }) => params,
    async ({ q }, config) => {
      const matches = await samplePlaceService.searchPlaces(q, null);
      return settleResponse(config, 200, api.results ?? (matches.ok ? matches.value : []));
    },
  );
  const api: FakePlaceApi = Object.assign(httpApi, { results: null });
  return api;
}
