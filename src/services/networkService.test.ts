import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createDeviceNetworkService } from './networkService';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the state %j counts as connected: %s', (state, expected) => {
  const listener = jest.fn();
  createDeviceNetworkService().subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  jest.mocked(addEventListener).mockReturnValue(removeListener);
  const unsubscribe = createDeviceNetworkService().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('the reachability probe is switched off', () => {
  createDeviceNetworkService();

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
