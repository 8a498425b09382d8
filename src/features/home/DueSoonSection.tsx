import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countHiddenOverdue } from '../../domain/assignments/homeAssignments';
import type { AssignmentWithCourse } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { AssignmentRow } from '../assignments/AssignmentRow';

/** `assignments` must be ordered by deadline. */
export function DueSoonSection({ assignments }: { assignments: AssignmentWithCourse[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hiddenCount = countHiddenOverdue(assignments, useToday());
  return (
    <Section title={t('home.dueSoon')}>
      <Card>
        {hiddenCount > 0 && (
          <ListRow
            title={t('home.moreOverdue', { count: hiddenCount })}
            tone="danger"
            hasChevron
            onPress={() => navigation.navigate('Tabs', { screen: 'TasksTab' })}
          />
        )}
        {assignments.slice(hiddenCount).map((assignment) => (
          <AssignmentRow key={assignment.id} assignment={assignment} subtitle="course" />
        ))}
      </Card>
    </Section>
  );
}
