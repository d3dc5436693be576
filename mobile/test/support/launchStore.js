// Runs the real store with no screens, on fake timers and a stubbed API.
import {
  createTestState,
  listTestSessions,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';

import { createAppStore } from '../../src/store/createAppStore.js';
import { storeSignedInAccount } from './storedAccount.js';
import { stubApi } from './stubApi.js';
import { createTestServices } from './testServices.js';

const launchedStores = [];

beforeEach(() => jest.useFakeTimers({ now: new Date(`${START_DATE}T09:00`) }));

afterEach(async () => {
  for (const store of launchedStores.splice(0)) await store.getState().actions.stop();
  jest.useRealTimers();
});

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the app on services, as a launch does. Resolves `{ getState, actions }`. */
export async function launchStore(services) {
  const store = createAppStore(services);
  launchedStores.push(store);
  const { actions } = store.getState();
  await actions.start();
  await flushPromises();
  return { getState: store.getState, actions };
}

/** Launches a signed-in app that holds training. Also resolves its `services` and stubbed `api`. */
export async function launchSignedIn({ training = createTestState(), routes } = {}) {
  const api = stubApi(routes);
  const services = createTestServices();
  await storeSignedInAccount(services, { training });
  return { ...(await launchStore(services)), services, api };
}

/** Calls the listeners that were given to subscribeToForeground or subscribeToReconnect. */
export function emitEvent(subscribeMock) {
  for (const [listener] of subscribeMock.mock.calls) listener();
  return flushPromises();
}

export function logTodaysSession({ getState, actions }) {
  const { training, today } = getState();
  const [session] = listTestSessions(training, { fromDate: today, toDate: today });
  actions.logSession({ sessionId: session.id, actualDurationMin: 40 });
}
