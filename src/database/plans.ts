import { and, desc, eq, gte, inArray, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '../domain/dates';
import type { Plan, PlanTiming } from '../domain/model';
import { getPlanDateRange } from '../domain/plans/plans';
import { buildSearchText } from '../domain/text';
import { toInstantRange } from '../domain/times';
import type { Database } from './database';
import { plans } from './schema';
import { upsertRows } from './upsertRows';

type PlanRow = typeof plans.$inferSelect;

/** Exceeds the 366 rows of the longest series, and keeps the cost independent of the history's length. */
const RECENT_ROW_SCAN_LIMIT = 500;

export function selectPlans(database: Database, condition: SQL | undefined): Plan[] {
  return database.select().from(plans).where(condition).orderBy(plans.startAt, plans.startDate).all().map(toPlan);
}

export function findPlan(database: Database, planId: string): Plan | null {
  return selectPlans(database, eq(plans.id, planId))[0] ?? null;
}

/** Returns the plans that cover any date of `range`: all-day plans first, then timed plans by start. */
export function listPlansInRange(database: Database, range: DateRange): Plan[] {
  const { start, end } = toInstantRange(range);
  const allDayPlans = selectPlans(database, and(gte(plans.endDate, range.from), lte(plans.startDate, range.to)));
  const timedPlans = selectPlans(database, and(gte(plans.endAt, start), lt(plans.startAt, end)));
  return [...allDayPlans, ...timedPlans.filter((plan) => getPlanDateRange(plan.timing).to >= range.from)];
}

/** Returns the other plans of `plan`'s series that start on its date or later. */
export function listFollowingPlans(database: Database, plan: Plan): Plan[] {
  if (plan.seriesId === null) return [];
  const startDate = getPlanDateRange(plan.timing).from;
  return selectPlans(database, eq(plans.seriesId, plan.seriesId)).filter(
    ({ id, timing }) => id !== plan.id && getPlanDateRange(timing).from >= startDate,
  );
}

/** Returns the plans that the student created last, newest first, with one plan for each series. */
export function listRecentPlans(database: Database, limit: number): Plan[] {
  const rowId = sql<number>`rowid`;
  const recentRows = database
    .select({ position: rowId.as('position'), groupId: sql`coalesce(series_id, id)`.as('group_id') })
    .from(plans)
    .where(isNull(plans.importKey))
    .orderBy(desc(rowId))
    .limit(RECENT_ROW_SCAN_LIMIT)
    .as('recent_rows');
  const lastRowIds = database
    .select({ position: sql`max(${recentRows.position})` })
    .from(recentRows)
    .groupBy(sql`${recentRows.groupId}`);
  return database
    .select()
    .from(plans)
    .where(inArray(rowId, lastRowIds))
    .orderBy(desc(rowId))
    .limit(limit)
    .all()
    .map(toPlan);
}

export function deletePlans(database: Database, records: readonly Plan[]): void {
  for (const { id } of records) database.delete(plans).where(eq(plans.id, id)).run();
}

export function upsertPlans(database: Database, records: readonly Plan[]): void {
  upsertRows(database, plans, records.map(toPlanRow));
}

function toPlanRow({ timing, ...plan }: Plan): PlanRow {
  return {
    ...plan,
    startAt: timing.kind === 'timed' ? timing.start : null,
    endAt: timing.kind === 'timed' ? timing.end : null,
    startDate: timing.kind === 'allDay' ? timing.startDate : null,
    endDate: timing.kind === 'allDay' ? timing.endDate : null,
    searchText: buildSearchText([plan.title, plan.location, plan.memo]),
  };
}

export function toPlan(row: Omit<PlanRow, 'searchText'>): Plan {
  const { id, title, category, location, memo, reminderOffsetMinutes, seriesId, importKey, isUserEdited } = row;
  return {
    id,
    title,
    category,
    timing: toPlanTiming(row),
    location,
    memo,
    reminderOffsetMinutes,
    seriesId,
    importKey,
    isUserEdited,
  };
}

export function toPlanTiming({
  id,
  startAt,
  endAt,
  startDate,
  endDate,
}: Pick<PlanRow, 'id' | 'startAt' | 'endAt' | 'startDate' | 'endDate'>): PlanTiming {
  if (startAt !== null && endAt !== null) return { kind: 'timed', start: startAt, end: endAt };
  if (startDate !== null && endDate !== null) return { kind: 'allDay', startDate, endDate };
  throw new Error(`plans row ${id} has neither startAt and endAt nor startDate and endDate`);
}
