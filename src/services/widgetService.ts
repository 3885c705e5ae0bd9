import type { WidgetTimeline } from '../lib/widget/model';

export interface WidgetService {
  /** Replaces what the home screen and lock screen widgets display. */
  publishTimeline(timeline: WidgetTimeline): Promise<void>;
}
