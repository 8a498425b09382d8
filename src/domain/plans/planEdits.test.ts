import { buildPlan, buildPlanInput, buildPlanSchedule, buildTimedTiming } from '../../../test/builders';
import type { Plan } from '../model';
import { applyPlanEdit, diffPlan } from './planEdits';
import type { PlanInput } from './planForm';

function editPlan(plan: Plan, overrides: Partial<PlanInput>) {
  return applyPlanEdit(plan, diffPlan(plan, buildPlanInput(overrides)));
}

describe('an imported plan', () => {
  const importedPlan = buildPlan({ importKey: 'uid-1' });

  test.each<Partial<PlanInput>>([
    { title: 'Late shift' },
    { location: 'Kitchen' },
    { memo: 'Bring an apron' },
    { schedule: buildPlanSchedule({ endTime: '23:00' }) },
  ])('is user-edited after the change %j', (change) => {
    expect(editPlan(importedPlan, change).isUserEdited).toBe(true);
  });

  test.each<Partial<PlanInput>>([{}, { category: 'club' }, { reminderOffsetMinutes: 30 }])(
    'is not user-edited after the change %j',
    (change) => {
      expect(editPlan(importedPlan, change).isUserEdited).toBe(false);
    },
  );

  test('is not user-edited when the form only trims its memo', () => {
    expect(editPlan({ ...importedPlan, memo: 'Agenda\n' }, { memo: 'Agenda' }).isUserEdited).toBe(false);
  });

  test('stays user-edited after a save without changes', () => {
    expect(editPlan({ ...importedPlan, isUserEdited: true }, {}).isUserEdited).toBe(true);
  });
});

test('a move by one day keeps the times of a later plan that has its own', () => {
  const edit = diffPlan(buildPlan(), buildPlanInput({ schedule: buildPlanSchedule({ startDate: '2025-05-13' }) }));
  const laterPlan = buildPlan({ timing: buildTimedTiming('2025-05-19T09:00', '2025-05-19T12:00') });

  expect(applyPlanEdit(laterPlan, edit).timing).toEqual(buildTimedTiming('2025-05-20T09:00', '2025-05-20T12:00'));
});
