import assert from 'node:assert/strict';
import { test } from 'node:test';

import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { createTestEmail, summarizeError } from './support/apiClient.js';
import { MINUTE_MS, mockLimiterClock } from './support/testClock.js';
import { setUpDatabase, startTestServer, WRONG_CODE } from './support/testServer.js';

const database = await setUpDatabase();

const EMAIL = 'athlete@example.com';
const ONE_REQUEST = { points: 1, duration: 60 };

test("a client's sixth code request for an address returns 429 with Retry-After", async (t) => {
  const advanceLimiterClock = mockLimiterClock(t);
  const server = await startTestServer(t, database);
  await Promise.all(times(5, () => server.requestCode(EMAIL).expect(204)));
  advanceLimiterClock(5 * MINUTE_MS);

  await server.requestCode(EMAIL).expect(429).expect('Retry-After', '600');
});

test('instances on one database share the sign-in counters', async (t) => {
  const options = {
    authSecret: 'shared secret',
    rateLimits: { codeRequestsPerEmail: ONE_REQUEST },
  };
  const firstInstance = await startTestServer(t, database, options);
  const secondInstance = await startTestServer(t, database, options);
  await firstInstance.requestCode(EMAIL).expect(204);

  await secondInstance.requestCode(EMAIL).expect(429);
});

test('an address receives 15 messages in 15 minutes from all clients together', async (t) => {
  const server = await startTestServer(t, database);

  const responses = await Promise.all(
    times(20, (index) => server.requestCode(EMAIL, `192.0.2.${index}`)),
  );

  assert.deepEqual(countBy(responses, 'status'), { 204: 15, 429: 5 });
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

async function startAtAccountLimit(t, limitName) {
  const server = await startTestServer(t, database, { rateLimits: { [limitName]: ONE_REQUEST } });
  const { api, email } = await server.signIn();
  await api.get('/plan').expect(404);
  return { server, api, email };
}

test('requestsPerAccount counts every token of the account', async (t) => {
  mockLimiterClock(t);
  const { server, email } = await startAtAccountLimit(t, 'requestsPerAccount');
  const { api } = await server.signIn(email);

  const response = await api.get('/changes').expect('Retry-After', '60');

  assert.equal(summarizeError(response), '429 accountRateLimited');
});

test('requestsPerAccount does not limit another account', async (t) => {
  const { server } = await startAtAccountLimit(t, 'requestsPerAccount');

  await (await server.signIn()).api.get('/changes').expect(200);
});

test('requestsPerAccount does not limit DELETE /account', async (t) => {
  const { api } = await startAtAccountLimit(t, 'requestsPerAccount');

  await api.delete('/account').expect(204);
});

test('planRequestsPerAccount limits only /plan', async (t) => {
  const { api } = await startAtAccountLimit(t, 'planRequestsPerAccount');

  await api.put('/plan').expect(429);
  await api.get('/changes').expect(200);
});
