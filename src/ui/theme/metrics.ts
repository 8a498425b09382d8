export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { cell: 10, control: 12, button: 16, card: 18, hero: 24, pill: 999 } as const;

export const typography = {
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 50;
/** The horizontal padding inside a card, and the left inset of its separators. */
export const CARD_PADDING = 14;
export const SEPARATOR_HEIGHT = 1;
/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 54;
export const FAB_SIZE = 56;
/** The bottom padding that lets the last row of a list scroll above the floating action button. */
export const FAB_CLEARANCE = FAB_SIZE + spacing.lg * 2;

export const MAX_FONT_SCALE = 2;
/** For large headings and for text in a cell whose width cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.35;

/** Reanimated skips timing and layout animations while Reduce Motion is on. */
export const ANIMATION_MILLISECONDS = 180;
