import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import { AxiosError } from 'axios';

import {
  emitEvent,
  flushPromises,
  launchSignedIn,
  logTodaysSession,
} from '../support/launchStore.js';
import { createChangesReply } from '../support/syncRoutes.js';

const RATE_LIMIT_REPLY = {
  status: 429,
  headers: { 'retry-after': '90' },
  data: { error: { code: 'accountRateLimited' } },
};

/** Resolves an app whose upload of one log got reply. The next upload succeeds. */
async function launchWithFailedUpload(reply) {
  const training = createTestState();
  const routes = { 'GET /changes': createChangesReply(training), 'POST /logs': reply };
  const app = await launchSignedIn({ training, routes });
  logTodaysSession(app);
  await flushPromises();
  routes['POST /logs'] = { status: 204 };
  return app;
}

test.each([
  ['offline', undefined],
  ['timeout', () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED))],
  ['serverError', { status: 503 }],
  ['accountRateLimited', RATE_LIMIT_REPLY],
])('a log stays queued after the error %s', async (errorCode, reply) => {
  const { getState } = await launchWithFailedUpload(reply);

  expect(getState().sync).toMatchObject({ pendingCount: 1, errorCode, isSyncing: false });
});

test.each([
  ['within two seconds', () => jest.advanceTimersByTimeAsync(2000)],
  ['on reconnect', (services) => emitEvent(services.subscribeToReconnect)],
  ['on return to the foreground', (services) => emitEvent(services.subscribeToForeground)],
])('a failed upload is retried %s', async (description, triggerRetry) => {
  const { getState, services } = await launchWithFailedUpload(undefined);

  await triggerRetry(services);

  expect(getState().sync).toMatchObject({ pendingCount: 0, errorCode: null });
});

test('no automatic retry starts before Retry-After has passed', async () => {
  const { getState, services } = await launchWithFailedUpload(RATE_LIMIT_REPLY);

  await emitEvent(services.subscribeToForeground);
  await jest.advanceTimersByTimeAsync(89_999);
  expect(getState().sync.pendingCount).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(getState().sync.pendingCount).toBe(0);
});

test('storageLimitReached keeps the log queued and starts no retry', async () => {
  const reply = { status: 403, data: { error: { code: 'storageLimitReached' } } };
  const { getState } = await launchWithFailedUpload(reply);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(getState().sync).toMatchObject({ pendingCount: 1, errorCode: 'storageLimitReached' });
});

test('lastSyncedAt is the end of the last complete sync', async () => {
  const { getState, actions, api } = await launchWithFailedUpload(undefined);
  jest.setSystemTime(new Date('2027-03-02T10:00:00Z'));
  await actions.syncNow();

  delete api.routes['GET /changes'];
  jest.setSystemTime(new Date('2027-03-02T11:00:00Z'));
  await actions.syncNow();

  expect(getState().sync.lastSyncedAt).toBe('2027-03-02T10:00:00.000Z');
});

test('an interrupted pull resumes from the cursor of its last page', async () => {
  const training = createTestState();
  const firstPage = createChangesReply(training, { cursor: '1000', hasMore: true });
  const listChanges = jest.fn().mockReturnValueOnce(firstPage);
  const { actions } = await launchSignedIn({ training, routes: { 'GET /changes': listChanges } });

  await actions.syncNow();

  const cursors = listChanges.mock.calls.map(([{ params }]) => params.cursor);
  expect(cursors).toEqual([null, '1000', '1000']);
});

test("an HTML page with status 200 does not count as the server's confirmation", async () => {
  const { getState } = await launchWithFailedUpload({ status: 200, data: '<html>Maintenance' });

  expect(getState().sync).toMatchObject({ pendingCount: 1, errorCode: 'serverError' });
});

test('a sync ends after the fourth conflict in a row', async () => {
  const training = createTestState();
  const saveProfile = jest.fn(() => ({ status: 409 }));
  const routes = { 'GET /changes': createChangesReply(training), 'PUT /profile': saveProfile };
  const { actions } = await launchSignedIn({ training, routes });

  actions.updateProfile({ ftpW: 220 });
  await flushPromises();

  expect(saveProfile).toHaveBeenCalledTimes(4);
});
