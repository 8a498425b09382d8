import { addDays, countDaysBetween } from '../dates';
import type { Plan } from '../model';
import { isSameText } from '../text';
import type { PlanInput } from './planForm';
import { getPlanDateRange } from './plans';
import { areSchedulesEqual, moveStartDate, toSchedule, toTiming, type PlanSchedule } from './planSchedule';

/** Holds only what the student changed, so an edit to a series keeps the other differences between its plans. */
export type PlanEdit = {
  fields: Partial<Pick<Plan, 'title' | 'category' | 'location' | 'memo' | 'reminderOffsetMinutes'>>;
  /**
   * Null when the dates and times are unchanged. `dayOffset` is the number of days by which the start moved.
   * `schedule` is null when the times and the duration are unchanged.
   */
  move: { schedule: PlanSchedule | null; dayOffset: number } | null;
};

export function diffPlan(plan: Plan, input: PlanInput): PlanEdit {
  const { title, category, location, memo, reminderOffsetMinutes, schedule } = input;
  const fields: PlanEdit['fields'] = {};
  if (!isSameText(plan.title, title)) fields.title = title;
  if (!isSameText(plan.location, location)) fields.location = location;
  if (!isSameText(plan.memo, memo)) fields.memo = memo;
  if (plan.category !== category) fields.category = category;
  if (plan.reminderOffsetMinutes !== reminderOffsetMinutes) fields.reminderOffsetMinutes = reminderOffsetMinutes;

  const storedSchedule = toSchedule(plan.timing);
  const dayOffset = countDaysBetween(storedSchedule.startDate, schedule.startDate);
  const hasSameTimes = areSchedulesEqual(moveStartDate(storedSchedule, schedule.startDate), schedule);
  if (hasSameTimes && dayOffset === 0) return { fields, move: null };
  return { fields, move: { schedule: hasSameTimes ? null : schedule, dayOffset } };
}

export function isPlanEditEmpty({ fields, move }: PlanEdit): boolean {
  return move === null && Object.keys(fields).length === 0;
}

/** An import writes the title, timing, location and memo, but neither the category nor the reminder. */
function doesEditChangeImportedFields({ fields, move }: PlanEdit): boolean {
  return move !== null || 'title' in fields || 'location' in fields || 'memo' in fields;
}

export function applyPlanEdit(plan: Plan, edit: PlanEdit): Plan {
  const isUserEdited = plan.isUserEdited || (plan.importKey !== null && doesEditChangeImportedFields(edit));
  const editedPlan = { ...plan, ...edit.fields, isUserEdited };
  if (edit.move === null) return editedPlan;
  const startDate = addDays(getPlanDateRange(plan.timing).from, edit.move.dayOffset);
  return { ...editedPlan, timing: toTiming(moveStartDate(edit.move.schedule ?? toSchedule(plan.timing), startDate)) };
}
