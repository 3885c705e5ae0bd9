import { createStore, type StoreApi } from 'zustand/vanilla';

import { convertDraftToTrip, convertTripToDraft } from '../lib/draft/conversion';
import {
  createDraft,
  setDayCount,
  setStopPlace,
  updateDay,
  type DayDraft,
  type StopTarget,
  type TripDraft,
} from '../lib/draft/draft';
import { scheduleDraft } from '../lib/draft/draftSchedule';
import { areStopsTooClose, hasErrors, validateDraft } from '../lib/draft/validation';
import { addDays } from '../lib/time/calendar';
import { toLocalDate } from '../lib/time/zones';
import type { Place } from '../lib/trip/model';
import type { RouteCache } from '../lib/trip/route';
import type { Services } from '../services/services';
import { setMapEntry } from './immutableMaps';
import type { RefreshStore } from './refresh/refreshStore';
import type { RouteStore } from './routeStore';
import type { SettingsStore } from './settingsStore';
import type { TripStore } from './tripStore';

/** `invalid` and `failed` describe the last attempt to save, and persist while editing goes on. */
export type SaveState = 'unsaved' | 'invalid' | 'saving' | 'failed' | 'saved';

export interface DraftState {
  draft: TripDraft;
  /** The draft as it was opened. */
  initialDraft: TripDraft;
  /** Routes for the draft's driving times. Save passes them on, so none is requested twice. */
  routes: RouteCache;
  saveState: SaveState;
  /** Starts editing the stored trip `tripId`, or a new trip. */
  openDraft(tripId?: string): void;
  updateDraft(update: (draft: TripDraft) => TripDraft): void;
  updateDay(dayIndex: number, update: (day: DayDraft) => DayDraft): void;
  setDayCount(dayCount: number): void;
  setStopPlace(dayIndex: number, target: StopTarget, place: Place): void;
  loadDraftRoutes(): Promise<void>;
  /** Validates and stores the draft. While a save is running, returns `saving` and does nothing. */
  saveDraft(): Promise<SaveState>;
}

export type DraftStore = StoreApi<DraftState>;

interface Dependencies {
  settings: SettingsStore;
  trips: TripStore;
  routes: RouteStore;
  refresh: RefreshStore;
}

export function hasUnsavedChanges({ draft, initialDraft, saveState }: DraftState): boolean {
  return saveState !== 'saved' && JSON.stringify(draft) !== JSON.stringify(initialDraft);
}

export function createDraftStore(
  { clock, createId }: Services,
  { settings, trips, routes, refresh }: Dependencies,
): DraftStore {
  function createInitialState(
    tripId = '',
  ): Pick<DraftState, 'draft' | 'initialDraft' | 'routes' | 'saveState'> {
    const record = trips.getState().records.get(tripId);
    const tomorrow = addDays(toLocalDate(clock.getNow(), settings.getState().locale.timeZone), 1);
    const draft = record ? convertTripToDraft(record.trip) : createDraft(tomorrow, createId);
    return {
      draft,
      initialDraft: draft,
      routes: record?.routes ?? new Map(),
      saveState: 'unsaved',
    };
  }

  return createStore<DraftState>((set, get) => ({
    ...createInitialState(),

    openDraft: (tripId) => set(createInitialState(tripId)),

    updateDraft(update) {
      const previous = get().draft;
      const draft = update(previous);
      set({ draft });
      if (draft.days !== previous.days) void get().loadDraftRoutes();
    },

    updateDay: (dayIndex, update) =>
      get().updateDraft((draft) => updateDay(draft, dayIndex, update)),

    setDayCount: (dayCount) => get().updateDraft((draft) => setDayCount(draft, dayCount, createId)),

    setStopPlace: (dayIndex, target, place) =>
      get().updateDay(dayIndex, (day) => setStopPlace(day, target, place, createId)),

    async loadDraftRoutes() {
      const { listLoadableSegments, loadRoute } = routes.getState();
      const segments = scheduleDraft(
        get().draft,
        get().routes,
        settings.getState().settings.vehicle,
      )
        .flatMap((day) => day.segments)
        .filter(({ from, to }) => !areStopsTooClose(from, to));
      await Promise.all(
        listLoadableSegments(segments).map(async (segment) => {
          const route = await loadRoute(segment);
          if (route) set({ routes: setMapEntry(get().routes, segment.routeKey, route) });
        }),
      );
    },

    async saveDraft() {
      const { draft, initialDraft, saveState } = get();
      if (saveState === 'saving') return saveState;
      if (hasErrors(validateDraft(draft))) {
        set({ saveState: 'invalid' });
        return 'invalid';
      }
      set({ saveState: 'saving' });
      const { records, saveTrip } = trips.getState();
      const trip = convertDraftToTrip(draft, records.get(draft.id)?.trip, clock.getNow());
      const result = await saveTrip(trip, get().routes).then(
        (): SaveState => 'saved',
        (): SaveState => 'failed',
      );
      // Another draft can be opened while this one is being written.
      if (get().initialDraft === initialDraft) set({ saveState: result });
      if (result === 'saved') {
        const getDraftRoutes = (): RouteCache => get().routes;
        void refresh.getState().refreshTrip(trip.id, { mode: 'automatic', getDraftRoutes });
      }
      return result;
    },
  }));
}
