import { screen } from '@testing-library/react-native';

import { buildCourse, buildOverride, buildSlot, buildTimetable } from '../../../test/builders';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { deleteCourse } from '../../database/courseCommands';
import { findActiveTimetable, insertTimetable } from '../../database/timetables';
import type { Timetable } from '../../domain/model';

const SLOT = buildSlot();
const COURSE = buildCourse({ slots: [SLOT] });
const KEY = { slotId: SLOT.id, scheduledDate: '2025-05-12' } as const;
const SESSION_ROW = /^Statistics, \d/;

function loadTimetable(app: TestApp) {
  return findActiveTimetable(app.database) as Timetable;
}

function openHome(settings: Partial<Timetable> = {}) {
  return renderApp({
    seed: (database) => insertTimetable(database, buildTimetable({ courses: [COURSE], ...settings })),
  });
}

async function selectMenuItem(label: string, settings: Partial<Timetable> = {}) {
  const app = await openHome(settings);
  await app.longPress(SESSION_ROW);
  await app.press(label);
  return app;
}

describe('the session menu', () => {
  test('opens through an accessibility action', async () => {
    const app = await openHome();

    await app.performAction(SESSION_ROW, 'Cancel or change this class');

    expect(screen.getByRole('button', { name: 'Move to another date' })).toBeOnTheScreen();
  });

  test('cancels a session, which stays visible', async () => {
    await selectMenuItem('Cancel this class');

    expect(screen.getByRole('button', { name: 'Statistics, 10:40–12:10, Cancelled' })).toBeOnTheScreen();
  });

  test('restores a cancelled session', async () => {
    await selectMenuItem('Restore', { overrides: [buildOverride({ ...KEY, isCancelled: true })] });

    expect(screen.getByRole('button', { name: 'Statistics, 10:40–12:10, B201' })).toBeOnTheScreen();
  });
});

describe('changing a session', () => {
  test('shows the new room and time in its row', async () => {
    const app = await selectMenuItem('Change room or time');

    await app.typeText('Room', 'C3');
    await app.pickValue('Time start', '11:00');
    await app.press('Save');

    const name = 'Statistics, 11:00–12:30, Room changed to C3 · Time changed';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows a moved session on its new date', async () => {
    const app = await selectMenuItem('Move to another date');

    await app.pickValue('Date', '2025-05-14');
    await app.press('Save');
    await app.setNow('2025-05-14T08:00');

    expect(screen.getByRole('button', { name: /^Statistics, 10:40.*Moved from Mon,? 12 May$/ })).toBeOnTheScreen();
  });

  test('warns about an overlap', async () => {
    const app = await selectMenuItem('Move to another date');

    await app.pickValue('Date', '2025-05-19');

    expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Statistics. You can still save.');
  });

  test('refuses an end before the start', async () => {
    const app = await selectMenuItem('Change room or time');

    await app.pickValue('Time end', '10:00');
    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/end must be later than the start/);
  });

  async function saveWithFailedWrite() {
    const app = await selectMenuItem('Change room or time');
    await app.typeText('Room', 'C3');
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

    expect(screen.getByDisplayValue('C3')).toBeOnTheScreen();
  });

  test('stores nothing when the write fails', async () => {
    const app = await saveWithFailedWrite();

    expect(loadTimetable(app).overrides).toEqual([]);
  });

  test('reports a course that was deleted while the form was open', async () => {
    const app = await selectMenuItem('Change room or time');
    deleteCourse(app.database, COURSE.id, 'keep');

    await app.press('Save');

    expect(app.services.toast.showError).toHaveBeenCalledWith('This class is no longer on that date');
  });
});

describe('moving a recorded session past today', () => {
  const attendanceRecords = [{ ...KEY, status: 'absent' } as const];

  async function moveSessionToTomorrow() {
    const app = await selectMenuItem('Move to another date', { attendanceRecords });
    await app.pickValue('Date', '2025-05-13');
    await app.press('Save');
    return app;
  }

  test('changes nothing when the student goes back', async () => {
    const app = await moveSessionToTomorrow();

    await app.press('Go back');

    expect(loadTimetable(app)).toMatchObject({ attendanceRecords, overrides: [] });
  });

  test('deletes the record when the student confirms', async () => {
    const app = await moveSessionToTomorrow();

    await app.press('Remove mark');

    expect(loadTimetable(app)).toMatchObject({ attendanceRecords: [], overrides: [{ newDate: '2025-05-13' }] });
  });
});

describe('adding a one-date session', () => {
  async function openForm(menuItem: string) {
    const app = await openHome();
    await app.press(SESSION_ROW);
    await app.press('Add exam or make-up');
    await app.press(menuItem);
    return app;
  }

  test('stores an exam with its date, time and room', async () => {
    const app = await openForm('Add an exam');

    await app.pickValue('Date', '2025-07-30');
    await app.pickValue('Time start', '09:00');
    await app.typeText('Room', 'Great Hall');
    await app.press('Save');

    expect(loadTimetable(app).courses[0]?.slots[1]).toMatchObject({
      isExam: true,
      room: 'Great Hall',
      recurrence: { kind: 'oneDate', date: '2025-07-30' },
      time: { startTime: '09:00', endTime: '10:30' },
    });
  });

  test('stores a make-up class in the usual period', async () => {
    const app = await openForm('Add a make-up class');

    await app.pickValue('Date', '2025-05-17');
    await app.press('Save');

    expect(loadTimetable(app).courses[0]?.slots).toMatchObject([
      SLOT,
      { isExam: false, label: 'Make-up', time: SLOT.time, recurrence: { date: '2025-05-17' } },
    ]);
  });
});
