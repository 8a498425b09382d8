import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/metrics';

/** The space between neighbouring cells. */
export const CELL_GAP = 3;
export const CELL_PADDING = 4;
export const MIN_FONT_SIZE = 10;
export const LINE_HEIGHT_RATIO = 1.2;

/** The grid scales its own text, because it must know the drawn size to fit words into cells. */
export function useGridFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_COMPACT_FONT_SCALE);
}
