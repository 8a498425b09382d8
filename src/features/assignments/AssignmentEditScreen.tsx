import type { ReactElement } from 'react';

import { useFormRecord } from '../../commands/useFormRecord';
import { findAssignment } from '../../database/assignments';
import { createId } from '../../database/createId';
import type { Database } from '../../database/database';
import { getPreferences } from '../../database/preferences';
import { findActiveTimetable, findTimetableByCourseId } from '../../database/timetables';
import { buildNewAssignment } from '../../domain/assignments/assignmentForm';
import type { Assignment } from '../../domain/model';
import type { Instant } from '../../domain/times';
import { useTranslation } from '../../i18n/I18nProvider';
import type { RootStackParamList, ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesProvider';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { AssignmentForm } from './form/AssignmentForm';

function loadOriginal(
  database: Database,
  params: RootStackParamList['AssignmentEdit'],
  now: Instant,
): Assignment | null {
  if (params.kind === 'edit') return findAssignment(database, params.assignmentId);
  const { courseId, date } = params;
  const timetable =
    courseId === undefined ? findActiveTimetable(database) : findTimetableByCourseId(database, courseId);
  return buildNewAssignment({ id: createId(), timetable, preferences: getPreferences(database), now, courseId, date });
}

export function AssignmentEditScreen({ route: { params } }: ScreenProps<'AssignmentEdit'>): ReactElement {
  const { t } = useTranslation();

  const { clock } = useServices();
  const { record: original, isDeleted } = useFormRecord((database) => loadOriginal(database, params, clock.getNow()));

  if (original === null) {
    return (
      <MissingRecordScreen
        title={t('assignments.form.notFoundTitle')}
        message={t('assignments.form.notFoundMessage')}
      />
    );
  }
  return (
    <AssignmentForm
      original={original}
      isDeleted={isDeleted}
      isNew={params.kind === 'create'}
      hasDefaultDeadline={params.kind === 'create' && params.date === undefined}
    />
  );
}
