import { createWidget } from 'expo-widgets';

import type { WidgetService } from '../../services/widgetService';
import { WIDGET_NAME } from '../widgetName';
import { getWidgetPalettes } from '../widgetPalettes';
import { IosWidgetLayout, type IosWidgetData } from './IosWidgetLayout';

/** Stores the layout in the app group, where the widget extension reads it and the timeline. */
export function registerIosWidget(): WidgetService {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    async publishTimeline({ appearance, entries }) {
      const palettes = getWidgetPalettes(appearance);
      widget.updateTimeline(
        entries.map(({ startsAt, content }) => {
          const data: IosWidgetData = { content, palettes };
          return { date: new Date(startsAt), props: { json: JSON.stringify(data) } };
        }),
      );
    },
  };
}
