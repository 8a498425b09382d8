import { screen } from '@testing-library/react-native';

import { buildCourse, buildPeriodTime, buildSlot, buildWeeklyRecurrence } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openTimetableTab } from '../../../test/timetableTab';
import { findActiveTimetable } from '../../database/timetables';
import type { Timetable } from '../../domain/model';

const term = { from: '2025-04-07', to: '2025-07-25' } as const;
const evenWeekCourses = [buildCourse({ slots: [buildSlot({ recurrence: buildWeeklyRecurrence(1, [2, 4]) })] })];

async function openNewTimetable() {
  const app = await renderApp();
  await app.press('Set up timetable');
  await app.typeText('Timetable title', 'Fall');
  return app;
}

async function openEditForm(overrides: Partial<Timetable>) {
  const app = await openTimetableTab(overrides);
  await app.chooseMenuItem('Edit timetable');
  return app;
}

describe('a new timetable', () => {
  test('needs only a title', async () => {
    const app = await openNewTimetable();

    await app.press('Save');

    expect(findActiveTimetable(app.database)).toMatchObject({ title: 'Fall', days: [1, 2, 3, 4, 5], term: null });
  });

  test('stores a term with a named holiday and a substitute day', async () => {
    const app = await openNewTimetable();
    await app.pickValue('Dates start', '2025-10-01');
    await app.pickValue('Dates end', '2026-02-16');
    await app.press(/^Holidays and day changes/);
    await app.pickValue('Add holiday', '2025-10-13');
    await app.pickValue('Holiday 1 end', '2025-10-14');
    await app.typeText('Holiday 1 name', 'Sports Day');
    await app.pickValue('Add day change', '2025-10-16');
    await app.pickValue('Day change 1 follows', '2025-10-13');

    await app.press('Save');

    expect(findActiveTimetable(app.database)).toMatchObject({
      term: { from: '2025-10-01', to: '2026-02-16' },
      holidays: [{ name: 'Sports Day', startDate: '2025-10-13', endDate: '2025-10-14' }],
      substituteDays: [{ date: '2025-10-16', sourceDate: '2025-10-13' }],
    });
  });

  test('moving the start of a period moves its end', async () => {
    const app = await openNewTimetable();

    await app.pickValue('Period 1 start', '07:30');

    expect(screen.getByRole('button', { name: 'Period 1 end' })).toHaveTextContent('9:00');
  });

  test('changing the length moves the end times', async () => {
    const app = await openNewTimetable();

    await app.press(/^Length of each/);
    await app.press('75 min');

    expect(screen.getByRole('button', { name: 'Period 6 end' })).toHaveTextContent('19:15');
  });

  test('overlapping periods are named in an error', async () => {
    const app = await openNewTimetable();
    await app.pickValue('Period 2 start', '10:00');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("This period can't start before the previous one ends");
  });

  test('an error disappears when its cause is corrected', async () => {
    const app = await openNewTimetable();
    await app.pickValue('Period 2 start', '10:00');
    await app.press('Save');

    await app.pickValue('Period 1 start', '08:00');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('leaving with changes asks first', async () => {
    const app = await openNewTimetable();

    await app.press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function failSave() {
    const app = await openNewTimetable();
    app.failWrites();
    await app.press('Save');
    return app;
  }

  test('shows "Couldn\'t save"', async () => {
    const app = await failSave();

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });

  test('keeps the form and its text', async () => {
    await failSave();

    expect(screen.getByDisplayValue('Fall')).toBeOnTheScreen();
  });
});

describe('an existing timetable', () => {
  test('removing a used period names the course', async () => {
    const app = await openEditForm({ courses: [buildCourse({ slots: [buildSlot({ time: buildPeriodTime(6) })] })] });
    await app.press('Decrease Periods a day');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Statistics uses a period that you removed/);
  });

  test('removing a used day names the course', async () => {
    const app = await openEditForm({ courses: [buildCourse()] });
    await app.press('Monday');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Statistics meets on a day that you removed/);
  });

  test('removing the term while a week list exists names the course', async () => {
    const app = await openEditForm({ term, courses: evenWeekCourses });
    await app.press('Remove term dates');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Statistics meets only in some weeks/);
  });

  test.each([
    ['Move with the term', [2, 4]],
    ['Keep their dates', [1, 3]],
  ])('after the start moves a week later, "%s" stores the weeks %j', async (choice, weekNumbers) => {
    const app = await openEditForm({ term, courses: evenWeekCourses });
    await app.pickValue('Dates start', '2025-04-14');
    await app.press('Save');

    await app.press(choice);

    expect(findActiveTimetable(app.database)?.courses[0]?.slots[0]?.recurrence).toMatchObject({ weekNumbers });
  });

  test('a start in the same week is saved without a question', async () => {
    const app = await openEditForm({ term, courses: evenWeekCourses });
    await app.pickValue('Dates start', '2025-04-09');

    await app.press('Save');

    expect(findActiveTimetable(app.database)?.term?.from).toBe('2025-04-09');
  });

  test('a substitute day that falls outside a shortened term is revealed with its error', async () => {
    const app = await openEditForm({ term, substituteDays: [{ date: '2025-07-24', sourceDate: '2025-07-14' }] });
    await app.pickValue('Dates end', '2025-07-18');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date within the term');
  });

  test('renaming reveals an error in a field that the rename form hides', async () => {
    const app = await openTimetableTab({ term, substituteDays: [{ date: '2025-08-07', sourceDate: '2025-07-14' }] });
    await app.chooseMenuItem('Rename');

    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date within the term');
  });

  test('a removed substitute day is deleted on save', async () => {
    const app = await openTimetableTab({ substituteDays: [{ date: '2025-07-24', sourceDate: '2025-07-14' }] });
    await app.chooseMenuItem('Holidays and day changes');
    await app.press('Remove Day change 1');

    await app.press('Save');

    expect(findActiveTimetable(app.database)?.substituteDays).toEqual([]);
  });
});

test('the next term has the same periods and no courses', async () => {
  const periods: Timetable['periods'] = [
    { startTime: '08:00', endTime: '08:50' },
    { startTime: '09:00', endTime: '09:50' },
  ];
  const app = await openTimetableTab({ term, periods, courses: [buildCourse()] }, { now: '2025-09-01T08:00' });
  await app.press('Home');
  await app.press('Start next term');
  await app.typeText('Timetable title', 'Fall');

  await app.press('Save');

  expect(findActiveTimetable(app.database)).toMatchObject({ title: 'Fall', periods, courses: [] });
});
