/** The space between neighbouring cells. */
export const CELL_GAP = 3;
export const SMALL_FONT_SIZE = 10;
/** Only for a word that fits at no larger size. */
export const MIN_FONT_SIZE = 9;
export const LINE_HEIGHT_RATIO = 1.2;
