import * as v from 'valibot';

import { groupBy } from '../collections';
import { getDateParts, type LocalDate } from '../dates';
import { MAX_TERM_WEEK_COUNT } from '../limits';
import { getSessionId } from '../sessions';
import { countTermWeeks } from '../terms';
import { toLocalDate } from '../times';
import { periodsSchema } from '../timetables/timetableSchemas';
import { TABLE_NAMES, type Backup, type BackupProblem, type BackupTables, type Row, type TableName } from './backup';
import { preferencesSchema, ROW_SCHEMAS } from './rowSchemas';

/** A session history walks every day from the term to the farthest session. */
const MAX_YEARS_FROM_TERM = 200;

/** `isConsistent` holds the rules that relate several columns of a row. */
type TableRules<Name extends TableName> = { getKey(row: Row<Name>): string; isConsistent?(row: Row<Name>): boolean };

function getId({ id }: { id: string }): string {
  return id;
}

function getPeriodKey({ timetableId, period }: { timetableId: string; period: number }): string {
  return `${timetableId}/${period}`;
}

/** True when both bounds are null, or both are set and `end` is not before `start`. */
function isOptionalRange<Bound extends string | number>(start: Bound | null, end: Bound | null): boolean {
  return start === null || end === null ? start === end : end >= start;
}

function isOptionalTimeRange({ startTime, endTime }: { startTime: string | null; endTime: string | null }): boolean {
  return isOptionalRange(startTime, endTime) && (startTime === null || startTime !== endTime);
}

function hasValidTerm({ termStart: from, termEnd: to }: Row<'timetables'>): boolean {
  const weekCount = from === null || to === null ? 0 : countTermWeeks({ from, to });
  return isOptionalRange(from, to) && weekCount <= MAX_TERM_WEEK_COUNT;
}

function hasOneTimeAndRecurrence(slot: Row<'courseSlots'>): boolean {
  const hasOneTime = (slot.periodFrom === null) !== (slot.startTime === null);
  const hasOneRecurrence = slot.date === null ? slot.weekday !== null : (slot.weekday ?? slot.weekNumbers) === null;
  return hasOneTime && hasOneRecurrence && isOptionalRange(slot.periodFrom, slot.periodTo) && isOptionalTimeRange(slot);
}

function hasOneTiming({ startAt, endAt, startDate, endDate }: Row<'plans'>): boolean {
  const isTimedOrAllDay = (startAt === null) !== (startDate === null);
  return isTimedOrAllDay && isOptionalRange(startAt, endAt) && isOptionalRange(startDate, endDate);
}

const TABLE_RULES: { [Name in TableName]: TableRules<Name> } = {
  timetables: { getKey: getId, isConsistent: hasValidTerm },
  periodTimes: { getKey: getPeriodKey },
  holidays: { getKey: getId, isConsistent: ({ startDate, endDate }) => endDate >= startDate },
  substituteDays: {
    getKey: ({ timetableId, date }) => `${timetableId}/${date}`,
    isConsistent: ({ date, sourceDate }) => sourceDate !== date,
  },
  courses: { getKey: getId },
  courseSlots: { getKey: getId, isConsistent: hasOneTimeAndRecurrence },
  sessionOverrides: { getKey: getSessionId, isConsistent: isOptionalTimeRange },
  attendanceRecords: { getKey: getSessionId },
  assignments: { getKey: getId },
  plans: { getKey: getId, isConsistent: hasOneTiming },
};

function findRowProblem<Name extends TableName>(tables: BackupTables, tableName: Name): BackupProblem | undefined {
  const { getKey, isConsistent } = TABLE_RULES[tableName];
  const keys = new Set<string>();
  for (const [rowIndex, row] of tables[tableName].entries()) {
    const isValid = v.is(ROW_SCHEMAS[tableName], row) && (isConsistent?.(row) ?? true);
    if (!isValid) return { kind: 'invalidValue', tableName, rowIndex };
    const key = getKey(row);
    if (keys.has(key)) return { kind: 'duplicate', tableName, rowIndex };
    keys.add(key);
  }
  return undefined;
}

function findTimetableProblem({ timetables, periodTimes }: BackupTables): BackupProblem | undefined {
  if (timetables.length > 0 && timetables.filter(({ isActive }) => isActive).length !== 1) {
    return { kind: 'activeTimetableCount', tableName: 'timetables', rowIndex: null };
  }
  const periodsByTimetableId = groupBy(periodTimes, ({ timetableId }) => timetableId);
  const rowIndex = timetables.findIndex(({ id }) => {
    const periods = (periodsByTimetableId.get(id) ?? []).sort((first, second) => first.period - second.period);
    return !v.is(periodsSchema, periods) || periods.some(({ period }, index) => period !== index + 1);
  });
  return rowIndex === -1 ? undefined : { kind: 'invalidPeriods', tableName: 'timetables', rowIndex };
}

function isDateFarFromTerm(date: LocalDate | null, timetable: Row<'timetables'> | undefined): boolean {
  if (date === null || timetable === undefined) return false;
  const termStart = timetable.termStart ?? toLocalDate(timetable.createdAt);
  return Math.abs(getDateParts(date).year - getDateParts(termStart).year) > MAX_YEARS_FROM_TERM;
}

/** Checks slots and overrides against their timetable. */
function findSessionProblem(tables: BackupTables): BackupProblem | undefined {
  const timetableById = new Map(tables.timetables.map((timetable) => [timetable.id, timetable]));
  const timetableByCourseId = new Map(
    tables.courses.map(({ id, timetableId }) => [id, timetableById.get(timetableId)]),
  );
  const timetableBySlotId = new Map(
    tables.courseSlots.map(({ id, courseId }) => [id, timetableByCourseId.get(courseId)]),
  );
  const periodKeys = new Set(tables.periodTimes.map(getPeriodKey));

  for (const [rowIndex, { id, periodTo, weekNumbers, date }] of tables.courseSlots.entries()) {
    const timetable = timetableBySlotId.get(id);
    if (timetable === undefined) return { kind: 'missingParent', tableName: 'courseSlots', rowIndex };
    if (periodTo !== null && !periodKeys.has(getPeriodKey({ timetableId: timetable.id, period: periodTo }))) {
      return { kind: 'invalidPeriods', tableName: 'courseSlots', rowIndex };
    }
    if ((weekNumbers !== null && timetable.termStart === null) || isDateFarFromTerm(date, timetable)) {
      return { kind: 'invalidValue', tableName: 'courseSlots', rowIndex };
    }
  }
  const rowIndex = tables.sessionOverrides.findIndex(({ slotId, newDate }) =>
    isDateFarFromTerm(newDate, timetableBySlotId.get(slotId)),
  );
  return rowIndex === -1 ? undefined : { kind: 'invalidValue', tableName: 'sessionOverrides', rowIndex };
}

/** Returns the first broken invariant. The values of `backup` may be of any type, but its references must resolve. */
export function findBackupProblem({ preferences, tables }: Backup): BackupProblem | undefined {
  if (!v.is(preferencesSchema, preferences)) return { kind: 'invalidValue', tableName: 'preferences', rowIndex: null };
  for (const tableName of TABLE_NAMES) {
    const problem = findRowProblem(tables, tableName);
    if (problem !== undefined) return problem;
  }
  return findTimetableProblem(tables) ?? findSessionProblem(tables);
}
