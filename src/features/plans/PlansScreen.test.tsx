import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildPlan,
  buildTimedTiming,
  buildTimetable,
} from '../../../test/builders';
import { openPlansTab, scrollMonthList } from '../../../test/plansTab';
import { upsertAssignments } from '../../database/assignments';
import type { Database } from '../../database/database';
import { upsertPlans } from '../../database/plans';
import { insertTimetable } from '../../database/timetables';
import type { Plan, Timetable } from '../../domain/model';

function seedFullMonday(database: Database) {
  insertTimetable(database, buildTimetable({ courses: [buildCourse()] }));
  upsertAssignments(database, [buildAssignment()]);
  upsertPlans(database, [
    buildPlan(),
    buildPlan({ title: 'Run', timing: buildTimedTiming('2025-05-12T07:00', '2025-05-12T07:30') }),
    buildPlan({ title: 'Festival', timing: { kind: 'allDay', startDate: '2025-05-12', endDate: '2025-05-12' } }),
  ]);
}

function renderPlan(overrides: Partial<Plan>) {
  return openPlansTab({ seed: (database) => upsertPlans(database, [buildPlan(overrides)]) });
}

function renderTimetable(overrides: Partial<Timetable>) {
  return openPlansTab({ seed: (database) => insertTimetable(database, buildTimetable(overrides)) });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('the month list', () => {
  test('names the markers of a day', async () => {
    await openPlansTab({ seed: seedFullMonday });

    expect(getButton('Monday 12 May, Today, classes, deadlines, plans')).toBeSelected();
  });

  test('keeps the header while most of the month is in view', async () => {
    await openPlansTab();

    await scrollMonthList(0.4);

    expect(getButton('May 2025')).toBeOnTheScreen();
  });

  test('shows the previous year above January', async () => {
    await openPlansTab();

    await scrollMonthList(-5);

    expect(getButton('December 2024')).toBeOnTheScreen();
  });

  test('loads the markers of a month a year ahead', async () => {
    await renderPlan({ timing: buildTimedTiming('2026-05-20T18:00', '2026-05-20T19:00') });

    await scrollMonthList(12);

    expect(getButton(/20 May 2026, plans$/)).toBeOnTheScreen();
  });

  test('marks the day of a plan after it is saved', async () => {
    const app = await openPlansTab();

    await app.press('Add plan');
    await app.typeText('Title', 'Dentist');
    await app.press('Save');

    expect(getButton('Monday 12 May, Today, plans')).toBeOnTheScreen();
  });

  test('Today returns to the current date', async () => {
    const app = await openPlansTab();
    await scrollMonthList(1);
    await app.press(/^Tuesday 3 June/);

    await app.press('Today');

    expect(getButton(/^Monday 12 May/)).toBeSelected();
  });

  test('the header goes to a picked date', async () => {
    const app = await openPlansTab();

    await app.pickValue('May 2025', '2025-11-03');

    expect(getButton('Monday 3 November')).toBeSelected();
  });

  test('an accessibility action goes to the next month', async () => {
    const app = await openPlansTab();

    await app.performAction('May 2025', 'Next month');

    expect(getButton('June 2025')).toBeOnTheScreen();
  });

  test('the selection follows today across midnight', async () => {
    const app = await openPlansTab();

    await app.setNow('2025-05-13T00:00');

    expect(getButton('Tuesday 13 May, Today')).toBeSelected();
  });

  test.each([
    [0, 'SMTWTFS'],
    [1, 'MTWTFSS'],
  ] as const)('with the week start %i has the columns %s', async (firstWeekday, expectedColumns) => {
    await openPlansTab({ locale: { firstWeekday } });

    const labels = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

    expect(labels.map(({ children }) => children).join('')).toBe(expectedColumns);
  });
});

describe("the day's list", () => {
  test('has all-day plans first, then every item by time', async () => {
    await openPlansTab({ seed: seedFullMonday });

    const titles = screen.getAllByText(/^(Festival|Run|Statistics|Part-time shift|Problem set 5)$/);

    expect(titles.flatMap(({ children }) => children)).toEqual([
      'Festival',
      'Run',
      'Statistics',
      'Part-time shift',
      'Problem set 5',
    ]);
  });

  test('counts its items by type', async () => {
    await openPlansTab({ seed: seedFullMonday });

    expect(screen.getByText('1 class · 1 due · 3 plans')).toBeOnTheScreen();
  });

  test('shows a multi-day plan on a day in its middle', async () => {
    await renderPlan({ title: 'Trip', timing: buildTimedTiming('2025-05-11T18:00', '2025-05-13T10:00') });

    expect(getButton(/Trip/)).toHaveTextContent(/All day.*Day 2 of 3/);
  });

  test('shows the end of an overnight plan on the next day', async () => {
    const app = await renderPlan({ title: 'Bar', timing: buildTimedTiming('2025-05-12T22:00', '2025-05-13T02:00') });

    await app.press(/^Tuesday 13 May/);

    expect(getButton(/Bar/)).toHaveTextContent(/Until.*2:00/);
  });

  test('does not show a plan on the day that it ends at 00:00', async () => {
    const app = await renderPlan({ timing: buildTimedTiming('2025-05-12T18:00', '2025-05-13T00:00') });

    await app.press(/^Tuesday 13 May/);

    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });

  test('names a holiday', async () => {
    const app = await renderTimetable({ holidays: [buildHoliday({ name: 'Founders Day', startDate: '2025-05-14' })] });

    await app.press('Wednesday 14 May, holiday');

    expect(screen.getByText('Founders Day')).toBeOnTheScreen();
  });

  test('names the source date of a substitute day', async () => {
    const app = await renderTimetable({ substituteDays: [{ date: '2025-05-15', sourceDate: '2025-05-05' }] });

    await app.press('Thursday 15 May, day change');

    expect(screen.getByText('Follows Mon 5 May')).toBeOnTheScreen();
  });

  test('adds a holiday on the selected day', async () => {
    const app = await renderTimetable({ courses: [buildCourse()] });
    await app.press('Monday 19 May, classes');

    await app.press('Holiday or day change');
    await app.press('Add holiday');
    await app.press('Save');

    expect(getButton('Monday 19 May, holiday')).toBeOnTheScreen();
  });

  test('has no day menu without a timetable', async () => {
    await openPlansTab();

    expect(screen.queryByRole('button', { name: 'Holiday or day change' })).toBeNull();
  });
});
