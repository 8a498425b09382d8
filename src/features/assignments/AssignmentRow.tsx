import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isOverdue } from '../../domain/assignments/deadlines';
import type { AssignmentWithCourse } from '../../domain/model';
import { toTimeOfDay } from '../../domain/times';
import { useLocalization } from '../../i18n/I18nProvider';
import { useNow } from '../../services/NowProvider';
import { CheckCircle } from '../../ui/CheckCircle';
import { Row } from '../../ui/Row';
import { RowText } from '../../ui/RowText';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { describeDeadline } from './describeDeadline';
import { KIND_ICONS } from './kindIcons';
import { useAssignmentActions } from './useAssignmentActions';

export type AssignmentRowProps = {
  assignment: AssignmentWithCourse;
  /** `course` falls back to the kind when the assignment has no course. */
  subtitle?: 'course' | 'kind';
  /** For a row under a heading that names the day. */
  showsTimeOnly?: boolean;
};

export function AssignmentRow({ assignment, subtitle = 'course', showsTimeOnly }: AssignmentRowProps): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const { tints } = useTheme();
  const navigation = useNavigation();
  const isDeadlineBelowTitle = useHasLargeText();
  const now = useNow();
  const { toggleDone } = useAssignmentActions();

  const { id, title, kind, course } = assignment;
  const isDone = assignment.doneAt !== null;
  const isLate = isOverdue(assignment, now);
  const KindIcon = KIND_ICONS[kind];
  const kindLabel = t(`assignments.kinds.${kind}`);
  const subtitleColor = tints[course?.color ?? 'neutral'].text;
  const deadlineText = describeDeadline(localization, assignment, now);
  const labelParts = [
    title,
    kindLabel,
    course?.name,
    isLate ? t('assignments.groups.overdue') : undefined,
    t('assignments.deadline.due', { deadline: deadlineText }),
  ];
  const deadlineLabel = (
    <Text
      variant="footnote"
      tone={isLate ? 'danger' : 'secondary'}
      style={!isDeadlineBelowTitle && styles.trailingDeadline}
    >
      {showsTimeOnly ? format.time(toTimeOfDay(assignment.deadline)) : deadlineText}
    </Text>
  );

  return (
    <Row
      accessibilityLabel={format.compactList(labelParts.filter((part) => part !== undefined))}
      onPress={() => navigation.navigate('AssignmentEdit', { kind: 'edit', assignmentId: id })}
      leadingControl={
        <CheckCircle
          label={t('assignments.actions.toggleDone', { title })}
          isChecked={isDone}
          outlineColor={isLate ? 'danger' : 'control'}
          onToggle={() => toggleDone(assignment)}
        />
      }
    >
      <RowText
        title={title}
        tone={isLate ? 'danger' : 'primary'}
        isStruckThrough={isDone}
        subtitle={
          <>
            <View style={styles.subtitle}>
              <KindIcon size={13} color={subtitleColor} />
              <Text variant="footnote" color={subtitleColor} numberOfLines={1} style={styles.subtitleText}>
                {subtitle === 'course' && course !== null ? course.name : kindLabel}
              </Text>
            </View>
            {isDeadlineBelowTitle && deadlineLabel}
          </>
        }
      />
      {!isDeadlineBelowTitle && deadlineLabel}
    </Row>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitleText: { flex: 1 },
  trailingDeadline: { maxWidth: '40%', textAlign: 'right' },
});
