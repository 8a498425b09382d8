import { screen } from '@testing-library/react-native';
import { upsertAssignments } from '../../src/database/assignments';
import { upsertPlans } from '../../src/database/plans';
import { insertTimetable } from '../../src/database/timetables';
import { buildAssignment, buildCourse, buildPlan, buildTimetable } from '../builders';
import { openPlansTab } from '../plansTab';

describe('8. Calendar aggregation', () => {
  beforeEach(async () => {
    const app = await openPlansTab({
      now: '2025-05-02T08:00',
      seed: (database) => {
        insertTimetable(database, buildTimetable({ courses: [buildCourse({ name: 'Statistics' })] }));
        upsertPlans(database, [buildPlan({ title: 'Part-time shift' })]);
        upsertAssignments(database, [buildAssignment({ title: 'Problem set 5' })]);
      },
    });
    await app.press(/^Monday 12 May/);
  });

  test('the 12th lists the plan', () => {
    expect(screen.getByRole('button', { name: /Part-time shift/ })).toBeOnTheScreen();
  });

  test('the 12th lists the assignment', () => {
    expect(screen.getByRole('button', { name: /Problem set 5/ })).toBeOnTheScreen();
  });

  test("the 12th lists that weekday's classes", () => {
    expect(screen.getByRole('button', { name: /Statistics/ })).toBeOnTheScreen();
  });
});
