import { sql } from 'drizzle-orm';

import { deleteAssignment, restoreAssignments, saveAssignment } from '../../src/database/assignmentCommands';
import { completeAssignment, findAssignment, reopenAssignment } from '../../src/database/assignments';
import { loadBackup, restoreBackup } from '../../src/database/backup';
import { applyImport } from '../../src/database/calendarImport';
import { deleteAllData } from '../../src/database/deleteAllData';
import { createPlans, deletePlansInScope, updatePlans } from '../../src/database/planCommands';
import { upsertPlans } from '../../src/database/plans';
import { updatePreferences } from '../../src/database/preferences';
import { ASSIGNMENT_REPEATS, type AssignmentInput } from '../../src/domain/assignments/assignmentForm';
import { addDays, getWeekday, WEEKDAYS } from '../../src/domain/dates';
import {
  ASSIGNMENT_OFFSET_OPTIONS_MINUTES,
  COURSE_OFFSET_OPTIONS_MINUTES,
  MAX_TEXT_LENGTH,
  PLAN_OFFSET_OPTIONS_MINUTES,
} from '../../src/domain/limits';
import { APPEARANCES, ASSIGNMENT_KINDS, PLAN_CATEGORIES } from '../../src/domain/model';
import type { PlanInput } from '../../src/domain/plans/planForm';
import { toLocalDate } from '../../src/domain/times';
import { buildAssignment, buildPlan, buildPlanSchedule } from '../builders';
import { buildAllDayEvent, buildCalendar, buildWeeklyMeeting } from '../calendars';
import { planCalendarImport } from '../importCalendar';
import {
  pickDate,
  pickInstant,
  pickOption,
  pickOptionalText,
  pickText,
  pickTimeRange,
  type CommandContext,
  type CommandFactory,
} from './randomValues';

const SCOPES = ['single', 'following'] as const;

function pickRowId({ database, random }: CommandContext, tableName: 'assignments' | 'plans') {
  return random.pickItem(database.values<[string]>(sql.raw(`SELECT id FROM ${tableName} ORDER BY rowid`)))?.[0];
}

function pickAssignmentInput(context: CommandContext): AssignmentInput {
  const { random, timetable } = context;
  const deadline = pickInstant(context);
  return {
    title: pickText(context, MAX_TEXT_LENGTH.assignmentTitle),
    kind: pickOption(context, ASSIGNMENT_KINDS),
    courseId: pickOption(context, [...timetable.courses.map(({ id }) => id), null]),
    deadline,
    reminderOffsetsMinutes: ASSIGNMENT_OFFSET_OPTIONS_MINUTES.filter(() => random.getBoolean(0.3)),
    customReminderAt: random.getBoolean(0.2) ? pickInstant(context) : null,
    memo: pickOptionalText(context, MAX_TEXT_LENGTH.memo),
    isDone: random.getBoolean(0.2),
    repeat: pickOption(context, ASSIGNMENT_REPEATS),
    repeatUntil: addDays(toLocalDate(deadline), 14),
  };
}

function pickPlanInput(context: CommandContext): PlanInput {
  const { random } = context;
  const startDate = pickDate(context);
  const endDate = addDays(startDate, random.getInteger(0, 2));
  return {
    title: pickText(context, MAX_TEXT_LENGTH.planTitle),
    category: pickOption(context, PLAN_CATEGORIES),
    schedule: buildPlanSchedule({ isAllDay: random.getBoolean(), startDate, endDate, ...pickTimeRange(context) }),
    repeat: random.getBoolean(0.3)
      ? { intervalWeeks: 1, weekdays: [getWeekday(startDate)], until: addDays(startDate, 14) }
      : null,
    location: pickOptionalText(context, MAX_TEXT_LENGTH.planLocation),
    memo: pickOptionalText(context, MAX_TEXT_LENGTH.memo),
    reminderOffsetMinutes: pickOption(context, [...PLAN_OFFSET_OPTIONS_MINUTES, null]),
  };
}

/** The titles repeat between calls, so most imports update the records of an earlier one. */
function pickCalendar(context: CommandContext) {
  const meetings = ['Statistics', 'Physics (Lecture)', 'Physics (Lab)'].map((title) => {
    const { startTime, endTime } = pickTimeRange(context);
    const LOCATION = 'Building '.repeat(context.random.getInteger(0, 9));
    return buildWeeklyMeeting(title, pickDate(context, -21, 0), `${startTime}-${endTime}`, { LOCATION });
  });
  return buildCalendar(
    ...meetings,
    buildAllDayEvent('Problem set 5 [Statistics]', pickDate(context), { UID: 'problem-set' }),
    buildAllDayEvent('Careers fair '.repeat(context.random.getInteger(1, 9)), pickDate(context), { UID: 'fair' }),
  );
}

export const RECORD_COMMAND_FACTORIES = {
  createAssignment(context) {
    const edit = { original: buildAssignment(), input: pickAssignmentInput(context), scope: 'single' } as const;
    return (database, now) => saveAssignment(database, edit, now);
  },
  updateAssignment(context) {
    const original = findAssignment(context.database, pickRowId(context, 'assignments') ?? '');
    if (original === null) return undefined;
    const edit = { original, input: pickAssignmentInput(context), scope: pickOption(context, SCOPES) };
    return (database, now) => saveAssignment(database, edit, now);
  },
  completeAssignment(context) {
    const id = pickRowId(context, 'assignments');
    return id === undefined ? undefined : (database, now) => completeAssignment(database, id, now);
  },
  reopenAssignment(context) {
    const id = pickRowId(context, 'assignments');
    return id === undefined ? undefined : (database) => reopenAssignment(database, id);
  },
  deleteAssignment(context) {
    const id = pickRowId(context, 'assignments');
    const scope = pickOption(context, SCOPES);
    return id === undefined ? undefined : (database) => deleteAssignment(database, id, scope);
  },
  restoreAssignments(context) {
    const assignment = buildAssignment({ courseId: 'deleted-course', deadline: pickInstant(context) });
    return (database) => restoreAssignments(database, [assignment]);
  },
  createPlans(context) {
    const input = pickPlanInput(context);
    return (database) => createPlans(database, input);
  },
  updatePlans(context) {
    const id = pickRowId(context, 'plans');
    const input = pickPlanInput(context);
    const scope = pickOption(context, SCOPES);
    return id === undefined ? undefined : (database) => updatePlans(database, id, input, scope);
  },
  deletePlans(context) {
    const id = pickRowId(context, 'plans');
    const scope = pickOption(context, SCOPES);
    return id === undefined ? undefined : (database) => deletePlansInScope(database, id, scope);
  },
  restorePlans() {
    return (database) => upsertPlans(database, [buildPlan(), buildPlan()]);
  },
  updatePreferences(context) {
    const changes = {
      weekStart: pickOption(context, [...WEEKDAYS, null]),
      appearance: pickOption(context, APPEARANCES),
      defaultCourseOffsetMinutes: pickOption(context, [...COURSE_OFFSET_OPTIONS_MINUTES, null]),
      defaultPlanOffsetMinutes: pickOption(context, [...PLAN_OFFSET_OPTIONS_MINUTES, null]),
    };
    return (database) => updatePreferences(database, changes);
  },
  applyImport(context) {
    const options = { today: toLocalDate(context.now), timetableId: context.timetable.id };
    const result = planCalendarImport(context.database, pickCalendar(context), options);
    return result.kind === 'planned' ? (database) => applyImport(database, result.changes) : undefined;
  },
  restoreBackup(context) {
    const backup = loadBackup(context.database, context.now);
    return (database) => restoreBackup(database, { ...backup, tables: { ...backup.tables, plans: [] } });
  },
  deleteAllData: () => deleteAllData,
} satisfies Record<string, CommandFactory>;
