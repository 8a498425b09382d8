import { screen } from '@testing-library/react-native';

import { findActiveTimetable, insertTimetable } from '../../src/database/timetables';
import { buildCourse, buildTimetable } from '../builders';
import { renderApp } from '../renderApp';

async function saveSecondCourseOnMondayPeriod2() {
  const app = await renderApp({
    seed: (database) => insertTimetable(database, buildTimetable({ courses: [buildCourse({ name: 'Statistics' })] })),
  });
  await app.press('Timetable');
  await app.press('Tuesday, period 2, add class');
  await app.typeText('Class name', 'Microeconomics');
  await app.press(/^Tuesday · Period 2/);
  await app.press('Monday');
  await app.press('Tuesday');
  await app.press('Done');
  await app.press('Save');
  return app;
}

describe('2. Slot clash', () => {
  test('save is blocked', async () => {
    const app = await saveSecondCourseOnMondayPeriod2();

    expect(findActiveTimetable(app.database)?.courses).toMatchObject([{ name: 'Statistics' }]);
    expect(screen.getByDisplayValue('Microeconomics')).toBeOnTheScreen();
  });

  test('the clash message names the other class', async () => {
    await saveSecondCourseOnMondayPeriod2();

    expect(screen.getByRole('alert')).toHaveTextContent('Period already used by Statistics');
  });
});
