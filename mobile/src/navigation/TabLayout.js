import { useNavigationState } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import ErrorBoundary from '../components/ErrorBoundary.js';
import { AppContext, PausedStateContext } from '../store/hooks.js';

/**
 * Isolates a tab's errors, and pauses its state while another tab is selected, so that it derives
 * nothing after a command. The navigator's freezeOnBlur can leave the wrong tab on the screen.
 */
const TabLayout = ({ routeKey, children }) => {
  const { store } = useContext(AppContext);
  const isSelected = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  const pausedState = useMemo(() => (isSelected ? null : store.getState()), [isSelected, store]);
  return (
    <PausedStateContext value={pausedState}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </PausedStateContext>
  );
};

export default TabLayout;
