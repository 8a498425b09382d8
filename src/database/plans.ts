import { and, eq, gte, lt, lte, type SQL } from 'drizzle-orm';

import type { DateRange } from '../domain/dates';
import type { Plan, PlanTiming } from '../domain/model';
import { getPlanDateRange } from '../domain/plans';
import { buildSearchText } from '../domain/text';
import { toInstantRange } from '../domain/times';
import type { Database } from './database';
import { plans } from './schema';
import { upsertRows } from './upsertRows';

type PlanRow = typeof plans.$inferSelect;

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

export function toPlan(row: PlanRow): Plan {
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

function toPlanTiming({ id, startAt, endAt, startDate, endDate }: PlanRow): PlanTiming {
  if (startAt !== null && endAt !== null) return { kind: 'timed', start: startAt, end: endAt };
  if (startDate !== null && endDate !== null) return { kind: 'allDay', startDate, endDate };
  throw new Error(`plans row ${id} has neither startAt and endAt nor startDate and endDate`);
}
