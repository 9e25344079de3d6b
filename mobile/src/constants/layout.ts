export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_GUTTER = 20;

export const RADIUS = { badge: 8, tile: 12, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const SIZE = {
  header: 56,
  button: 52,
  touchTarget: 44,
  tile: 46,
  avatar: 40,
  chip: 34,
} as const;

/** Brings a chip up to the minimum touch target. */
export const CHIP_HIT_SLOP = { top: 5, bottom: 5, left: 2, right: 2 };

/** Bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;
