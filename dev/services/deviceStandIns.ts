import { MIGRATIONS, NewerDatabaseError } from '../../src/db/migrations';
import type { SqlConnection } from '../../src/db/sql';
import type { Locale } from '../../src/lib/settings/settings';
import type { ClockService } from '../../src/services/clockService';
import type { LocationService } from '../../src/services/locationService';
import type { NetworkService } from '../../src/services/networkService';
import { devSettings, getFault, type DevSettings } from '../devSettings';
import { SAMPLE_PLACES } from '../fakes/samplePlaces';

const LOCATING_DELAY_MS = 1500;

/** Extends a real subscription: `listener` also runs when the selected dev setting changes. */
function addSettingSubscription(
  unsubscribe: () => void,
  select: (settings: DevSettings) => unknown,
  listener: () => void,
): () => void {
  const unsubscribeFromSetting = devSettings.subscribe((settings, previous) => {
    if (select(settings) !== select(previous)) listener();
  });
  return () => {
    unsubscribe();
    unsubscribeFromSetting();
  };
}

export function createDevClock(clock: ClockService): ClockService {
  return {
    getNow: () => clock.getNow() + devSettings.getState().clockOffsetMs,
    subscribe: (listener) =>
      addSettingSubscription(
        clock.subscribe(listener),
        (settings) => settings.clockOffsetMs,
        listener,
      ),
  };
}

export function createDevNetwork(network: NetworkService): NetworkService {
  return {
    subscribe(listener) {
      let isDeviceConnected = true;
      const notifyListener = (): void =>
        listener(isDeviceConnected && getFault('network') === 'none');
      const unsubscribe = network.subscribe((isConnected) => {
        isDeviceConnected = isConnected;
        notifyListener();
      });
      return addSettingSubscription(unsubscribe, ({ faults }) => faults.network, notifyListener);
    },
  };
}

/** A browser reports its temperature unit but no measurement system. */
export function addDistanceUnit(locale: Locale): Locale {
  return locale.tempUnit === 'F' ? { ...locale, distanceUnit: 'mi' } : locale;
}

/** Always in Boulder. */
export const devLocation: LocationService = {
  hasPermission: async () => getFault('location') !== 'refused',
  async getCurrentPosition() {
    const failure = getFault('location');
    if (failure !== 'refused')
      await new Promise((resolve) => setTimeout(resolve, LOCATING_DELAY_MS));
    return failure === 'none' ? { ok: true, value: SAMPLE_PLACES.boulder } : { ok: false, failure };
  },
};

export async function openDevDatabase(
  openDatabase: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
  if (getFault('database') === 'unopenable') throw new Error('unable to open database file');
  if (getFault('database') === 'newer-version')
    throw new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length);
  const connection = await openDatabase();
  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
    async runAsync(sql, parameters) {
      if (getFault('database') === 'disk-full') throw new Error('database or disk is full');
      return connection.runAsync(sql, parameters);
    },
  };
}
