import { useNavigation } from '@react-navigation/native';

import type { Command } from '../../commands/store';
import { useStore } from '../../commands/StoreProvider';
import { useCommand } from '../../commands/useCommand';
import { useUndoOffer } from '../../commands/useUndoOffer';
import {
  deleteHoliday,
  deleteSubstituteDay,
  upsertHoliday,
  upsertSubstituteDay,
} from '../../database/timetableCommands';
import { findTimetableByDate } from '../../database/timetables';
import type { LocalDate } from '../../domain/dates';
import type { Timetable } from '../../domain/model';
import { findHoliday, findSubstituteDay, isDateInTerm } from '../../domain/terms';
import { useLocalization } from '../../i18n/I18nProvider';
import { useActionMenu, type MenuAction } from '../../ui/useActionMenu';

/**
 * The returned function offers to add, edit or remove the holiday and the substitute day on `date`.
 * `timetable` defaults to the one that the calendar shows on that date.
 */
export function useDayMenu(): (date: LocalDate, timetable?: Timetable) => void {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const store = useStore();
  const runCommand = useCommand();
  const offerUndo = useUndoOffer();
  const showActionMenu = useActionMenu();

  function removeWithUndo(message: string, remove: Command<void>, restore: Command<void>): void {
    if (runCommand(remove).kind === 'committed') offerUndo(message, restore);
  }

  function listHolidayActions({ id: timetableId, holidays }: Timetable, date: LocalDate): MenuAction[] {
    const holiday = findHoliday(holidays, date);
    const openForm = (): void => navigation.navigate('HolidayEdit', { timetableId, date });
    if (holiday === undefined) return [{ label: t('timetables.holiday.add'), onSelect: openForm }];
    return [
      { label: t('timetables.holiday.edit'), onSelect: openForm },
      {
        label: t('timetables.holiday.remove'),
        isDestructive: true,
        onSelect: () =>
          removeWithUndo(
            t('timetables.holiday.removed'),
            (database) => deleteHoliday(database, holiday.id),
            (database) => upsertHoliday(database, timetableId, holiday),
          ),
      },
    ];
  }

  function listSubstituteDayActions(
    { id: timetableId, term, substituteDays }: Timetable,
    date: LocalDate,
  ): MenuAction[] {
    const substituteDay = findSubstituteDay(substituteDays, date);
    const openForm = (): void => navigation.navigate('SubstituteDayEdit', { timetableId, date });
    if (substituteDay === undefined) {
      return isDateInTerm(date, term) ? [{ label: t('timetables.substituteDay.add'), onSelect: openForm }] : [];
    }
    return [
      { label: t('timetables.substituteDay.edit'), onSelect: openForm },
      {
        label: t('timetables.substituteDay.remove'),
        isDestructive: true,
        onSelect: () =>
          removeWithUndo(
            t('timetables.substituteDay.removed'),
            (database) => deleteSubstituteDay(database, timetableId, date),
            (database) => upsertSubstituteDay(database, timetableId, substituteDay),
          ),
      },
    ];
  }

  return function showDayMenu(date, givenTimetable) {
    const timetable = givenTimetable ?? findTimetableByDate(store.database, date);
    const actions =
      timetable === null
        ? [
            {
              label: t('timetables.newTimetable'),
              onSelect: () => navigation.navigate('TimetableEdit', { kind: 'create' }),
            },
          ]
        : [...listHolidayActions(timetable, date), ...listSubstituteDayActions(timetable, date)];
    showActionMenu(format.longDate(date), actions);
  };
}
