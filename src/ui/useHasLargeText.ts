import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from './theme/metrics';

/** True when the system text is so large that two texts side by side would break mid-word. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
