import createLimit from 'p-limit';

import { listWidgetCacheRanges } from '../lib/widget/periods';
import { buildWidgetTimeline } from '../lib/widget/timeline';
import type { ClockService } from '../services/clockService';
import type { WidgetService } from '../services/widgetService';
import type { SettingsStore } from './settingsStore';
import type { TripStore } from './tripStore';

/** Short, because timers stop when the user leaves the app to look at the widget. */
const DEBOUNCE_MS = 300;

export interface WidgetPublisher {
  /** Does nothing until the trips are loaded. Never rejects. */
  publishTimeline(): Promise<void>;
  /** Publishes after each change to trips, forecasts or settings. Returns a function to stop. */
  startPublishing(): () => void;
}

export function createWidgetPublisher(
  { widget, clock }: { widget: WidgetService; clock: ClockService },
  { trips, settings }: { trips: TripStore; settings: SettingsStore },
): WidgetPublisher {
  // Sequential, so an older timeline cannot overwrite a newer one.
  const runExclusively = createLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writeTimeline(): Promise<void> {
    if (trips.getState().loadState !== 'ready') return;
    const now = clock.getNow();
    const records = [...trips.getState().records.values()];
    const cache = await trips.getState().readForecasts(listWidgetCacheRanges(records, now));
    const { locale } = settings.getState();
    const { appearance } = settings.getState().settings;
    await widget.publishTimeline(buildWidgetTimeline({ records, cache, locale, appearance }, now));
  }

  async function publishTimeline(): Promise<void> {
    clearTimeout(timer);
    // After a failure the widgets keep their previous timeline until the next change or refresh.
    await runExclusively(writeTimeline).catch(() => {});
  }

  function schedulePublication(): void {
    clearTimeout(timer);
    timer = setTimeout(publishTimeline, DEBOUNCE_MS);
  }

  return {
    publishTimeline,
    startPublishing() {
      // zustand keeps listeners in a Set, so overlapping calls each need their own function.
      const handleChange = (): void => schedulePublication();
      const unsubscribeFromTrips = trips.subscribe(handleChange);
      const unsubscribeFromSettings = settings.subscribe(handleChange);
      return () => {
        unsubscribeFromTrips();
        unsubscribeFromSettings();
        clearTimeout(timer);
      };
    },
  };
}
