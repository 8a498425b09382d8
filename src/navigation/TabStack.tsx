import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { TabStackParamList } from '../routes';

const Stack = createNativeStackNavigator<TabStackParamList>();

type TabStackProps = { name: 'Home' | 'Timetable' | 'Tasks' | 'Plans' | 'Settings'; component: ComponentType };

/** One tab's first screen, and the detail screens that any tab can push. */
export function TabStack({ name, component }: TabStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}>
      <Stack.Screen name={name} component={component} options={{ headerShown: false }} />
    </Stack.Navigator>
  );
}
