import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { useAppTheme } from '../hooks/useAppTheme';
import { CommunitiesScreen } from '../screens/CommunitiesScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { textVariants } from '../styles/tokens';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 56;

function createTabOptions(
  title: string,
  icon: 'home-variant' | 'account-group' | 'cog',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={26}
        color={focused ? 'accent' : 'secondaryText'}
      />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textVariants.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={createTabOptions(t('tabs.feed'), 'home-variant')}
      />
      <Tab.Screen
        name="Communities"
        component={CommunitiesScreen}
        options={createTabOptions(t('tabs.communities'), 'account-group')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'cog')}
      />
    </Tab.Navigator>
  );
}
