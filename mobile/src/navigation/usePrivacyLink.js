import { useNavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '../store/hooks.js';

const PRIVACY_URL = 'tercet://privacy';

/**
 * Returns the NavigationContainer props that open Privacy for PRIVACY_URL. A link that arrives
 * during the launch waits for the first navigator that has the route.
 */
export function usePrivacyLink() {
  const { subscribeToUrls } = useServices();
  const navigationRef = useNavigationContainerRef();
  const isPendingRef = useRef(false);

  const openPendingLink = useCallback(() => {
    if (!isPendingRef.current || !navigationRef.isReady()) return;
    if (!navigationRef.getRootState().routeNames.includes('Privacy')) return;
    isPendingRef.current = false;
    navigationRef.navigate('Privacy');
  }, [navigationRef]);

  useEffect(
    () =>
      subscribeToUrls((url) => {
        if (url !== PRIVACY_URL) return;
        isPendingRef.current = true;
        openPendingLink();
      }),
    [subscribeToUrls, openPendingLink],
  );

  return { ref: navigationRef, onReady: openPendingLink };
}
