import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '../lib/geo/coordinates';
import type { FailureKind } from '../lib/result';
import type { PlaceSuggestion } from '../lib/trip/model';
import type { Services } from '../services/services';

/** The server's limit, in characters. */
export const MAX_QUERY_LENGTH = 200;
export const SEARCH_DEBOUNCE_MS = 150;

export interface SearchState {
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** While loading, the results of the previous query. */
  results: PlaceSuggestion[];
  failure: FailureKind | null;
  /** Searches once typing pauses. An empty `query` resets the state. */
  searchPlaces(query: string, origin: Coordinates | null): void;
}

export type SearchStore = StoreApi<SearchState>;

export function createSearchStore({ places }: Services): SearchStore {
  let latestSearchId = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SearchState>((set) => ({
    status: 'idle',
    results: [],
    failure: null,

    searchPlaces(query, origin) {
      latestSearchId += 1;
      const searchId = latestSearchId;
      clearTimeout(timer);
      if (query.trim() === '') {
        set({ status: 'idle', results: [], failure: null });
        return;
      }
      set({ status: 'loading', failure: null });
      timer = setTimeout(async () => {
        const result = await places.searchPlaces(query.trim(), origin);
        if (searchId !== latestSearchId) return;
        if (result.ok) set({ status: 'loaded', results: result.value });
        else set({ status: 'failed', results: [], failure: result.failure.kind });
      }, SEARCH_DEBOUNCE_MS);
    },
  }));
}
