import { listAdjacentPairs } from '../collections';
import { isolateName } from '../format/text';
import { getDistanceMeters, type Coordinates } from '../geo/coordinates';
import { MAX_DWELL_MINUTES, MAX_NAME_LENGTH } from '../trip/model';
import { normalizeName } from './conversion';
import { listStops, resolveDays, type DayDraft, type TripDraft } from './draft';

const MIN_SEGMENT_METERS = 100;

/** Messages for the user. */
export interface DraftErrors {
  name: string | null;
  /** One entry for each day. */
  days: (string | null)[];
}

export function areStopsTooClose(from: Coordinates, to: Coordinates): boolean {
  return getDistanceMeters(from, to) < MIN_SEGMENT_METERS;
}

function isValidDwell(dwellMinutes: number): boolean {
  return Number.isInteger(dwellMinutes) && dwellMinutes >= 0 && dwellMinutes <= MAX_DWELL_MINUTES;
}

function validateName(name: string): string | null {
  const { length } = [...normalizeName(name)];
  if (length === 0) return 'Give your trip a name';
  if (length > MAX_NAME_LENGTH) return `Shorten the name to ${MAX_NAME_LENGTH} characters`;
  return null;
}

function validateDay(day: DayDraft): string | null {
  if (day.skipsDriving) return null;
  if (!day.start) return day.end ? 'Choose where it starts' : 'Choose where it starts and ends';
  if (!day.end) return 'Choose where it ends';
  const closePair = listAdjacentPairs(listStops(day)).find((pair) => areStopsTooClose(...pair));
  if (closePair) {
    return `${closePair.map((stop) => isolateName(stop.name)).join(' and ')} are the same place`;
  }
  const longStop = day.restStops.find((stop) => !isValidDwell(stop.dwellMinutes));
  if (!longStop) return null;
  return `Stop in ${isolateName(longStop.name)} for ${MAX_DWELL_MINUTES / 60} hours or less`;
}

export function validateDraft(draft: TripDraft): DraftErrors {
  return { name: validateName(draft.name), days: resolveDays(draft).map(validateDay) };
}

export function hasErrors(errors: DraftErrors): boolean {
  return errors.name !== null || errors.days.some((error) => error !== null);
}
