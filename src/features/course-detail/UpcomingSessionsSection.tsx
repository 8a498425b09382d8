import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Timetable } from '../../domain/model';
import { HISTORY_PAGE_WEEK_COUNT } from '../../domain/attendance/sessionHistory';
import { getSessionId } from '../../domain/sessions';
import { listFutureSessions } from '../../domain/upcomingSessions';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { useServices } from '../../services/ServicesProvider';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { CollapsibleRows } from './CollapsibleRows';
import { CourseSessionRow } from './CourseSessionRow';

const COLLAPSED_SESSION_COUNT = 2;

/** `timetable` contains only the course `courseId`. */
export function UpcomingSessionsSection({
  timetable,
  courseId,
}: {
  timetable: Timetable;
  courseId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const sessions = listFutureSessions(timetable, useToday(), HISTORY_PAGE_WEEK_COUNT);

  async function openAddMenu(): Promise<void> {
    const kind = await dialogs.showMenu({
      items: [
        { value: 'exam', label: t('sessions.addExam') },
        { value: 'makeUp', label: t('sessions.addMakeUp') },
      ],
      cancelLabel: t('common.cancel'),
    });
    if (kind !== null) navigation.navigate('SessionCreate', { courseId, kind });
  }

  return (
    <Section
      title={t('courseDetail.upcoming')}
      action={{ label: t('courseDetail.addSession'), onPress: () => void openAddMenu() }}
    >
      <Card>
        <CollapsibleRows
          items={sessions}
          collapsedCount={COLLAPSED_SESSION_COUNT}
          emptyText={t('courseDetail.noUpcoming')}
          renderRow={(session) => <CourseSessionRow key={getSessionId(session)} session={session} />}
        />
      </Card>
    </Section>
  );
}
