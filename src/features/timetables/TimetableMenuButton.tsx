import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { useStore } from '../../commands/StoreProvider';
import { useCommand } from '../../commands/useCommand';
import { countTimetableAssignments, deleteTimetable, duplicateTimetable } from '../../database/timetableCommands';
import { activateTimetable } from '../../database/timetables';
import type { Timetable } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { IconButton } from '../../ui/IconButton';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { useActionMenu } from '../../ui/useActionMenu';
import { useImportCalendarFile } from '../calendar-import/useImportCalendarFile';
import { useAssignmentDeletionChoice } from '../courses/useAssignmentDeletionChoice';

export function TimetableMenuButton({ timetable: { id: timetableId, title } }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const runCommand = useCommand();
  const snackbar = useSnackbar();
  const showActionMenu = useActionMenu();
  const importCalendarFile = useImportCalendarFile();
  const chooseAssignmentDeletion = useAssignmentDeletionChoice();

  function openForm(section?: 'title' | 'periods' | 'holidays'): void {
    navigation.navigate('TimetableEdit', { kind: 'edit', timetableId, section });
  }

  function createCopy(): void {
    const titleSuffix = t('timetables.copySuffix');
    const result = runCommand((database, now) => duplicateTimetable(database, timetableId, titleSuffix, now));
    if (result.kind === 'failed' || result.value === null) return;
    const copy = result.value;
    snackbar.show({
      message: t('timetables.duplicated', { title: copy.title }),
      actionLabel: t('timetables.openCopy'),
      onAction: () => runCommand((database) => activateTimetable(database, copy.id)),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const assignmentChoice = await chooseAssignmentDeletion({
      title: t('timetables.deletion.title', { title }),
      message: t('timetables.deletion.message'),
      assignmentCount: countTimetableAssignments(store.database, timetableId),
    });
    if (assignmentChoice === null) return;
    const result = runCommand((database) => deleteTimetable(database, timetableId, assignmentChoice));
    if (result.kind === 'committed') snackbar.hide();
  }

  function showMenu(): void {
    showActionMenu(title, [
      { label: t('timetables.menu.addCourse'), onSelect: () => navigation.navigate('CourseEdit', { kind: 'create' }) },
      { label: t('timetables.menu.attendance'), onSelect: () => navigation.navigate('AttendanceOverview') },
      { label: t('timetables.editTimetable'), onSelect: () => openForm() },
      { label: t('timetables.periodTimes'), onSelect: () => openForm('periods') },
      { label: t('timetables.holidaysAndSubstituteDays'), onSelect: () => openForm('holidays') },
      { label: t('timetables.menu.rename'), onSelect: () => openForm('title') },
      { label: t('timetables.menu.duplicate'), onSelect: createCopy },
      { label: t('timetables.newTimetable'), onSelect: () => navigation.navigate('TimetableEdit', { kind: 'create' }) },
      { label: t('timetables.menu.importFile'), onSelect: importCalendarFile },
      { label: t('common.delete'), isDestructive: true, onSelect: confirmDeletion },
    ]);
  }

  return <IconButton icon={Ellipsis} label={t('timetables.menu.label')} onPress={showMenu} />;
}
