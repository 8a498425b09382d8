import { screen } from '@testing-library/react-native';

import { upsertAssignments } from '../../src/database/assignments';
import { toInstant } from '../../src/domain/times';
import { buildAssignment } from '../builders';
import { renderApp } from '../renderApp';

describe('7. Completing cancels reminders', () => {
  async function openTasks() {
    const assignment = buildAssignment({
      title: 'Essay',
      deadline: toInstant('2025-05-14', '23:59'),
      reminderOffsetsMinutes: [60],
    });
    const app = await renderApp({
      now: '2025-05-12T08:00',
      seed: (database) => upsertAssignments(database, [assignment]),
    });
    await app.press(/^Tasks/);
    return app;
  }

  test('the pending reminder is removed', async () => {
    const app = await openTasks();
    const { notificationScheduler } = app.services;
    expect(notificationScheduler.pending).toMatchObject([{ title: 'Essay', fireAt: toInstant('2025-05-14', '22:59') }]);

    await app.press('Done: Essay');

    expect(notificationScheduler.pending).toEqual([]);
  });

  test('the assignment appears under the Done filter', async () => {
    const app = await openTasks();

    await app.press('Done: Essay');
    await app.press(screen.getByRole('radio', { name: 'Done' }));

    expect(screen.getByRole('checkbox', { name: 'Done: Essay' })).toBeChecked();
  });
});
