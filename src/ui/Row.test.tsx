import Check from 'lucide-react-native/icons/check';
import { renderWithProviders } from '../../test/renderWithProviders';
import { CheckCircle } from './CheckCircle';
import { ListRow } from './ListRow';
import { SwipeableRow } from './SwipeableRow';

test('a long press is offered as an accessibility action', async () => {
  const onLongPress = jest.fn();
  const user = await renderWithProviders(<ListRow title="Essay" onLongPress={onLongPress} />);

  await user.performAction('Essay', 'More actions');

  expect(onLongPress).toHaveBeenCalledTimes(1);
});

test('a swipe is offered as an accessibility action', async () => {
  const onAction = jest.fn();
  const user = await renderWithProviders(
    <SwipeableRow
      itemKey="essay"
      leadingAction={{ name: 'complete', label: 'Done', icon: Check, color: 'success', onAction }}
    >
      <ListRow title="Essay" />
    </SwipeableRow>,
  );

  await user.performAction('Essay', 'Done');

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('pressing a control does not press its row', async () => {
  const onPress = jest.fn();
  const user = await renderWithProviders(
    <ListRow
      title="Essay"
      onPress={onPress}
      leadingControl={<CheckCircle label="Done" isChecked={false} onToggle={jest.fn()} />}
    />,
  );

  await user.press('Done');

  expect(onPress).not.toHaveBeenCalled();
});
