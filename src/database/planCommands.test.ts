/** @jest-environment ./test/timeZone/timeZoneEnvironment.js */
import { buildPlan, buildPlanInput, buildPlanSchedule } from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import { setTimeZone } from '../../test/timeZone/setTimeZone';
import type { PlanInput } from '../domain/plans/planForm';
import { toSchedule } from '../domain/plans/planSchedule';
import type { SeriesScope } from '../domain/series';
import type { Database } from './database';
import { createPlans, deletePlansInScope, updatePlans } from './planCommands';
import { listPlansInRange, listRecentPlans, selectPlans, upsertPlans } from './plans';

const THREE_MONDAYS: PlanInput['repeat'] = { intervalWeeks: 1, weekdays: [1], until: '2025-05-26' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listPlans() {
  return selectPlans(database, undefined);
}

function listStarts() {
  return listPlans()
    .map(({ timing }) => toSchedule(timing))
    .map(({ startDate, startTime }) => `${startDate} ${startTime}`);
}

describe('createPlans', () => {
  test('the plans of a repeat share one seriesId', () => {
    createPlans(database, buildPlanInput({ repeat: THREE_MONDAYS }));

    expect([...new Set(listPlans().map(({ seriesId }) => seriesId))]).toEqual([expect.any(String)]);
  });

  test('a plan without a repeat has no seriesId', () => {
    createPlans(database, buildPlanInput());

    expect(listPlans()).toMatchObject([{ seriesId: null }]);
  });

  test('a weekly 18:00 shift stays at 18:00 across a DST change', () => {
    setTimeZone('America/New_York');
    const schedule = buildPlanSchedule({ startDate: '2027-03-08' });

    createPlans(database, buildPlanInput({ schedule, repeat: { ...THREE_MONDAYS, until: '2027-03-15' } }));

    expect(listPlans().map(({ timing }) => timing)).toMatchObject([
      { start: Date.parse('2027-03-08T18:00-05:00') },
      { start: Date.parse('2027-03-15T18:00-04:00') },
    ]);
  });

  test('an all-day plan entered for 12 December in Tokyo is on 12 December in Chicago', () => {
    setTimeZone('Asia/Tokyo');
    createPlans(database, buildPlanInput({ schedule: buildPlanSchedule({ isAllDay: true, startDate: '2026-12-12' }) }));

    setTimeZone('America/Chicago');
    const dates = (['2026-12-11', '2026-12-12', '2026-12-13'] as const).filter(
      (date) => listPlansInRange(database, { from: date, to: date }).length > 0,
    );

    expect(dates).toEqual(['2026-12-12']);
  });
});

test('adding a repeat to a stored plan makes it the first of a series', () => {
  const plan = buildPlan();
  upsertPlans(database, [plan]);

  updatePlans(database, plan.id, buildPlanInput({ repeat: THREE_MONDAYS }), 'single');

  const seriesId = expect.any(String);
  expect(listPlans()).toMatchObject([{ id: plan.id, seriesId }, { seriesId }, { seriesId }]);
});

describe('the second plan of a series of three', () => {
  const secondSchedule = buildPlanSchedule({ startDate: '2025-05-19' });
  let planId: string;

  beforeEach(() => {
    createPlans(database, buildPlanInput({ repeat: THREE_MONDAYS }));
    planId = listPlans()[1]!.id;
  });

  function updateSecondPlan(overrides: Partial<PlanInput>, scope: SeriesScope) {
    updatePlans(database, planId, buildPlanInput({ schedule: secondSchedule, ...overrides }), scope);
  }

  test('is renamed alone with the scope single', () => {
    updateSecondPlan({ title: 'Bar' }, 'single');

    expect(listPlans().map(({ title }) => title)).toEqual(['Part-time shift', 'Bar', 'Part-time shift']);
  });

  test('is renamed with the third with the scope following', () => {
    updateSecondPlan({ title: 'Bar' }, 'following');

    expect(listPlans().map(({ title }) => title)).toEqual(['Part-time shift', 'Bar', 'Bar']);
  });

  test('moves the third by the same days and to the same time', () => {
    updateSecondPlan({ schedule: buildPlanSchedule({ startDate: '2025-05-20', startTime: '17:00' }) }, 'following');

    expect(listStarts()).toEqual(['2025-05-12 18:00', '2025-05-20 17:00', '2025-05-27 17:00']);
  });

  test('keeps the own memo of the third when both are renamed', () => {
    upsertPlans(database, [{ ...listPlans()[2]!, memo: 'Payday' }]);

    updateSecondPlan({ title: 'Bar' }, 'following');

    expect(listPlans()[2]?.memo).toBe('Payday');
  });

  test('is deleted alone with the scope single', () => {
    deletePlansInScope(database, planId, 'single');

    expect(listStarts()).toEqual(['2025-05-12 18:00', '2025-05-26 18:00']);
  });

  test('is deleted with the third with the scope following', () => {
    deletePlansInScope(database, planId, 'following');

    expect(listStarts()).toEqual(['2025-05-12 18:00']);
  });

  test('is restored with the third from the result of the deletion', () => {
    const expectedPlans = listPlans();

    upsertPlans(database, deletePlansInScope(database, planId, 'following'));

    expect(listPlans()).toEqual(expectedPlans);
  });
});

describe('listRecentPlans', () => {
  test('lists the newest plan first and a series once', () => {
    createPlans(database, buildPlanInput({ title: 'Dentist' }));
    createPlans(database, buildPlanInput({ title: 'Shift', repeat: THREE_MONDAYS }));

    expect(listRecentPlans(database, 10).map(({ title }) => title)).toEqual(['Shift', 'Dentist']);
  });

  test('leaves out imported plans', () => {
    upsertPlans(database, [buildPlan({ importKey: 'uid-1' })]);

    expect(listRecentPlans(database, 10)).toEqual([]);
  });
});
