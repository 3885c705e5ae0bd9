import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '../lib/time/units';

/** The failure of the latest weather request, when it concerns every trip. */
export interface WeatherOutage {
  kind: 'unreachable' | 'rate-limited';
  retryAt: Timestamp;
  /** Whether the retry has started. The outage stays on screen until it has succeeded. */
  isRetryDue: boolean;
}

export interface ConnectionState {
  /** Whether the phone has a network connection. */
  isConnected: boolean;
  weatherOutage: WeatherOutage | null;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function isOffline({ isConnected, weatherOutage }: ConnectionState): boolean {
  return !isConnected || weatherOutage?.kind === 'unreachable';
}

/** Being unreachable stops no request, so a batch that always times out cannot block the rest. */
export function canRequestWeather({ isConnected, weatherOutage }: ConnectionState): boolean {
  return isConnected && (weatherOutage?.kind !== 'rate-limited' || weatherOutage.isRetryDue);
}

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isConnected: true, weatherOutage: null }));
}
