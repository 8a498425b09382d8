import { screen } from '@testing-library/react-native';

import { openTimetableTab } from '../timetableTab';

async function renameToFall() {
  const app = await openTimetableTab({ title: 'Spring 2025' });
  await app.chooseMenuItem('Rename');
  await app.typeText('Timetable title', 'Fall');
  await app.press('Save');
  return app;
}

describe('4. Rename a timetable', () => {
  test('the header shows "Fall"', async () => {
    await renameToFall();

    expect(screen.getByRole('button', { name: 'Fall' })).toBeOnTheScreen();
  });

  test('Home shows "Fall"', async () => {
    const app = await renameToFall();

    await app.press('Home');

    expect(screen.getByText('Fall')).toBeOnTheScreen();
  });
});
