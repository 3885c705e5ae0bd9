import 'react-native-gesture-handler/jestSetup';

import { UIManager } from 'react-native';

// react-native-maps checks at import whether Google Maps is linked.
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));
