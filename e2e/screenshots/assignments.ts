import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';
import { dragTouch, findControl, pickValue, press, typeText } from '../harness/actions';
import type { Scenario } from '../harness/scenario';
import { openTasks } from '../harness/tasks';

const semester = { sample: 'semester' };
const duringClass = { ...semester, now: '2025-05-12T11:00' };

async function openNewAssignment(page: Page, t: Translate): Promise<void> {
  await openTasks(page, t);
  await press(page, t('assignments.add'));
}

async function fillNewAssignment(page: Page, t: Translate): Promise<void> {
  await openNewAssignment(page, t);
  await typeText(page, t('assignments.form.title'), 'Problem set 6');
}

async function openLongAssignment(page: Page, t: Translate): Promise<void> {
  await openTasks(page, t);
  await press(page, new RegExp(t('assignments.kinds.report')));
}

async function filterByCourse(page: Page, t: Translate, courseName: string): Promise<void> {
  await openTasks(page, t);
  await press(page, t('assignments.filters.course'));
  await press(page, courseName);
}

function buildSteps(...steps: NonNullable<Scenario['steps']>[]): Scenario['steps'] {
  return async (page, t) => {
    for (const step of steps) await step(page, t);
  };
}

export const scenarios: Scenario[] = [
  { name: 'list-first-launch', steps: openTasks },
  { name: 'list', options: semester, steps: openTasks },
  { name: 'list-one-item', options: { sample: 'singleItem' }, steps: openTasks },
  { name: 'list-crowded', options: { sample: 'crowded' }, steps: openTasks },
  { name: 'list-long-text', options: { sample: 'longText' }, steps: openTasks },
  { name: 'list-long-japanese-text', options: { sample: 'longJapaneseText' }, steps: openTasks },
  {
    name: 'list-done',
    options: semester,
    steps: buildSteps(openTasks, (page, t) => press(page, t('assignments.filters.done'))),
  },
  { name: 'list-done-empty', steps: buildSteps(openTasks, (page, t) => press(page, t('assignments.filters.done'))) },
  {
    name: 'list-all-completed',
    options: { sample: 'singleItem' },
    steps: buildSteps(openTasks, (page, t) =>
      press(page, t('assignments.actions.toggleDone', { title: 'Problem set 5' })),
    ),
  },
  {
    name: 'list-deleted',
    options: semester,
    steps: buildSteps(openTasks, (page) => dragTouch(findControl(page, /^Problem set 5/), { deltaX: -140 })),
  },
  {
    name: 'list-class-menu',
    options: semester,
    steps: buildSteps(openTasks, (page, t) => press(page, t('assignments.filters.course'))),
  },
  { name: 'list-class-filter', options: semester, steps: (page, t) => filterByCourse(page, t, 'Statistics') },
  { name: 'list-class-filter-empty', options: semester, steps: (page, t) => filterByCourse(page, t, 'Tennis') },
  { name: 'form-first-launch', steps: openNewAssignment },
  { name: 'form', options: duringClass, steps: fillNewAssignment },
  {
    name: 'form-class-menu',
    options: duringClass,
    steps: buildSteps(openNewAssignment, (page, t) =>
      press(page, new RegExp(`^${t('assignments.form.course')}.*Statistics`)),
    ),
  },
  {
    name: 'form-custom-reminder-and-repeat',
    options: duringClass,
    steps: buildSteps(fillNewAssignment, async (page, t) => {
      await press(page, t('assignments.form.customReminder'));
      await typeText(page, t('common.memo'), 'Upload to https://example.edu/statistics');
      await press(page, t('assignments.form.eachSession'));
      await findControl(page, t('common.done')).scrollIntoViewIfNeeded();
    }),
  },
  {
    name: 'form-past-deadline',
    steps: buildSteps(fillNewAssignment, (page, t) =>
      pickValue(page, t('common.dateOf', { label: t('assignments.form.due') }), '2025-05-09'),
    ),
  },
  { name: 'form-invalid', steps: buildSteps(openNewAssignment, (page, t) => press(page, t('common.save'))) },
  {
    name: 'form-failed-save',
    options: { fail: 'write' },
    steps: buildSteps(fillNewAssignment, (page, t) => press(page, t('common.save'))),
  },
  { name: 'form-permission-denied', options: { ...duringClass, permission: 'denied' }, steps: fillNewAssignment },
  { name: 'form-discard', steps: buildSteps(fillNewAssignment, (page, t) => press(page, t('common.cancel'))) },
  { name: 'form-long-text', options: { sample: 'longText' }, steps: openLongAssignment },
  { name: 'form-long-japanese-text', options: { sample: 'longJapaneseText' }, steps: openLongAssignment },
  {
    name: 'form-series-choice',
    steps: buildSteps(fillNewAssignment, async (page, t) => {
      await press(page, t('series.weekly'));
      await press(page, t('common.save'));
      await page
        .getByRole('button', { name: /^Problem set 6/ })
        .first()
        .click();
      await press(page, t('assignments.form.delete'));
    }),
  },
];
