import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroupPreview } from '../../domain/calendar-import/preview';
import type { GroupChoice } from '../../domain/calendar-import/types';
import { useLocalization } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { CheckCircle } from '../../ui/CheckCircle';
import { ColorBar } from '../../ui/ColorBar';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { describeGroup } from './describeGroup';
import { GroupEditor } from './GroupEditor';
import { getMemoWarning, listUpdateNotes } from './groupNotes';

type GroupRowProps = {
  preview: GroupPreview;
  choice: GroupChoice;
  overlapWarning: string | null;
  isExpanded: boolean;
  onToggleExpanded: () => void;
  onChange: (change: Partial<GroupChoice>) => void;
};

export function GroupRow({
  preview,
  choice,
  overlapWarning,
  isExpanded,
  onToggleExpanded,
  onChange,
}: GroupRowProps): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const { colors, palette } = useTheme();
  const { group } = preview;

  const isDeadlineGroup = group.proposedKind === 'assignment';
  const name = isDeadlineGroup
    ? t('calendarImport.assignmentCount', { count: group.items.length })
    : choice.name.trim() || group.name || t('calendarImport.untitled');
  const barColor = {
    course: palette[preview.color].marker,
    assignment: colors.assignmentMarker,
    plan: colors.planMarker,
    holiday: colors.control,
  }[choice.kind];
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const description = describeGroup(group, choice.kind, { t, format, today });
  const memoWarning = getMemoWarning({ t, format }, preview, choice);

  return (
    <>
      <ListRow
        title={name}
        subtitle={
          <>
            <Text variant="footnote" tone="secondary" numberOfLines={3}>
              {description}
            </Text>
            {listUpdateNotes({ t, format }, preview, choice).map((note) => (
              <Text key={note} variant="footnote" tone="accent">
                {note}
              </Text>
            ))}
            {memoWarning !== null && (
              <Text variant="footnote" tone="warning">
                {memoWarning}
              </Text>
            )}
            {overlapWarning !== null && (
              <Text variant="footnote" tone="warning" numberOfLines={2}>
                {overlapWarning}
              </Text>
            )}
          </>
        }
        leading={<ColorBar color={barColor} />}
        trailing={<Chevron size={18} color={colors.textSecondary} style={styles.chevron} />}
        isExpanded={isExpanded}
        onPress={onToggleExpanded}
        trailingControl={
          <View style={styles.checkCircle}>
            <CheckCircle
              label={t('calendarImport.include', { name })}
              isChecked={choice.isSelected}
              onToggle={() => onChange({ isSelected: !choice.isSelected })}
            />
          </View>
        }
      />
      {isExpanded && <GroupEditor group={group} choice={choice} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.sm },
  // The touch target of the circle already includes most of the card's padding.
  checkCircle: { marginRight: -spacing.sm },
});
