import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '../lib/time/units';
import type { Services } from '../services/services';

export interface ClockState {
  /** The time that screens display for. It advances about once a minute. */
  now: Timestamp;
  /** Sets `now` to the exact time and returns it. */
  updateNow(): Timestamp;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore({ clock }: Services): ClockStore {
  return createStore<ClockState>((set) => ({
    now: clock.getNow(),
    updateNow() {
      const now = clock.getNow();
      set({ now });
      return now;
    },
  }));
}
