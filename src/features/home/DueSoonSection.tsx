import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BoundedAssignments } from '../../database/assignmentList';
import { useTranslation } from '../../i18n/I18nProvider';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { AssignmentRow } from '../assignments/AssignmentRow';

export function DueSoonSection({ assignments, omittedOverdueCount }: BoundedAssignments): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('home.dueSoon')}>
      <Card>
        {omittedOverdueCount > 0 && (
          <ListRow
            title={t('home.moreOverdue', { count: omittedOverdueCount })}
            tone="danger"
            hasChevron
            onPress={() => navigation.navigate('Tabs', { screen: 'TasksTab' })}
          />
        )}
        {assignments.map((assignment) => (
          <AssignmentRow key={assignment.id} assignment={assignment} subtitle="course" />
        ))}
      </Card>
    </Section>
  );
}
