import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  APPEARANCES,
  DISTANCE_UNITS,
  TEMP_UNITS,
  VEHICLES,
  type Locale,
  type Settings,
} from '../lib/settings/settings';
import type { Services } from '../services/services';
import { readStoredValue } from './storedValues';

export const SETTINGS_KEY = 'fairmile.settings';

export interface SettingsState {
  settings: Settings;
  /** The phone's locale, with the units from `settings`. */
  locale: Locale;
  /** Reads the stored settings and the phone's locale. */
  loadSettings(): Promise<void>;
  /** Reads the phone's locale again, which can change while the app is in the background. */
  reloadLocale(): void;
  /** Applies `changes` at once. Rejects if they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

/** A corrupt field takes its default and leaves the other fields intact. */
function createSettingsSchema(defaults: Settings): v.GenericSchema<unknown, Settings> {
  return v.object({
    tempUnit: v.fallback(v.picklist(TEMP_UNITS), defaults.tempUnit),
    distanceUnit: v.fallback(v.picklist(DISTANCE_UNITS), defaults.distanceUnit),
    vehicle: v.fallback(v.picklist(VEHICLES), defaults.vehicle),
    appearance: v.fallback(v.picklist(APPEARANCES), defaults.appearance),
  });
}

export function createSettingsStore({ storage, getLocale }: Services): SettingsStore {
  const deviceLocale = getLocale();
  const defaults: Settings = {
    tempUnit: deviceLocale.tempUnit,
    distanceUnit: deviceLocale.distanceUnit,
    vehicle: 'car',
    appearance: 'system',
  };

  return createStore<SettingsState>((set, get) => {
    function applySettings(settings: Settings): void {
      const { tempUnit, distanceUnit } = settings;
      set({ settings, locale: { ...getLocale(), tempUnit, distanceUnit } });
    }

    return {
      settings: defaults,
      locale: deviceLocale,
      async loadSettings() {
        const settings = await readStoredValue(
          storage,
          SETTINGS_KEY,
          createSettingsSchema(defaults),
        );
        applySettings(settings ?? defaults);
      },
      reloadLocale: () => applySettings(get().settings),
      async updateSettings(changes) {
        applySettings({ ...get().settings, ...changes });
        await storage.setItem(SETTINGS_KEY, JSON.stringify(get().settings));
      },
    };
  });
}
