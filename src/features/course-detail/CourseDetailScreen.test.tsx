import { screen } from '@testing-library/react-native';

import { buildCourse, buildHoliday, buildOverride, buildSlot, buildTimetable } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { findActiveTimetable, insertTimetable } from '../../database/timetables';
import type { Timetable } from '../../domain/model';

const TERM = { from: '2025-05-05', to: '2025-05-30' } as const;
const WEEKLY_SLOT = buildSlot();
const EXAM_SLOT = buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-06-04' } });

async function openCourseDetail(settings: Partial<Timetable>) {
  const courses = [buildCourse({ slots: [WEEKLY_SLOT, EXAM_SLOT] })];
  const app = await renderApp({
    seed: (database) => insertTimetable(database, buildTimetable({ term: TERM, courses, ...settings })),
  });
  await app.press(/^Statistics, 10:40/);
  return app;
}

describe("the heading's exam line", () => {
  const key = { slotId: EXAM_SLOT.id, scheduledDate: '2025-06-04' } as const;

  test('shows the new date of a moved exam', async () => {
    await openCourseDetail({ overrides: [buildOverride({ ...key, newDate: '2025-06-06' })] });

    expect(screen.getByText(/^Exam · Fri 6 Jun/)).toBeOnTheScreen();
  });

  test('says that an exam is cancelled', async () => {
    await openCourseDetail({ overrides: [buildOverride({ ...key, isCancelled: true })] });

    expect(screen.getByText(/^Exam · Wed 4 Jun/).parent).toHaveTextContent(/Cancelled/);
  });
});

describe('a record whose date became a holiday', () => {
  const record = { slotId: WEEKLY_SLOT.id, scheduledDate: '2025-05-05', status: 'cancelled' } as const;
  const settings = { holidays: [buildHoliday({ startDate: record.scheduledDate })], attendanceRecords: [record] };

  test('cycles from cancelled to attended', async () => {
    const app = await openCourseDetail(settings);

    await app.press(/5 May.*: Cancelled/);

    expect(findActiveTimetable(app.database)?.attendanceRecords).toEqual([{ ...record, status: 'attended' }]);
  });

  test('is deleted from the menu of its row', async () => {
    const app = await openCourseDetail(settings);
    await app.press(/No longer in the timetable/);

    await app.press('Remove mark');

    expect(findActiveTimetable(app.database)?.attendanceRecords).toEqual([]);
  });
});
