import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TasksScreen } from '../features/assignments/TasksScreen';
import { useDueAssignmentCount } from '../features/assignments/useDueAssignmentCount';
import { GridScreen } from '../features/grid/GridScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { PlansScreen } from '../features/plans/PlansScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useTranslation } from '../i18n/I18nProvider';
import type { TabParamList } from '../routes';
import type { IconComponent } from '../ui/icon';
import { TAB_BAR_HEIGHT, typography } from '../ui/theme/metrics';
import { useTheme } from '../ui/theme/ThemeProvider';
import { TabStack } from './TabStack';

const MAX_BADGE_COUNT = 99;

/** The default position covers half of the icon. */
const BADGE_LAYOUT = { end: -9, top: -4, fontSize: typography.caption.fontSize, fontWeight: '600' } as const;

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(title: string, Icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => <Icon size={24} strokeWidth={focused ? 2.25 : 1.75} color={color} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dueCount = useDueAssignmentCount();
  const dueCountOptions = dueCount > 0 && {
    tabBarAccessibilityLabel: t('assignments.tabWithDueCount', { count: dueCount }),
    tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
    tabBarBadgeStyle: { ...BADGE_LAYOUT, backgroundColor: colors.danger, color: colors.onAccent },
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="HomeTab" options={buildTabOptions(t('navigation.home'), House)}>
        {() => <TabStack name="Home" component={HomeScreen} />}
      </Tab.Screen>
      <Tab.Screen name="TimetableTab" options={buildTabOptions(t('navigation.timetable'), LayoutGrid)}>
        {() => <TabStack name="Timetable" component={GridScreen} />}
      </Tab.Screen>
      <Tab.Screen
        name="TasksTab"
        options={{ ...buildTabOptions(t('navigation.tasks'), CircleCheck), ...dueCountOptions }}
      >
        {() => <TabStack name="Tasks" component={TasksScreen} />}
      </Tab.Screen>
      <Tab.Screen name="PlansTab" options={buildTabOptions(t('navigation.plans'), Calendar)}>
        {() => <TabStack name="Plans" component={PlansScreen} />}
      </Tab.Screen>
      <Tab.Screen name="SettingsTab" options={buildTabOptions(t('navigation.settings'), Settings)}>
        {() => <TabStack name="Settings" component={SettingsScreen} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
