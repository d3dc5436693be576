import {
  createActivity,
  DATE,
  getDaySession,
  RUN_STATE,
} from '@tercet/engine/test/activities/builders.js';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openTab, pressControl, renderApp } from '../support/renderApp.js';
import {
  createErrorReply,
  createStravaRoutes,
  STRAVA_REDIRECT_URL,
} from '../support/stravaRoutes.js';
import { createTestHealthSource, createTestNotifier } from '../support/testServices.js';

async function openProfile(options) {
  const app = await renderApp({ training: RUN_STATE, today: DATE, ...options });
  await openTab('Profile');
  return { ...app, getRun: () => getDaySession(app.store.getState().training) };
}

describe('health store', () => {
  async function openHealth(sourceOptions) {
    const healthSource = createTestHealthSource(sourceOptions);
    const app = await openProfile({ services: { healthSource } });
    await pressControl(/^Apple Health/);
    return { ...app, healthSource };
  }

  test('the read-only scope is explained before any prompt', async () => {
    const { healthSource } = await openHealth();
    expect(screen.getByText(/never adds, changes or deletes/)).toBeOnTheScreen();
    expect(healthSource.requestRead).not.toHaveBeenCalled();
  });

  test('the screen says that workouts before the plan are left out', async () => {
    await openHealth();
    expect(
      screen.getByText(/before 1 March, when your plan began, are left out/),
    ).toBeOnTheScreen();
  });

  test('a 48-minute run in the health store completes the 45-minute run of today', async () => {
    const app = await openHealth({ workouts: [createActivity('health:a')] });
    await pressControl('Connect');
    expect(app.getRun().status).toBe('done');
  });

  test.each([
    ['denied', 'Not connected'],
    ['unknown', 'No workouts found'],
  ])('access %s with no workouts shows "%s" and a link to settings', async (access, title) => {
    const { healthSource } = await openHealth({ access });
    await pressControl('Connect');
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(healthSource.openSettings).toHaveBeenCalled();
  });

  test('unknown access shows as connected once a workout has been read', async () => {
    await openHealth({ access: 'unknown', workouts: [createActivity('health:a')] });
    await pressControl('Connect');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('a phone without a health store says so', async () => {
    await openHealth({ access: 'unavailable' });
    await pressControl('Connect');
    expect(screen.getByText(/is missing or out of date/)).toBeOnTheScreen();
  });

  test('stopping offers Connect again and keeps what was imported', async () => {
    const app = await openHealth({ workouts: [createActivity('health:a')] });
    await pressControl('Connect');
    await pressControl('Stop reading workouts');
    expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
    expect(app.getRun().log.actualDurationMin).toBe(48);
  });
});

describe('Strava', () => {
  async function openStrava(status, routeOverrides) {
    const routes = createStravaRoutes({ activities: [createActivity('strava:1')], ...status });
    const services = { openAuthSession: async () => STRAVA_REDIRECT_URL };
    const app = await openProfile({ routes: { ...routes, ...routeOverrides }, services });
    await pressControl(/^Strava/);
    return app;
  }

  test('connecting shows when Strava was last checked', async () => {
    await openStrava();
    await pressControl('Connect with Strava');
    expect(screen.getByText('Last checked today at 09:00.')).toBeOnTheScreen();
  });

  test('a missing scope is explained', async () => {
    await openStrava(
      {},
      { 'POST /strava/connection': createErrorReply(400, 'stravaScopeMissing') },
    );
    await pressControl('Connect with Strava');
    expect(screen.getByText(/needs to view your activities/)).toBeOnTheScreen();
  });

  test('a server without Strava offers no connection', async () => {
    await openStrava({ isAvailable: false });
    expect(screen.getByText(/Strava isn’t available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect with Strava' })).toBeNull();
  });

  test('a refused token offers to reconnect', async () => {
    await openStrava({ needsReconnect: true });
    await pressControl('Reconnect');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('a failed read says that it will be retried', async () => {
    const routes = { 'GET /strava/activities': createErrorReply(503, 'stravaFailed', 60) };
    await openStrava({ isConnected: true }, routes);
    expect(screen.getByText(/will try again by itself/)).toBeOnTheScreen();
  });

  test('cancelling the confirmation stays connected', async () => {
    await openStrava({ isConnected: true });
    await pressControl('Disconnect Strava');
    await pressControl('Cancel');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('a confirmed disconnect removes the metrics and leaves the session done', async () => {
    const app = await openStrava({ isConnected: true });
    await pressControl('Disconnect Strava');
    await pressControl('Disconnect');
    expect(app.getRun()).toMatchObject({ status: 'done', log: { actualDurationMin: null } });
  });
});

describe('reminders', () => {
  test('the switch and a time schedule a reminder', async () => {
    const { services } = await openProfile();
    await pressControl('Training reminders', 'switch');
    await pressControl('18:00', 'radio');
    const [reminder] = services.notifier.reminders.values();
    expect(reminder.localTime).toBe(`${DATE}T18:00`);
  });

  test('only Android says that a reminder may be late', async () => {
    await openProfile();
    await pressControl('Training reminders', 'switch');
    const hints = screen.queryAllByText(/may deliver a reminder late/);
    expect(hints).toHaveLength(Platform.select({ android: 1, ios: 0 }));
  });

  test('a denied permission is explained, with a link to settings', async () => {
    const notifier = createTestNotifier({ hasPermission: false });
    await openProfile({ services: { notifier } });
    await pressControl('Training reminders', 'switch');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(notifier.openSettings).toHaveBeenCalled();
  });
});
