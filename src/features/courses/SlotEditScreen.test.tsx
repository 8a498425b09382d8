import { screen } from '@testing-library/react-native';

import { buildCourse, buildSlot, buildTimetable } from '../../../test/builders';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { findActiveTimetable, insertTimetable } from '../../database/timetables';
import type { Timetable } from '../../domain/model';

const TERM = { from: '2025-04-07', to: '2025-05-30' } as const;
const SLOT = buildSlot();
const RECORD = { slotId: SLOT.id, scheduledDate: '2025-05-05', status: 'attended' } as const;

/** Opens the editor of Statistics' slot on Monday, period 2. */
async function openSlotEditor(settings: Partial<Timetable> = {}) {
  const timetable = buildTimetable({ term: TERM, courses: [buildCourse({ slots: [SLOT] })], ...settings });
  const app = await renderApp({ seed: (database) => insertTimetable(database, timetable) });
  await app.press(/^Statistics, 10:40/);
  await app.press('Edit');
  await app.press(/ · Period 2/);
  return app;
}

async function saveSlots(app: TestApp) {
  await app.press('Done');
  await app.press('Save');
  return findActiveTimetable(app.database)?.courses[0]?.slots;
}

test('several weekdays become one slot each, and the original weekday keeps its slot', async () => {
  const app = await openSlotEditor();

  await app.press('Sunday');
  await app.press('Friday');

  expect(await saveSlots(app)).toMatchObject([SLOT, { recurrence: { weekday: 0 } }, { recurrence: { weekday: 5 } }]);
});

test('an adjacent period extends the slot', async () => {
  const app = await openSlotEditor();

  await app.press('Period 3');

  expect(await saveSlots(app)).toMatchObject([{ time: { periodFrom: 2, periodTo: 3 } }]);
});

describe('an added slot, which defaults to period 2', () => {
  async function addFridaySlot() {
    const app = await openSlotEditor();
    await app.press('Done');
    await app.press('Add another time');
    await app.press('Friday');
    return app;
  }

  test('takes the first pressed period instead', async () => {
    const app = await addFridaySlot();

    await app.press('Period 3');

    expect(await saveSlots(app)).toMatchObject([SLOT, { time: { periodFrom: 3, periodTo: 3 } }]);
  });

  test('is extended by the second pressed period', async () => {
    const app = await addFridaySlot();

    await app.press('Period 3');
    await app.press('Period 4');

    expect(await saveSlots(app)).toMatchObject([SLOT, { time: { periodFrom: 3, periodTo: 4 } }]);
  });
});

test('a custom time keeps its duration when the start moves', async () => {
  const app = await openSlotEditor();

  await app.press('Own times');
  await app.pickValue('Time start', '11:00');

  expect(await saveSlots(app)).toMatchObject([{ time: { startTime: '11:00', endTime: '12:30' } }]);
});

test('the room, the label and the reminder are stored on the slot', async () => {
  const app = await openSlotEditor();

  await app.typeText('Room', 'Lab 2');
  await app.typeText('Label', 'Lab');
  await app.press('Remind me for this time');

  expect(await saveSlots(app)).toMatchObject([{ room: 'Lab 2', label: 'Lab', notify: false }]);
});

test('a one-date slot can be an exam', async () => {
  const app = await openSlotEditor();

  await app.press('One date');
  await app.pickValue('Date', '2025-06-04');
  await app.press('Exam');

  expect(await saveSlots(app)).toMatchObject([{ isExam: true, recurrence: { kind: 'oneDate', date: '2025-06-04' } }]);
});

test('even weeks show their dates', async () => {
  const app = await openSlotEditor();

  await app.press('Even');

  expect(screen.getByText('Weeks · 4 classes, first on 14 Apr')).toBeOnTheScreen();
  expect(screen.getByText('14 Apr, 28 Apr, 12 May, 26 May')).toBeOnTheScreen();
});

test('toggling a week turns a pattern into chosen weeks', async () => {
  const app = await openSlotEditor();

  await app.press('Odd');
  await app.press('Week 8');

  expect(await saveSlots(app)).toMatchObject([{ recurrence: { weekNumbers: [1, 3, 5, 7, 8] } }]);
});

test('Class Edit says that the history stays when a slot with records moves', async () => {
  const app = await openSlotEditor({ attendanceRecords: [RECORD] });

  await app.press('Tuesday');
  await app.press('Monday');
  await app.press('Done');

  expect(screen.getByText('Earlier classes and their attendance stay as they are.')).toBeOnTheScreen();
});

test('Cancel leaves the slot unchanged', async () => {
  const app = await openSlotEditor();

  await app.press('Period 5');
  await app.press('Cancel');
  await app.press('Discard');

  expect(screen.getByText('Monday · Period 2')).toBeOnTheScreen();
});

describe('an impossible entry', () => {
  test('has no weekday', async () => {
    const app = await openSlotEditor();

    await app.press('Monday');
    await app.press('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
  });

  test('has no week', async () => {
    const app = await openSlotEditor();

    await app.press('Choose');
    await app.press('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one week');
  });

  test('ends when it starts', async () => {
    const app = await openSlotEditor();

    await app.press('Own times');
    await app.pickValue('Time end', '10:40');
    await app.press('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/end must be later than the start/);
  });

  test('names every cause at once', async () => {
    const app = await openSlotEditor();

    await app.press('Monday');
    await app.press('Choose');
    await app.press('Done');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  test('has a week list without term dates', async () => {
    const app = await openSlotEditor({ term: null });

    await app.press('Odd');
    await app.press('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/Set the term dates/);
  });

  test('is an exam with an attendance record', async () => {
    const slots = [{ ...SLOT, recurrence: { kind: 'oneDate', date: '2025-05-12' } } as const];
    const attendanceRecords = [{ ...RECORD, scheduledDate: '2025-05-12' } as const];
    const app = await openSlotEditor({ courses: [buildCourse({ slots })], attendanceRecords });

    await app.press('Exam');
    await app.press('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/exams take none/);
  });
});
