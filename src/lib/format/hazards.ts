import type { ForecastPoint } from '../forecast/forecastPoints';
import type { Hazard } from '../forecast/hazards';
import type { Locale } from '../settings/settings';
import type { Timestamp } from '../time/units';
import type { Landmark } from '../trip/route';
import type { HazardKind } from '../weather/hazardKinds';
import { isLessCertain } from '../weather/horizon';
import { LESS_CERTAIN_LABEL } from './conditions';
import { isolateName, joinParts } from './text';
import { formatDateAndTime, formatDayTime } from './times';
import { formatDistance, formatDuration, formatShortLength } from './units';

const DURATION_STEP_SECONDS = 5 * 60;
/** A shorter distance from a stop can round to "0 mi". */
const AT_STOP_METERS = 100;

export const HAZARD_LABELS: Record<HazardKind, string> = {
  'freezing-rain': 'Freezing rain',
  'heavy-snow': 'Heavy snow',
  thunderstorm: 'Thunderstorm',
  snow: 'Snow',
  'ice-risk': 'Ice risk',
  'low-visibility': 'Low visibility',
  'strong-gusts': 'Strong gusts',
  'heavy-rain': 'Heavy rain',
};

export function formatLandmarkName({ name, kind }: Landmark): string {
  return name ?? (kind === 'pass' ? 'Mountain pass' : 'Tunnel');
}

export function formatLandmarkHeight({ elevationMeters }: Landmark, locale: Locale): string | null {
  return elevationMeters === null ? null : formatShortLength(elevationMeters, locale);
}

/** Returns "on Vail Pass" or "at a tunnel". */
function formatLandmarkLocation({ kind, name }: Landmark): string {
  if (kind === 'pass') return `on ${isolateName(name ?? 'a mountain pass')}`;
  return `at ${isolateName(name ?? 'a tunnel')}`;
}

function getMetersToNearerStop({ segment, fraction }: ForecastPoint): number {
  return Math.min(fraction, 1 - fraction) * (segment.route?.distanceMeters ?? 0);
}

/** Returns "at Vail", "after Vail" or "before Vail", for the nearer stop. */
function formatStopLocation(point: ForecastPoint): string {
  const isNearStart = point.fraction <= 0.5;
  const name = isolateName(isNearStart ? point.segment.from.name : point.segment.to.name);
  if (getMetersToNearerStop(point) < AT_STOP_METERS) return `at ${name}`;
  return `${isNearStart ? 'after' : 'before'} ${name}`;
}

/** Returns "35 mi after Vail", "at Vail" or "Vail Pass · 10,662 ft". */
export function formatPointPosition(point: ForecastPoint, locale: Locale): string {
  const { landmark } = point;
  if (landmark) {
    return joinParts(
      isolateName(formatLandmarkName(landmark)),
      formatLandmarkHeight(landmark, locale),
    );
  }
  const meters = getMetersToNearerStop(point);
  const location = formatStopLocation(point);
  return meters < AT_STOP_METERS ? location : `${formatDistance(meters, locale)} ${location}`;
}

/** Returns "Snow on Vail Pass", or "Snow" for a hazard without a landmark. */
export function formatHazardName({ kind, point }: Hazard): string {
  const label = HAZARD_LABELS[kind];
  return point.landmark ? `${label} ${formatLandmarkLocation(point.landmark)}` : label;
}

/** Returns "the snow on Vail Pass", for use inside a sentence. */
export function formatHazardReference(hazard: Hazard): string {
  const name = formatHazardName(hazard);
  return `the ${name.charAt(0).toLowerCase()}${name.slice(1)}`;
}

function formatHazardDuration({ durationSeconds }: Hazard): string {
  const stepCount = Math.max(1, Math.round(durationSeconds / DURATION_STEP_SECONDS));
  return `about ${formatDuration(stepCount * DURATION_STEP_SECONDS)}`;
}

/** Returns "Freezing rain for about 30 min" or "Snow on Vail Pass". */
export function formatHazardTitle(hazard: Hazard): string {
  const name = formatHazardName(hazard);
  return hazard.point.landmark ? name : `${name} for ${formatHazardDuration(hazard)}`;
}

/** The time of such a hazard needs "from", or it would read as the arrival at the landmark. */
function startsBeforeLandmark({ time, point }: Hazard): boolean {
  return time.timestamp < point.time.timestamp;
}

/** Returns "Heavy snow 9:00 AM", "Snow on Vail Pass 9:25 AM" or "Snow on Vail Pass, from 9:00 AM". */
export function formatSegmentHazard(hazard: Hazard, locale: Locale): string {
  const separator = startsBeforeLandmark(hazard) ? ', from ' : ' ';
  return `${formatHazardName(hazard)}${separator}${formatDayTime(hazard.time, locale)}`;
}

function formatHazardStart(hazard: Hazard, now: Timestamp, locale: Locale): string {
  return formatDateAndTime(hazard.time, now, locale, startsBeforeLandmark(hazard) ? ' from ' : ' ');
}

/** Returns the time, and whichever of position and duration `formatHazardTitle` omits. */
export function formatHazardDetail(hazard: Hazard, now: Timestamp, locale: Locale): string {
  return joinParts(
    formatHazardStart(hazard, now, locale),
    hazard.point.landmark
      ? formatHazardDuration(hazard)
      : formatPointPosition(hazard.point, locale),
    isLessCertain(hazard.time.timestamp, now) && LESS_CERTAIN_LABEL,
  );
}

/** Returns "Freezing rain after Vail, Fri 10:45 AM". */
export function formatHazardSummary(hazard: Hazard, now: Timestamp, locale: Locale): string {
  const { kind, point, time } = hazard;
  const location = point.landmark
    ? formatLandmarkLocation(point.landmark)
    : formatStopLocation(point);
  return joinParts(
    `${HAZARD_LABELS[kind]} ${location}, ${formatHazardStart(hazard, now, locale)}`,
    isLessCertain(time.timestamp, now) && LESS_CERTAIN_LABEL,
  );
}
