import { screen } from '@testing-library/react-native';

import { deleteAllData } from '../src/database/deleteAllData';
import { upsertPlans } from '../src/database/plans';
import { buildCourse, buildPlan } from './builders';
import type { TestApp } from './renderApp';
import { openTimetableTab } from './timetableTab';

const FORMS = [
  {
    name: 'timetable',
    presses: ['Timetable menu', 'Rename'],
    field: 'Timetable title',
    notice: 'This timetable was deleted',
  },
  {
    name: 'holiday',
    presses: [/^Thursday 15 May/, 'Add holiday'],
    field: 'Name',
    notice: 'This timetable was deleted',
  },
  { name: 'course', presses: [/, Statistics/, 'Edit'], field: 'Room', notice: 'This class no longer exists' },
];
const PLAN_FORM = {
  name: 'plan',
  presses: ['Plans', /Part-time shift/],
  field: 'Title',
  notice: 'This plan was deleted',
};

/** A notification button runs a command while the form is open, so every query reads again. */
function commitInBackground(app: TestApp) {
  const notification = { id: 'essay', deliveredAt: app.services.clock.now, payload: null };
  return app.emitEvent(() => app.services.notificationResponses.emit({ action: 'done', notification }));
}

async function deleteWhileTyping({ presses, field }: (typeof FORMS)[number]) {
  const app = await openTimetableTab(
    { courses: [buildCourse()] },
    { seed: (database) => upsertPlans(database, [buildPlan()]) },
  );
  for (const name of presses) await app.press(name);
  await app.typeText(field, 'Typed text');
  deleteAllData(app.database);
  await commitInBackground(app);
  return app;
}

test.each([...FORMS, PLAN_FORM])('the $name form keeps its text when the record is deleted', async (form) => {
  await deleteWhileTyping(form);

  expect(screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
});

test.each([...FORMS, PLAN_FORM])('the $name form says that the record was deleted', async (form) => {
  await deleteWhileTyping(form);

  expect(screen.getByText(form.notice)).toBeOnTheScreen();
});

test.each(FORMS)('saving the $name form names the deletion as the cause', async (form) => {
  const app = await deleteWhileTyping(form);

  await app.press('Save');

  expect(app.services.toast.showError).toHaveBeenLastCalledWith(form.notice);
});
