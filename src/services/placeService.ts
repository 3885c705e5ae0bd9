import type { AxiosInstance } from 'axios';
import type { GenericSchema } from 'valibot';

import type { Coordinates } from '../lib/geo/coordinates';
import type { Result } from '../lib/result';
import type { PlaceSuggestion } from '../lib/trip/model';
import { placeSuggestionsSchema } from '../lib/trip/schemas';
import type { components, paths } from './generated/api';
import { requestJson } from './http';

export interface PlaceService {
  /** Ranks places close to `origin` higher. */
  searchPlaces(query: string, origin: Coordinates | null): Promise<Result<PlaceSuggestion[]>>;
}

type SearchParameters = paths['/places']['get']['parameters']['query'];

const responseSchema: GenericSchema<unknown, components['schemas']['Place'][]> =
  placeSuggestionsSchema;

/** Half an emoji, as a length limit can leave. `encodeURIComponent` throws on it. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

export function createPlaceService(backendClient: AxiosInstance): PlaceService {
  return {
    searchPlaces(query, origin) {
      const params: SearchParameters = {
        q: query.replace(LONE_SURROGATE, ''),
        lat: origin?.lat,
        lon: origin?.lon,
      };
      return requestJson(backendClient, { url: '/places', params }, responseSchema);
    },
  };
}
