import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab) }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('an id is a version 4 UUID made from the random bytes of expo-crypto', () => {
  expect(createDeviceServices().createId()).toBe('abababab-abab-4bab-abab-abababababab');
});

test('the database has the file name that installed apps use', async () => {
  await createDeviceServices().openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('fairmile.db');
});
