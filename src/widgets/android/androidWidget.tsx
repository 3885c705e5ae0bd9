import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { Timestamp } from '../../lib/time/units';
import type { WidgetTimeline } from '../../lib/widget/model';
import { getCurrentContent, INITIAL_TIMELINE } from '../../lib/widget/timeline';
import type { DeviceServices } from '../../services/services';
import type { WidgetService } from '../../services/widgetService';
import { WIDGET_NAME } from '../widgetName';
import { getWidgetPalettes } from '../widgetPalettes';
import { AndroidWidgetLayout } from './AndroidWidgetLayout';

const TIMELINE_KEY = 'fairmile.widgetTimeline';

export type AndroidWidgetDependencies = Pick<DeviceServices, 'storage' | 'clock'>;

function renderTimeline(
  timeline: WidgetTimeline,
  now: Timestamp,
  { width, height }: WidgetInfo,
): WidgetRepresentation {
  const props = { content: getCurrentContent(timeline, now), width, height };
  const palettes = getWidgetPalettes(timeline.appearance);
  return {
    light: <AndroidWidgetLayout {...props} palette={palettes.light} />,
    dark: <AndroidWidgetLayout {...props} palette={palettes.dark} />,
  };
}

/** Android has no widget timelines, so the app stores its own and each update selects an entry. */
export function registerAndroidWidget({
  storage,
  clock,
}: AndroidWidgetDependencies): WidgetService {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    try {
      const json = await storage.getItem(TIMELINE_KEY);
      const timeline: WidgetTimeline = json ? JSON.parse(json) : INITIAL_TIMELINE;
      renderWidget(renderTimeline(timeline, clock.getNow(), widgetInfo));
    } catch {
      // The stored timeline is unreadable, or has the format of another app version.
      renderWidget(renderTimeline(INITIAL_TIMELINE, clock.getNow(), widgetInfo));
    }
  });

  return {
    async publishTimeline(timeline) {
      await storage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderTimeline(timeline, clock.getNow(), widgetInfo),
      });
    },
  };
}
