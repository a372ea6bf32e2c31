import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { showToast } from '../components/Toast';
import { useRejectionListener } from '../hooks/useRejectedEdits';
import { CollectionsScreen } from '../screens/collections/CollectionsScreen';
import { LookUpScreen } from '../screens/lookUp/LookUpScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TrendsScreen } from '../screens/trends/TrendsScreen';
import { colors, space, typography } from '../styles/tokens';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Collections: 'layer-group',
  LookUp: 'magnifying-glass',
  Trends: 'chart-line',
  Settings: 'gear',
};

function showRejectionToast(targetName: string) {
  showToast(
    `Your change to “${targetName}” was not saved. Review it on Collections.`,
    'notice',
  );
}

export function TabNavigator() {
  // Here, because the tabs stay mounted beneath every signed-in screen.
  useRejectionListener(showRejectionToast);
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.secondary,
        // As on iOS by default: scaled labels would not fit the bar's height.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: space.xs,
          borderTopColor: colors.pill,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={20}
            color={focused ? 'ink' : 'inactive'}
          />
        ),
      })}>
      <Tabs.Screen name="Collections" component={CollectionsScreen} />
      <Tabs.Screen
        name="LookUp"
        component={LookUpScreen}
        options={{ title: 'Look up' }}
      />
      <Tabs.Screen name="Trends" component={TrendsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
