import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeRange } from '../../domain/times';
import { useLocalization } from '../../i18n/I18nProvider';
import { spacing } from '../../ui/theme/metrics';
import { CellText } from './CellText';
import { SMALL_FONT_SIZE } from './gridMetrics';
import { getExtent, type TimeAxis } from './layOutGrid';

const AXIS_WIDTH_24_HOUR = 38;
const AXIS_WIDTH_12_HOUR = 52;
const PERIOD_FONT_SIZE = 14;
/** A shorter period shows no end time. */
const MIN_HEIGHT_WITH_END_TIME = 48;

/** It does not follow the font scale, which would take its width from the course names. */
export function useAxisWidth(): number {
  return useLocalization().settings.uses24HourClock ? AXIS_WIDTH_24_HOUR : AXIS_WIDTH_12_HOUR;
}

export function PeriodAxis({ periods, axis }: { periods: readonly TimeRange[]; axis: TimeAxis }): ReactElement {
  const { t, format } = useLocalization();
  const width = useAxisWidth();
  return (
    <View style={{ width }}>
      {periods.map((range, index) => {
        const extent = getExtent(axis, range);
        const label = format.compactList([t('grid.period', { period: index + 1 }), format.timeRange(range)]);
        return (
          <View key={index} accessible aria-label={label} style={[styles.period, extent]}>
            <CellText fontSize={SMALL_FONT_SIZE} weight="regular" tone="secondary" numberOfLines={1}>
              {format.time(range.startTime)}
            </CellText>
            <CellText fontSize={PERIOD_FONT_SIZE} weight="bold">
              {index + 1}
            </CellText>
            {extent.height >= MIN_HEIGHT_WITH_END_TIME && (
              <CellText fontSize={SMALL_FONT_SIZE} weight="regular" tone="secondary" numberOfLines={1}>
                {format.time(range.endTime)}
              </CellText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  period: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xxs,
  },
});
