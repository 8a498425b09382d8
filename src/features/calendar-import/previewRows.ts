import { getGroupChoice, type GroupPreview } from '../../domain/calendar-import/preview';
import type { GroupChoice, GroupKind } from '../../domain/calendar-import/types';
import type { Translate } from '../../i18n/catalog';
import type { ImportDraft } from './useImportDraft';

type CardPosition = { isFirst: boolean; isLast: boolean };

export type PreviewRow = { key: string } & (
  | { kind: 'groupHeading'; groupKind: GroupKind; previews: GroupPreview[] }
  | { kind: 'noteHeading'; title: string; noteCount: number }
  | ({ kind: 'group'; preview: GroupPreview; choice: GroupChoice } & CardPosition)
  | ({ kind: 'note'; title: string; reason: string | null } & CardPosition)
);

const SECTION_KINDS: readonly GroupKind[] = ['course', 'assignment', 'holiday', 'plan'];

function getCardPosition(index: number, rowCount: number): CardPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function listNoteRows(heading: string, notes: { title: string; reason: string | null }[]): PreviewRow[] {
  if (notes.length === 0) return [];
  return [
    { key: heading, kind: 'noteHeading', title: heading, noteCount: notes.length },
    ...notes.map((note, index): PreviewRow => ({
      ...note,
      ...getCardPosition(index, notes.length),
      key: `${heading}:${index}`,
      kind: 'note',
    })),
  ];
}

/** A group stays in the section of its default kind, so that its row does not move while the student edits it. */
export function listPreviewRows(
  t: Translate,
  { analysis, previews, absentRecords, choices }: ImportDraft,
): PreviewRow[] {
  const groupRows = SECTION_KINDS.flatMap((groupKind): PreviewRow[] => {
    const sectionPreviews = previews.filter((preview) => preview.defaultChoice.kind === groupKind);
    if (sectionPreviews.length === 0) return [];
    return [
      { key: groupKind, kind: 'groupHeading', groupKind, previews: sectionPreviews },
      ...sectionPreviews.map((preview, index): PreviewRow => ({
        ...getCardPosition(index, sectionPreviews.length),
        key: preview.group.id,
        kind: 'group',
        preview,
        choice: getGroupChoice(preview, choices),
      })),
    ];
  });
  const protectedNotes = previews
    .flatMap((preview) => preview.protectedTitles)
    .map((title) => ({ title, reason: null }));
  const skippedNotes = analysis.skippedEvents.map(({ title, reason }) => ({
    title: title || t('calendarImport.untitled'),
    reason: t(`calendarImport.skipReasons.${reason}`),
  }));
  const absentNotes = absentRecords.map(({ kind, title }) => ({
    title,
    reason: t('calendarImport.absentRecord', { kind: t(`calendarImport.kinds.${kind}`) }),
  }));
  return [
    ...groupRows,
    ...listNoteRows(t('calendarImport.sections.protected'), protectedNotes),
    ...listNoteRows(t('calendarImport.sections.skipped'), skippedNotes),
    ...listNoteRows(t('calendarImport.sections.absent'), absentNotes),
  ];
}
