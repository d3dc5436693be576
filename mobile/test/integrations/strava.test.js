import {
  createActivity,
  DATE,
  getDaySession,
  RUN_STATE,
} from '@tercet/engine/test/activities/builders.js';

import { selectStravaConnection } from '../../src/store/integrations/strava.js';
import { emitEvent, flushPromises, launchSignedIn, launchStore } from '../support/launchStore.js';
import { TEST_ACCOUNT } from '../support/storedAccount.js';
import {
  createErrorReply,
  createStravaRoutes,
  STRAVA_REDIRECT_URL,
} from '../support/stravaRoutes.js';

const MINUTE_MS = 60_000;
const READ_ROUTE = 'GET /strava/activities';
const RUN = createActivity('strava:1');

/** failure, when given, is the reply to the first read only; null is no network. */
async function launchApp({ failure, ...status } = {}) {
  jest.setSystemTime(new Date(`${DATE}T12:00Z`));
  const routes = createStravaRoutes({ isConnected: true, activities: [RUN], ...status });
  if (failure !== undefined) {
    routes[READ_ROUTE] = jest.fn().mockReturnValueOnce(failure).mockReturnValue(routes[READ_ROUTE]);
  }
  const app = await launchSignedIn({ training: RUN_STATE, routes });
  return {
    ...app,
    listRequests: (route) => app.api.requests.filter((request) => request.route === route),
    getStatus: () => selectStravaConnection(app.getState()).status,
    getRun: () => getDaySession(app.getState().training),
    enterForeground: () => emitEvent(app.services.subscribeToForeground),
  };
}

async function connectWithRedirect(redirectUrl) {
  const app = await launchApp({ isConnected: false });
  app.services.openAuthSession.mockResolvedValue(redirectUrl);
  await app.actions.connectStrava();
  return app;
}

test('connecting sends the parameters of the redirect', async () => {
  const app = await connectWithRedirect(STRAVA_REDIRECT_URL);
  const [{ body }] = app.listRequests('POST /strava/connection');
  expect(body).toEqual({ code: 'c1', scope: 'read,activity:read', state: 's1' });
});

test('connecting imports at once', async () => {
  expect((await connectWithRedirect(STRAVA_REDIRECT_URL)).getRun().status).toBe('done');
});

test.each([null, 'tercet://strava?error=access_denied&state=s1'])(
  'the redirect %s leaves Strava disconnected',
  async (redirectUrl) => {
    expect((await connectWithRedirect(redirectUrl)).getStatus()).toBe('disconnected');
  },
);

test('a connection made on another phone is read at launch, at least 14 days back', async () => {
  const [{ params }] = (await launchApp()).listRequests(READ_ROUTE);
  expect(params.since).toBe('2027-02-16T12:00:00.000Z');
});

test.each([
  [14, 1],
  [15, 2],
])(
  'a return to the foreground after %i minutes makes %i read(s) in all',
  async (delayMin, readCount) => {
    const app = await launchApp();
    await jest.advanceTimersByTimeAsync(delayMin * MINUTE_MS);
    await app.enterForeground();
    expect(app.listRequests(READ_ROUTE)).toHaveLength(readCount);
  },
);

test('a restart does not shorten the interval between automatic reads', async () => {
  const app = await launchApp();
  await app.actions.stop();
  await launchStore(app.services);
  expect(app.listRequests(READ_ROUTE)).toHaveLength(1);
});

test('pull to refresh does not wait for the interval', async () => {
  const app = await launchApp();
  await app.actions.refreshActivities();
  expect(app.listRequests(READ_ROUTE)).toHaveLength(2);
});

test('after an absence, a read starts 14 days before the last success', async () => {
  const app = await launchApp();
  for (const date of ['2027-03-20', '2027-06-01']) {
    jest.setSystemTime(new Date(date));
    await app.enterForeground();
  }
  expect(app.listRequests(READ_ROUTE).at(-1).params.since).toBe('2027-03-06T00:00:00.000Z');
});

test.each([
  [429, 600, 600],
  [503, 60, 60],
  [500, undefined, 300],
])('a %i with Retry-After %s is retried after %i s', async (status, retryAfterSec, delaySec) => {
  const app = await launchApp({ failure: createErrorReply(status, 'stravaFailed', retryAfterSec) });
  await jest.advanceTimersByTimeAsync(delaySec * 1000 - 1);
  await app.enterForeground();
  expect(app.getRun().status).toBe('planned');
  await jest.advanceTimersByTimeAsync(1);
  expect(app.getRun().status).toBe('done');
});

test('pull to refresh waits for the Retry-After of a 429', async () => {
  const app = await launchApp({ failure: createErrorReply(429, 'stravaRateLimited', 600) });
  await app.actions.refreshActivities();
  expect(app.listRequests(READ_ROUTE)).toHaveLength(1);
});

test('a status request that fails offline does not end the Retry-After of a 429', async () => {
  const app = await launchApp({ failure: createErrorReply(429, 'stravaRateLimited', 600) });
  app.api.routes['GET /strava'] = jest.fn(app.api.routes['GET /strava']).mockReturnValueOnce(null);
  await app.enterForeground();
  await app.actions.refreshActivities();
  expect(app.listRequests(READ_ROUTE)).toHaveLength(1);
});

test('a read that failed offline is retried on reconnect', async () => {
  const app = await launchApp({ failure: null });
  await emitEvent(app.services.subscribeToReconnect);
  expect(app.getRun().status).toBe('done');
});

test('a read that failed on an expired sign-in is repeated at the next sign-in', async () => {
  const app = await launchApp({ failure: createErrorReply(401, 'unauthorized') });
  app.api.routes['POST /auth/verify'] = { data: { token: 'token-2', accountId: TEST_ACCOUNT.id } };
  await app.actions.verifyCode(TEST_ACCOUNT.email, '123456');
  await flushPromises();
  expect(app.getRun().status).toBe('done');
});

test('a read that lacks an imported activity reopens its session', async () => {
  const app = await launchApp();
  app.api.routes[READ_ROUTE] = { data: { activities: [] } };
  await app.actions.refreshActivities();
  expect(app.getRun().status).toBe('planned');
});

test('a refused token asks for a reconnect and keeps the imported metrics', async () => {
  const app = await launchApp();
  app.api.routes[READ_ROUTE] = createErrorReply(409, 'stravaNotConnected');
  await app.actions.refreshActivities();
  expect(app.getStatus()).toBe('needsReconnect');
  expect(app.getRun().log.actualDurationMin).toBe(48);
});

test('a disconnect that fails removes nothing', async () => {
  const app = await launchApp();
  delete app.api.routes['DELETE /strava'];
  await expect(app.actions.disconnectStrava()).rejects.toMatchObject({ code: 'offline' });
  expect(app.getRun().log.actualDurationMin).toBe(48);
});

test('no retry is sent after sign-out', async () => {
  const app = await launchApp({ failure: createErrorReply(503, 'stravaFailed', 60) });
  await app.actions.signOut();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(app.listRequests('GET /strava')).toHaveLength(1);
});
