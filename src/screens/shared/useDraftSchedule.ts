import { useMemo } from 'react';
import { useStore } from 'zustand';

import { scheduleDraft } from '../../lib/draft/draftSchedule';
import type { DaySchedule } from '../../lib/schedule/daySchedule';
import { useStores } from '../../stores/hooks';

export function useDraftSchedule(): DaySchedule[] {
  const stores = useStores();
  const { draft, routes } = useStore(stores.draft);
  const vehicle = useStore(stores.settings, ({ settings }) => settings.vehicle);
  const { id, startDate, repeatDays, dayCount, days } = draft;
  // The name is left out, so that typing it does not reschedule up to 60 days.
  return useMemo(
    () => scheduleDraft({ id, name: '', startDate, repeatDays, dayCount, days }, routes, vehicle),
    [id, startDate, repeatDays, dayCount, days, routes, vehicle],
  );
}
