import { START_DATE } from '@tercet/engine/test/support/fixtures.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import RootNavigator from '../../src/navigation/RootNavigator.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { AppContext } from '../../src/store/hooks.js';
import { storeSignedInAccount } from './storedAccount.js';
import { stubApi } from './stubApi.js';
import { createTestServices } from './testServices.js';

let startedStore;

afterEach(async () => {
  await act(async () => startedStore?.getState().actions.stop());
  jest.useRealTimers();
});

/**
 * Renders the real navigator over the real store, at 09:00 on `today`. The API answers `routes` and
 * is otherwise offline. Resolves `{ store, services, api }`.
 */
export async function renderApp({
  training,
  settings,
  today = START_DATE,
  isSignedIn = true,
  routes = {},
  services: serviceOverrides,
} = {}) {
  jest.useFakeTimers({ now: new Date(`${today}T09:00`) });
  const api = stubApi(routes);
  const services = createTestServices(serviceOverrides);
  if (isSignedIn) await storeSignedInAccount(services, { training, settings });
  const store = createAppStore(services);
  startedStore = store;
  await store.getState().actions.start();

  render(
    <GestureHandlerRootView>
      <AppContext value={{ store, services }}>
        <RootNavigator />
      </AppContext>
    </GestureHandlerRootView>,
  );
  await flushUpdates();
  return { store, services, api };
}

/** Runs pending promises and short timers, such as form validation and list layout. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
