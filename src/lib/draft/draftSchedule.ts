import type { DaySchedule } from '../schedule/daySchedule';
import { findFirstStartDate } from '../schedule/recurrence';
import { scheduleDays } from '../schedule/tripSchedule';
import type { Vehicle } from '../settings/settings';
import type { RouteCache } from '../trip/route';
import { convertDraftToTrip } from './conversion';
import type { TripDraft } from './draft';

/** Schedules the stops picked so far, for the draft's first occurrence. */
export function scheduleDraft(
  draft: TripDraft,
  routes: RouteCache,
  vehicle: Vehicle,
): DaySchedule[] {
  const trip = convertDraftToTrip(draft, undefined, 0);
  return scheduleDays({ trip, routes, vehicle }, findFirstStartDate(draft, draft.startDate));
}
