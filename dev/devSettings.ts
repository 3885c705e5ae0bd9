import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { HttpFault } from './fakes/httpResponses';

/** The failures that the dev menu can force. */
export interface Faults {
  network: 'none' | 'offline';
  weather: 'none' | HttpFault;
  backend: 'none' | HttpFault;
  location: 'none' | 'refused' | 'unavailable';
  map: 'none' | 'no-tiles';
  /** `unopenable` and `newer-version` apply at the next launch. */
  database: 'none' | 'disk-full' | 'unopenable' | 'newer-version';
}

export interface DevSettings {
  weatherSource: 'sample' | 'live';
  /** Answers with a straight line where the server has no roads. */
  usesStraightLineFallback: boolean;
  /** Whether a stored route may be such a line. */
  hasStraightLineRoutes: boolean;
  clockOffsetMs: number;
  faults: Partial<Faults>;
}

const DEFAULT_SETTINGS: DevSettings = {
  weatherSource: 'sample',
  usesStraightLineFallback: true,
  hasStraightLineRoutes: false,
  clockOffsetMs: 0,
  faults: {},
};

export const devSettings = createStore<DevSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'fairmile.dev',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getFault<Name extends keyof Faults>(name: Name): Faults[Name] | 'none' {
  const fault: Faults[Name] | undefined = devSettings.getState().faults[name];
  return fault ?? 'none';
}
