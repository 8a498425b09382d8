import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFormRecord } from '../../commands/useFormRecord';
import { findStoredSession, type StoredSession } from '../../database/timetables';
import { getOriginalSession, sessionFormSchema } from '../../domain/courses/sessionChanges';
import { listOverlappingSessions } from '../../domain/courses/slotConflicts';
import { getSessionId } from '../../domain/sessions';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { FieldError } from '../../ui/form/FieldError';
import { FormField, FormTextField } from '../../ui/form/FormFields';
import { FormScreen, type DeletionNotice } from '../../ui/form/FormScreen';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { FormSection } from '../../ui/FormSection';
import { DateRow } from '../../ui/PickerRows';
import { CustomTimeRow } from '../courses/CustomTimeRow';
import { CourseHeadingRow } from './CourseHeadingRow';
import { useChangeSession } from './useChangeSession';

export function SessionEditScreen({ route }: ScreenProps<'SessionEdit'>): ReactElement {
  const { t } = useTranslation();
  const { record: target, isDeleted } = useFormRecord((database) => findStoredSession(database, route.params));
  const notice = { title: t('sessions.notFound'), message: t('sessions.notFoundMessage') };

  if (target === null) return <MissingRecordScreen {...notice} />;
  return (
    <SessionForm
      {...target}
      isRoomFocused={route.params.isRoomFocused}
      deletionNotice={isDeleted ? notice : undefined}
    />
  );
}

type SessionFormProps = StoredSession & { isRoomFocused?: boolean; deletionNotice?: DeletionNotice };

function SessionForm({ timetable, session, isRoomFocused, deletionNotice }: SessionFormProps): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const changeSession = useChangeSession();
  const form = useForm({
    resolver: valibotResolver(sessionFormSchema),
    defaultValues: {
      date: session.date,
      time: { startTime: session.startTime, endTime: session.endTime },
      room: session.override?.room ?? '',
    },
  });
  const { control } = form;
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const overlappingSession = listOverlappingSessions(timetable, date, time).find(
    (otherSession) => getSessionId(otherSession) !== getSessionId(session),
  );
  const original = getOriginalSession(timetable, session);
  const schedule = joinDetails([format.weekdayDate(original.date, today), format.timeRange(original), original.room]);

  return (
    <FormScreen
      title={t('sessions.editTitle')}
      form={form}
      deletionNotice={deletionNotice}
      onSubmit={(values) => changeSession(session, { kind: 'edit', ...values })}
    >
      <FormSection>
        <CourseHeadingRow course={session.course} subtitle={t('sessions.original', { schedule })} />
      </FormSection>
      <FormSection footnote={session.slot.recurrence.kind === 'weekly' ? t('sessions.editHint') : undefined}>
        <FormField
          control={control}
          name="date"
          render={(field) => <DateRow {...field} label={t('courses.slot.date')} />}
        />
        <FormField control={control} name="time" render={(field) => <CustomTimeRow {...field} />} />
        <FieldError
          tone="warning"
          message={overlappingSession && t('courses.overlap', { name: overlappingSession.course.name })}
        />
        <FormTextField
          control={control}
          name="room"
          label={t('courses.room')}
          placeholder={original.room ?? t('common.optional')}
          autoFocus={isRoomFocused}
          autoCorrect={false}
        />
      </FormSection>
    </FormScreen>
  );
}
