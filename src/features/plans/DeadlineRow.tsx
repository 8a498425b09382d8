import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { AssignmentWithCourse } from '../../domain/model';
import { toTimeOfDay } from '../../domain/times';
import { useLocalization } from '../../i18n/I18nProvider';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { TimelineRow } from '../../ui/TimelineRow';

/** An assignment at its time in a day's list. */
export function DeadlineRow({ assignment }: { assignment: AssignmentWithCourse }): ReactElement {
  const { t, format } = useLocalization();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isDone = assignment.doneAt !== null;
  return (
    <TimelineRow
      startLabel={format.time(toTimeOfDay(assignment.deadline))}
      endLabel={t(isDone ? 'plans.day.done' : 'plans.day.due')}
      barColor={isDone ? colors.control : colors.assignmentMarker}
      title={assignment.title}
      subtitle={assignment.course?.name}
      isStruckThrough={isDone}
      onPress={() => navigation.navigate('AssignmentEdit', { kind: 'edit', assignmentId: assignment.id })}
    />
  );
}
