import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useCommand } from '../../commands/useCommand';
import { deleteSubstituteDay, upsertSubstituteDay } from '../../database/timetableCommands';
import type { LocalDate } from '../../domain/dates';
import type { SubstituteDay, Timetable } from '../../domain/model';
import { findSubstituteDay } from '../../domain/terms';
import { suggestSourceDate } from '../../domain/timetables/timetableDefaults';
import { buildSubstituteDaySchema } from '../../domain/timetables/timetableSchemas';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { FormField } from '../../ui/form/FormFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { FormSection } from '../../ui/FormSection';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { SubstituteDayFields } from './form/SubstituteDayFields';
import { useTimetable } from './useTimetables';

export function SubstituteDayEditScreen({ route: { params } }: ScreenProps<'SubstituteDayEdit'>): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable(params.timetableId);
  if (timetable === null) {
    return <MissingRecordScreen title={t('timetables.notFound')} message={t('timetables.notFoundMessage')} />;
  }
  return <SubstituteDayForm timetable={timetable} date={params.date} />;
}

function SubstituteDayForm({ timetable, date }: { timetable: Timetable; date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const [storedDay] = useState(() => findSubstituteDay(timetable.substituteDays, date));
  const form = useForm({
    resolver: valibotResolver(v.object({ substituteDay: buildSubstituteDaySchema(timetable.term) })),
    defaultValues: { substituteDay: storedDay ?? { date, sourceDate: suggestSourceDate(timetable, date) } },
  });

  function saveSubstituteDay({ substituteDay }: { substituteDay: SubstituteDay }): boolean {
    if (substituteDay.date !== date && findSubstituteDay(timetable.substituteDays, substituteDay.date)) {
      form.setError('substituteDay', { message: 'duplicateSubstituteDay' });
      return false;
    }
    const result = runCommand((database) => {
      deleteSubstituteDay(database, timetable.id, date);
      upsertSubstituteDay(database, timetable.id, substituteDay);
    });
    return result.kind === 'committed';
  }

  function removeSubstituteDay(): boolean {
    return runCommand((database) => deleteSubstituteDay(database, timetable.id, date)).kind === 'committed';
  }

  return (
    <FormScreen
      title={t(storedDay ? 'timetables.substituteDay.edit' : 'timetables.substituteDay.new')}
      form={form}
      onSubmit={saveSubstituteDay}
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
