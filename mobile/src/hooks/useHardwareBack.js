import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls onBack when Android's back button is pressed. Without onBack, the button acts as usual. */
export function useHardwareBack(onBack) {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return Boolean(onBack);
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
