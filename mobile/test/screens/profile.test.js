import { addEquipmentOutage, addTimeOff } from '@tercet/engine';
import { createTestContext, createTestState } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressDialogButton } from '../support/formControls.js';
import { flushUpdates, openTab, pressControl, renderApp } from '../support/renderApp.js';
import { TEST_ACCOUNT } from '../support/storedAccount.js';
import { createDeletionRoutes, createSyncRoutes } from '../support/syncRoutes.js';

const TRAINING = createTestState();

async function renderProfile(options) {
  const app = await renderApp({ training: TRAINING, ...options });
  await openTab('Profile');
  return app;
}

async function addInjury(store) {
  await act(async () => store.getState().actions.addInjury({ sport: 'run', severity: 'mild' }));
  await flushUpdates();
}

async function renderRefusedInjury() {
  const refusal = {
    status: 400,
    data: { error: { code: 'invalidInput', field: 'records.0.note' } },
  };
  const routes = { ...createSyncRoutes(TRAINING), 'POST /injuries': refusal };
  const { store } = await renderProfile({ routes });
  await addInjury(store);
}

describe('summary', () => {
  test.each([
    ['race', 'Olympic · Sun 20 Jun 2027'],
    ['schedule', '9 sessions · Fri off · Sat long'],
    ['equipment', 'Pool, open water, bike, indoor trainer, gym'],
    ['appearance', 'Light, following your phone’s setting'],
  ])('shows the %s', async (_subject, expectedText) => {
    await renderProfile();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('marks a missing threshold', async () => {
    await renderProfile({ training: createTestState({ profile: { ftpW: null } }) });
    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });
});

test('a current outage is listed with its dates', async () => {
  const outage = { equipment: 'pool', startDate: '2027-03-01', endDate: '2027-03-21' };
  await renderProfile({ training: addEquipmentOutage(TRAINING, outage, createTestContext()) });
  expect(screen.getByRole('button', { name: 'No pool' })).toHaveTextContent(/1 Mar – 21 Mar/);
});

describe('sync', () => {
  test('counts the changes that wait offline', async () => {
    const { store } = await renderProfile();
    await addInjury(store);
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  test('Sync now sends the waiting changes and shows the time', async () => {
    const { store, api } = await renderProfile();
    await addInjury(store);
    Object.assign(api.routes, createSyncRoutes(TRAINING), { 'POST /injuries': { status: 204 } });
    await pressControl('Sync now');
    expect(screen.getByText('Last synced today at 09:00')).toBeOnTheScreen();
    expect(screen.getByText('No changes waiting')).toBeOnTheScreen();
  });

  test('reports a refused record', async () => {
    await renderRefusedInjury();
    expect(screen.getByText('The server didn’t accept 1 niggle')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('Sign out warns first about unsynced changes', async () => {
    const { store } = await renderProfile();
    await addInjury(store);
    await pressControl('Sign out');
    expect(screen.getByText(/1 unsynced change/)).toBeOnTheScreen();
    expect(store.getState().status).toBe('ready');
  });

  test('Sign out counts a refused record as unsynced', async () => {
    await renderRefusedInjury();
    await pressControl('Sign out');
    expect(screen.getByText(/1 unsynced change/)).toBeOnTheScreen();
  });

  test('a confirmed sign-out opens sign-in', async () => {
    await renderProfile();
    await pressControl('Sign out');
    await pressDialogButton('Sign out?', 'Sign out');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  test('Delete account sends no request before it is confirmed', async () => {
    const { api } = await renderProfile();
    await pressControl('Delete account');
    await pressControl('Cancel');
    expect(api.requests.map(({ route }) => route)).not.toContain('DELETE /account');
  });

  test('a confirmed deletion opens sign-in', async () => {
    await renderProfile({ routes: createDeletionRoutes({ status: 204 }) });
    await pressControl('Delete account');
    await pressControl('Delete');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  test('a deletion that times out is reported as unconfirmed', async () => {
    const timeoutError = new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
    await renderProfile({ routes: createDeletionRoutes(() => Promise.reject(timeoutError)) });
    await pressControl('Delete account');
    await pressControl('Delete');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Tercet can’t tell.*took too long/);
  });

  test('with an expired token, the account’s data can be removed from the phone', async () => {
    const { services } = await renderProfile({ routes: { 'GET /changes': { status: 401 } } });
    await pressControl('Remove from this phone');
    await pressControl('Remove');
    expect([...services.storage.values.keys()].join()).not.toContain(TEST_ACCOUNT.id);
  });

  test('with a valid token, removal from the phone is not offered', async () => {
    await renderProfile();
    expect(screen.queryByText('Remove from this phone')).toBeNull();
  });

  test('a deletion offline says that nothing was deleted', async () => {
    const { store } = await renderProfile();
    await pressControl('Delete account');
    await pressControl('Delete');
    expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
    expect(store.getState().training.plan).toEqual(TRAINING.plan);
  });
});

describe('zones', () => {
  test.each([
    ['swim', '1:58–2:05/100 m'],
    ['bike', '112–152 W'],
    ['run', '5:42–6:27/km'],
  ])('shows the zone 2 range of %s', async (_sport, expectedText) => {
    await renderProfile();
    await pressControl('Zones');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a sport with no threshold leads to its test', async () => {
    await renderProfile({ training: createTestState({ profile: { ftpW: null } }) });
    await pressControl('Zones');
    await pressControl('Enter a bike test result');
    expect(screen.getByRole('radio', { name: 'Bike' })).toBeChecked();
  });
});

test('the hours of a week that follows the plan are given once', async () => {
  await renderProfile();
  expect(screen.queryByText(/This week:/)).toBeNull();
});

test('the hours of a week with time off are given beside those of the plan', async () => {
  const period = { startDate: '2027-03-01', endDate: '2027-03-07' };
  await renderProfile({ training: addTimeOff(TRAINING, period, createTestContext()) });
  expect(screen.getByText(/a week .* This week: 0 min$/)).toBeOnTheScreen();
});
