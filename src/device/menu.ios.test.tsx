import { ActionSheetIOS } from 'react-native';
import { showMenu } from './menu';

const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();

const MENU = {
  title: 'Timetables',
  cancelLabel: 'Cancel',
  items: [
    { value: 'fall', label: 'Fall', isSelected: true },
    { value: 'spring', label: 'Spring' },
    { value: 'delete', label: 'Delete', isDestructive: true },
  ],
};

test('shows an action sheet with a check mark on the selected item and Cancel last', () => {
  void showMenu(MENU);

  expect(showActionSheet).toHaveBeenLastCalledWith(
    {
      title: 'Timetables',
      options: ['✓ Fall', 'Spring', 'Delete', 'Cancel'],
      cancelButtonIndex: 3,
      destructiveButtonIndex: [2],
    },
    expect.any(Function),
  );
});

test.each([
  [1, 'spring'],
  [3, null],
])('the button at index %i resolves to %s', async (buttonIndex, expectedValue) => {
  const result = showMenu(MENU);
  const [, selectButton] = showActionSheet.mock.lastCall!;

  selectButton(buttonIndex);

  expect(await result).toBe(expectedValue);
});
