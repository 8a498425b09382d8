import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { upsertPlans } from '../../src/database/plans';
import { buildPlan } from '../builders';
import { openPlansTab } from '../plansTab';

function renderStoredPlan() {
  return openPlansTab({ seed: (database) => upsertPlans(database, [buildPlan({ title: 'Dentist' })]) });
}

describe('12. Offline use', () => {
  beforeEach(() => {
    onlineManager.setOnline(false);
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  });

  test('adding a plan succeeds', async () => {
    const app = await openPlansTab();

    await app.press('Add plan');
    await app.typeText('Title', 'Dentist');
    await app.press('Save');

    expect(await screen.findByRole('button', { name: /Dentist/ })).toBeOnTheScreen();
  });

  test('editing a plan succeeds', async () => {
    const app = await renderStoredPlan();

    await app.press(/Dentist/);
    await app.typeText('Title', 'Optician');
    await app.press('Save');

    expect(await screen.findByRole('button', { name: /Optician/ })).toBeOnTheScreen();
  });

  test('deleting a plan succeeds', async () => {
    const app = await renderStoredPlan();

    await app.press(/Dentist/);
    await app.press('Delete plan');

    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
  });
});
