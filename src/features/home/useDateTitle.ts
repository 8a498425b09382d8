import { useWindowDimensions } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { useFormat } from '../../i18n/I18nProvider';
import { MAX_COMPACT_FONT_SCALE, typography } from '../../ui/theme/metrics';
import { estimateWidthInEm } from '../grid/fitText';

/** The header's padding and its add button. */
const RESERVED_WIDTH = 88;

/** Returns "Wednesday 24 September", or "Wed 24 Sept" when that would not fit on one line of the header. */
export function useDateTitle(date: LocalDate): string {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, letterSpacing } = typography.largeTitle;
  const longTitle = format.longDate(date);
  const unscaledWidth = estimateWidthInEm(longTitle) * fontSize + longTitle.length * letterSpacing;
  const titleWidth = unscaledWidth * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return titleWidth <= width - RESERVED_WIDTH ? longTitle : format.weekdayDate(date);
}
