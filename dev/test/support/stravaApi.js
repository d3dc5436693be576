import { createLogger } from '@tercet/server/src/logger.js';
import { signInWithCode } from '@tercet/server/test/support/apiClient.js';
import { createTestClock } from '@tercet/server/test/support/testClock.js';

import { startDevServer } from '../../server/startDevServer.js';
import { TEST_CODE } from '../../server/testLogin.js';

async function getRedirectUrl(url) {
  const response = await fetch(url, { redirect: 'manual' });
  return new URL(response.headers.get('Location'));
}

/** Follows the redirects as a browser would, and resolves the parameters that reach the app. */
export async function authorizeStrava(api) {
  const { body } = await api.post('/strava/authorization').expect(200);
  const callbackUrl = await getRedirectUrl(body.authorizationUrl);
  return Object.fromEntries((await getRedirectUrl(callbackUrl)).searchParams);
}

export async function connectStrava(api) {
  const authorization = await authorizeStrava(api);
  await api.post('/strava/connection').send(authorization).expect(204);
}

export function requestActivities(api, since = '2026-10-01T00:00:00.000Z') {
  return api.get('/strava/activities').query({ since });
}

/** Starts a dev server until the test ends. `api` is the agent of a new account. */
export async function startWithAccount(testContext, options) {
  const { getNow, advanceTime } = createTestClock();
  const logLines = [];
  const { url, fakeStrava, stop } = await startDevServer({
    fixedCode: TEST_CODE,
    mailer: { async sendMail() {} },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    getNow,
    ...options,
  });
  testContext.after(stop);

  const signIn = () => signInWithCode(url, TEST_CODE);
  return { ...(await signIn()), signIn, fakeStrava, advanceTime, logLines };
}

export async function startWithConnectedAccount(testContext, options) {
  const setup = await startWithAccount(testContext, options);
  await connectStrava(setup.api);
  return setup;
}
