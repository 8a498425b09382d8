import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { AttendanceBackfillScreen } from '../features/attendance/AttendanceBackfillScreen';
import { AttendanceOverviewScreen } from '../features/attendance/AttendanceOverviewScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CourseDetailScreen } from '../features/course-detail/CourseDetailScreen';
import { DefaultRemindersScreen } from '../features/reminders/DefaultRemindersScreen';
import { UpcomingRemindersScreen } from '../features/reminders/UpcomingRemindersScreen';
import { SearchScreen } from '../features/search/SearchScreen';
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
      <Stack.Screen name="CourseDetail" component={CourseDetailScreen} options={{ title: '' }} />
      <Stack.Screen
        name="AttendanceOverview"
        component={AttendanceOverviewScreen}
        options={{ title: t('attendance.title') }}
      />
      <Stack.Screen
        name="AttendanceBackfill"
        component={AttendanceBackfillScreen}
        options={{ title: t('attendance.backfill.title') }}
      />
      <Stack.Screen name="Search" component={SearchScreen} options={{ title: t('common.search') }} />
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
      <Stack.Screen name="Backup" component={BackupScreen} options={{ title: t('settings.backup') }} />
    </Stack.Navigator>
  );
}
