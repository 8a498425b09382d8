import { screen } from '@testing-library/react-native';

import { buildCourse, buildHoliday } from '../../../test/builders';
import { openTimetableTab } from '../../../test/timetableTab';
import { findActiveTimetable } from '../../database/timetables';
import type { Timetable } from '../../domain/model';

const holidays = [buildHoliday({ name: 'Open day', startDate: '2025-05-15' })];

async function chooseDayAction(label: string, overrides: Partial<Timetable> = {}) {
  const app = await openTimetableTab(overrides);
  await app.press(/^Thursday 15 May/);
  await app.press(label);
  return app;
}

test('a holiday is added on the chosen day', async () => {
  const app = await chooseDayAction('Add holiday');
  await app.typeText('Name', 'Open day');

  await app.press('Save');

  expect(screen.getByRole('button', { name: 'Thursday 15 May, Open day' })).toBeOnTheScreen();
});

test('an edited holiday replaces the stored one', async () => {
  const app = await chooseDayAction('Edit holiday', { holidays });
  await app.pickValue('Dates end', '2025-05-16');

  await app.press('Save');

  expect(findActiveTimetable(app.database)?.holidays).toEqual([{ ...holidays[0], endDate: '2025-05-16' }]);
});

test('a holiday is removed', async () => {
  const app = await chooseDayAction('Remove holiday', { holidays });

  expect(findActiveTimetable(app.database)?.holidays).toEqual([]);
});

test('Undo restores a removed holiday', async () => {
  const app = await chooseDayAction('Remove holiday', { holidays });

  await app.press('Undo');

  expect(findActiveTimetable(app.database)?.holidays).toEqual(holidays);
});

test('a substitute day shows the courses of the day that it follows', async () => {
  const app = await chooseDayAction('Add day change', { courses: [buildCourse()] });
  await app.pickValue('Follows', '2025-05-12');

  await app.press('Save');

  expect(screen.getByRole('button', { name: 'Thursday, period 2, Statistics, B201' })).toBeOnTheScreen();
});

test('a substitute day that follows itself is refused with the cause', async () => {
  const app = await chooseDayAction('Add day change');
  await app.pickValue('Follows', '2025-05-15');

  await app.press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("A day can't follow itself. Choose another date.");
});

test('a substitute day does not replace the one on another date', async () => {
  const app = await chooseDayAction('Add day change', {
    substituteDays: [{ date: '2025-05-16', sourceDate: '2025-05-12' }],
  });
  await app.pickValue('Date', '2025-05-16');

  await app.press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This date already has a day change');
});
