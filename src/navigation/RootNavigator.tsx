import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { CalendarImportScreen } from '../features/calendar-import/CalendarImportScreen';
import { IncomingFileProvider } from '../features/calendar-import/IncomingFileProvider';
import { AssignmentEditScreen } from '../features/assignments/AssignmentEditScreen';
import { CourseEditScreen } from '../features/courses/CourseEditScreen';
import { SlotEditScreen } from '../features/courses/SlotEditScreen';
import { SessionCreateScreen } from '../features/sessions/SessionCreateScreen';
import { SessionEditScreen } from '../features/sessions/SessionEditScreen';
import { NotificationResponseHandler } from '../features/reminders/NotificationResponseHandler';
import { PlanEditScreen } from '../features/plans/PlanEditScreen';
import { HolidayEditScreen } from '../features/timetables/HolidayEditScreen';
import { SubstituteDayEditScreen } from '../features/timetables/SubstituteDayEditScreen';
import { TimetableEditScreen } from '../features/timetables/TimetableEditScreen';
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
      <IncomingFileProvider>
        <Stack.Navigator screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, presentation: 'card' }} />
          <Stack.Screen name="CourseEdit" component={CourseEditScreen} />
          <Stack.Screen name="SlotEdit" component={SlotEditScreen} />
          <Stack.Screen name="SessionCreate" component={SessionCreateScreen} />
          <Stack.Screen name="SessionEdit" component={SessionEditScreen} />
          <Stack.Screen name="PlanEdit" component={PlanEditScreen} />
          <Stack.Screen name="AssignmentEdit" component={AssignmentEditScreen} />
          <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
          <Stack.Screen name="TimetableEdit" component={TimetableEditScreen} />
          <Stack.Screen name="HolidayEdit" component={HolidayEditScreen} />
          <Stack.Screen name="SubstituteDayEdit" component={SubstituteDayEditScreen} />
        </Stack.Navigator>
      </IncomingFileProvider>
      {isReady && <NotificationResponseHandler navigation={navigationRef} />}
    </NavigationContainer>
  );
}
