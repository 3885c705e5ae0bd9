import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '../lib/time/units';

/** A failure that stops the weather requests of every trip. */
export interface WeatherOutage {
  kind: 'unreachable' | 'rate-limited';
  retryAt: Timestamp;
  /** Whether one request may try again. The outage stays on screen until it has succeeded. */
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

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isConnected: true, weatherOutage: null }));
}
