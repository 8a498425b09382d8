import { Alert } from 'react-native';
import { deviceDialogs } from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();

const CONFIRM_OPTIONS = { title: 'Delete all data?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };
const CHOOSE_OPTIONS = {
  title: 'Delete Statistics?',
  message: 'It has 2 assignments.',
  cancelLabel: 'Cancel',
  choices: [
    { value: 'keep', label: 'Keep assignments' },
    { value: 'delete', label: 'Delete assignments', isDestructive: true },
  ],
} as const;

function pressAlertButton(label: string) {
  const [, , buttons] = alert.mock.lastCall!;
  buttons!.find(({ text }) => text === label)!.onPress!();
}

test('choose shows a cancelable alert with Cancel before the choices', () => {
  void deviceDialogs.choose(CHOOSE_OPTIONS);

  expect(alert).toHaveBeenLastCalledWith(
    'Delete Statistics?',
    'It has 2 assignments.',
    [
      { text: 'Cancel', style: 'cancel', onPress: expect.any(Function) },
      { text: 'Keep assignments', style: 'default', onPress: expect.any(Function) },
      { text: 'Delete assignments', style: 'destructive', onPress: expect.any(Function) },
    ],
    { cancelable: true, onDismiss: expect.any(Function) },
  );
});

test.each([
  ['Keep assignments', 'keep'],
  ['Delete assignments', 'delete'],
  ['Cancel', null],
])('pressing %s resolves choose to %s', async (label, expectedValue) => {
  const result = deviceDialogs.choose(CHOOSE_OPTIONS);

  pressAlertButton(label);

  expect(await result).toBe(expectedValue);
});

test('dismissing the alert resolves choose to null', async () => {
  const result = deviceDialogs.choose(CHOOSE_OPTIONS);
  const [, , , options] = alert.mock.lastCall!;

  options!.onDismiss!();

  expect(await result).toBeNull();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (label, expectedValue) => {
  const result = deviceDialogs.confirm(CONFIRM_OPTIONS);

  pressAlertButton(label);

  expect(await result).toBe(expectedValue);
});
