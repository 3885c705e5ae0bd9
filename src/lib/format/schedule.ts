import type { FailureKind } from '../result';
import type { DayOverlap } from '../schedule/tripSchedule';
import type { Locale } from '../settings/settings';
import type { IsoDate } from '../time/units';
import { formatDate } from './dates';
import { formatDayTime } from './times';

export const ROUTE_OFFLINE_LABEL = 'Route will load when online';
export const ROUTE_UNAVAILABLE_LABEL = 'Route unavailable';

export const ROUTE_FAILURE_REASONS: Record<FailureKind, string> = {
  network: 'We couldn’t reach the route service.',
  timeout: 'The route took too long to load.',
  'rate-limited': 'The route service is busy.',
  server: 'The route service had a problem.',
  'invalid-response': 'This network may need you to sign in.',
  'no-road-nearby': 'One of these stops isn’t near a road we know.',
  'no-route': 'No road connects these two stops.',
};

/** Returns "Day 1 · Fri, Jan 15". */
export function formatDayTitle({ dayIndex, date }: { dayIndex: number; date: IsoDate }): string {
  return `Day ${dayIndex + 1} · ${formatDate(date, 'ddd, MMM D')}`;
}

export function formatDayOverlap(overlap: DayOverlap, locale: Locale): string {
  const departure = formatDayTime(overlap.departure, locale);
  const arrival = formatDayTime(overlap.previousArrival, locale);
  return `Leaves at ${departure}, before day ${overlap.previousDayIndex + 1} arrives at ${arrival}`;
}
