import { useCommand } from '../../../commands/useCommand';
import { useUndoOffer } from '../../../commands/useUndoOffer';
import { createPlans, deletePlansInScope, updatePlans } from '../../../database/planCommands';
import { upsertPlans } from '../../../database/plans';
import type { Plan } from '../../../domain/model';
import { diffPlan, isPlanEditEmpty } from '../../../domain/plans/planEdits';
import type { PlanInput } from '../../../domain/plans/planForm';
import { useTranslation } from '../../../i18n/I18nProvider';
import { useRequestReminderPermission } from '../../reminders/useRequestReminderPermission';
import { useSeriesScopeChoice } from '../../series/useSeriesScopeChoice';

/** Each resolves to true when its command was committed. */
type PlanActions = { savePlan(input: PlanInput): Promise<boolean>; deletePlan(planId: string): Promise<boolean> };

/** `plan` is null for a new plan. Both actions ask for a scope only when `hasFollowingPlans` is true. */
export function usePlanActions(plan: Plan | null, hasFollowingPlans: boolean): PlanActions {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const offerUndo = useUndoOffer();
  const chooseSeriesScope = useSeriesScopeChoice();
  const requestReminderPermission = useRequestReminderPermission();

  async function savePlan(input: PlanInput): Promise<boolean> {
    const needsScope = plan !== null && hasFollowingPlans && !isPlanEditEmpty(diffPlan(plan, input));
    const scope = needsScope ? await chooseSeriesScope('save') : 'single';
    if (scope === null) return false;
    const result = runCommand((database) =>
      plan === null ? createPlans(database, input) : updatePlans(database, plan.id, input, scope),
    );
    if (result.kind === 'failed') return false;
    if (input.reminderOffsetMinutes !== null) void requestReminderPermission();
    return true;
  }

  async function deletePlan(planId: string): Promise<boolean> {
    const scope = hasFollowingPlans ? await chooseSeriesScope('delete') : 'single';
    if (scope === null) return false;
    const result = runCommand((database) => deletePlansInScope(database, planId, scope));
    if (result.kind === 'failed') return false;
    offerUndo(t('plans.deleted', { count: result.value.length }), (database) => upsertPlans(database, result.value));
    return true;
  }

  return { savePlan, deletePlan };
}
