import createLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isPermanentFailure, type FailureKind } from '../lib/result';
import type { Segment } from '../lib/schedule/daySchedule';
import type { CachedRoute } from '../lib/trip/route';
import type { Services } from '../services/services';
import type { ConnectionStore } from './connectionStore';
import { setMapEntry } from './immutableMaps';

export const MAX_CONCURRENT_REQUESTS = 4;

/** Requests routes for both stored trips and the editor's draft. */
export interface RouteState {
  /** By route key. A route is not requested again until its failure is cleared. */
  failures: ReadonlyMap<string, FailureKind>;
  /** Returns those of `segments` that lack a route and can be requested now. */
  listLoadableSegments(segments: Segment[]): Segment[];
  /** Resolves to null on failure. Concurrent calls for the same endpoints share one request. */
  loadRoute(segment: Segment): Promise<CachedRoute | null>;
  clearFailures(segments: Segment[]): void;
  clearTransientFailures(): void;
}

export type RouteStore = StoreApi<RouteState>;

export function createRouteStore(
  { routing, clock }: Services,
  connection: ConnectionStore,
): RouteStore {
  const limitConcurrency = createLimit(MAX_CONCURRENT_REQUESTS);
  const pendingRequests = new Map<string, Promise<CachedRoute | null>>();

  return createStore<RouteState>((set, get) => {
    async function requestRoute({ from, to, routeKey }: Segment): Promise<CachedRoute | null> {
      const result = await routing.fetchRoute(from, to);
      if (result.ok) return { ...result.value, routedAt: clock.getNow() };
      // A route that was cut off by a disconnection is not unavailable: it loads on reconnect.
      if (connection.getState().isConnected) {
        set({ failures: setMapEntry(get().failures, routeKey, result.failure.kind) });
      }
      return null;
    }

    function retainFailures(isRetained: (entry: [string, FailureKind]) => boolean): void {
      const failures = new Map([...get().failures].filter(isRetained));
      if (failures.size < get().failures.size) set({ failures });
    }

    return {
      failures: new Map(),

      listLoadableSegments(segments) {
        if (!connection.getState().isConnected) return [];
        return segments.filter(({ route, routeKey }) => !route && !get().failures.has(routeKey));
      },

      loadRoute(segment) {
        const { routeKey } = segment;
        const request =
          pendingRequests.get(routeKey) ??
          limitConcurrency(requestRoute, segment).finally(() => pendingRequests.delete(routeKey));
        pendingRequests.set(routeKey, request);
        return request;
      },

      clearFailures(segments) {
        const routeKeys = new Set(segments.map((segment) => segment.routeKey));
        retainFailures(([routeKey]) => !routeKeys.has(routeKey));
      },

      clearTransientFailures: () => retainFailures(([, kind]) => isPermanentFailure(kind)),
    };
  });
}
