import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useCommand } from '../../commands/useCommand';
import { createId } from '../../database/createId';
import { deleteHoliday, saveHoliday } from '../../database/timetableCommands';
import type { LocalDate } from '../../domain/dates';
import type { Holiday, Timetable } from '../../domain/model';
import { findHoliday } from '../../domain/terms';
import { toHolidayFormValues } from '../../domain/timetables/timetableDefaults';
import { holidaySchema } from '../../domain/timetables/timetableSchemas';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesProvider';
import { FormField } from '../../ui/form/FormFields';
import { FormScreen, type DeletionNotice } from '../../ui/form/FormScreen';
import { FormSection } from '../../ui/FormSection';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { HolidayFields } from './form/HolidayFields';
import { useFormTimetable } from './useTimetables';

const formSchema = v.object({ holiday: holidaySchema });

export function HolidayEditScreen({ route: { params } }: ScreenProps<'HolidayEdit'>): ReactElement {
  const { t } = useTranslation();
  const { record: timetable, isDeleted } = useFormTimetable(params.timetableId);
  const notice = { title: t('timetables.notFound'), message: t('timetables.notFoundMessage') };

  if (timetable === null) return <MissingRecordScreen {...notice} />;
  return <HolidayForm timetable={timetable} date={params.date} deletionNotice={isDeleted ? notice : undefined} />;
}

type HolidayFormProps = { timetable: Timetable; date: LocalDate; deletionNotice?: DeletionNotice };

function HolidayForm({ timetable, date, deletionNotice }: HolidayFormProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = useServices();
  const runCommand = useCommand();
  const storedHoliday = findHoliday(timetable.holidays, date);
  const [initialHoliday] = useState(
    () => storedHoliday ?? { id: createId(), name: null, startDate: date, endDate: date },
  );
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { holiday: toHolidayFormValues(initialHoliday) },
  });

  function submitHoliday({ holiday }: { holiday: Holiday }): boolean {
    const result = runCommand((database) => saveHoliday(database, timetable.id, holiday));
    if (result.kind === 'failed') return false;
    if (result.value.kind === 'timetableNotFound') toast.showError(t('timetables.notFound'));
    return result.value.kind === 'saved';
  }

  function removeHoliday(): boolean {
    return runCommand((database) => deleteHoliday(database, initialHoliday.id)).kind === 'committed';
  }

  return (
    <FormScreen
      title={t(storedHoliday ? 'timetables.holiday.edit' : 'timetables.holiday.new')}
      form={form}
      deletionNotice={deletionNotice}
      onSubmit={submitHoliday}
      deleteAction={storedHoliday && { label: t('timetables.holiday.remove'), onDelete: removeHoliday }}
    >
      <FormSection label={timetable.title} footnote={t('timetables.holiday.footnote')}>
        <FormField
          control={form.control}
          name="holiday"
          render={(field) => (
            <HolidayFields
              {...field}
              name="holiday"
              label={t('timetables.holiday.dates')}
              nameLabel={t('timetables.holiday.name')}
            />
          )}
        />
      </FormSection>
    </FormScreen>
  );
}
