import { buildPlan, buildPlanSchedule, buildTimedTiming } from '../../../test/builders';
import { buildNewPlanFormValues } from './planForm';
import { applyTemplate, selectTemplates } from './planTemplates';

test('plans with the same title and times give one template', () => {
  const plans = [buildPlan(), buildPlan({ timing: buildTimedTiming('2025-05-05T18:00', '2025-05-05T22:00') })];

  expect(selectTemplates(plans)).toEqual([plans[0]]);
});

test('plans with the same title and different times give two templates', () => {
  const plans = [buildPlan(), buildPlan({ timing: buildTimedTiming('2025-05-05T07:00', '2025-05-05T12:00') })];

  expect(selectTemplates(plans)).toEqual(plans);
});

test('an overnight template ends on the day after the selected date', () => {
  const values = buildNewPlanFormValues(buildPlanSchedule({ startDate: '2025-06-01' }), null);
  const template = buildPlan({ timing: buildTimedTiming('2025-05-05T22:00', '2025-05-06T02:00') });

  expect(applyTemplate(values, template).schedule).toEqual(
    buildPlanSchedule({ startDate: '2025-06-01', startTime: '22:00', endDate: '2025-06-02', endTime: '02:00' }),
  );
});
