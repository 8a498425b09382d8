import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCourse, buildTimetable } from '../../../test/builders';
import { flushUpdates } from '../../../test/createUser';
import { renderApp, type RenderAppOptions, type TestApp } from '../../../test/renderApp';
import { selectAssignments } from '../../database/assignments';
import type { Database } from '../../database/database';
import { insertTimetable } from '../../database/timetables';
import { toInstant } from '../../domain/times';

function seedTimetable(database: Database) {
  const term = { from: '2025-04-07', to: '2025-05-30' } as const;
  insertTimetable(database, buildTimetable({ term, courses: [buildCourse({ id: 'statistics' })] }));
}

async function fillNewAssignment(options: RenderAppOptions = {}) {
  const app = await renderApp({ seed: seedTimetable, ...options });
  await app.press(/^Tasks/);
  await app.press('Add assignment');
  await app.typeText('Title', 'Essay');
  return app;
}

async function chooseStatistics(app: TestApp) {
  await app.press('Class, No class');
  await app.press('Statistics');
}

function listAssignments(app: TestApp) {
  return selectAssignments(app.database, undefined);
}

test('adding an assignment for the current class from Home takes 3 taps', async () => {
  const app = await renderApp({ seed: seedTimetable, now: '2025-05-12T11:00' });

  await app.press('Add');
  await app.press('Assignment');
  await app.typeText('Title', 'Essay');
  await app.press('Save');

  expect(listAssignments(app)).toMatchObject([{ courseId: 'statistics', deadline: toInstant('2025-05-19', '10:40') }]);
  expect(app.getPressCount()).toBe(3);
});

test('the title has the focus', async () => {
  await fillNewAssignment();

  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
});

test('the list shows the saved assignment', async () => {
  const app = await fillNewAssignment();
  await app.press('Quiz');

  await app.press('Save');

  expect(screen.getByRole('button', { name: 'Essay, Quiz, due Today 23:59' })).toBeOnTheScreen();
});

describe('the deadline', () => {
  test('becomes the next session when a class is chosen', async () => {
    const app = await fillNewAssignment();

    await chooseStatistics(app);

    expect(screen.getByRole('radio', { name: 'Next class' })).toBeChecked();
  });

  test('stays when it was chosen before the class', async () => {
    const app = await fillNewAssignment();
    await app.press('In a week');
    await chooseStatistics(app);

    await app.press('Save');

    expect(listAssignments(app)).toMatchObject([{ deadline: toInstant('2025-05-19', '23:59') }]);
  });

  test('can be in the past', async () => {
    const app = await fillNewAssignment();
    await app.pickValue('Due date', '2025-05-09');
    await app.pickValue('Due time', '12:00');

    await app.press('Save');

    expect(listAssignments(app)).toMatchObject([{ deadline: toInstant('2025-05-09', '12:00') }]);
  });
});

describe('reminders', () => {
  test('the form shows the resulting times', async () => {
    const app = await fillNewAssignment();
    await app.press('Tomorrow');

    await app.press('1 hour before');

    expect(screen.getByText('Mon 12 May at 23:59 and Tue 13 May at 22:59')).toBeOnTheScreen();
  });

  test('the form marks a time that has passed', async () => {
    await fillNewAssignment();

    expect(screen.getByText('Sun 11 May at 23:59 (already passed)')).toBeOnTheScreen();
  });

  test('a custom time is scheduled', async () => {
    const app = await fillNewAssignment();
    await app.press('Custom');
    await app.pickValue('Reminder time', '15:30');

    await app.press('Save');

    expect(app.services.notificationScheduler.pending).toMatchObject([{ fireAt: toInstant('2025-05-12', '15:30') }]);
  });

  test('saving with a default offset requests the permission', async () => {
    const app = await fillNewAssignment({
      configureServices: (services) =>
        services.notificationPermissions.setState({ isGranted: false, canAskAgain: true }),
    });

    await app.press('Save');

    expect(app.services.notificationPermissions.promptCount).toBe(1);
  });

  test('the banner shows while the permission is denied', async () => {
    await fillNewAssignment({
      configureServices: (services) =>
        services.notificationPermissions.setState({ isGranted: false, canAskAgain: false }),
    });

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('repeats', () => {
  test('a weekly one lasts until the end of the term', async () => {
    const app = await fillNewAssignment();

    await app.press('Weekly');

    expect(screen.getByText('Adds 2 more. The last is due Mon 26 May at 23:59.')).toBeOnTheScreen();
  });

  test('"Each class" stores one assignment per session', async () => {
    const app = await fillNewAssignment();
    await chooseStatistics(app);
    await app.press('Each class');

    await app.press('Save');

    expect(listAssignments(app).map(({ deadline }) => deadline)).toEqual([
      toInstant('2025-05-12', '10:40'),
      toInstant('2025-05-19', '10:40'),
      toInstant('2025-05-26', '10:40'),
    ]);
  });

  test('removing the class changes "Each class" to weekly', async () => {
    const app = await fillNewAssignment({ now: '2025-05-12T11:00' });
    await app.press('Each class');

    await app.press('Class, Statistics');
    await app.press('No class');

    expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked();
  });

  test('an end before the deadline is named beside its field', async () => {
    const app = await fillNewAssignment();
    await app.press('Weekly');
    await app.pickValue('Until', '2025-05-01');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date on or after the first one');
  });
});

describe('saving', () => {
  test('a blank title is named beside its field', async () => {
    const app = await fillNewAssignment();
    await app.typeText('Title', ' ');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("This can't be empty");
  });

  async function saveWithFailedWrite() {
    const app = await fillNewAssignment();
    app.failWrites();
    await app.press('Save');
    return app;
  }

  test('a failed write shows an error', async () => {
    const app = await saveWithFailedWrite();

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });

  test('a failed write keeps the text', async () => {
    await saveWithFailedWrite();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });

  test('a second attempt after a failed write stores the assignment', async () => {
    const app = await fillNewAssignment();
    app.failWrites();
    await app.press('Save');
    app.allowWrites();

    await app.press('Save');

    expect(listAssignments(app)).toHaveLength(1);
  });

  test('a double tap stores one series', async () => {
    const app = await fillNewAssignment();
    await app.press('Weekly');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    // The outer act defers rendering, so both presses reach the open form.
    await act(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(listAssignments(app)).toHaveLength(3);
  });

  test('leaving a changed form asks first', async () => {
    const app = await fillNewAssignment();

    await app.press('Cancel');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
