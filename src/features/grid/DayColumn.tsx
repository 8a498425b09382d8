import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getWeekday } from '../../domain/dates';
import { getSessionId } from '../../domain/sessions';
import { toTimeOfDay } from '../../domain/times';
import { findCurrentOrNextSession } from '../../domain/upcomingSessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { useNow } from '../../services/NowProvider';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radius } from '../../ui/theme/metrics';
import { EntryBlock } from './EntryBlock';
import { CELL_GAP } from './gridMetrics';
import { getTimeOffset, type GridColumn, type TimeAxis } from './layOutGrid';
import type { GridActions } from './useGridActions';

const NOW_DOT_SIZE = 8;

type DayColumnProps = { column: GridColumn; actions: GridActions };

export function DayColumn({
  column: { day, width, cells, blocks },
  actions,
  highlightedEntryId,
}: DayColumnProps & { highlightedEntryId?: string }): ReactElement {
  const styles = useStyles();
  const { t, format } = useLocalization();
  const weekdayName = format.weekday(getWeekday(day.date), 'long');

  const cellItems = cells.map(({ period, top, height, isFree }) => {
    const style = [styles.cell, { top, height: height - 1 }];
    const element = isFree ? (
      <Pressable
        key={period}
        role="button"
        aria-label={format.compactList([weekdayName, t('grid.period', { period }), t('grid.freeCell')])}
        onPress={() => actions.addCourse(day.date, period)}
        style={({ pressed }) => [style, pressed && styles.pressedCell]}
      />
    ) : (
      <View key={period} style={style} />
    );
    return { top, element };
  });
  const blockItems = blocks.map((block) => ({
    top: block.frame.top,
    element: (
      <EntryBlock
        key={block.entries[0].id}
        block={block}
        date={day.date}
        isHighlighted={block.entries[0].id === highlightedEntryId}
        actions={actions}
      />
    ),
  }));

  // Screen readers follow the child order, so it is chronological.
  const items = [...cellItems, ...blockItems].sort((first, second) => first.top - second.top);
  return (
    <View collapsable={false} style={{ width }}>
      {items.map((item) => item.element)}
    </View>
  );
}

/** The only part of the grid that renders on the minute tick. It adds the now line and marks the current or next session. */
export function TodayColumn({ column, axis, actions }: DayColumnProps & { axis: TimeAxis }): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const sessions = column.day.entries.flatMap((entry) => entry.session ?? []);
  const highlightedSession = findCurrentOrNextSession(sessions, now);
  const highlightedEntryId = highlightedSession && getSessionId(highlightedSession);
  const nowOffset = getTimeOffset(axis, toTimeOfDay(now));
  return (
    <View style={styles.todayColumn}>
      <DayColumn column={column} actions={actions} highlightedEntryId={highlightedEntryId} />
      {nowOffset >= 0 && nowOffset <= axis.height && (
        <View aria-hidden style={[styles.now, { top: nowOffset - NOW_DOT_SIZE / 2 }]}>
          <View style={styles.nowDot} />
          <View style={styles.nowLine} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { position: 'absolute', left: 0, right: CELL_GAP, borderRadius: radius.cell, backgroundColor: colors.surface },
  pressedCell: { backgroundColor: colors.accentMuted },
  todayColumn: { flexDirection: 'row' },
  now: {
    position: 'absolute',
    zIndex: 2,
    left: -NOW_DOT_SIZE / 2,
    right: CELL_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.assignmentMarker,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.assignmentMarker },
}));
