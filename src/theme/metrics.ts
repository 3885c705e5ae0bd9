export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  badge: 10,
  control: 12,
  button: 14,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const SCREEN_MARGIN = SPACING.xl;
export const TOUCH_TARGET = 44;

/** Keeps lines readable on tablets and unfolded phones. */
export const MAX_CONTENT_WIDTH = 600;
