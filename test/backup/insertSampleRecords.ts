import { upsertAssignments } from '../../src/database/assignments';
import type { Database } from '../../src/database/database';
import { upsertPlans } from '../../src/database/plans';
import { updatePreferences } from '../../src/database/preferences';
import { insertTimetable } from '../../src/database/timetables';
import { toInstant } from '../../src/domain/times';
import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildPlan,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../builders';

/** A Monday in the sample's term, and the time of its last backup. */
export const SAMPLE_NOW = toInstant('2025-05-12', '08:00');

const statistics = buildCourse({
  id: 'statistics',
  instructor: 'Dr. Müller',
  memo: 'Bring "notes", a laptop 💻\nand C:\\data',
  absenceLimit: 3,
  notifyEnabled: true,
  slots: [
    buildSlot({ id: 'lecture', label: 'Lecture' }),
    buildSlot({
      id: 'lab',
      room: 'Lab 2',
      time: buildPeriodTime(3, 4),
      recurrence: buildWeeklyRecurrence(3, [1, 3, 7]),
    }),
    buildSlot({ id: 'retired', recurrence: buildWeeklyRecurrence(5), effectiveUntil: '2025-04-18' }),
    buildSlot({
      id: 'exam',
      isExam: true,
      time: { kind: 'customTime', startTime: '09:15', endTime: '11:15' },
      recurrence: { kind: 'oneDate', date: '2025-07-28' },
    }),
  ],
});

const activeTimetable = buildTimetable({
  id: 'spring',
  term: { from: '2025-04-07', to: '2025-07-25' },
  holidays: [buildHoliday({ id: 'golden-week', name: 'Golden Week', startDate: '2025-04-29', endDate: '2025-05-06' })],
  substituteDays: [{ date: '2025-05-08', sourceDate: '2025-05-05' }],
  courses: [statistics, buildCourse({ id: 'algebra', name: '線形代数', importKey: '線形代数', slots: [] })],
  overrides: [
    buildOverride({ slotId: 'lecture', scheduledDate: '2025-05-19', isCancelled: true }),
    buildOverride({
      slotId: 'lecture',
      scheduledDate: '2025-05-26',
      newDate: '2025-05-27',
      room: 'Hall 1',
      time: { startTime: '16:00', endTime: '17:30' },
    }),
  ],
  attendanceRecords: [
    { slotId: 'lecture', scheduledDate: '2025-04-07', status: 'attended' },
    { slotId: 'retired', scheduledDate: '2025-04-11', status: 'absent' },
  ],
});

/** Fills every table that a backup holds, with each variant of slot, override and plan. */
export function insertSampleRecords(database: Database) {
  insertTimetable(database, buildTimetable({ id: 'evening', title: 'Evening school', isActive: false }));
  insertTimetable(database, activeTimetable);
  upsertAssignments(database, [
    buildAssignment({ id: 'problem-set', courseId: 'statistics', reminderOffsetsMinutes: [180], seriesId: 'weekly' }),
    buildAssignment({ id: 'essay', title: 'Essay', doneAt: SAMPLE_NOW, customReminderAt: SAMPLE_NOW }),
  ]);
  upsertPlans(database, [
    buildPlan({ id: 'shift', location: 'Café', reminderOffsetMinutes: 30 }),
    buildPlan({
      id: 'trip',
      title: 'Trip',
      timing: { kind: 'allDay', startDate: '2025-05-17', endDate: '2025-05-18' },
    }),
  ]);
  updatePreferences(database, { weekStart: 0, showWeekend: true, lastBackupAt: SAMPLE_NOW });
}
