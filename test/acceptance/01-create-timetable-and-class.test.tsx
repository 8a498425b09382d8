import { screen, within } from '@testing-library/react-native';

import { findActiveTimetable } from '../../src/database/timetables';
import { renderApp } from '../renderApp';

async function createTimetableWithStatistics() {
  const app = await renderApp({ now: '2025-05-12T08:00' });
  await app.press('Set up timetable');
  await app.typeText('Timetable title', 'Spring 2025');
  await app.press('Save');
  await app.press('Timetable');
  await app.press('Monday, period 2, add class');
  await app.typeText('Class name', 'Statistics');
  await app.typeText('Room', 'B201');
  await app.press('Save');
  return app;
}

describe('1. Create a timetable and class', () => {
  test('the grid cell shows Statistics and B201', async () => {
    await createTimetableWithStatistics();

    const cell = within(screen.getByRole('button', { name: 'Monday, period 2, Statistics, B201' }));
    expect(cell.getByText('Statistics')).toBeOnTheScreen();
    expect(cell.getByText('B201')).toBeOnTheScreen();
  });

  test('on a Monday, Home lists the class', async () => {
    const app = await createTimetableWithStatistics();

    await app.press('Home');

    expect(screen.getByRole('button', { name: 'Statistics, 10:40–12:10, B201' })).toBeOnTheScreen();
  });

  test('the class has 2 credits', async () => {
    const app = await createTimetableWithStatistics();

    expect(findActiveTimetable(app.database)).toMatchObject({ title: 'Spring 2025', courses: [{ credits: 2 }] });
  });
});
