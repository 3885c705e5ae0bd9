import { createStore } from 'zustand/vanilla';

import type { WidgetTimeline } from '../../src/lib/widget/model';
import { INITIAL_TIMELINE } from '../../src/lib/widget/timeline';
import type { WidgetService } from '../../src/services/widgetService';

/** The last published timeline. */
export const previewTimelineStore = createStore<WidgetTimeline>(() => INITIAL_TIMELINE);

export const previewWidgetService: WidgetService = {
  async publishTimeline(timeline) {
    previewTimelineStore.setState(timeline);
  },
};
