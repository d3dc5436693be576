import { DATE, RUN_STATE } from '@tercet/engine/test/activities/builders.js';
import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp.js';
import { createErrorReply, createStravaRoutes } from '../support/stravaRoutes.js';
import { createTestHealthSource } from '../support/testServices.js';

const HEALTH_TITLE = 'No workouts are arriving from Apple Health';
const STRAVA_TITLE = 'No workouts are arriving from Strava';
const WORKING_HEALTH = { access: 'granted', hasWorkouts: true, readAt: '2027-03-01T08:00:00.000Z' };

function renderToday(options) {
  return renderApp({ training: RUN_STATE, today: DATE, ...options });
}

function renderWithHealth(healthSource, health = WORKING_HEALTH) {
  return renderToday({ settings: { dismissedNoticeIds: [], health }, services: { healthSource } });
}

async function refreshTwice({ store }) {
  await act(() => store.getState().actions.refreshActivities());
  await act(() => store.getState().actions.refreshActivities());
}

test.each(['denied', 'unavailable', 'unknown'])(
  'access %s with no workouts is reported after a successful read',
  async (access) => {
    await renderWithHealth(createTestHealthSource({ access }));
    expect(screen.getByText(HEALTH_TITLE)).toBeOnTheScreen();
  },
);

test('access that was never granted is not reported', async () => {
  await renderWithHealth(createTestHealthSource({ access: 'denied' }), { access: 'denied' });
  expect(screen.queryByText(HEALTH_TITLE)).toBeNull();
});

test('the third failed health read is reported, and the first is not', async () => {
  const healthSource = createTestHealthSource();
  healthSource.listWorkouts.mockImplementation(async (_since, onError) => {
    onError();
    return [];
  });
  const app = await renderWithHealth(healthSource);
  expect(screen.queryByText(HEALTH_TITLE)).toBeNull();
  await refreshTwice(app);
  expect(screen.getByText(HEALTH_TITLE)).toBeOnTheScreen();
});

test('the third failed Strava read is reported, and the first is not', async () => {
  const routes = {
    ...createStravaRoutes({ isConnected: true }),
    'GET /strava/activities': createErrorReply(503, 'stravaFailed', 60),
  };
  const app = await renderToday({ routes });
  expect(screen.queryByText(STRAVA_TITLE)).toBeNull();
  await refreshTwice(app);
  expect(screen.getByText(STRAVA_TITLE)).toBeOnTheScreen();
});

test('the banner of a refused Strava token leads to Reconnect', async () => {
  await renderToday({ routes: createStravaRoutes({ needsReconnect: true }) });
  await pressControl('Check connection');
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('Dismiss hides the banner', async () => {
  await renderToday({ routes: createStravaRoutes({ needsReconnect: true }) });
  await pressControl('Dismiss');
  expect(screen.queryByText(STRAVA_TITLE)).toBeNull();
});
