import { screen } from '@testing-library/react-native';

import { buildPlan, buildPlanInput } from '../../../test/builders';
import { listPlans, listPlanStartDates, openPlansTab } from '../../../test/plansTab';
import { createPlans } from '../../database/planCommands';
import { deletePlans, upsertPlans } from '../../database/plans';
import type { Plan } from '../../domain/model';

async function openStoredPlan(overrides: Partial<Plan> = {}) {
  const app = await openPlansTab({ seed: (database) => upsertPlans(database, [buildPlan(overrides)]) });
  await app.press(/Part-time shift/);
  return app;
}

/** Opens the second of three weekly plans. */
async function openSeries() {
  const input = buildPlanInput({ repeat: { intervalWeeks: 1, weekdays: [1], until: '2025-05-26' } });
  const app = await openPlansTab({ now: '2025-05-19T08:00', seed: (database) => createPlans(database, input) });
  await app.press(/Part-time shift/);
  return app;
}

describe('a stored plan', () => {
  test('asks before a changed time is discarded', async () => {
    const app = await openStoredPlan();
    await app.pickValue('Starts time', '17:00');

    await app.press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('opens a link in its memo', async () => {
    const app = await openStoredPlan({ memo: 'Rota: https://example.com/rota' });

    await app.press(/example\.com\/rota/);

    expect(app.services.system.openUrl).toHaveBeenCalledWith('https://example.com/rota');
  });

  test('is stored again when it was deleted while open', async () => {
    const app = await openStoredPlan();
    await app.typeText('Title', 'Late shift');
    deletePlans(app.database, listPlans(app));

    await app.press('Save');

    expect(listPlans(app)).toMatchObject([{ title: 'Late shift' }]);
  });

  test('says so when it was deleted before it opened', async () => {
    const app = await openPlansTab({ seed: (database) => upsertPlans(database, [buildPlan()]) });
    deletePlans(app.database, listPlans(app));

    await app.press(/Part-time shift/);

    expect(screen.getByText('This plan was deleted')).toBeOnTheScreen();
  });
});

describe('a plan in a series', () => {
  test.each([
    ['This one', ['Part-time shift', 'Bar', 'Part-time shift']],
    ['This and following', ['Part-time shift', 'Bar', 'Bar']],
  ])('is renamed with "%s"', async (choice, expectedTitles) => {
    const app = await openSeries();
    await app.typeText('Title', 'Bar');

    await app.press('Save');
    await app.press(choice);

    expect(listPlans(app).map(({ title }) => title)).toEqual(expectedTitles);
  });

  test('keeps the form when the choice is cancelled', async () => {
    const app = await openSeries();
    await app.typeText('Title', 'Bar');

    await app.press('Save');
    await app.press('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bar');
  });

  test('closes without a choice when nothing changed', async () => {
    const app = await openSeries();

    await app.press('Save');

    expect(screen.getByRole('button', { name: 'May 2025' })).toBeOnTheScreen();
  });

  test('is deleted with the following ones', async () => {
    const app = await openSeries();

    await app.press('Delete plan');
    await app.press('This and following');

    expect(listPlanStartDates(app)).toEqual(['2025-05-12']);
  });
});
