import { upsertAssignments } from '../../src/database/assignments';
import type { Database } from '../../src/database/database';
import { upsertPlans } from '../../src/database/plans';
import { insertTimetable } from '../../src/database/timetables';
import { toInstant } from '../../src/domain/times';
import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildPeriodTime,
  buildPlan,
  buildSlot,
  buildTimetable,
} from '../builders';

/** Stores enough around Monday 2025-05-12 for every screen to show rows of each kind. */
export function seedSemester(database: Database) {
  const examSlot = buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-05-22' } });
  const statistics = buildCourse({ memo: 'https://example.edu/statistics', absenceLimit: 1, notifyEnabled: true });
  const algebra = buildCourse({ name: 'Linear Algebra', slots: [buildSlot({ time: buildPeriodTime(1) }), examSlot] });
  insertTimetable(
    database,
    buildTimetable({
      term: { from: '2025-04-07', to: '2025-07-25' },
      holidays: [buildHoliday({ startDate: '2025-05-14' })],
      substituteDays: [{ date: '2025-05-16', sourceDate: '2025-05-14' }],
      courses: [statistics, algebra],
    }),
  );
  upsertAssignments(database, [
    buildAssignment({ title: 'Lab report 4', deadline: toInstant('2025-05-11', '23:59') }),
    buildAssignment({ title: 'Standard errors', courseId: statistics.id, reminderOffsetsMinutes: [60] }),
  ]);
  upsertPlans(database, [buildPlan({ location: 'Station Café', reminderOffsetMinutes: 60 })]);
}
