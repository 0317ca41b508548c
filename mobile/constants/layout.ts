export const RADIUS = { tag: 8, field: 12, button: 14, card: 16, sheet: 24, full: 999 } as const;

/** Between content and the screen's sides. */
export const GUTTER = 16;
export const CARD_PADDING = 14;
export const CARD_GAP = 12;
/** The least that a thumb needs. */
export const TAP_SIZE = 44;

export type Space = 0 | 2 | 4 | 6 | 8 | 10 | 12 | 16 | 20 | 24 | 32;
