import { createContext, useContext, type ComponentType } from 'react';

import type { MapViewProps } from './map/types';
import type { DateTimePickerProps } from './pickers/types';

/** The views that need a phone. An entry point passes them to `App`. */
export interface NativeViews {
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = useContext(NativeViewsContext);
  if (!views) throw new Error('useNativeViews requires a NativeViewsContext provider');
  return views;
}
