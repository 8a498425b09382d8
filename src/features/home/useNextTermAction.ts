import { useNavigation } from '@react-navigation/native';

import { useCommand } from '../../commands/useCommand';
import { activateTimetable } from '../../database/timetables';
import type { TimetableSummary } from '../../domain/model';
import { findLaterTimetable } from '../../domain/terms';
import { useTranslation } from '../../i18n/I18nProvider';
import { useTimetableSummaries } from '../timetables/useTimetables';

/** Activates the timetable of a later term when one exists, and otherwise opens the form that creates it. */
export function useNextTermAction({ id, term }: TimetableSummary): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const laterTimetable = findLaterTimetable(useTimetableSummaries(), term);
  if (laterTimetable === undefined) {
    return {
      label: t('home.freeDay.startNextTerm'),
      onPress: () => navigation.navigate('TimetableEdit', { kind: 'nextTerm', timetableId: id }),
    };
  }
  return {
    label: t('home.freeDay.switchToNextTerm', { title: laterTimetable.title }),
    onPress: () => runCommand((database) => activateTimetable(database, laterTimetable.id)),
  };
}
