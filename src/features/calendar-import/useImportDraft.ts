import { useMemo, useState } from 'react';

import { useStore } from '../../commands/StoreProvider';
import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { listCandidateTimetables, loadStoredRecords } from '../../database/calendarImport';
import { analyzeCalendar } from '../../domain/calendar-import/analyzeCalendar';
import { listAbsentRecords, type AbsentRecord } from '../../domain/calendar-import/earlierImport';
import {
  buildGroupPreviews,
  findGroupSpan,
  listChosenGroups,
  proposeTimetable,
  type GroupPreview,
} from '../../domain/calendar-import/preview';
import type {
  CalendarAnalysis,
  ChosenGroup,
  GroupChoice,
  GroupChoices,
  StoredRecords,
} from '../../domain/calendar-import/types';
import type { DateRange } from '../../domain/dates';
import { MAX_TERM_WEEK_COUNT } from '../../domain/limits';
import { countTermWeeks } from '../../domain/terms';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { describeFailure } from './importMessages';
import type { TaskRunner } from './useBatchedTask';

/** Everything that the student can change in the preview, and what follows from it. */
export type ImportDraft = {
  analysis: CalendarAnalysis;
  /** Differs from `analysis.range` while it is being analyzed or is refused. */
  range: DateRange;
  rangeError: string | null;
  changeRange: (range: DateRange) => void;
  stored: StoredRecords;
  /** Null selects a new timetable. */
  selectTimetable: (timetableId: string | null) => void;
  newTimetableTitle: string;
  setNewTimetableTitle: (title: string) => void;
  previews: GroupPreview[];
  absentRecords: AbsentRecord[];
  choices: GroupChoices;
  changeChoices: (groupIds: readonly string[], change: Partial<GroupChoice>) => void;
  chosenGroups: ChosenGroup[];
};

/** An export keeps its timetable's title. Other calendars are rarely named for a student, so they get their first month. */
function useDefaultTitle({ calendar, groups, range }: CalendarAnalysis): string {
  const { t, format } = useLocalization();
  if (calendar.name !== '' && calendar.events[0]?.metadata) return calendar.name;
  const span = findGroupSpan(groups.filter((group) => group.proposedKind === 'course')) ?? range;
  return t('calendarImport.defaultTitle', { month: format.monthYear(span.from) });
}

export function useImportDraft(initialAnalysis: CalendarAnalysis, runTask: TaskRunner['runTask']): ImportDraft {
  const { t } = useTranslation();
  const { database } = useStore();
  const [analysis, setAnalysis] = useState(initialAnalysis);
  const [range, setRange] = useState(initialAnalysis.range);
  const [rangeError, setRangeError] = useState<string | null>(null);
  const [timetableId, selectTimetable] = useState(
    () => proposeTimetable(analysis, listCandidateTimetables(database, range))?.id ?? null,
  );
  const [typedTitle, setNewTimetableTitle] = useState<string | null>(null);
  const [choices, setChoices] = useState<GroupChoices>(new Map());
  const defaultTitle = useDefaultTitle(analysis);

  const stored = useDatabaseQuery(['importTarget', timetableId, analysis.range], () =>
    loadStoredRecords(database, timetableId, analysis.range),
  );
  const previews = useMemo(() => buildGroupPreviews(analysis, stored), [analysis, stored]);
  const absentRecords = useMemo(() => listAbsentRecords(analysis, stored), [analysis, stored]);
  const chosenGroups = useMemo(() => listChosenGroups(previews, choices), [previews, choices]);

  async function analyzeRange(newRange: DateRange): Promise<void> {
    const result = await runTask(analyzeCalendar(analysis.calendar, newRange));
    if (result?.kind === 'refused') setRangeError(describeFailure(t, result.cause));
    if (result?.kind === 'analyzed') setAnalysis(result.analysis);
  }

  function changeRange(newRange: DateRange): void {
    const isTooLong = countTermWeeks(newRange) > MAX_TERM_WEEK_COUNT;
    setRange(newRange);
    setRangeError(isTooLong ? t('calendarImport.rangeTooLong', { weekCount: MAX_TERM_WEEK_COUNT }) : null);
    if (!isTooLong) void analyzeRange(newRange);
  }

  function changeChoices(groupIds: readonly string[], change: Partial<GroupChoice>): void {
    setChoices(
      (previous) => new Map([...previous, ...groupIds.map((id) => [id, { ...previous.get(id), ...change }] as const)]),
    );
  }

  const newTimetableTitle = typedTitle ?? defaultTitle;
  return {
    analysis,
    range,
    rangeError,
    changeRange,
    stored,
    selectTimetable,
    newTimetableTitle,
    setNewTimetableTitle,
    previews,
    absentRecords,
    choices,
    changeChoices,
    chosenGroups,
  };
}
