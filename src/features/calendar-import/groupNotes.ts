import { isProtected } from '../../domain/calendar-import/matchRecords';
import { countCutMemos } from '../../domain/calendar-import/memos';
import { toChosenGroup, type GroupPreview } from '../../domain/calendar-import/preview';
import type { GroupChoice } from '../../domain/calendar-import/types';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import type { Localization } from '../../i18n/createLocalization';
import { getImportTexts } from './importMessages';

type NoteContext = Pick<Localization, 't' | 'format'>;

/** Says how the group differs from what an earlier import stored. */
export function listUpdateNotes(
  { t, format }: NoteContext,
  { storedCourse, isAddition, addedLabels }: GroupPreview,
  { isSelected, excludedLabels }: GroupChoice,
): string[] {
  if (isAddition) return [t(isSelected ? 'calendarImport.addition' : 'calendarImport.untickedAddition')];
  if (!storedCourse) return [];
  if (isProtected(storedCourse)) return [t('calendarImport.keptAsEdited')];
  const joinLabels = (labels: string[]): string =>
    format.compactList(labels.map((label) => label || t('calendarImport.unlabelledComponent')));
  const includedLabels = addedLabels.filter((label) => !excludedLabels.includes(label));
  const notes: string[] = [t('calendarImport.updatesClass')];
  if (includedLabels.length > 0) notes.push(t('calendarImport.addsParts', { parts: joinLabels(includedLabels) }));
  if (excludedLabels.length > 0) notes.push(t('calendarImport.leavesOutParts', { parts: joinLabels(excludedLabels) }));
  return notes;
}

export function getMemoWarning({ t }: NoteContext, preview: GroupPreview, choice: GroupChoice): string | null {
  const group = toChosenGroup(preview, choice);
  const count = group ? countCutMemos(group, getImportTexts(t)) : 0;
  return count > 0 ? t('calendarImport.cutMemos', { count, length: MAX_TEXT_LENGTH.memo }) : null;
}
