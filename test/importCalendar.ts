import { applyImport, listCandidateTimetables, loadStoredRecords } from '../src/database/calendarImport';
import { createId } from '../src/database/createId';
import { runTransaction, type Database } from '../src/database/database';
import { getPreferences } from '../src/database/preferences';
import { runToCompletion } from '../src/domain/calendar-file/batchedTask';
import { parseCalendar } from '../src/domain/calendar-file/parseCalendar';
import type { Refusal } from '../src/domain/calendar-file/types';
import { analyzeCalendar, readCalendar, type AnalysisResult } from '../src/domain/calendar-import/analyzeCalendar';
import { planImport, type ImportChanges } from '../src/domain/calendar-import/planImport';
import {
  buildGroupPreviews,
  listChosenGroups,
  proposeTimetable,
  type GroupPreview,
} from '../src/domain/calendar-import/preview';
import type { GroupChoices } from '../src/domain/calendar-import/types';
import type { DateRange, LocalDate } from '../src/domain/dates';
import { toInstant } from '../src/domain/times';

/** Each option that is absent takes the value that the preview proposes. */
type ImportOptions = { today?: LocalDate; range?: DateRange; choices?: GroupChoices; timetableId?: string | null };

type ImportFailure = { kind: 'termTooLong' } | Refusal;
type PlanOutcome = { kind: 'planned'; changes: ImportChanges; previews: GroupPreview[] } | ImportFailure;
type ImportOutcome = { kind: 'imported'; previews: GroupPreview[] } | ImportFailure;

const TEXTS = { untitled: 'Untitled', breakName: 'Break', otherRooms: 'Other rooms:' };

function analyzeText(text: string, today: LocalDate, range: DateRange | undefined): AnalysisResult {
  if (!range) return runToCompletion(readCalendar(text, today));
  const parseResult = runToCompletion(parseCalendar(text));
  return parseResult.kind === 'refused' ? parseResult : runToCompletion(analyzeCalendar(parseResult.calendar, range));
}

/** Computes the changes of an import, and writes nothing. */
export function planCalendarImport(database: Database, text: string, options: ImportOptions = {}): PlanOutcome {
  const { today = '2026-09-01', choices = new Map() } = options;
  const analysisResult = analyzeText(text, today, options.range);
  if (analysisResult.kind === 'refused') return analysisResult;
  const { analysis } = analysisResult;
  const { range } = analysis;
  const { timetableId = proposeTimetable(analysis, listCandidateTimetables(database, range))?.id ?? null } = options;
  const stored = loadStoredRecords(database, timetableId, range);
  const previews = buildGroupPreviews(analysis, stored);
  const planResult = runToCompletion(
    planImport({
      groups: listChosenGroups(previews, choices),
      stored,
      range,
      newTimetableTitle: 'Imported',
      preferences: getPreferences(database),
      texts: TEXTS,
      now: toInstant(today, '12:00'),
      createId,
    }),
  );
  return planResult.kind === 'planned' ? { ...planResult, previews } : planResult;
}

/** Runs the steps of the import screen without rendering it, for tests, scripts and benchmarks. */
export function importCalendar(database: Database, text: string, options: ImportOptions = {}): ImportOutcome {
  const outcome = planCalendarImport(database, text, options);
  if (outcome.kind !== 'planned') return outcome;
  runTransaction(database, () => applyImport(database, outcome.changes));
  return { kind: 'imported', previews: outcome.previews };
}
