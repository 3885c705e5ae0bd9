import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createDeviceNetworkService(): NetworkService {
  // NetInfo's reachability probe would contact a Google server, and its result is not used.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null when unknown, as behind some VPNs. That counts as connected.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
