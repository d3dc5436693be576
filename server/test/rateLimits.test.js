import assert from 'node:assert/strict';
import { test } from 'node:test';

import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { createTestEmail, summarizeError } from './support/apiClient.js';
import { DAY_MS, MINUTE_MS } from './support/testClock.js';
import { setUpDatabase, startTestServer, VALID_CODE, WRONG_CODE } from './support/testServer.js';

const database = await setUpDatabase();

const EMAIL = 'athlete@example.com';
const ONE_REQUEST = { points: 1, duration: 60 };

function sendWrongCodes(server, attemptCount) {
  return Promise.all(times(attemptCount, () => server.verifyCode(EMAIL, WRONG_CODE)));
}

/** Stops Date.now, which the limiters read, and returns a function that advances it. */
function mockLimiterClock(t) {
  let nowMs = Date.now();
  t.mock.method(Date, 'now', () => nowMs);
  return (durationMs) => {
    nowMs += durationMs;
  };
}

test('only five of many concurrent guesses for an address are checked', async (t) => {
  const server = await startTestServer(t, database);

  assert.deepEqual(countBy(await sendWrongCodes(server, 25), 'status'), { 401: 5, 429: 20 });
});

test('a new code does not reset the failure count', async (t) => {
  const server = await startTestServer(t, database);
  await sendWrongCodes(server, 5);
  await server.requestCode(EMAIL).expect(204);

  assert.equal(summarizeError(await server.verifyCode(EMAIL, VALID_CODE)), '429 rateLimited');
});

test('a sign-in resets the failure count', async (t) => {
  const server = await startTestServer(t, database);
  await sendWrongCodes(server, 4);
  await server.signIn(EMAIL);

  assert.deepEqual(countBy(await sendWrongCodes(server, 5), 'status'), { 401: 5 });
});

test('a lockout ends after 15 minutes, although guesses continue during it', async (t) => {
  const advanceLimiterClock = mockLimiterClock(t);
  const server = await startTestServer(t, database);
  await sendWrongCodes(server, 5);
  advanceLimiterClock(14 * MINUTE_MS);
  await sendWrongCodes(server, 40);
  advanceLimiterClock(MINUTE_MS);

  await server.requestCode(EMAIL);
  await server.verifyCode(EMAIL, VALID_CODE).expect(200);
});

test('30 failures lock an address until a day after the first', async (t) => {
  const advanceLimiterClock = mockLimiterClock(t);
  const server = await startTestServer(t, database);
  for (let windowIndex = 0; windowIndex < 6; windowIndex += 1) {
    await sendWrongCodes(server, 5);
    advanceLimiterClock(15 * MINUTE_MS);
  }
  await server.requestCode(EMAIL);

  await server.verifyCode(EMAIL, VALID_CODE).expect(429);
  advanceLimiterClock(DAY_MS - 90 * MINUTE_MS);
  await server.verifyCode(EMAIL, VALID_CODE).expect(200);
});

test('a lockout does not affect a signed-in phone', async (t) => {
  const server = await startTestServer(t, database);
  const { api } = await server.signIn(EMAIL);
  await sendWrongCodes(server, 6);

  await api.get('/changes').expect(200);
});

test('the sixth code request for an address returns the seconds left to wait', async (t) => {
  const advanceLimiterClock = mockLimiterClock(t);
  const server = await startTestServer(t, database);
  await Promise.all(times(5, () => server.requestCode(EMAIL).expect(204)));
  advanceLimiterClock(5 * MINUTE_MS);

  await server.requestCode(EMAIL).expect(429).expect('Retry-After', '600');
});

test('instances on one database share their counters', async (t) => {
  const options = { authSecret: 'shared secret' };
  const firstInstance = await startTestServer(t, database, options);
  const secondInstance = await startTestServer(t, database, options);
  await sendWrongCodes(firstInstance, 5);

  await secondInstance.verifyCode(EMAIL, WRONG_CODE).expect(429);
});

test('verifications are limited for a client across addresses', async (t) => {
  const rateLimits = { verificationsPerClient: ONE_REQUEST };
  const server = await startTestServer(t, database, { rateLimits });
  await server.verifyCode(createTestEmail(), WRONG_CODE).expect(401);

  await server.verifyCode(createTestEmail(), WRONG_CODE).expect(429);
});

const CLIENT_CASES = [
  ['is ignored without a trusted proxy', 0, ['192.0.2.1', '192.0.2.2'], 429],
  ['separates clients behind a trusted proxy', 1, ['192.0.2.1', '192.0.2.2'], 204],
  ['ignores an entry that the client prepends', 1, ['192.0.2.1', '192.0.2.2, 192.0.2.1'], 429],
  ['counts an IPv6 /64 network as one client', 1, ['2001:db8::1', '2001:db8::2'], 429],
  ['separates IPv4-mapped clients', 1, ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], 204],
];

for (const [behavior, trustedProxyCount, headerValues, expectedStatus] of CLIENT_CASES) {
  test(`X-Forwarded-For ${behavior}`, async (t) => {
    const rateLimits = { codeRequestsPerClient: ONE_REQUEST };
    const server = await startTestServer(t, database, { rateLimits, trustedProxyCount });
    const requestCode = (value) =>
      server.requestCode(createTestEmail()).set('X-Forwarded-For', value);
    await requestCode(headerValues[0]).expect(204);

    await requestCode(headerValues[1]).expect(expectedStatus);
  });
}
