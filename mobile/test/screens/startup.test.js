import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { ACCOUNT_KEY } from '../../src/store/storage/storedValues.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { flushUpdates, pressControl, renderApp } from '../support/renderApp.js';
import { TEST_ACCOUNT } from '../support/storedAccount.js';
import { createSyncRoutes } from '../support/syncRoutes.js';

describe('Restore', () => {
  async function renderRestore(routes) {
    const data = { token: 'new-token', accountId: TEST_ACCOUNT.id, profileExists: true };
    const app = await renderApp({
      isSignedIn: false,
      routes: { 'POST /auth/verify': { data }, ...routes },
    });
    await act(() => app.store.getState().actions.verifyCode(TEST_ACCOUNT.email, '123456'));
    await flushUpdates();
    return app;
  }

  test('shows progress while the download is pending', async () => {
    await renderRestore({ 'GET /changes': () => new Promise(() => {}) });
    expect(screen.getByText('Restoring your plan')).toBeOnTheScreen();
  });

  test('reports a download that failed offline', async () => {
    await renderRestore();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('Try again restores the plan', async () => {
    const training = createTestState();
    const { store, api } = await renderRestore();
    Object.assign(api.routes, createSyncRoutes(training));
    await pressControl('Try again');
    expect(store.getState().training.plan).toEqual(training.plan);
  });

  test('Sign out opens sign-in', async () => {
    await renderRestore();
    await pressControl('Sign out');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  test('an expired token leads to sign-in', async () => {
    await renderRestore({ 'GET /changes': { status: 401 } });
    await pressControl('Sign in');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('UnreadableData', () => {
  const UNREADABLE_TEXT = '{"truncated';

  async function renderUnreadableData() {
    const storage = createMemoryStorage(new Map([[ACCOUNT_KEY, UNREADABLE_TEXT]]));
    await renderApp({ isSignedIn: false, services: { storage } });
    return storage;
  }

  test('Try again says when the data is still unreadable', async () => {
    await renderUnreadableData();
    await pressControl('Try again');
    expect(screen.getByRole('alert')).toHaveTextContent(/still can’t be read/);
  });

  test('a restore changes nothing before it is confirmed', async () => {
    const storage = await renderUnreadableData();
    await pressControl('Restore from my account');
    expect([...storage.values]).toEqual([[ACCOUNT_KEY, UNREADABLE_TEXT]]);
  });

  test('a confirmed restore opens sign-in when the account itself is unreadable', async () => {
    await renderUnreadableData();
    await pressControl('Restore from my account');
    await pressControl('Restore');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });
});
