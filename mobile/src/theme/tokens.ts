export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const RADII = { checkbox: 8, input: 14, card: 20, sheet: 26, full: 999 } as const;

export const SCREEN_PADDING = SPACING.xl;

/** Horizontal padding of a row in a card, and the inset of the dividers between rows. */
export const ROW_PADDING = 14;

export const BORDER_WIDTH = 1;

export const MIN_TOUCH_SIZE = 44;

export const MAX_CONTENT_WIDTH = 760;

export const BREAKPOINTS = { wide: 700, sidebar: 1000 } as const;
