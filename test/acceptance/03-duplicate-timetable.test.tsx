import { screen } from '@testing-library/react-native';

import { findActiveTimetable } from '../../src/database/timetables';
import { buildCourse, buildPeriodTime, buildSlot } from '../builders';
import { openTimetableTab } from '../timetableTab';

const COURSE_NAMES = ['Statistics', 'Algorithms', 'Economics'];

async function duplicateAndOpenCopy() {
  const app = await openTimetableTab({
    title: 'Spring 2025',
    courses: COURSE_NAMES.map((name, index) =>
      buildCourse({ name, slots: [buildSlot({ id: name, time: buildPeriodTime(index + 1) })] }),
    ),
    attendanceRecords: COURSE_NAMES.map((slotId) => ({ slotId, scheduledDate: '2025-05-05', status: 'attended' })),
  });
  await app.chooseMenuItem('Duplicate');
  await app.press('Spring 2025');
  await app.press('Spring 2025 (copy)');
  return app;
}

describe('3. Duplicate a timetable', () => {
  test('the copy is titled "Spring 2025 (copy)"', async () => {
    await duplicateAndOpenCopy();

    expect(screen.getByRole('button', { name: 'Spring 2025 (copy)' })).toBeOnTheScreen();
  });

  test('the copy has 3 classes', async () => {
    await duplicateAndOpenCopy();

    expect(
      screen.getAllByRole('button', { name: /^Monday, period \d, (Statistics|Algorithms|Economics)/ }),
    ).toHaveLength(3);
  });

  test('the copy has 0 attendance records', async () => {
    const app = await duplicateAndOpenCopy();

    expect(findActiveTimetable(app.database)).toMatchObject({ title: 'Spring 2025 (copy)', attendanceRecords: [] });
  });
});
