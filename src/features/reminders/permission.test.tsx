import { screen } from '@testing-library/react-native';

import { buildPlan } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { upsertPlans } from '../../database/plans';
import type { NotificationPermissionState } from '../../services/notifications';

const NOT_ASKED = { isGranted: false, canAskAgain: true };
const DENIED = { isGranted: false, canAskAgain: false };

/** One plan has a reminder. */
async function openSettings(permission: Partial<NotificationPermissionState> = {}) {
  const app = await renderApp({
    seed: (database) => upsertPlans(database, [buildPlan({ reminderOffsetMinutes: 30 })]),
    configureServices: ({ notificationPermissions }) => notificationPermissions.setState(permission),
  });
  await app.press('Settings');
  return app;
}

async function openDefaultReminders(permission: Partial<NotificationPermissionState>) {
  const app = await openSettings(permission);
  await app.press(/Default reminders/);
  return app;
}

describe('the system prompt', () => {
  test('is not shown at launch', async () => {
    const app = await openSettings(NOT_ASKED);

    expect(app.services.notificationPermissions.promptCount).toBe(0);
  });

  test('is shown when a reminder is enabled', async () => {
    const app = await openDefaultReminders(NOT_ASKED);

    await app.press('15 min');

    expect(app.services.notificationPermissions.promptCount).toBe(1);
  });

  test('is not shown when a reminder is disabled', async () => {
    const app = await openDefaultReminders(NOT_ASKED);

    await app.press(screen.getByRole('checkbox', { name: '1 day' }));

    expect(app.services.notificationPermissions.promptCount).toBe(0);
  });

  test('is not shown when the OS allows no prompt', async () => {
    const app = await openDefaultReminders(DENIED);

    await app.press('15 min');

    expect(app.services.notificationPermissions.promptCount).toBe(0);
  });

  test('is not repeated after a denial, although Android would allow it', async () => {
    const app = await openDefaultReminders(NOT_ASKED);
    app.services.notificationPermissions.promptAnswer = 'deny';
    await app.press('15 min');
    app.services.notificationPermissions.setState(NOT_ASKED);
    await app.enterForeground();

    await app.press('5 min');

    expect(app.services.notificationPermissions.promptCount).toBe(1);
  });
});

describe('without the permission', () => {
  test('Settings shows the banner', async () => {
    await openSettings(DENIED);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('the banner opens the system settings', async () => {
    const app = await openSettings(DENIED);

    await app.press('Open Settings');

    expect(app.services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a grant at the prompt schedules the saved reminders', async () => {
    const app = await openSettings(NOT_ASKED);

    await app.press('Allow');

    expect(app.services.notificationScheduler.pending).toHaveLength(1);
  });

  test('a grant in the system settings schedules the saved reminders on foreground', async () => {
    const app = await openSettings(DENIED);
    app.services.notificationPermissions.setState({ isGranted: true });

    await app.enterForeground();

    expect(app.services.notificationScheduler.pending).toHaveLength(1);
  });
});

describe('with the permission', () => {
  test('Settings shows it as allowed', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: /Permission.*Allowed/ })).toBeOnTheScreen();
  });

  test('no banner is shown', async () => {
    await openSettings();

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('muted channels are named', async () => {
    await openSettings({ mutedChannels: ['course', 'plan'] });

    expect(screen.getByText('Notifications are off for Classes and Plans')).toBeOnTheScreen();
  });
});

describe('exact alarms', () => {
  test('are offered after notifications are granted', async () => {
    const app = await openDefaultReminders({ ...NOT_ASKED, exactAlarms: 'denied' });

    await app.press('15 min');
    await app.press('Continue');

    expect(await app.services.notificationPermissions.getState()).toMatchObject({ exactAlarms: 'granted' });
  });

  test('are not offered again after a refusal', async () => {
    const app = await openDefaultReminders({ ...NOT_ASKED, exactAlarms: 'denied' });
    await app.press('15 min');
    await app.press('Not now');

    await app.press('5 min');

    expect(screen.queryByText('Get reminders on time?')).toBeNull();
  });

  test('have a banner while they are denied', async () => {
    await openSettings({ exactAlarms: 'denied' });

    expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();
  });

  test('can be granted from their row in Settings', async () => {
    const app = await openSettings({ exactAlarms: 'denied' });

    await app.press(/On-time reminders.*Off/);

    expect(screen.getByRole('button', { name: /On-time reminders.*Allowed/ })).toBeOnTheScreen();
  });

  test('have no row where the OS does not require them', async () => {
    await openSettings({ exactAlarms: 'notRequired' });

    expect(screen.queryByText('On-time reminders')).toBeNull();
  });
});
