import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCommand } from '../../commands/useCommand';
import { activateTimetable } from '../../database/timetables';
import { useTranslation } from '../../i18n/I18nProvider';
import { PressableOpacity } from '../../ui/PressableOpacity';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useActionMenu } from '../../ui/useActionMenu';
import { useTimetableSummaries } from './useTimetables';

/** The active timetable's title, which opens the list of all timetables. */
export function TimetableSwitcher({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const summaries = useTimetableSummaries();
  const runCommand = useCommand();
  const showActionMenu = useActionMenu();

  function showTimetables(): void {
    showActionMenu(t('timetables.switcher.title'), [
      ...summaries.map((summary) => ({
        label: summary.title,
        isSelected: summary.isActive,
        onSelect: () => runCommand((database) => activateTimetable(database, summary.id)),
      })),
      { label: t('timetables.newTimetable'), onSelect: () => navigation.navigate('TimetableEdit', { kind: 'create' }) },
    ]);
  }

  return (
    <PressableOpacity accessibilityHint={t('timetables.switcher.hint')} onPress={showTimetables} style={styles.button}>
      <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      <ChevronDown size={20} color={colors.textSecondary} style={styles.chevron} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that extends the title to the touch size.
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
