import type { SqlConnection } from '../db/sql';
import type { Locale } from '../lib/settings/settings';
import type { CreateId } from '../lib/trip/model';
import type { ClockService } from './clockService';
import type { LocationService } from './locationService';
import type { NetworkService } from './networkService';
import type { PlaceService } from './placeService';
import type { RoutingService } from './routingService';
import type { WeatherService } from './weatherService';
import type { WidgetService } from './widgetService';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** What the phone itself provides. */
export interface DeviceServices {
  openDatabase(): Promise<SqlConnection>;
  storage: KeyValueStorage;
  createId: CreateId;
  getLocale(): Locale;
  clock: ClockService;
  network: NetworkService;
  location: LocationService;
}

/** Every outside system. An entry point passes these to `createStores`. */
export interface Services extends DeviceServices {
  places: PlaceService;
  routing: RoutingService;
  weather: WeatherService;
  widget: WidgetService;
}
