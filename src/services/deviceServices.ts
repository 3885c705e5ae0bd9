import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { v4 as createUuid } from 'uuid';

import { systemClockService } from './clockService';
import { getDeviceLocale } from './localeService';
import { deviceLocationService } from './locationService';
import { createDeviceNetworkService } from './networkService';
import type { DeviceServices } from './services';

export function createDeviceServices(): DeviceServices {
  return {
    openDatabase: () => openDatabaseAsync('fairmile.db'),
    storage: AsyncStorage,
    // Hermes has no global `crypto` for uuid to use.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    getLocale: getDeviceLocale,
    clock: systemClockService,
    network: createDeviceNetworkService(),
    location: deviceLocationService,
  };
}
