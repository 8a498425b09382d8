import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { listCourseAssignments } from '../../database/assignments';
import { useTranslation } from '../../i18n/I18nProvider';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { AssignmentRow } from '../assignments/AssignmentRow';
import { CollapsibleRows } from './CollapsibleRows';

const COLLAPSED_ASSIGNMENT_COUNT = 3;

export function CourseAssignmentsSection({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignments = useDatabaseQuery(['courseAssignments', courseId], (database) =>
    listCourseAssignments(database, courseId),
  );
  const incompleteAssignments = assignments.filter((assignment) => assignment.doneAt === null);
  const doneAssignments = assignments.filter((assignment) => assignment.doneAt !== null).reverse();
  return (
    <Section
      title={t('courseDetail.assignments')}
      action={{
        label: t('courseDetail.addAssignment'),
        onPress: () => navigation.navigate('AssignmentEdit', { kind: 'create', courseId }),
      }}
    >
      <Card>
        <CollapsibleRows
          items={[...incompleteAssignments, ...doneAssignments]}
          collapsedCount={COLLAPSED_ASSIGNMENT_COUNT}
          emptyText={t('courseDetail.noAssignments')}
          renderRow={(assignment) => <AssignmentRow key={assignment.id} assignment={assignment} subtitle="kind" />}
        />
      </Card>
    </Section>
  );
}
