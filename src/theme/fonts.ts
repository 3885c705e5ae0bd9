import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES: Record<string, number> = {
  [FONT_FAMILIES.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../../assets/fonts/Figtree-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/Figtree-Bold.ttf'),
};
