import { Platform } from 'react-native';

import type { NativeViews } from '../../src/components/nativeViews';
import { NativeDateTimePicker } from '../../src/components/pickers/NativeDateTimePicker';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { PlainMapView } from './PlainMapView';

function loadNativeMapView(): NativeViews['MapView'] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- react-native-maps throws when a browser imports it.
  return require('../../src/components/map/NativeMapView').NativeMapView;
}

export const devViews: NativeViews = {
  // Only Android's Expo Go has Google Maps without a key of our own.
  MapView: Platform.OS === 'android' ? loadNativeMapView() : PlainMapView,
  DateTimePicker: Platform.OS === 'web' ? BrowserDateTimePicker : NativeDateTimePicker,
};
