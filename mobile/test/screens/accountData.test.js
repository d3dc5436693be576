import { importActivities } from '@tercet/engine';
import {
  createTestContext,
  createTestProfile,
  createTestRace,
  createTestState,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { flushUpdates, openTab, pressControl, renderApp } from '../support/renderApp.js';
import { TEST_ACCOUNT } from '../support/storedAccount.js';
import { createSyncRoutes } from '../support/syncRoutes.js';

const TRAINING = createTestState();

async function runAction({ store }, actionName, ...actionArguments) {
  await act(async () => store.getState().actions[actionName](...actionArguments));
  await flushUpdates();
}

function hasAccountKeys({ services }) {
  return [...services.storage.values.keys()].some((key) => key.includes(TEST_ACCOUNT.id));
}

describe('AccountChanged', () => {
  async function renderAccountChanged() {
    const data = { token: 'new-token', accountId: 'account-2', profileExists: false };
    const app = await renderApp({ training: TRAINING, routes: { 'POST /auth/verify': { data } } });
    await runAction(app, 'verifyCode', TEST_ACCOUNT.email, '123456');
    return app;
  }

  test('Keep opens the plan', async () => {
    const { store } = await renderAccountChanged();
    await pressControl('Keep it and sync it');
    expect(store.getState()).toMatchObject({ status: 'ready', training: TRAINING });
  });

  test('Remove erases the previous account only after its confirmation', async () => {
    const app = await renderAccountChanged();
    await pressControl('Remove it');
    expect(hasAccountKeys(app)).toBe(true);
    await pressControl('Remove');
    expect(hasAccountKeys(app)).toBe(false);
  });
});

describe('PlanOffer', () => {
  test('a phone in onboarding continues with the offered plan', async () => {
    const { store } = await renderApp({ routes: createSyncRoutes(TRAINING) });
    expect(screen.getByText(/Olympic · 20 Jun 2027/)).toBeOnTheScreen();
    await pressControl('Use my account’s plan');
    expect(store.getState().training).toEqual(TRAINING);
  });

  test("a confirmed replacement keeps this phone's race", async () => {
    const app = await renderApp();
    Object.assign(app.api.routes, createSyncRoutes(TRAINING));
    const input = { profile: createTestProfile(), race: createTestRace({ distance: 'half' }) };
    await runAction(app, 'createTrainingState', input);
    await pressControl('Use this phone’s plan');
    await pressControl('Replace');
    expect(app.store.getState()).toMatchObject({ status: 'ready', training: { race: input.race } });
  });
});

describe('StoredAccounts', () => {
  test("removes a signed-out account's data", async () => {
    const app = await renderApp({ training: TRAINING });
    await runAction(app, 'signOut');
    await pressControl('Remove data from this phone');
    await pressControl('Remove from this phone');
    await pressControl('Remove');
    expect(hasAccountKeys(app)).toBe(false);
    expect(screen.getByText('Nothing is left')).toBeOnTheScreen();
  });

  test('is not offered on a phone with no data', async () => {
    await renderApp({ isSignedIn: false });
    expect(screen.queryByText('Remove data from this phone')).toBeNull();
  });
});

test('Sign out says that health-store workouts are not in the account', async () => {
  const start = `${START_DATE}T06:00:00.000Z`;
  const metrics = { sport: 'run', start, localDate: START_DATE, durationSec: 600 };
  const workouts = [{ source: 'health', sourceId: 'workout-1', ...metrics }];
  await renderApp({ training: importActivities(TRAINING, workouts, createTestContext()) });
  await openTab('Profile');
  await pressControl('Sign out');
  expect(screen.getByText(/health app is on this phone only/)).toBeOnTheScreen();
});

test("Profile says when an edit could not be merged with a newer app's profile", async () => {
  const app = await renderApp({ training: TRAINING });
  const profile = { ...TRAINING.profile, thresholdHr: 240, updatedAt: '2027-03-01T08:30:00.000Z' };
  const plan = { ...TRAINING.plan, version: 2 };
  Object.assign(app.api.routes, createSyncRoutes({ ...TRAINING, profile, plan }));
  await runAction(app, 'updateProfile', { restDay: 3 });
  await openTab('Profile');
  expect(screen.getByText('A change made here was replaced')).toBeOnTheScreen();
});
