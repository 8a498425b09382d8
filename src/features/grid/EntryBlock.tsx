import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import type { GridEntry } from '../../domain/timetables/gridWeek';
import { useLocalization } from '../../i18n/I18nProvider';
import { PressableOpacity } from '../../ui/PressableOpacity';
import { radius } from '../../ui/theme/metrics';
import type { Theme, Tint } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { describeEntry, describeEntryStatus, findEntryPeriods } from './describeEntry';
import { EntryBlockText } from './EntryBlockText';
import { CELL_GAP } from './gridMetrics';
import { layOutBlockText } from './layOutBlockText';
import type { GridBlock } from './layOutGrid';
import type { GridActions } from './useGridActions';
import { useGridFontScale } from './useGridFontScale';

type EntryBlockProps = { block: GridBlock; date: LocalDate; isHighlighted: boolean; actions: GridActions };

function getEntryTint({ course, session }: GridEntry, isHighlighted: boolean, theme: Theme): Tint {
  if (session === null) return { fill: theme.colors.background, text: theme.colors.textSecondary };
  if (session.isCancelled) return theme.tints.neutral;
  const { solid, fill, text } = theme.palette[course.color];
  return isHighlighted ? { fill: solid, text: theme.colors.onSolid } : { fill, text };
}

export function EntryBlock({ block: { frame, entries }, date, isHighlighted, actions }: EntryBlockProps): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const theme = useTheme();
  const fontScale = useGridFontScale();
  const [entry] = entries;
  const { course, session, slot, room } = entry;
  const isGroup = entries.length > 1;
  const title = isGroup ? `${t('grid.moreCourses', { count: entries.length - 1 })} ${course.name}` : course.name;
  const tint = getEntryTint(entry, isHighlighted, theme);
  const size = { width: frame.width - CELL_GAP, height: frame.height - 1 };
  const showSessionMenu = session === null || isGroup ? undefined : () => actions.showSessionMenu(session);

  function listDetails(): string[] {
    if (session?.isCancelled) return [t('grid.cancelled')];
    const startTime = findEntryPeriods(entry) === null ? format.time(entry.startTime) : null;
    const status = session === null ? null : describeEntryStatus(t, entry);
    return [startTime, status ?? slot.label, room].filter((detail) => detail !== null);
  }

  return (
    <PressableOpacity
      aria-label={entries.map((member) => describeEntry(localization, member, date)).join('; ')}
      accessibilityActions={showSessionMenu && [{ name: 'longpress', label: t('grid.changeSession') }]}
      onAccessibilityAction={showSessionMenu}
      onPress={() => (isGroup ? actions.chooseEntry(entries, date) : actions.openEntry(entry))}
      onLongPress={showSessionMenu}
      style={[styles.block, frame, size, { backgroundColor: tint.fill }]}
    >
      {session === null && <View style={[styles.outline, { borderColor: theme.palette[course.color].marker }]} />}
      <EntryBlockText
        layout={layOutBlockText(title, isGroup ? [] : listDetails(), size, fontScale)}
        color={tint.text}
        isStruckThrough={session?.isCancelled}
      />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', zIndex: 1, overflow: 'hidden', borderRadius: radius.cell },
  outline: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderRadius: radius.cell, opacity: 0.6 },
});
