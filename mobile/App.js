import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import { createAppStore } from './src/store/createAppStore.js';
import { AppContext } from './src/store/hooks.js';
import { FONT_ASSETS } from './src/theme/fonts.js';

SplashScreen.preventAutoHideAsync();

/**
 * The app's providers. `services` holds every function that performs I/O or calls a native module.
 */
const App = ({ services }) => {
  const [appContext] = useState(() => ({ services, store: createAppStore(services) }));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    const { actions } = appContext.store.getState();
    actions.start();
    return () => {
      actions.stop();
    };
  }, [appContext]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <AppContext value={appContext}>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
