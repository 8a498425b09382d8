import { listGroups } from '../collections';
import type { Plan } from '../model';
import { toPlanFormValues, type PlanFormValues } from './planForm';
import { moveStartDate, toSchedule } from './planSchedule';

const MAX_TEMPLATE_COUNT = 6;

function getTemplateKey({ title, timing }: Plan): string {
  const { isAllDay, startTime, endTime } = toSchedule(timing);
  return JSON.stringify([title, isAllDay, startTime, endTime]);
}

/** Keeps the first plan of each combination of title and times. */
export function selectTemplates(recentPlans: readonly Plan[]): Plan[] {
  return listGroups(recentPlans, getTemplateKey)
    .map(([plan]) => plan)
    .slice(0, MAX_TEMPLATE_COUNT);
}

/** Keeps the start date, repeat and memo of `values`; a template's memo is usually about its own day. */
export function applyTemplate(values: PlanFormValues, template: Plan): PlanFormValues {
  const templateValues = toPlanFormValues(template);
  return {
    ...templateValues,
    schedule: moveStartDate(templateValues.schedule, values.schedule.startDate),
    repeat: values.repeat,
    memo: values.memo,
  };
}
