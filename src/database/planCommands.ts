import type { Plan } from '../domain/model';
import { applyPlanEdit, diffPlan } from '../domain/plans/planEdits';
import { listOccurrences, type PlanInput } from '../domain/plans/planForm';
import { toTiming, type PlanSchedule } from '../domain/plans/planSchedule';
import type { SeriesScope } from '../domain/series';
import { createId } from './createId';
import type { Database } from './database';
import { deletePlans, findPlan, listFollowingPlans, upsertPlans } from './plans';

function buildPlan(input: PlanInput, schedule: PlanSchedule, seriesId: string | null): Plan {
  const { title, category, location, memo, reminderOffsetMinutes } = input;
  return {
    id: createId(),
    title,
    category,
    timing: toTiming(schedule),
    location,
    memo,
    reminderOffsetMinutes,
    seriesId,
    importKey: null,
    isUserEdited: false,
  };
}

function listPlansInScope(database: Database, plan: Plan, scope: SeriesScope): Plan[] {
  return scope === 'single' ? [plan] : [plan, ...listFollowingPlans(database, plan)];
}

/** Stores one plan for each occurrence. */
export function createPlans(database: Database, input: PlanInput): void {
  const occurrences = listOccurrences(input.schedule, input.repeat);
  const seriesId = occurrences.length > 1 ? createId() : null;
  upsertPlans(
    database,
    occurrences.map((schedule) => buildPlan(input, schedule, seriesId)),
  );
}

/**
 * With `input.repeat`, the plan becomes the first of the new occurrences.
 * When the plan was deleted while its form was open, `input` is stored as a new plan, so that nothing typed is lost.
 */
export function updatePlans(database: Database, planId: string, input: PlanInput, scope: SeriesScope): void {
  const plan = findPlan(database, planId);
  if (plan === null) return createPlans(database, input);
  const [firstSchedule = input.schedule, ...laterSchedules] = listOccurrences(input.schedule, input.repeat);
  const seriesId = laterSchedules.length > 0 ? (plan.seriesId ?? createId()) : plan.seriesId;
  const edit = diffPlan(plan, { ...input, schedule: firstSchedule });
  upsertPlans(database, [
    ...listPlansInScope(database, plan, scope).map((member) => ({ ...applyPlanEdit(member, edit), seriesId })),
    ...laterSchedules.map((schedule) => buildPlan(input, schedule, seriesId)),
  ]);
}

/** Returns the deleted plans. Passing them to `upsertPlans` restores them with their reminders. */
export function deletePlansInScope(database: Database, planId: string, scope: SeriesScope): Plan[] {
  const plan = findPlan(database, planId);
  const deletedPlans = plan === null ? [] : listPlansInScope(database, plan, scope);
  deletePlans(database, deletedPlans);
  return deletedPlans;
}
