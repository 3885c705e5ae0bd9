import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Result } from '../lib/result';
import { isSamePlace, type Place, type PlaceSuggestion } from '../lib/trip/model';
import { placeSuggestionsSchema } from '../lib/trip/schemas';
import type { LocationFailure } from '../services/locationService';
import type { Services } from '../services/services';
import { readStoredValue } from './storedValues';

export const PLACE_SHORTCUTS_KEY = 'fairmile.placeShortcuts';
const MAX_RECENT_PLACE_COUNT = 6;

const shortcutsSchema = v.object({
  recentPlaces: placeSuggestionsSchema,
  isLocationRefused: v.boolean(),
});

type Shortcuts = v.InferOutput<typeof shortcutsSchema>;

/** The ways to pick a place without searching: recent places and the current location. */
export interface PlaceShortcutState extends Shortcuts {
  /** Also forgets a refusal if the permission has since been granted in the phone's settings. */
  loadShortcuts(): Promise<void>;
  addRecentPlace(place: PlaceSuggestion): void;
  clearRecentPlaces(): void;
  /** Names the position after the nearest town, or by its coordinates when search fails. */
  getCurrentPlace(): Promise<Result<Place, LocationFailure>>;
}

export type PlaceShortcutStore = StoreApi<PlaceShortcutState>;

export function createPlaceShortcutStore({
  storage,
  location,
  places,
  getLocale,
}: Services): PlaceShortcutStore {
  return createStore<PlaceShortcutState>((set, get) => {
    function updateShortcuts(changes: Partial<Shortcuts>): void {
      set(changes);
      const { recentPlaces, isLocationRefused } = get();
      // Shortcuts are a convenience, so a failed write must not interrupt picking a place.
      storage
        .setItem(PLACE_SHORTCUTS_KEY, JSON.stringify({ recentPlaces, isLocationRefused }))
        .catch(() => {});
    }

    return {
      recentPlaces: [],
      isLocationRefused: false,

      async loadShortcuts() {
        set((await readStoredValue(storage, PLACE_SHORTCUTS_KEY, shortcutsSchema)) ?? {});
        if (get().isLocationRefused && (await location.hasPermission())) {
          updateShortcuts({ isLocationRefused: false });
        }
      },

      addRecentPlace(place) {
        const otherPlaces = get().recentPlaces.filter(
          (recentPlace) => !isSamePlace(recentPlace, place),
        );
        updateShortcuts({ recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) });
      },

      clearRecentPlaces: () => updateShortcuts({ recentPlaces: [] }),

      async getCurrentPlace() {
        const position = await location.getCurrentPosition();
        if (!position.ok) {
          if (position.failure === 'refused') updateShortcuts({ isLocationRefused: true });
          return position;
        }
        const { lat, lon } = position.value;
        const coordinateText = `${lat.toFixed(3)}, ${lon.toFixed(3)}`;
        const result = await places.searchPlaces(coordinateText, null);
        const townName = result.ok ? result.value[0]?.name : undefined;
        return {
          ok: true,
          value: { name: townName ?? coordinateText, lat, lon, timeZone: getLocale().timeZone },
        };
      },
    };
  });
}
