import type { Appearance } from '../settings/settings';
import type { Timestamp } from '../time/units';
import type { Condition } from '../weather/condition';

export const MAX_WIDGET_TRIP_COUNT = 3;

/** iOS renders every entry in advance, inside a widget extension's 30 MB memory limit. */
export const MAX_WIDGET_ENTRY_COUNT = 100;

/** Opens the Trip List. */
export const APP_URL = 'fairmile://';

/** One trip, as preformatted text. */
export interface WidgetTrip {
  url: string;
  name: string;
  /** "Tomorrow 8:00 AM". */
  departure: string;
  condition: Condition;
  isNight: boolean;
  /** "Clear" or "No forecast yet". */
  conditionLabel: string;
  temperatures: string | null;
  /** The worst hazard: "Snow on Vail Pass". */
  hazard: string | null;
  /** Whether `hazard` names a landmark, and so needs a whole line of the lock screen widget. */
  hasLandmark: boolean;
  /** The second line of a row: "Jan 22 3:00 PM · Rain · Less certain". */
  summary: string;
  /** Whether `summary` needs the row's full width, so the hazard moves beside the name. */
  hasWideSummary: boolean;
  /** The last line of a widget that shows one trip: "7 hours old · Less certain". */
  footnote: string | null;
  accessibilityLabel: string;
}

/** Displayed in place of trips. */
export interface WidgetMessage {
  title: string;
  body: string;
}

export interface WidgetContent {
  /** Soonest first. */
  trips: WidgetTrip[];
  /** The fetch time or age of the oldest forecast in `trips`, and its source. */
  footer: { text: string; isStale: boolean } | null;
  /** Null unless `trips` is empty. */
  message: WidgetMessage | null;
}

/** What the widgets display from `startsAt` until the next entry starts. */
export interface WidgetEntry {
  startsAt: Timestamp;
  content: WidgetContent;
}

export interface WidgetTimeline {
  appearance: Appearance;
  /** In time order, and never empty. */
  entries: WidgetEntry[];
}
