import { Platform } from 'react-native';

import type { WidgetService } from '../services/widgetService';
import { registerAndroidWidget, type AndroidWidgetDependencies } from './android/androidWidget';
import { registerIosWidget } from './ios/iosWidget';

/** Call this while the entry point loads: Android starts the bundle without UI to draw a widget. */
export function registerWidgets(dependencies: AndroidWidgetDependencies): WidgetService {
  return Platform.OS === 'ios' ? registerIosWidget() : registerAndroidWidget(dependencies);
}
