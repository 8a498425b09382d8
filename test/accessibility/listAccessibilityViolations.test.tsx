import { render } from '@testing-library/react-native';
import { Pressable, ScrollView, Switch, Text, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { listAccessibilityViolations } from './listAccessibilityViolations';

const handleEvent = jest.fn();

test.each([
  ['has no role', <Pressable key="control" aria-label="Save" onPress={handleEvent} />],
  ['has no name', <Pressable key="control" role="button" onPress={handleEvent} />],
  ['has no name', <TextInput key="control" />],
  ['has no name', <Switch key="control" />],
  ['has no checked state', <Pressable key="control" role="radio" aria-label="Odd" onPress={handleEvent} />],
  ['has no value', <View key="control" role="progressbar" aria-label="Import" />],
  ['has an aria-label that it ignores', <ScrollView key="control" aria-label="Months" />],
  [
    'has a long press without an accessibility action',
    <Pressable key="control" role="button" aria-label="Statistics" onLongPress={handleEvent} />,
  ],
  [
    'is inside an accessible element',
    <View key="control" accessible>
      <Pressable role="button" aria-label="Done" onPress={handleEvent} />
    </View>,
  ],
  [
    'has a swipe without an accessibility action',
    <Swipeable key="control" renderLeftActions={() => null} onSwipeableWillOpen={handleEvent}>
      <Text>Essay</Text>
    </Swipeable>,
  ],
])('reports an element that %s (case %#)', async (expectedDescription, element) => {
  await render(<GestureHandlerRootView>{element}</GestureHandlerRootView>);

  expect(listAccessibilityViolations()).toEqual([expect.stringContaining(expectedDescription)]);
});
