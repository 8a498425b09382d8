import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

function buildList(data: string[]) {
  return <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('a layout event that arrives after its item was removed does not throw', async () => {
  await render(buildList(['first', 'second']));
  const { onLayout } = screen.getByText('second').parent.props;
  await screen.rerender(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 50 } } })).not.toThrow();
});
