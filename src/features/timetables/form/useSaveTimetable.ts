import type { UseFormSetError } from 'react-hook-form';

import { useCommand } from '../../../commands/useCommand';
import { createTimetable, updateTimetable } from '../../../database/timetableCommands';
import type { Timetable } from '../../../domain/model';
import { isWeekListPolicyRequired, type WeekListPolicy } from '../../../domain/timetables/timetableChanges';
import type { TimetableInput, TimetableFormValues } from '../../../domain/timetables/timetableSchemas';
import { useTranslation } from '../../../i18n/I18nProvider';
import { useServices } from '../../../services/ServicesProvider';

const FIELD_BY_CONFLICT = {
  dayInUse: 'days',
  periodInUse: 'periods',
  termRequired: 'term',
  noWeeksLeft: 'term',
} as const;

/** The returned function creates a timetable when `editedTimetable` is null, and resolves to true once saved. */
export function useSaveTimetable(
  editedTimetable: Timetable | null,
  setError: UseFormSetError<TimetableFormValues>,
): (input: TimetableInput) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs, toast } = useServices();
  const runCommand = useCommand();

  function chooseWeekListPolicy(): Promise<WeekListPolicy | null> {
    return dialogs.choose({
      title: t('timetables.weekListPolicy.title'),
      message: t('timetables.weekListPolicy.message'),
      choices: [
        { value: 'moveWithTerm', label: t('timetables.weekListPolicy.moveWithTerm') },
        { value: 'keepDates', label: t('timetables.weekListPolicy.keepDates') },
      ],
      cancelLabel: t('common.cancel'),
    });
  }

  return async function saveTimetable(input) {
    if (editedTimetable === null) {
      return runCommand((database, now) => createTimetable(database, input, now)).kind === 'committed';
    }
    const policy = isWeekListPolicyRequired(editedTimetable, input.term) ? await chooseWeekListPolicy() : 'keepDates';
    if (policy === null) return false;

    const result = runCommand((database) => updateTimetable(database, editedTimetable.id, input, policy));
    if (result.kind === 'failed') return false;
    if (result.value.kind === 'timetableNotFound') toast.showError(t('timetables.notFound'));
    if (result.value.kind === 'conflict') {
      const { kind, courseName } = result.value.conflict;
      setError(FIELD_BY_CONFLICT[kind], { message: `${kind}:${courseName}` });
    }
    return result.value.kind === 'saved';
  };
}
