import type { AxiosInstance, AxiosResponse } from 'axios';
import type { GenericSchema } from 'valibot';

import type { Coordinates } from '../lib/geo/coordinates';
import type { FailureKind, Result } from '../lib/result';
import type { Route } from '../lib/trip/route';
import { routeSchema } from '../lib/trip/schemas';
import type { components } from './generated/api';
import { requestJson } from './http';

export interface RoutingService {
  fetchRoute(from: Coordinates, to: Coordinates): Promise<Result<Route>>;
}

type Schemas = components['schemas'];

const responseSchema: GenericSchema<unknown, Schemas['Route']> = routeSchema;

const FAILURE_KINDS = new Map<Schemas['ErrorCode'] | undefined, FailureKind>([
  ['no_road_nearby', 'no-road-nearby'],
  ['no_route', 'no-route'],
]);

function getFailureKind(
  response: AxiosResponse<Schemas['ErrorBody'] | null>,
): FailureKind | undefined {
  return FAILURE_KINDS.get(response.data?.code);
}

export function createRoutingService(backendClient: AxiosInstance): RoutingService {
  return {
    fetchRoute(from, to) {
      // Callers pass whole Stops, whose names must stay on the phone.
      const data: Schemas['RouteRequest'] = {
        from: { lat: from.lat, lon: from.lon },
        to: { lat: to.lat, lon: to.lon },
      };
      return requestJson(
        backendClient,
        { method: 'POST', url: '/route', data },
        responseSchema,
        getFailureKind,
      );
    },
  };
}
