import { getElement } from '../collections';
import { buildTripForecast, type TripForecast } from '../forecast/tripForecast';
import { previewOccurrence, type TripRecord } from '../forecast/tripRecord';
import type { Appearance, Locale } from '../settings/settings';
import type { Timestamp } from '../time/units';
import type { ForecastCache } from '../weather/forecastCache';
import { buildWidgetContent, OUTDATED_CONTENT } from './content';
import {
  MAX_WIDGET_ENTRY_COUNT,
  type WidgetContent,
  type WidgetEntry,
  type WidgetTimeline,
} from './model';
import { listRemainingDayEnds, listWidgetPeriods, type WidgetOccurrence } from './periods';
import { findNextTextChange } from './textChanges';

export interface WidgetSources {
  records: readonly TripRecord[];
  /** The rows that `listWidgetCacheRanges` selects. */
  cache: ForecastCache;
  locale: Locale;
  appearance: Appearance;
}

/** What the widgets display until the app publishes a timeline. */
export const INITIAL_TIMELINE: WidgetTimeline = {
  appearance: 'system',
  entries: [{ startsAt: 0, content: OUTDATED_CONTENT }],
};

type GetForecast = (occurrence: WidgetOccurrence, time: Timestamp) => TripForecast;

/** Memoized, because an occurrence's remaining weather changes only when one of its days ends. */
function createForecastGetter(cache: ForecastCache): GetForecast {
  const forecasts = new Map<string, TripForecast>();
  return ({ record, schedule }, time) => {
    const remainingDayCount = listRemainingDayEnds(schedule, time).length;
    const key = `${record.trip.id}/${schedule.startDate}/${remainingDayCount}`;
    const forecast =
      forecasts.get(key) ??
      buildTripForecast(
        schedule === record.schedule
          ? record
          : previewOccurrence(record, schedule.startDate, cache),
        time,
      );
    forecasts.set(key, forecast);
    return forecast;
  };
}

/**
 * Builds an entry for `now` and for each later instant at which the content changes. A timeline
 * that is truncated ends with a request to open the app, so no outdated trip stays on display.
 */
export function buildWidgetTimeline(
  { records, cache, locale, appearance }: WidgetSources,
  now: Timestamp,
): WidgetTimeline {
  const getForecast = createForecastGetter(cache);
  const entries: WidgetEntry[] = [];
  let time = now;
  for (const { occurrences, endsAt } of listWidgetPeriods(records, now)) {
    while (time < endsAt && entries.length < MAX_WIDGET_ENTRY_COUNT - 1) {
      const forecasts = occurrences.map((occurrence) => getForecast(occurrence, time));
      const content = buildWidgetContent(forecasts, time, locale);
      const hasChanged = JSON.stringify(content) !== JSON.stringify(entries.at(-1)?.content);
      if (hasChanged) entries.push({ startsAt: time, content });
      time = Math.min(endsAt, findNextTextChange(forecasts, time, locale));
    }
  }
  if (time < Infinity) entries.push({ startsAt: time, content: OUTDATED_CONTENT });
  return { appearance, entries };
}

/** Returns the content of the last entry that has started, or of the first if none has. */
export function getCurrentContent({ entries }: WidgetTimeline, now: Timestamp): WidgetContent {
  const startedEntries = entries.filter((entry) => entry.startsAt <= now);
  return (startedEntries.at(-1) ?? getElement(entries, 0)).content;
}
