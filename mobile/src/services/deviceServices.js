import AsyncStorage from '@react-native-async-storage/async-storage';
import * as NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, Vibration } from 'react-native';

import NativeDatePicker from '../components/NativeDatePicker.js';
import { openAuthSession, subscribeToAuthRedirects } from './openAuthSession.js';
import { shareCsv } from './shareCsv.js';
import { shareView } from './shareView.js';
import { subscribeToUrls } from './subscribeToUrls.js';

function subscribeToReconnect(listener) {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // isInternetReachable is null until the first probe ends.
    if (isConnected && isInternetReachable !== false) listener();
  });
}

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}

/** Returns the function that releases the wake lock. */
function keepScreenAwake() {
  activateKeepAwakeAsync();
  return () => {
    deactivateKeepAwake();
  };
}

/** Returns the services of a phone, except its health store and notifier. */
export function createDeviceServices(apiUrl) {
  // By default NetInfo probes a third party's address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
  return {
    apiUrl,
    storage: AsyncStorage,
    secureStore: SecureStore,
    createId: randomUUID,
    getRegionCode: () => getLocales()[0].regionCode,
    // Writes to the device's log. Nothing is sent anywhere.
    reportError: (error) => console.error(error),
    subscribeToReconnect,
    subscribeToForeground,
    subscribeToUrls,
    subscribeToAuthRedirects,
    openAuthSession,
    openUrl: (url) => Linking.openURL(url),
    shareView,
    shareCsv,
    signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    // Unlike a haptic tap, a vibration is noticed while the phone lies on the floor.
    signalCountdownEnd: () => Vibration.vibrate(),
    keepScreenAwake,
    DatePicker: NativeDatePicker,
  };
}
