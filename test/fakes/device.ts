import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { Timestamp } from '../../src/lib/time/units';
import type { ClockService } from '../../src/services/clockService';
import type { LocationService } from '../../src/services/locationService';
import type { NetworkService } from '../../src/services/networkService';
import type { KeyValueStorage } from '../../src/services/services';

export interface FakeClock extends ClockService {
  /** Sets the time without notifying subscribers, as when the app is suspended. */
  setNow(now: Timestamp): void;
  /** Sets the time and notifies subscribers, as when time passes in the open app. */
  tickTo(now: Timestamp): void;
}

export function createFakeClock(initialNow: Timestamp): FakeClock {
  const listeners = new Set<() => void>();
  let currentTime = initialNow;
  return {
    getNow: () => currentTime,
    setNow(now) {
      currentTime = now;
    },
    tickTo(now) {
      currentTime = now;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export interface FakeNetwork extends NetworkService {
  isConnected(): boolean;
  /** While disconnected, every fake HTTP API is unreachable. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(isConnected));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
}

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** While true, every read and write rejects. */
  isFailing: boolean;
}

export function createFakeStorage(): FakeStorage {
  function getItems(): Map<string, string> {
    if (storage.isFailing) throw new Error('storage is unavailable');
    return storage.items;
  }
  const storage: FakeStorage = {
    items: new Map(),
    isFailing: false,
    getItem: async (key) => getItems().get(key) ?? null,
    async setItem(key, value) {
      getItems().set(key, value);
    },
  };
  return storage;
}

export interface FakeLocation extends LocationService {
  isPermissionGranted: boolean;
  /** Null when the phone cannot determine it. */
  position: Coordinates | null;
  positionRequestCount: number;
}

export function createFakeLocation({ lat, lon }: Coordinates): FakeLocation {
  const location: FakeLocation = {
    isPermissionGranted: true,
    position: { lat, lon },
    positionRequestCount: 0,
    hasPermission: async () => location.isPermissionGranted,
    async getCurrentPosition() {
      location.positionRequestCount += 1;
      if (!location.isPermissionGranted) return { ok: false, failure: 'refused' };
      if (!location.position) return { ok: false, failure: 'unavailable' };
      return { ok: true, value: location.position };
    },
  };
  return location;
}

export interface FakeWidget<Timeline> {
  /** Every published timeline, oldest first. */
  timelines: Timeline[];
  publishTimeline(timeline: Timeline): Promise<void>;
}

export function createFakeWidget<Timeline>(): FakeWidget<Timeline> {
  const timelines: Timeline[] = [];
  return {
    timelines,
    async publishTimeline(timeline) {
      timelines.push(timeline);
    },
  };
}
