import type { ColorName } from './palettes';

/** The pairs of background and content colour that buttons, badges and banners use. */
export const TONES = {
  primary: { fill: 'accent', color: 'onAccent' },
  accent: { fill: 'accentFill', color: 'accent' },
  neutral: { fill: 'fill', color: 'text' },
  muted: { fill: 'fill', color: 'secondaryText' },
  raised: { fill: 'surface', color: 'text' },
  inverse: { fill: 'text', color: 'background' },
  warning: { fill: 'warningFill', color: 'warning' },
  danger: { fill: 'dangerFill', color: 'danger' },
} satisfies Record<string, { fill: ColorName; color: ColorName }>;

export type Tone = keyof typeof TONES;
