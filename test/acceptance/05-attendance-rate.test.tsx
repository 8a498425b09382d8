import { screen } from '@testing-library/react-native';

import { insertTimetable } from '../../src/database/timetables';
import { toInstant } from '../../src/domain/times';
import { buildCourse, buildTimetable } from '../builders';
import { renderApp } from '../renderApp';

const STATUS_CYCLE = ['Unrecorded', 'Attended', 'Absent', 'Cancelled'];

describe('5. Attendance rate', () => {
  async function markSession(app, date, status) {
    for (const currentStatus of STATUS_CYCLE.slice(0, STATUS_CYCLE.indexOf(status))) {
      await app.press(new RegExp(` ${date},.*: ${currentStatus}$`));
    }
  }

  beforeEach(async () => {
    const timetable = buildTimetable({ createdAt: toInstant('2025-05-12', '07:00'), courses: [buildCourse()] });
    const app = await renderApp({ now: '2025-05-12T08:00', seed: (database) => insertTimetable(database, timetable) });
    await app.press(/^Statistics, 10:40/);
    await markSession(app, '12 May', 'Attended');
    await markSession(app, '5 May', 'Attended');
    await markSession(app, '28 Apr', 'Attended');
    await markSession(app, '21 Apr', 'Absent');
    await markSession(app, '14 Apr', 'Cancelled');
  });

  test('the summary reads 3 / 1 / 1', () => {
    const labels = screen.getAllByLabelText(/^\w+: \d+$/).map((statistic) => statistic.props['aria-label']);

    expect(labels).toEqual(['Attended: 3', 'Absent: 1', 'Cancelled: 1']);
  });

  test('the rate is 75%', () => {
    expect(screen.getByRole('progressbar', { name: 'Attendance rate' })).toHaveTextContent('75%');
  });
});
