import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '../routes';
import { useServices } from '../services/ServicesProvider';
import { useNavigationTheme } from '../ui/theme/useNavigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { system } = useServices();
  return (
    <NavigationContainer theme={useNavigationTheme()} onReady={() => system.hideSplashScreen()}>
      <Stack.Navigator screenOptions={{ presentation: 'modal' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, presentation: 'card' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
