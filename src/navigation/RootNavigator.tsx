import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { AssignmentEditScreen } from '../features/assignments/AssignmentEditScreen';
import { NotificationResponseHandler } from '../features/reminders/NotificationResponseHandler';
import { PlanEditScreen } from '../features/plans/PlanEditScreen';
import type { RootStackParamList } from '../routes';
import { useServices } from '../services/ServicesProvider';
import { useNavigationTheme } from '../ui/theme/useNavigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { system } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setIsReady(true);
    system.hideSplashScreen();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()} onReady={handleReady}>
      <Stack.Navigator screenOptions={{ presentation: 'modal' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, presentation: 'card' }} />
        <Stack.Screen name="PlanEdit" component={PlanEditScreen} />
        <Stack.Screen name="AssignmentEdit" component={AssignmentEditScreen} />
      </Stack.Navigator>
      {isReady && <NotificationResponseHandler navigation={navigationRef} />}
    </NavigationContainer>
  );
}
