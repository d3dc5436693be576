import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import omit from 'lodash/omit.js';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import StorageErrorBanner from '../components/StorageErrorBanner.js';
import Touchable from '../components/Touchable.js';
import CoachScreen from '../screens/coach/CoachScreen.js';
import PlanScreen from '../screens/plan/PlanScreen.js';
import ProfileScreen from '../screens/profile/ProfileScreen.js';
import TodayScreen from '../screens/today/TodayScreen.js';
import { MAX_FONT_SCALES } from '../theme/index.js';
import TabLayout from './TabLayout.js';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'Today', component: TodayScreen, icon: 'today' },
  { name: 'Plan', component: PlanScreen, icon: 'stats-chart' },
  { name: 'Coach', component: CoachScreen, icon: 'chatbubble-ellipses' },
  { name: 'Profile', component: ProfileScreen, icon: 'person' },
];

function getTabColor(isFocused) {
  return isFocused ? 'brand' : 'secondaryText';
}

function createTabOptions({ name, icon }) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={getTabColor(focused)} size={24} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="strong"
        color={getTabColor(focused)}
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        style={styles.label}
      >
        {name}
      </AppText>
    ),
  };
}

// The omitted props are those of the navigator's default button.
function renderTabButton(buttonProps) {
  return <Touchable {...omit(buttonProps, 'href', 'hoverEffect', 'pressOpacity')} />;
}

function renderTabBar(tabBarProps) {
  return (
    <>
      <StorageErrorBanner />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}

function renderScreenLayout({ route, children }) {
  return <TabLayout routeKey={route.key}>{children}</TabLayout>;
}

const TabNavigator = () => {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarButton: renderTabButton,
        tabBarLabelPosition: 'below-icon',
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

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 15 },
});

export default TabNavigator;
