import { toast } from 'burnt';
import { deviceToast } from './toast';

jest.mock('burnt', () => ({ toast: jest.fn() }));

test('shows a success message as the title of a done toast', () => {
  deviceToast.showSuccess('Saved');

  expect(toast).toHaveBeenLastCalledWith({ title: 'Saved', preset: 'done', duration: 2 });
});

test('shows an error message as the title of an error toast', () => {
  deviceToast.showError("Couldn't save");

  expect(toast).toHaveBeenLastCalledWith({ title: "Couldn't save", preset: 'error', haptic: 'error', duration: 4 });
});
