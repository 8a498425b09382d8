import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useCommand } from '../../commands/useCommand';
import { applyImport } from '../../database/calendarImport';
import { createId } from '../../database/createId';
import { hasEnabledReminder, planImport } from '../../domain/calendar-import/planImport';
import { hasClassMeetings } from '../../domain/calendar-import/preview';
import type { ChosenGroup } from '../../domain/calendar-import/types';
import { MAX_TERM_WEEK_COUNT } from '../../domain/limits';
import { useTranslation } from '../../i18n/I18nProvider';
import type { TabParamList } from '../../routes';
import { useServices } from '../../services/ServicesProvider';
import { usePreferences } from '../preferences/usePreferences';
import { useRequestReminderPermission } from '../reminders/useRequestReminderPermission';
import { getImportTexts } from './importMessages';
import type { TaskRunner } from './useBatchedTask';
import type { ImportDraft } from './useImportDraft';

type Destination = { screen: keyof TabParamList; params: { screen: 'Timetable' | 'Tasks' | 'Plans'; pop: true } };

/** Selects the tab that shows what was imported. */
function getDestination(groups: readonly ChosenGroup[]): Destination {
  if (hasClassMeetings(groups)) return { screen: 'TimetableTab', params: { screen: 'Timetable', pop: true } };
  if (groups.some((group) => group.kind === 'assignment'))
    return { screen: 'TasksTab', params: { screen: 'Tasks', pop: true } };
  return { screen: 'PlansTab', params: { screen: 'Plans', pop: true } };
}

export function useCommitImport(
  draft: ImportDraft,
  runTask: TaskRunner['runTask'],
): { commitImport: () => void; error: string | null } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, toast, haptics } = useServices();
  const preferences = usePreferences();
  const runCommand = useCommand();
  const requestReminderPermission = useRequestReminderPermission();
  const [rejectedTimetableId, setRejectedTimetableId] = useState<string | null>(null);
  // It stays set after a commit, because the button can be pressed again while the screen closes.
  const isLockedRef = useRef(false);
  const { analysis, chosenGroups: groups, stored, newTimetableTitle } = draft;

  /** Resolves to true once the import is stored. */
  async function storeImport(): Promise<boolean> {
    const context = { range: analysis.range, preferences, texts: getImportTexts(t), createId, now: clock.getNow() };
    const result = await runTask(planImport({ ...context, groups, stored, newTimetableTitle }));
    if (result?.kind === 'termTooLong') setRejectedTimetableId(stored.timetable?.id ?? null);
    if (result?.kind !== 'planned') return false;
    if (runCommand((database) => applyImport(database, result.changes)).kind === 'failed') return false;
    haptics.playSuccess();
    toast.showSuccess(t('calendarImport.imported'));
    navigation.navigate('Tabs', getDestination(groups), { pop: true });
    if (hasEnabledReminder(result.changes)) void requestReminderPermission();
    return true;
  }

  function commitImport(): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    storeImport().then(
      (isStored) => (isLockedRef.current = isStored),
      () => {
        isLockedRef.current = false;
        toast.showError(t('common.saveFailed'));
      },
    );
  }

  const isRejected = rejectedTimetableId === stored.timetable?.id;
  return {
    commitImport,
    error: isRejected ? t('calendarImport.termTooLong', { weekCount: MAX_TERM_WEEK_COUNT }) : null,
  };
}
