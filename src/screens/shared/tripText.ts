import { getElement } from '../../lib/collections';
import type { Hazard } from '../../lib/forecast/hazards';
import type { WeatherSummary } from '../../lib/forecast/summary';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { CONDITION_LABELS, formatCoverage, LESS_CERTAIN_LABEL } from '../../lib/format/conditions';
import { formatDateRange } from '../../lib/format/dates';
import { formatHazardName } from '../../lib/format/hazards';
import { formatCount, formatEndpoints, isolateName, joinParts } from '../../lib/format/text';
import { formatDistance, formatDuration, formatTemperatureRange } from '../../lib/format/units';
import type { Segment } from '../../lib/schedule/daySchedule';
import type { DriveTotals, TripSchedule } from '../../lib/schedule/tripSchedule';
import type { Locale } from '../../lib/settings/settings';
import type { IsoDate, Timestamp } from '../../lib/time/units';
import type { Place } from '../../lib/trip/model';
import { isLessCertain } from '../../lib/weather/horizon';

export const NO_HAZARDS_LABEL = 'No hazards in the forecast';

/** Returns "Denver → Moab" for consecutive segments. */
export function formatRouteEndpoints(segments: Segment[]): string {
  return formatEndpoints(getElement(segments, 0).from, getElement(segments, -1).to);
}

/** Returns "Jan 15 – 17 · 3 days". */
export function formatTripDates(schedule: TripSchedule, today: IsoDate): string {
  return joinParts(formatDateRange(schedule, today), formatCount(schedule.days.length, 'day'));
}

/** Returns "Clear · first 2 of 20 days", or null unless only some days have a forecast. */
export function formatPartialForecast({ summary, coverage }: TripForecast): string | null {
  return (
    summary.dominant &&
    coverage &&
    joinParts(CONDITION_LABELS[summary.dominant.condition], formatCoverage(coverage))
  );
}

/** Returns the title of a day without driving. */
export function formatStay(place: Place | null): string {
  return place ? `Staying in ${isolateName(place.name)}` : 'A day off the road';
}

/** Returns "Snow on Vail Pass", marked as less certain when it is more than a week ahead. */
export function formatHazardBadge(hazard: Hazard, now: Timestamp): string {
  return joinParts(
    formatHazardName(hazard),
    isLessCertain(hazard.time.timestamp, now) && LESS_CERTAIN_LABEL,
  );
}

export function formatDriveStats(
  { durationSeconds, distanceMeters }: DriveTotals,
  { temperatureRange }: WeatherSummary,
  locale: Locale,
): Record<string, string> {
  const hasRoute = durationSeconds > 0;
  return {
    Driving: hasRoute ? formatDuration(durationSeconds) : '–',
    Distance: hasRoute ? formatDistance(distanceMeters, locale) : '–',
    Temperature: temperatureRange ? formatTemperatureRange(temperatureRange, locale) : '–',
  };
}
