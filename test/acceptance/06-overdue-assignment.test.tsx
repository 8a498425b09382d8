import { screen, within } from '@testing-library/react-native';

import { upsertAssignments } from '../../src/database/assignments';
import { toInstant } from '../../src/domain/times';
import { THEMES } from '../../src/ui/theme/theme';
import { buildAssignment } from '../builders';
import { renderApp } from '../renderApp';

const OVERDUE_ROW_NAME = 'Lab report 4, Report, Overdue, due Yesterday';

function renderAppWithOverdueReport() {
  const report = buildAssignment({ title: 'Lab report 4', kind: 'report', deadline: toInstant('2025-05-11', '23:59') });
  return renderApp({ now: '2025-05-12T08:00', seed: (database) => upsertAssignments(database, [report]) });
}

describe('6. Overdue assignment', () => {
  test('the row in Tasks is red', async () => {
    const app = await renderAppWithOverdueReport();

    await app.press(/^Tasks/);

    const row = screen.getByRole('button', { name: OVERDUE_ROW_NAME });
    expect(within(row).getByText('Lab report 4')).toHaveStyle({ color: THEMES.light.colors.danger });
  });

  test('the row also appears on Home', async () => {
    const app = await renderAppWithOverdueReport();
    await app.press(/^Tasks/);

    await app.press('Home');

    expect(screen.getByRole('button', { name: OVERDUE_ROW_NAME })).toBeOnTheScreen();
  });
});
