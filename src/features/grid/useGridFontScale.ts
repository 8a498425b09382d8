import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/metrics';

/** The grid scales its own text, because it must know the drawn size to fit words into cells. */
export function useGridFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_COMPACT_FONT_SCALE);
}
