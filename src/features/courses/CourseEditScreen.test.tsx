import { fireEvent, screen } from '@testing-library/react-native';

import { buildAssignment, buildCourse, buildTimetable } from '../../../test/builders';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { findAssignment, upsertAssignments } from '../../database/assignments';
import { deleteCourse } from '../../database/courseCommands';
import { findActiveTimetable, insertTimetable } from '../../database/timetables';
import type { Assignment, Course } from '../../domain/model';

const STATISTICS = buildCourse();

function listCourses(app: TestApp) {
  return findActiveTimetable(app.database)?.courses;
}

async function openGrid(course: Course = STATISTICS, assignments: Assignment[] = []) {
  const app = await renderApp({
    seed: (database) => {
      insertTimetable(database, buildTimetable({ courses: [course] }));
      upsertAssignments(database, assignments);
    },
  });
  await app.press(/^Timetable$/);
  return app;
}

async function openNewCourse() {
  const app = await openGrid();
  await app.press('Tuesday, period 3, add class');
  await app.typeText('Class name', 'Physics');
  return app;
}

async function openStatistics(assignments: Assignment[] = []) {
  const app = await openGrid(STATISTICS, assignments);
  await app.press(/^Monday, period 2, Statistics/);
  await app.press('Edit');
  return app;
}

describe('a new course', () => {
  test('opens with the name field focused', async () => {
    const app = await openGrid();

    await app.press('Tuesday, period 3, add class');

    expect(screen.getByLabelText('Class name')).toHaveProp('autoFocus', true);
  });

  test('takes 2 taps from the grid', async () => {
    const app = await openGrid();
    const initialPressCount = app.getPressCount();

    await app.press('Tuesday, period 3, add class');
    await app.typeText('Class name', 'Physics');
    await app.press('Save');

    expect(screen.getByRole('button', { name: 'Tuesday, period 3, Physics' })).toBeOnTheScreen();
    expect(app.getPressCount() - initialPressCount).toBe(2);
  });

  test('has an unused colour', async () => {
    await openNewCourse();

    expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
  });

  test('stores every field', async () => {
    const app = await openNewCourse();

    await app.typeText('Room', ' C3 ');
    await app.typeText('Instructor', 'Dr Sato');
    await app.typeText('Memo', 'Chapter 1');
    await app.press('Increase Credits');
    await app.press('Red');
    await app.press('Increase Absence limit');
    await app.press('Remind me before class');
    await app.press('30 min before');
    await app.press('Include the room');
    await app.press('Save');

    expect(listCourses(app)?.[1]).toMatchObject({
      name: 'Physics',
      room: 'C3',
      instructor: 'Dr Sato',
      memo: 'Chapter 1',
      credits: 2.5,
      color: 'red',
      absenceLimit: 0,
      notifyEnabled: true,
      notifyMinutesBefore: 30,
      notifyIncludeRoom: false,
    });
  });

  test('is stored once after a double tap on Save', async () => {
    const app = await openNewCourse();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    // emitEvent defers rendering, so both presses reach the open form.
    await app.emitEvent(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });

    expect(listCourses(app)).toHaveLength(2);
  });

  test.each([
    ['a blank name', ' ', "This can't be empty"],
    ['a name of 61 characters', '𠮷'.repeat(61), 'Use 60 characters or fewer'],
  ])('is refused with %s', async (_description, name, expectedMessage) => {
    const app = await openNewCourse();

    await app.typeText('Class name', name);
    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('is stored with a name of 60 characters', async () => {
    const app = await openNewCourse();

    await app.typeText('Class name', '𠮷'.repeat(60));
    await app.press('Save');

    expect(listCourses(app)).toHaveLength(2);
  });

  test('is refused without a slot', async () => {
    const app = await openNewCourse();

    await app.press(/^Tuesday · Period 3/);
    await app.press('Remove this time');
    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one day and time');
  });

  async function saveWithFailedWrite() {
    const app = await openNewCourse();
    app.failWrites();
    await app.press('Save');
    return app;
  }

  test('shows an error when the write fails', async () => {
    const app = await saveWithFailedWrite();

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });

  test('keeps its text when the write fails', async () => {
    await saveWithFailedWrite();

    expect(screen.getByDisplayValue('Physics')).toBeOnTheScreen();
  });

  test('stores nothing when the write fails', async () => {
    const app = await saveWithFailedWrite();

    expect(listCourses(app)).toHaveLength(1);
  });
});

describe('an existing course', () => {
  test('shows its new room in Class Detail after saving', async () => {
    const app = await openStatistics();

    await app.typeText('Room', 'C3');
    await app.press('Save');

    expect(screen.getByText('C3')).toBeOnTheScreen();
  });

  test('asks before a slot edit is discarded', async () => {
    const app = await openStatistics();
    await app.press(/^Monday · Period 2/);
    await app.press('Period 5');
    await app.press('Done');

    await app.press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is not recreated when it was deleted while the form was open', async () => {
    const app = await openStatistics();
    deleteCourse(app.database, STATISTICS.id, 'keep');

    await app.press('Save');

    expect(app.services.toast.showError).toHaveBeenCalledWith('This class no longer exists');
    expect(listCourses(app)).toEqual([]);
  });
});

describe('deleting a course', () => {
  const assignment = buildAssignment({ courseId: STATISTICS.id });

  test('without assignments needs one confirmation', async () => {
    const app = await openStatistics();

    await app.press('Delete class');
    await app.press('Delete');

    expect(listCourses(app)).toEqual([]);
  });

  test('can be cancelled', async () => {
    const app = await openStatistics();

    await app.press('Delete class');
    await app.press('Cancel');

    expect(listCourses(app)).toHaveLength(1);
  });

  test('unlinks kept assignments', async () => {
    const app = await openStatistics([assignment]);

    await app.press('Delete class');
    await app.press('Delete, keep assignments');

    expect(findAssignment(app.database, assignment.id)).toMatchObject({ courseId: null });
  });

  test('can delete its assignments', async () => {
    const app = await openStatistics([assignment]);

    await app.press('Delete class');
    await app.press('Delete with assignments');

    expect(findAssignment(app.database, assignment.id)).toBeNull();
  });
});
