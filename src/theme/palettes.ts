import type { Condition } from '../lib/weather/condition';

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  fill: string;
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  accentFill: string;
  warning: string;
  warningFill: string;
  danger: string;
  dangerFill: string;
  shadow: string;
  scrim: string;
  routeOutline: string;
  conditions: Record<Condition, string>;
  /** The colour of a condition's icon on that condition's colour. */
  onConditions: Record<Condition, string>;
  /** The top of the background gradient. `unknown` is the neutral sky. */
  skies: Record<Condition, string>;
}

/** The names of the palette's single colours. */
export type ColorName = {
  [Name in keyof Palette]: Palette[Name] extends string ? Name : never;
}[keyof Palette];

const NAVY = '#171C36';
const WHITE = '#FFFFFF';

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F4F6FB',
  surface: WHITE,
  fill: '#EFF2F8',
  border: '#E2E6F0',
  text: NAVY,
  secondaryText: '#5A6280',
  accent: '#08775F',
  onAccent: WHITE,
  accentFill: '#E1F2ED',
  warning: '#8A3B00',
  warningFill: '#FFF0DC',
  danger: '#BE2A2A',
  dangerFill: '#FDE8E8',
  shadow: '#1B24501A',
  scrim: '#0A0D1E73',
  routeOutline: NAVY,
  conditions: {
    clear: '#FFC233',
    cloudy: '#8494B3',
    fog: '#A8906A',
    rain: '#2563EB',
    snow: '#5CD0F2',
    freezing: '#D92B7F',
    thunder: '#41207F',
    unknown: '#DEDFE2',
  },
  onConditions: {
    clear: NAVY,
    cloudy: WHITE,
    fog: WHITE,
    rain: WHITE,
    snow: NAVY,
    freezing: WHITE,
    thunder: WHITE,
    unknown: NAVY,
  },
  skies: {
    clear: '#FFE2A0',
    cloudy: '#D6DEEE',
    fog: '#E8DFCF',
    rain: '#CCDDFC',
    snow: '#C9EDF8',
    freezing: '#F8D7E7',
    thunder: '#E0D8F6',
    unknown: '#BFE0F7',
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#12162E',
  surface: '#1D2343',
  fill: '#272E54',
  border: '#313963',
  text: '#F3F5FF',
  secondaryText: '#A5ACCB',
  accent: '#3DDCB4',
  onAccent: '#06281F',
  accentFill: '#1E3D4F',
  warning: '#FFC98A',
  warningFill: '#3D2E2A',
  danger: '#FF8A80',
  dangerFill: '#472A3C',
  shadow: '#00000059',
  scrim: '#00000099',
  routeOutline: '#0A0D1E',
  conditions: {
    clear: '#FFCB47',
    cloudy: '#8C9AB5',
    fog: '#B39B72',
    rain: '#2F7BFF',
    snow: '#B8F0FF',
    freezing: '#E83E8C',
    thunder: '#B98CFF',
    unknown: '#4A4E60',
  },
  onConditions: {
    clear: NAVY,
    cloudy: NAVY,
    fog: NAVY,
    rain: WHITE,
    snow: NAVY,
    freezing: WHITE,
    thunder: NAVY,
    unknown: WHITE,
  },
  skies: {
    clear: '#54406B',
    cloudy: '#333E5E',
    fog: '#453E45',
    rain: '#1E3878',
    snow: '#1F4561',
    freezing: '#57294F',
    thunder: '#3E2C73',
    unknown: '#263F7A',
  },
};
