import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useCommand } from '../../commands/useCommand';
import { deleteSubstituteDay, saveSubstituteDay } from '../../database/timetableCommands';
import type { LocalDate } from '../../domain/dates';
import type { SubstituteDay, Timetable } from '../../domain/model';
import { findSubstituteDay } from '../../domain/terms';
import { suggestSourceDate } from '../../domain/timetables/timetableDefaults';
import { buildSubstituteDaySchema } from '../../domain/timetables/timetableSchemas';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesProvider';
import { FormField } from '../../ui/form/FormFields';
import { FormScreen, type DeletionNotice } from '../../ui/form/FormScreen';
import { FormSection } from '../../ui/FormSection';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { SubstituteDayFields } from './form/SubstituteDayFields';
import { useFormTimetable } from './useTimetables';

export function SubstituteDayEditScreen({ route: { params } }: ScreenProps<'SubstituteDayEdit'>): ReactElement {
  const { t } = useTranslation();
  const { record: timetable, isDeleted } = useFormTimetable(params.timetableId);
  const notice = { title: t('timetables.notFound'), message: t('timetables.notFoundMessage') };

  if (timetable === null) return <MissingRecordScreen {...notice} />;
  return <SubstituteDayForm timetable={timetable} date={params.date} deletionNotice={isDeleted ? notice : undefined} />;
}

type SubstituteDayFormProps = { timetable: Timetable; date: LocalDate; deletionNotice?: DeletionNotice };

function SubstituteDayForm({ timetable, date, deletionNotice }: SubstituteDayFormProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = useServices();
  const runCommand = useCommand();
  const storedDay = findSubstituteDay(timetable.substituteDays, date);
  const form = useForm({
    resolver: valibotResolver(v.object({ substituteDay: buildSubstituteDaySchema(timetable.term) })),
    defaultValues: { substituteDay: storedDay ?? { date, sourceDate: suggestSourceDate(timetable, date) } },
  });

  function submitSubstituteDay({ substituteDay }: { substituteDay: SubstituteDay }): boolean {
    const result = runCommand((database) => saveSubstituteDay(database, timetable.id, date, substituteDay));
    if (result.kind === 'failed') return false;
    if (result.value.kind === 'timetableNotFound') toast.showError(t('timetables.notFound'));
    if (result.value.kind === 'duplicateDate') form.setError('substituteDay', { message: 'duplicateSubstituteDay' });
    return result.value.kind === 'saved';
  }

  function removeSubstituteDay(): boolean {
    return runCommand((database) => deleteSubstituteDay(database, timetable.id, date)).kind === 'committed';
  }

  return (
    <FormScreen
      title={t(storedDay ? 'timetables.substituteDay.edit' : 'timetables.substituteDay.new')}
      form={form}
      deletionNotice={deletionNotice}
      onSubmit={submitSubstituteDay}
      deleteAction={storedDay && { label: t('timetables.substituteDay.remove'), onDelete: removeSubstituteDay }}
    >
      <FormSection label={timetable.title} footnote={t('timetables.substituteDay.footnote')}>
        <FormField
          control={form.control}
          name="substituteDay"
          render={(field) => (
            <SubstituteDayFields
              {...field}
              name="substituteDay"
              label={t('timetables.substituteDay.date')}
              sourceDateLabel={t('timetables.substituteDay.sourceDate')}
            />
          )}
        />
      </FormSection>
    </FormScreen>
  );
}
