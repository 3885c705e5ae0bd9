import type { Appearance } from '../lib/settings/settings';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../theme/palettes';

/** The palette to use under each colour scheme of the phone. */
export interface WidgetPalettes {
  light: Palette;
  dark: Palette;
}

export function getWidgetPalettes(appearance: Appearance): WidgetPalettes {
  return {
    light: appearance === 'dark' ? DARK_PALETTE : LIGHT_PALETTE,
    dark: appearance === 'light' ? LIGHT_PALETTE : DARK_PALETTE,
  };
}
