import assert from 'node:assert/strict';
import { test } from 'node:test';

import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { createTestEmail, summarizeError } from './support/apiClient.js';
import { DAY_MS, MINUTE_MS, mockLimiterClock } from './support/testClock.js';
import { setUpDatabase, startTestServer, VALID_CODE, WRONG_CODE } from './support/testServer.js';

const database = await setUpDatabase();

const WINDOW_MS = 15 * MINUTE_MS;

function createClient(server, email, clientAddress) {
  const requestCode = () => server.requestCode(email, clientAddress);
  const verifyCode = (code) => server.verifyCode(email, code, clientAddress);
  const sendWrongCodes = (count) => Promise.all(times(count, () => verifyCode(WRONG_CODE)));
  return {
    requestCode,
    verifyCode,
    sendWrongCodes,
    guessNewCode: (guessCount = 5) => requestCode().then(() => sendWrongCodes(guessCount)),
    async getSignInStatus() {
      await requestCode().expect(204);
      return (await verifyCode(VALID_CODE)).status;
    },
  };
}

/** Resolves clients with different addresses that sign in with one email address. */
async function startClients(t, overrides) {
  const advanceLimiterClock = mockLimiterClock(t);
  const server = await startTestServer(t, database, overrides);
  const email = createTestEmail();
  const [owner, ...otherClients] = times(7, (index) =>
    createClient(server, email, `192.0.2.${index}`),
  );
  return { owner, otherClient: otherClients[0], otherClients, advanceLimiterClock };
}

test('a code is valid after 4 wrong attempts', async (t) => {
  const { owner } = await startClients(t);
  await owner.guessNewCode(4);

  await owner.verifyCode(VALID_CODE).expect(200);
});

test('concurrent wrong attempts return codeAttemptsExhausted from the fifth', async (t) => {
  const rateLimits = { guessesPerEmailAndClient: { points: 100, duration: 60 } };
  const { owner } = await startClients(t, { rateLimits });

  const responses = await owner.guessNewCode(9);

  assert.deepEqual(countBy(responses, 'body.error.code'), {
    invalidCode: 4,
    codeAttemptsExhausted: 5,
  });
});

test('the valid code returns codeAttemptsExhausted after 5 wrong attempts', async (t) => {
  const { owner } = await startClients(t);
  await owner.guessNewCode();

  assert.equal(summarizeError(await owner.verifyCode(VALID_CODE)), '401 codeAttemptsExhausted');
});

test("a new code does not reset a client's 5 guesses in 15 minutes", async (t) => {
  const { owner } = await startClients(t);
  await owner.guessNewCode();

  assert.equal(await owner.getSignInStatus(), 429);
});

test('a sign-in resets the guess counters', async (t) => {
  const { owner } = await startClients(t);
  await owner.guessNewCode(4);
  await owner.verifyCode(VALID_CODE).expect(200);

  assert.equal(await owner.getSignInStatus(), 200);
});

test('refused guesses do not extend the 15-minute window', async (t) => {
  const { owner, advanceLimiterClock } = await startClients(t);
  await owner.guessNewCode();
  advanceLimiterClock(14 * MINUTE_MS);
  await owner.guessNewCode(20);
  advanceLimiterClock(MINUTE_MS);

  await owner.verifyCode(VALID_CODE).expect(200);
});

test('all clients together have 15 guesses in 15 minutes', async (t) => {
  const { owner, otherClients } = await startClients(t);
  for (const client of otherClients.slice(0, 3)) await client.guessNewCode();

  assert.equal(await owner.getSignInStatus(), 429);
});

test('all clients together have 30 guesses until a day after the first', async (t) => {
  const { owner, otherClients, advanceLimiterClock } = await startClients(t);
  for (const client of otherClients) {
    await client.guessNewCode();
    advanceLimiterClock(WINDOW_MS);
  }

  assert.equal(await owner.getSignInStatus(), 429);
  advanceLimiterClock(DAY_MS - otherClients.length * WINDOW_MS);
  assert.equal(await owner.getSignInStatus(), 200);
});

test("one client that guesses for two hours does not block the owner's sign-in", async (t) => {
  const { owner, otherClient, advanceLimiterClock } = await startClients(t);
  for (let windowIndex = 0; windowIndex < 8; windowIndex += 1) {
    advanceLimiterClock(WINDOW_MS);
    await otherClient.guessNewCode(20);
  }

  assert.equal(await owner.getSignInStatus(), 200);
});

test("one client's 20 code requests do not block the owner's sign-in", async (t) => {
  const { owner, otherClient } = await startClients(t);
  await Promise.all(times(20, otherClient.requestCode));

  assert.equal(await owner.getSignInStatus(), 200);
});

test("another client's guesses leave the owner 3 attempts on its code", async (t) => {
  const { owner, otherClient } = await startClients(t);
  await owner.requestCode();
  await otherClient.sendWrongCodes(20);
  await owner.sendWrongCodes(2);

  await owner.verifyCode(VALID_CODE).expect(200);
});

test('a code has 5 attempts for all clients together', async (t) => {
  const { owner, otherClient } = await startClients(t);
  await owner.requestCode();
  await otherClient.sendWrongCodes(2);
  await owner.sendWrongCodes(3);

  assert.equal(summarizeError(await owner.verifyCode(VALID_CODE)), '401 codeAttemptsExhausted');
});

test('a code is valid from another client, as after a change of network', async (t) => {
  const { owner, otherClient } = await startClients(t);
  await owner.requestCode();

  await otherClient.verifyCode(VALID_CODE).expect(200);
});

async function startWithTwoCodes(t) {
  const codes = ['111111', '222222'];
  const clients = await startClients(t, { generateCode: () => codes.shift() });
  await clients.owner.requestCode();
  await clients.otherClient.requestCode();
  return clients;
}

test("another client's request leaves the owner's code valid", async (t) => {
  const { owner } = await startWithTwoCodes(t);

  await owner.verifyCode('111111').expect(200);
});

test("a guess is compared only with the client's own code", async (t) => {
  const { otherClient } = await startWithTwoCodes(t);

  await otherClient.verifyCode('111111').expect(401);
});

test('a sign-in invalidates the codes of other clients', async (t) => {
  const { owner, otherClient } = await startWithTwoCodes(t);
  await owner.verifyCode('111111').expect(200);

  await otherClient.verifyCode('222222').expect(401);
});

test("20 concurrent failed sends do not block the owner's sign-in", async (t) => {
  const sendMail = t.mock.fn(() => Promise.reject(new Error('Mailbox unavailable')));
  const { owner } = await startClients(t, { mailer: { sendMail } });
  await Promise.all(times(20, owner.requestCode));
  sendMail.mock.mockImplementation(async () => {});

  assert.equal(await owner.getSignInStatus(), 200);
});
