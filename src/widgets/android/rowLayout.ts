import type { WidgetTrip } from '../../lib/widget/model';
import { LABEL_STYLES, type LabelVariant } from './labelStyles';

/** The widget width from which a short summary fits beside its hazard or temperatures. */
const WIDE_WIDGET_WIDTH = 340;
const PADDING_AND_BADGE_WIDTH = 70;
/** Figtree's average character is about half as wide as its font size. */
const CHARACTER_WIDTH = LABEL_STYLES.detail.fontSize / 2;

interface RowLayout {
  hasWideSummary: boolean;
  summaryVariant: LabelVariant;
}

/** Estimates from text length, because a widget cannot measure its text. */
export function getRowLayout(trip: WidgetTrip, widgetWidth: number): RowLayout {
  const summaryWidth = trip.summary.length * CHARACTER_WIDTH;
  return {
    hasWideSummary: trip.hasWideSummary || widgetWidth < WIDE_WIDGET_WIDTH,
    summaryVariant: summaryWidth > widgetWidth - PADDING_AND_BADGE_WIDTH ? 'note' : 'detail',
  };
}
