import { findAvoidedHazard, scoreHazards } from '../forecast/hazards';
import { getShare } from '../forecast/shares';
import type { TripForecast } from '../forecast/tripForecast';
import type { DepartureAdvice } from '../planning/departureAdvice';
import { getDepartTime } from '../planning/departureHours';
import { getAdverseSeconds } from '../planning/startDates';
import type { Locale } from '../settings/settings';
import { formatShare } from './conditions';
import { formatHazardReference } from './hazards';
import { formatShortClockTime } from './times';

/** Returns "Leave by 1 PM to miss the snow on Vail Pass". */
export function formatDepartureAdvice(
  { bound, option, hazard }: DepartureAdvice,
  locale: Locale,
): string {
  const time = formatShortClockTime(getDepartTime(option), locale);
  const instruction = bound === 'latest' ? `Leave by ${time}` : `Wait until ${time}`;
  return `${option.isNow ? 'Leave now' : instruction} to miss ${formatHazardReference(hazard)}`;
}

/** Explains why `best` ranks first, by comparing it with the trip's `current` forecast. */
export function formatBestDateReason(best: TripForecast, current: TripForecast): string {
  const avoidedHazard = findAvoidedHazard(current.hazards, best.hazards);
  if (avoidedHazard) return `Avoids ${formatHazardReference(avoidedHazard)}`;
  if (scoreHazards(best.hazards) > 0) return 'The least time in hazards';
  if (getAdverseSeconds(best) > 0) return 'No hazards in the forecast, and the least rain or fog';
  return 'The clearest of the dry dates';
}

/** Returns "Up from 54% clear", or null when either forecast is incomplete. */
export function formatClearChange(selected: TripForecast, current: TripForecast): string | null {
  if (!selected.summary.isComplete || !current.summary.isComplete) return null;
  const currentShare = getShare(current.summary.shares, 'clear');
  const change = getShare(selected.summary.shares, 'clear').percent - currentShare.percent;
  if (change === 0) return 'As clear as your current plan';
  return `${change > 0 ? 'Up' : 'Down'} from ${formatShare(currentShare)} clear`;
}
