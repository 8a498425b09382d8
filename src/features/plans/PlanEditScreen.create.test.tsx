import { screen } from '@testing-library/react-native';

import { buildCourse, buildPlan, buildTimetable } from '../../../test/builders';
import { listPlans, listPlanStartDates, openPlansTab } from '../../../test/plansTab';
import type { RenderAppOptions, TestApp } from '../../../test/renderApp';
import type { Database } from '../../database/database';
import { upsertPlans } from '../../database/plans';
import { insertTimetable } from '../../database/timetables';
import type { Plan } from '../../domain/model';
import { toInstant } from '../../domain/times';

function seedTerm(database: Database) {
  insertTimetable(
    database,
    buildTimetable({ term: { from: '2025-04-07', to: '2025-06-13' }, courses: [buildCourse()] }),
  );
}

async function openNewPlan(options: RenderAppOptions = {}) {
  const app = await openPlansTab(options);
  await app.press('Add plan');
  await app.typeText('Title', 'Dentist');
  return app;
}

async function openStoredPlan(overrides: Partial<Plan> = {}) {
  const app = await openPlansTab({ seed: (database) => upsertPlans(database, [buildPlan(overrides)]) });
  await app.press(/Part-time shift/);
  return app;
}

describe('a new plan', () => {
  test('has its title focused', async () => {
    await openNewPlan();

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  test('starts on the selected day', async () => {
    const app = await openPlansTab();
    await app.press(/^Tuesday 20 May/);

    await app.press('Add plan');

    expect(screen.getByRole('button', { name: 'Starts date' })).toHaveTextContent('Tue 20 May');
  });

  test('stores every field', async () => {
    const app = await openNewPlan();

    await app.press('Friends');
    await app.typeText('Place', ' High Street ');
    await app.pickValue('Starts time', '15:30');
    await app.press('30 min');
    await app.typeText('Memo', 'Bring the card');
    await app.press('Save');

    expect(listPlans(app)).toMatchObject([
      {
        title: 'Dentist',
        category: 'friends',
        location: 'High Street',
        timing: { start: toInstant('2025-05-12', '15:30'), end: toInstant('2025-05-12', '16:30') },
        reminderOffsetMinutes: 30,
        memo: 'Bring the card',
      },
    ]);
  });

  test('stores dates when it is all-day', async () => {
    const app = await openNewPlan();

    await app.press('All day');
    await app.pickValue('Ends date', '2025-05-14');
    await app.press('Save');

    expect(listPlans(app)[0]?.timing).toEqual({ kind: 'allDay', startDate: '2025-05-12', endDate: '2025-05-14' });
  });

  test('is filled by one tap on a recent plan', async () => {
    const recentPlan = buildPlan({ location: 'Station Café', reminderOffsetMinutes: 60 });
    const app = await openPlansTab({ seed: (database) => upsertPlans(database, [recentPlan]) });
    await app.press(/^Tuesday 20 May/);
    await app.press('Add plan');

    await app.press('Part-time shift · 18:00–22:00');
    await app.press('Save');

    expect(listPlans(app)[1]).toEqual({
      ...recentPlan,
      id: expect.any(String),
      timing: { kind: 'timed', start: toInstant('2025-05-20', '18:00'), end: toInstant('2025-05-20', '22:00') },
    });
  });

  test('is stored once after a double tap on Save', async () => {
    const app = await openNewPlan();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await app.emitEvent(() => {
      saveButton.props.onClick({ nativeEvent: {} });
      saveButton.props.onClick({ nativeEvent: {} });
    });

    expect(listPlans(app)).toHaveLength(1);
  });
});

describe('a repeat', () => {
  test('for the whole term takes at most 8 taps from Home', async () => {
    const app = await openNewPlan({ seed: seedTerm });

    await app.press('Part-time work');
    await app.press('Weekly');
    await app.press('Save');

    expect({ tapCount: app.getPressCount(), dates: listPlanStartDates(app) }).toEqual({
      tapCount: 5,
      dates: ['2025-05-12', '2025-05-19', '2025-05-26', '2025-06-02', '2025-06-09'],
    });
  });

  test('follows the chosen weekdays until the chosen date', async () => {
    const app = await openNewPlan();

    await app.press('Weekly');
    await app.press('Thursday');
    await app.pickValue('Until', '2025-05-19');
    await app.press('Save');

    expect(listPlanStartDates(app)).toEqual(['2025-05-12', '2025-05-15', '2025-05-19']);
  });

  test('every two weeks skips every other week', async () => {
    const app = await openNewPlan({ seed: seedTerm });

    await app.press('Every 2 weeks');
    await app.press('Save');

    expect(listPlanStartDates(app)).toEqual(['2025-05-12', '2025-05-26', '2025-06-09']);
  });

  test('without a weekday names the cause', async () => {
    const app = await openNewPlan();

    await app.press('Weekly');
    await app.press('Monday');
    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
  });
});

describe('an overlap', () => {
  test('with a class is named while editing', async () => {
    const app = await openNewPlan({ seed: seedTerm });

    await app.pickValue('Starts time', '11:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/Overlaps Statistics \(10:40–12:10\)/);
  });

  test('does not block saving', async () => {
    const app = await openNewPlan({ seed: seedTerm });
    await app.pickValue('Starts time', '11:00');

    await app.press('Save');

    expect(listPlans(app)).toHaveLength(1);
  });

  test('of a later occurrence is named with its date', async () => {
    const app = await openNewPlan({
      now: '2025-05-05T17:30',
      seed: (database) => upsertPlans(database, [buildPlan()]),
    });

    await app.press('Weekly');

    expect(screen.getByRole('alert')).toHaveTextContent(/Part-time shift \(Mon 12 May, 18:00–22:00\)/);
  });

  test('of a stored plan with itself is not reported', async () => {
    await openStoredPlan();

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('invalid input', () => {
  test('an empty title is named on Save', async () => {
    const app = await openNewPlan();

    await app.typeText('Title', '');
    await app.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("This can't be empty");
  });

  test('an end before the start is named at once', async () => {
    const app = await openNewPlan();

    await app.pickValue('Ends time', '08:30');

    expect(screen.getByRole('alert')).toHaveTextContent("The end can't be before the start");
  });
});

describe('a failed save', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await openNewPlan();
    app.failWrites();
    await app.press('Save');
  });

  test("shows Couldn't save", () => {
    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });

  test('keeps the form and its text', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  test('can be retried', async () => {
    app.allowWrites();

    await app.press('Save');

    expect(listPlans(app)).toHaveLength(1);
  });
});

describe('a reminder', () => {
  test('requests permission when it is enabled', async () => {
    const app = await openNewPlan({
      configureServices: (services) =>
        services.notificationPermissions.setState({ isGranted: false, canAskAgain: true }),
    });

    await app.press('10 min');

    expect(app.services.notificationPermissions.promptCount).toBe(1);
  });

  test('shows the banner when permission is denied', async () => {
    const app = await openNewPlan({
      configureServices: (services) =>
        services.notificationPermissions.setState({ isGranted: false, canAskAgain: false }),
    });

    await app.press('10 min');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('is cancelled when its plan is deleted', async () => {
    const app = await openStoredPlan({ reminderOffsetMinutes: 30 });

    await app.press('Delete plan');

    expect(app.services.notificationScheduler.pending).toEqual([]);
  });

  test('is restored by Undo', async () => {
    const app = await openStoredPlan({ reminderOffsetMinutes: 30 });
    await app.press('Delete plan');

    await app.press('Undo');

    expect(app.services.notificationScheduler.pending).toMatchObject([{ fireAt: toInstant('2025-05-12', '17:30') }]);
  });
});
