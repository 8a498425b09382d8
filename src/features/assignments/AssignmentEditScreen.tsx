import { useState, type ReactElement } from 'react';

import { useStore } from '../../commands/StoreProvider';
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
  const { database } = useStore();
  const { clock } = useServices();
  // It is read once, because a save writes the difference from the values that the form opened with.
  const [original] = useState(() => loadOriginal(database, params, clock.getNow()));

  if (original === null) {
    return (
      <MissingRecordScreen title={t('assignments.form.deletedTitle')} message={t('assignments.form.deletedMessage')} />
    );
  }
  return (
    <AssignmentForm
      original={original}
      isNew={params.kind === 'create'}
      hasDefaultDeadline={params.kind === 'create' && params.date === undefined}
    />
  );
}
