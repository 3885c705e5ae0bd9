import { createContext, useContext } from 'react';

import { LIGHT_PALETTE, type Palette } from './palettes';

export const ThemeContext = createContext<Palette>(LIGHT_PALETTE);

export function useTheme(): Palette {
  return useContext(ThemeContext);
}

export function getShadow(palette: Palette): string {
  return `0 6px 14px ${palette.shadow}`;
}
