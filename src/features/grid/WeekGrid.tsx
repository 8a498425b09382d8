import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GridWeek } from '../../domain/timetables/gridWeek';
import type { TimeRange } from '../../domain/times';
import { useToday } from '../../services/NowProvider';
import { spacing } from '../../ui/theme/metrics';
import { DayColumn, TodayColumn } from './DayColumn';
import { DayHeader } from './DayHeader';
import { layOutGrid } from './layOutGrid';
import { PeriodAxis, useAxisWidth } from './PeriodAxis';
import type { GridActions } from './useGridActions';
import { useGridFontScale } from './useGridFontScale';

/** The usual height of the status bar, the headers and the tab bar. It applies until the first layout. */
const ESTIMATED_CHROME_HEIGHT = 244;
const VERTICAL_PADDING = 6;

type WeekGridProps = { week: GridWeek; periods: readonly TimeRange[]; actions: GridActions };

export function WeekGrid({ week, periods, actions }: WeekGridProps): ReactElement {
  const today = useToday();
  const windowSize = useWindowDimensions();
  const fontScale = useGridFontScale();
  const axisWidth = useAxisWidth();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height - ESTIMATED_CHROME_HEIGHT });
  const { axis, columns } = layOutGrid(week.days, periods, {
    width: size.width - axisWidth - spacing.xxs,
    height: size.height - 2 * VERTICAL_PADDING,
    fontScale,
  });

  return (
    <>
      <View style={[styles.row, { paddingLeft: axisWidth }]}>
        {columns.map((column, index) => (
          <DayHeader
            key={index}
            column={column}
            isToday={column.day.date === today}
            onPress={() => actions.showDayMenu(column.day.date)}
          />
        ))}
      </View>
      <ScrollView
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab has no size.
          if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
        }}
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={styles.bodyContent}
      >
        <View style={[styles.row, { height: axis.height }]}>
          <PeriodAxis periods={periods} axis={axis} />
          {columns.map((column, index) =>
            column.day.date === today ? (
              <TodayColumn key={index} column={column} axis={axis} actions={actions} />
            ) : (
              <DayColumn key={index} column={column} actions={actions} />
            ),
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: { flex: 1 },
  bodyContent: { paddingVertical: VERTICAL_PADDING },
});
