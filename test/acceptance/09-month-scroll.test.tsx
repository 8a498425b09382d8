import { screen } from '@testing-library/react-native';
import { openPlansTab, scrollMonthList } from '../plansTab';

describe('9. Month scroll', () => {
  test('scrolling past the end of March shows April of the same year in the header', async () => {
    await openPlansTab({ now: '2025-03-10T08:00' });

    await scrollMonthList(1);

    expect(screen.getByRole('button', { name: 'April 2025' })).toHaveTextContent('April 2025');
  });
});
