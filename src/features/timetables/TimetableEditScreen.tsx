import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { LocalDate } from '../../domain/dates';
import type { Timetable } from '../../domain/model';
import {
  buildNextTermFormValues,
  DEFAULT_TIMETABLE_FORM_VALUES,
  toTimetableFormValues,
} from '../../domain/timetables/timetableDefaults';
import { timetableSchema, type TimetableFormValues } from '../../domain/timetables/timetableSchemas';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { FormScreen, type DeletionNotice } from '../../ui/form/FormScreen';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { HolidaysSection } from './form/HolidaysSection';
import { PeriodsSection } from './form/PeriodsSection';
import { SubstituteDaysSection } from './form/SubstituteDaysSection';
import { TermSection } from './form/TermSection';
import { TitleSection } from './form/TitleSection';
import { useSaveTimetable } from './form/useSaveTimetable';
import { useFormTimetable } from './useTimetables';

type TimetableEditParams = ScreenProps<'TimetableEdit'>['route']['params'];

const SCREEN_TITLE_KEYS = {
  create: 'timetables.newTimetable',
  edit: 'timetables.editTimetable',
  nextTerm: 'timetables.nextTerm',
  title: 'timetables.renameTimetable',
  periods: 'timetables.periodTimes',
  holidays: 'timetables.holidaysTitle',
} as const;

const SECTION_FIELDS = { title: ['title'], periods: ['periods'], holidays: ['holidays', 'substituteDays'] };

export function TimetableEditScreen({ route: { params } }: ScreenProps<'TimetableEdit'>): ReactElement {
  const { t } = useTranslation();
  const { record: timetable, isDeleted } = useFormTimetable(params.kind === 'create' ? null : params.timetableId);
  const notice = { title: t('timetables.notFound'), message: t('timetables.notFoundMessage') };

  if (params.kind !== 'create' && timetable === null) return <MissingRecordScreen {...notice} />;
  return (
    <TimetableForm
      params={params}
      timetable={timetable}
      deletionNotice={params.kind === 'edit' && isDeleted ? notice : undefined}
    />
  );
}

type TimetableFormProps = { params: TimetableEditParams; timetable: Timetable | null; deletionNotice?: DeletionNotice };

function buildDefaultValues({ params, timetable }: TimetableFormProps, today: LocalDate): TimetableFormValues {
  if (timetable === null) return DEFAULT_TIMETABLE_FORM_VALUES;
  return params.kind === 'nextTerm' ? buildNextTermFormValues(timetable, today) : toTimetableFormValues(timetable);
}

function TimetableForm({ params, timetable, deletionNotice }: TimetableFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    resolver: valibotResolver(timetableSchema),
    defaultValues: buildDefaultValues({ params, timetable }, today),
  });
  const { control } = form;
  const editedTimetable = params.kind === 'edit' ? timetable : null;
  const { errors } = useFormState({ control });
  const [section, setSection] = useState(params.kind === 'edit' ? params.section : undefined);
  const saveTimetable = useSaveTimetable(editedTimetable, form.setError);

  // Imported or restored data can be invalid in a field that the section hides, so the whole form opens.
  if (section !== undefined && Object.keys(errors).some((field) => !SECTION_FIELDS[section].includes(field))) {
    setSection(undefined);
  }

  return (
    <FormScreen
      title={t(SCREEN_TITLE_KEYS[section ?? params.kind])}
      form={form}
      deletionNotice={deletionNotice}
      onSubmit={saveTimetable}
    >
      {section === undefined && (
        <>
          <TitleSection control={control} hasDays shouldFocus={editedTimetable === null} />
          <TermSection control={control} hasStoredTerm={Boolean(editedTimetable?.term)} />
          <PeriodsSection control={control} />
        </>
      )}
      {section === 'title' && <TitleSection control={control} hasDays={false} shouldFocus />}
      {section === 'periods' && <PeriodsSection control={control} />}
      {section === 'holidays' && (
        <>
          <HolidaysSection control={control} />
          <SubstituteDaysSection control={control} />
        </>
      )}
    </FormScreen>
  );
}
