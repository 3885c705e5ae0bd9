import { FONT_FAMILIES } from '../../theme/typography';

/** `color` is a key of Palette. app.config.ts bundles these two font families for the widget. */
export const LABEL_STYLES = {
  title: { fontSize: 15, fontFamily: FONT_FAMILIES.semibold, color: 'text' },
  detail: { fontSize: 13, fontFamily: FONT_FAMILIES.regular, color: 'secondaryText' },
  hazard: { fontSize: 12, fontFamily: FONT_FAMILIES.semibold, color: 'warning' },
  note: { fontSize: 11, fontFamily: FONT_FAMILIES.regular, color: 'secondaryText' },
  staleNote: { fontSize: 11, fontFamily: FONT_FAMILIES.semibold, color: 'warning' },
} as const;

export type LabelVariant = keyof typeof LABEL_STYLES;
