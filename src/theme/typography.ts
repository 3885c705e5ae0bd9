import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android cannot select a weight of a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  subtitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Headings are large already, so they scale less than body text. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.25, title: 1.6 };

/** The text scale limit inside charts, markers and bars whose size is fixed. */
export const COMPACT_FONT_SCALE = 1.2;
