import { act, render, screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../ui/theme/colors';
import { MenuHost, showMenu } from './menu';

const ITEMS = [
  { value: 'fall', label: 'Fall', isSelected: true },
  { value: 'spring', label: 'Spring' },
  { value: 'rename', label: 'Rename' },
  { value: 'delete', label: 'Delete', isDestructive: true },
];

/** Compose views have no role or text in Jest, so they are found by a prop that only one kind of view has. */
function listViewsWithProp(propName: string) {
  return screen.container.queryAll(({ props }) => propName in props);
}

function listRows() {
  return listViewsWithProp('colors').filter(({ props }) => 'contentColor' in props.colors);
}

async function openMenu() {
  await render(<MenuHost />);
  return act(() => ({ result: showMenu({ title: 'Timetables', items: ITEMS, cancelLabel: 'Cancel' }) }));
}

function clickRow(index: number) {
  return act(() => listRows()[index].props.onGlobalEvent({ nativeEvent: { payload: ['clickable', {}] } }));
}

test('lists the title and every item in a bottom sheet', async () => {
  await openMenu();

  expect(listViewsWithProp('text').map(({ props }) => props.text)).toEqual([
    'Timetables',
    'Fall',
    'Spring',
    'Rename',
    'Delete',
  ]);
});

test('marks the selected item for TalkBack', async () => {
  await openMenu();

  expect(listRows()[0].props.modifiers).toMatchObject([{ $type: 'selectable', selected: true }]);
});

test('colours a destructive item', async () => {
  await openMenu();

  expect(listRows()[3].props.colors.contentColor).toBe(LIGHT_COLORS.danger);
});

test('a click resolves to the value of its item', async () => {
  const { result } = await openMenu();

  await clickRow(1);

  expect(await result).toBe('spring');
});

test('a click closes the sheet', async () => {
  await openMenu();

  await clickRow(1);

  expect(listViewsWithProp('onDismissRequest')).toEqual([]);
});

test('dismissing the sheet resolves to null', async () => {
  const { result } = await openMenu();

  await act(() => listViewsWithProp('onDismissRequest')[0].props.onDismissRequest());

  expect(await result).toBeNull();
});

test('a second menu resolves the first to null', async () => {
  const { result } = await openMenu();

  await act(() => void showMenu({ items: ITEMS, cancelLabel: 'Cancel' }));

  expect(await result).toBeNull();
});
