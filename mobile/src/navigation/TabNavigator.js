import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon.js';
import StorageErrorBanner from '../components/StorageErrorBanner.js';
import CoachScreen from '../screens/coach/CoachScreen.js';
import PlanScreen from '../screens/plan/PlanScreen.js';
import ProfileScreen from '../screens/profile/ProfileScreen.js';
import TodayScreen from '../screens/today/TodayScreen.js';
import { FONT_FAMILIES, usePalette } from '../theme/index.js';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'Today', component: TodayScreen, icon: 'today' },
  { name: 'Plan', component: PlanScreen, icon: 'stats-chart' },
  { name: 'Coach', component: CoachScreen, icon: 'chatbubble-ellipses' },
  { name: 'Profile', component: ProfileScreen, icon: 'person' },
];

function createTabOptions({ name, icon }) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'brand' : 'secondaryText'}
        size={24}
      />
    ),
  };
}

function renderTabBar(tabBarProps) {
  return (
    <>
      <StorageErrorBanner />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}

/** The four main screens. */
const TabNavigator = () => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semiBold,
          fontSize: 12,
          fontWeight: 'normal',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={createTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
