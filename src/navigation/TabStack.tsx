import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { DefaultRemindersScreen } from '../features/reminders/DefaultRemindersScreen';
import { UpcomingRemindersScreen } from '../features/reminders/UpcomingRemindersScreen';
import { useTranslation } from '../i18n/I18nProvider';
import type { TabStackParamList } from '../routes';

const Stack = createNativeStackNavigator<TabStackParamList>();

type TabStackProps = { name: 'Home' | 'Timetable' | 'Tasks' | 'Plans' | 'Settings'; component: ComponentType };

/** One tab's first screen, and the detail screens that any tab can push. */
export function TabStack({ name, component }: TabStackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}>
      <Stack.Screen name={name} component={component} options={{ headerShown: false }} />
      <Stack.Screen
        name="DefaultReminders"
        component={DefaultRemindersScreen}
        options={{ title: t('reminders.defaults.title') }}
      />
      <Stack.Screen
        name="UpcomingReminders"
        component={UpcomingRemindersScreen}
        options={{ title: t('reminders.upcoming.title') }}
      />
    </Stack.Navigator>
  );
}
