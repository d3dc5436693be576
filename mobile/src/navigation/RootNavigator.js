import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColorScheme } from 'react-native';

import HealthConnectScreen from '../screens/connections/HealthConnectScreen.js';
import StravaScreen from '../screens/connections/StravaScreen.js';
import GuidedScreen from '../screens/guided/GuidedScreen.js';
import InjuryFormScreen from '../screens/injury/InjuryFormScreen.js';
import InjuryScreen from '../screens/injury/InjuryScreen.js';
import OutageFormScreen from '../screens/injury/OutageFormScreen.js';
import TimeOffFormScreen from '../screens/injury/TimeOffFormScreen.js';
import LogScreen from '../screens/log/LogScreen.js';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen.js';
import PrivacyScreen from '../screens/privacy/PrivacyScreen.js';
import EditProfileScreen from '../screens/profile/EditProfileScreen.js';
import TestResultScreen from '../screens/profile/TestResultScreen.js';
import ZonesScreen from '../screens/profile/ZonesScreen.js';
import OpenWaterFormScreen from '../screens/session/OpenWaterFormScreen.js';
import SessionScreen from '../screens/session/SessionScreen.js';
import SwapExerciseScreen from '../screens/session/SwapExerciseScreen.js';
import ShareScreen from '../screens/share/ShareScreen.js';
import SignInScreen from '../screens/signIn/SignInScreen.js';
import StoredAccountsScreen from '../screens/signIn/StoredAccountsScreen.js';
import AccountChangedScreen from '../screens/startup/AccountChangedScreen.js';
import LaunchScreen from '../screens/startup/LaunchScreen.js';
import PlanOfferScreen from '../screens/startup/PlanOfferScreen.js';
import RestoreScreen from '../screens/startup/RestoreScreen.js';
import UnreadableDataScreen from '../screens/startup/UnreadableDataScreen.js';
import DayLimitScreen from '../screens/today/DayLimitScreen.js';
import DayScreen from '../screens/today/DayScreen.js';
import RestartPlanScreen from '../screens/today/RestartPlanScreen.js';
import UnloggedSessionsScreen from '../screens/today/UnloggedSessionsScreen.js';
import { useAppStore } from '../store/hooks.js';
import { usePalette } from '../theme/index.js';
import TabNavigator from './TabNavigator.js';
import { usePrivacyLink } from './usePrivacyLink.js';

const Stack = createNativeStackNavigator();

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' };
const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };

// The first screen of a flow is its initial route.
const SCREENS_BY_FLOW = {
  loading: [{ name: 'Launch', component: LaunchScreen }],
  unreadable: [{ name: 'UnreadableData', component: UnreadableDataScreen }],
  signedOut: [
    { name: 'SignIn', component: SignInScreen },
    { name: 'StoredAccounts', component: StoredAccountsScreen },
  ],
  accountChanged: [{ name: 'AccountChanged', component: AccountChangedScreen }],
  planOffered: [{ name: 'PlanOffer', component: PlanOfferScreen }],
  restoring: [{ name: 'Restore', component: RestoreScreen }],
  onboarding: [{ name: 'Onboarding', component: OnboardingScreen }],
  ready: [
    { name: 'Tabs', component: TabNavigator },
    { name: 'Day', component: DayScreen },
    { name: 'DayLimit', component: DayLimitScreen, options: SHEET_OPTIONS },
    { name: 'UnloggedSessions', component: UnloggedSessionsScreen },
    { name: 'RestartPlan', component: RestartPlanScreen },
    { name: 'Session', component: SessionScreen, options: SHEET_OPTIONS },
    { name: 'Guided', component: GuidedScreen, options: MODAL_OPTIONS },
    { name: 'Log', component: LogScreen, options: MODAL_OPTIONS },
    { name: 'SwapExercise', component: SwapExerciseScreen, options: MODAL_OPTIONS },
    { name: 'OpenWaterForm', component: OpenWaterFormScreen, options: MODAL_OPTIONS },
    { name: 'Share', component: ShareScreen, options: MODAL_OPTIONS },
    { name: 'Injury', component: InjuryScreen },
    { name: 'InjuryForm', component: InjuryFormScreen },
    { name: 'TimeOffForm', component: TimeOffFormScreen },
    { name: 'OutageForm', component: OutageFormScreen },
    { name: 'EditProfile', component: EditProfileScreen },
    { name: 'TestResult', component: TestResultScreen },
    { name: 'Zones', component: ZonesScreen },
    { name: 'HealthConnect', component: HealthConnectScreen },
    { name: 'Strava', component: StravaScreen },
    { name: 'Reauthenticate', component: SignInScreen },
  ],
};

function selectFlow({ status, training }) {
  return status === 'ready' && !training ? 'onboarding' : status;
}

function useNavigationTheme() {
  const { background, surface, border, text, brand } = usePalette();
  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { background, border, text, card: surface, primary: brand, notification: brand },
  };
}

/** Shows the screens of the current flow. A change of flow discards the navigation history. */
const RootNavigator = () => {
  const flow = useAppStore(selectFlow);
  return (
    <NavigationContainer key={flow} theme={useNavigationTheme()} {...usePrivacyLink()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_FLOW[flow].map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
        {flow !== 'loading' && <Stack.Screen name="Privacy" component={PrivacyScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
