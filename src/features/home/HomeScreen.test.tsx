import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildPlan,
  buildSlot,
  buildTimetable,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { upsertAssignments } from '../../database/assignments';
import { upsertPlans } from '../../database/plans';
import { findActiveTimetable, insertTimetable } from '../../database/timetables';
import { toInstant } from '../../domain/times';

const MONDAY = '2025-05-12';
const term = { from: '2025-04-07', to: '2025-07-25' };
const statistics = buildCourse({ slots: [buildSlot({ id: 'slot' })] });
const english = buildCourse({ name: 'English', room: 'C5', slots: [buildSlot({ time: buildPeriodTime(3) })] });

function renderHome(now, timetable = {}) {
  return renderApp({
    now,
    seed: (database) =>
      insertTimetable(database, buildTimetable({ term, courses: [statistics, english], ...timetable })),
  });
}

function renderHomeWithAssignments(assignments) {
  return renderApp({ now: `${MONDAY}T08:00`, seed: (database) => upsertAssignments(database, assignments) });
}

describe('the next class card', () => {
  test('shows the room and a countdown with no tap', async () => {
    await renderHome(`${MONDAY}T10:32`);

    expect(screen.getByRole('button', { name: /in 8 min/ })).toHaveTextContent(/Statistics.*B201/);
  });

  test('says "in progress" from the start time', async () => {
    await renderHome(`${MONDAY}T10:40`);

    expect(screen.getByRole('button', { name: /in progress/ })).toHaveTextContent(/Statistics/);
  });

  test('moves to the next class at the end time', async () => {
    const app = await renderHome(`${MONDAY}T12:09`);

    await app.advanceMinutes(1);

    expect(screen.getByRole('button', { name: /in 50 min/ })).toHaveTextContent(/English/);
  });

  test('skips a cancelled class', async () => {
    await renderHome(`${MONDAY}T10:00`, {
      overrides: [buildOverride({ slotId: 'slot', scheduledDate: MONDAY, isCancelled: true })],
    });

    expect(screen.getByRole('button', { name: /in 3 hours/ })).toHaveTextContent(/English/);
  });

  test('shows the next class day after the last class', async () => {
    await renderHome(`${MONDAY}T15:00`);

    expect(screen.getByRole('button', { name: /Mon,? 19 May/ })).toHaveTextContent(/Statistics/);
  });
});

test('Home shows the new day at midnight with no touch', async () => {
  const app = await renderHome(`${MONDAY}T23:59`);

  await app.advanceMinutes(1);

  expect(screen.getByRole('heading', { name: /Tuesday,? 13 May/ })).toBeOnTheScreen();
});

describe('a day without classes', () => {
  test('names the holiday', async () => {
    await renderHome(`${MONDAY}T08:00`, { holidays: [buildHoliday({ name: 'Founders Day', startDate: MONDAY })] });

    expect(screen.getByText('Founders Day')).toBeOnTheScreen();
  });

  test('counts the days to the term start', async () => {
    await renderHome('2025-04-02T08:00');

    expect(screen.getByText('Term starts in 5 days')).toBeOnTheScreen();
  });

  test('offers the next term after the term end', async () => {
    await renderHome('2025-07-26T08:00');

    expect(screen.getByRole('button', { name: 'Start next term' })).toBeOnTheScreen();
  });

  test('after the term end, switches to a later term that already exists', async () => {
    const app = await renderApp({
      now: '2025-07-26T08:00',
      seed(database) {
        insertTimetable(database, buildTimetable({ title: 'Fall', term: { from: '2025-10-01', to: '2026-01-30' } }));
        insertTimetable(database, buildTimetable({ term }));
      },
    });

    await app.press('Switch to Fall');

    expect(findActiveTimetable(app.database)?.title).toBe('Fall');
  });

  test('switches to the timetable that covers today', async () => {
    const app = await renderApp({
      now: `${MONDAY}T08:00`,
      seed(database) {
        insertTimetable(database, buildTimetable({ term }));
        insertTimetable(database, buildTimetable({ title: 'Fall', term: { from: '2025-10-01', to: '2026-01-30' } }));
      },
    });

    await app.press('Switch');

    expect(findActiveTimetable(app.database).title).toBe('Spring 2025');
  });
});

describe('the exam countdown', () => {
  const courses = [
    buildCourse({ slots: [buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-05-26' } })] }),
  ];

  test('appears 14 days before', async () => {
    await renderHome(`${MONDAY}T08:00`, { courses });

    expect(screen.getByText('in 14 days')).toBeOnTheScreen();
  });

  test('does not appear 15 days before', async () => {
    await renderHome('2025-05-11T08:00', { courses });

    expect(screen.queryByRole('heading', { name: 'Exams' })).toBeNull();
  });
});

describe('due soon', () => {
  test('on Monday includes Thursday 23:59', async () => {
    await renderHomeWithAssignments([buildAssignment({ deadline: toInstant('2025-05-15', '23:59') })]);

    expect(screen.getByText('Problem set 5')).toBeOnTheScreen();
  });

  test('on Monday excludes Friday 00:00', async () => {
    await renderHomeWithAssignments([buildAssignment({ deadline: toInstant('2025-05-16', '00:00') })]);

    expect(screen.queryByText('Problem set 5')).toBeNull();
  });

  test('excludes a done assignment', async () => {
    await renderHomeWithAssignments([buildAssignment({ doneAt: toInstant(MONDAY, '07:00') })]);

    expect(screen.queryByText('Problem set 5')).toBeNull();
  });

  test('links to the overdue assignments beyond the five most recent', async () => {
    await renderHomeWithAssignments(
      Array.from({ length: 7 }, () => buildAssignment({ deadline: toInstant('2025-05-01', '23:59') })),
    );

    expect(screen.getByRole('button', { name: '2 more overdue assignments' })).toBeOnTheScreen();
  });
});

test('"No timetable yet" replaces only the class section', async () => {
  await renderApp({ now: `${MONDAY}T08:00`, seed: (database) => upsertPlans(database, [buildPlan()]) });

  expect(screen.getAllByText(/^(No timetable yet|Part-time shift)$/)).toHaveLength(2);
});

describe('attendance on Home', () => {
  const listStatuses = (app) => findActiveTimetable(app.database).attendanceRecords.map((record) => record.status);

  test('one tap marks a class that has begun', async () => {
    const app = await renderHome(`${MONDAY}T10:40`);

    await app.press(/Statistics.*Check in/);

    expect(listStatuses(app)).toEqual(['attended']);
  });

  test('the same button cycles to absent', async () => {
    const app = await renderHome(`${MONDAY}T10:40`);
    await app.press(/Statistics.*Check in/);

    await app.press(/Statistics.*Attended/);

    expect(listStatuses(app)).toEqual(['absent']);
  });

  test('a class that has not begun has no button', async () => {
    await renderHome(`${MONDAY}T10:39`);

    expect(screen.queryByText('Check in')).toBeNull();
  });

  test.each([0, 1])('the row warns at %i absences left', async (absenceLimit) => {
    await renderHome(`${MONDAY}T08:00`, { courses: [{ ...statistics, absenceLimit }] });

    expect(screen.getByText(new RegExp(`^${absenceLimit} absences? left$`))).toBeOnTheScreen();
  });

  test('the row does not warn at 2 absences left', async () => {
    await renderHome(`${MONDAY}T08:00`, { courses: [{ ...statistics, absenceLimit: 2 }] });

    expect(screen.queryByText(/absences? left/)).toBeNull();
  });
});

describe('an exam after the end of the term', () => {
  const examSlot = buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-08-04' } });
  const courses = [buildCourse({ slots: [examSlot] })];

  async function startNextTerm(now) {
    const app = await renderHome(now, { courses });
    await app.press(/Start next term/);
    await app.typeText('Timetable title', 'Fall');
    await app.pickValue('Dates start', '2025-10-01');
    await app.press('Save');
    return app;
  }

  test('is not repeated in a list of the next day', async () => {
    await renderHome('2025-07-28T08:00', { courses });

    expect(screen.queryByRole('heading', { name: 'Mon 4 Aug' })).toBeNull();
  });

  test('stays on Home once the next term is active', async () => {
    await startNextTerm('2025-07-28T08:00');

    expect(screen.getByText('Statistics · Mon 4 Aug')).toBeOnTheScreen();
  });

  test('offers no switch once it is over', async () => {
    await startNextTerm('2025-08-05T08:00');

    expect(screen.queryByRole('button', { name: 'Switch' })).toBeNull();
  });
});
