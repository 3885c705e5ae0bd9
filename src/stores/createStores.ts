import type { Services } from '../services/services';
import { createClockStore, type ClockStore } from './clockStore';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createLifecycle, type Lifecycle } from './lifecycle';
import { createPlaceShortcutStore, type PlaceShortcutStore } from './placeShortcutStore';
import { createRefreshStore, type RefreshStore } from './refresh/refreshStore';
import { createRouteStore, type RouteStore } from './routeStore';
import { createSearchStore, type SearchStore } from './searchStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTripCommands, type TripCommands } from './tripCommands';
import { createTripStore, type TripStore } from './tripStore';

export interface StateStores {
  settings: SettingsStore;
  clock: ClockStore;
  connection: ConnectionStore;
  trips: TripStore;
  routes: RouteStore;
  refresh: RefreshStore;
  draft: DraftStore;
  search: SearchStore;
  placeShortcuts: PlaceShortcutStore;
}

export interface Stores extends StateStores {
  commands: TripCommands;
  lifecycle: Lifecycle;
}

export function createStores(services: Services): Stores {
  const settings = createSettingsStore(services);
  const connection = createConnectionStore();
  const trips = createTripStore(services, settings);
  const routes = createRouteStore(services, connection);
  const refresh = createRefreshStore(services, { connection, trips, routes });
  const stores: StateStores = {
    settings,
    connection,
    trips,
    routes,
    refresh,
    clock: createClockStore(services),
    draft: createDraftStore(services, { settings, trips, routes, refresh }),
    search: createSearchStore(services),
    placeShortcuts: createPlaceShortcutStore(services),
  };
  return {
    ...stores,
    commands: createTripCommands(services, stores),
    lifecycle: createLifecycle(services, stores),
  };
}
