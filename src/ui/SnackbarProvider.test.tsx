import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { Button } from './Button';
import { SnackbarProvider, useSnackbar } from './SnackbarProvider';

function DeleteButton({ onUndo }) {
  const snackbar = useSnackbar();
  return (
    <Button
      label="Delete"
      onPress={() => snackbar.show({ message: 'Deleted', actionLabel: 'Undo', onAction: onUndo })}
    />
  );
}

async function showSnackbar(onUndo) {
  await renderWithProviders(
    <SnackbarProvider>
      <DeleteButton onUndo={onUndo} />
    </SnackbarProvider>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the message is announced to screen readers', async () => {
  await showSnackbar();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted');
});

test('showing a snackbar dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await showSnackbar();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the action button runs the action', async () => {
  const onUndo = jest.fn();
  await showSnackbar(onUndo);

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('the action button hides the snackbar', async () => {
  await showSnackbar();

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByText('Deleted')).toBeNull();
});

test('the snackbar hides after its timeout', async () => {
  await showSnackbar();

  await act(() => jest.advanceTimersByTime(7000));

  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a second message restarts the timeout', async () => {
  await showSnackbar();
  await act(() => jest.advanceTimersByTime(6000));

  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});
