import assert from 'node:assert/strict';
import { test } from 'node:test';

import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { createTestEmail, summarizeError } from './support/apiClient.js';
import { createTestProfile } from './support/entities.js';
import { DAY_MS, MINUTE_MS } from './support/testClock.js';
import { setUpDatabase, startTestServer, VALID_CODE, WRONG_CODE } from './support/testServer.js';

const database = await setUpDatabase();

async function startSignIn(t, overrides) {
  const server = await startTestServer(t, database, overrides);
  const email = createTestEmail();
  await server.requestCode(email).expect(204);
  return { server, email };
}

test('a wrong code returns 401', async (t) => {
  const { server, email } = await startSignIn(t);

  assert.equal(summarizeError(await server.verifyCode(email, WRONG_CODE)), '401 invalidCode');
});

test('a code is valid only for its own address', async (t) => {
  const { server } = await startSignIn(t);

  await server.verifyCode(createTestEmail(), VALID_CODE).expect(401);
});

test('a code is valid until just before ten minutes', async (t) => {
  const { server, email } = await startSignIn(t);
  server.advanceTime(10 * MINUTE_MS - 1);

  await server.verifyCode(email, VALID_CODE).expect(200);
});

test('a code expires after ten minutes', async (t) => {
  const { server, email } = await startSignIn(t);
  server.advanceTime(10 * MINUTE_MS);

  await server.verifyCode(email, VALID_CODE).expect(401);
});

test('a new code invalidates the previous one', async (t) => {
  const codes = ['111111', '222222'];
  const { server, email } = await startSignIn(t, { generateCode: () => codes.shift() });
  await server.requestCode(email);

  await server.verifyCode(email, '111111').expect(401);
  await server.verifyCode(email, '222222').expect(200);
});

test('only one of many concurrent requests can use a code', async (t) => {
  const { server, email } = await startSignIn(t);

  const responses = await Promise.all(times(5, () => server.verifyCode(email, VALID_CODE)));

  assert.deepEqual(countBy(responses, 'status'), { 200: 1, 401: 4 });
});

test('a code may be typed with spaces', async (t) => {
  const { server, email } = await startSignIn(t, { generateCode: () => '012345' });

  await server.verifyCode(email, ' 012 345 ').expect(200);
});

test('an address ignores letter case and surrounding spaces', async (t) => {
  const server = await startTestServer(t, database);
  const { email, accountId } = await server.signIn();

  assert.equal((await server.signIn(`  ${email.toUpperCase()} `)).accountId, accountId);
});

for (const email of [
  'athlete',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b',
  'a\0@example.com',
]) {
  test(`the address ${JSON.stringify(email)} returns 400`, async (t) => {
    const server = await startTestServer(t, database);

    assert.equal(summarizeError(await server.requestCode(email)), '400 invalidInput email');
  });
}

test('replies before sign-in are the same with and without an account', async (t) => {
  const server = await startTestServer(t, database);
  const account = await server.signIn();
  const collectReplies = async (email) => {
    const responses = [await server.requestCode(email), await server.verifyCode(email, WRONG_CODE)];
    return responses.map(({ status, text }) => ({ status, text }));
  };

  assert.deepEqual(await collectReplies(account.email), await collectReplies(createTestEmail()));
});

test('profileExists is true only after PUT /profile', async (t) => {
  const server = await startTestServer(t, database);
  const { api, email, profileExists } = await server.signIn();
  await api.put('/profile').send(createTestProfile());

  assert.equal(profileExists, false);
  assert.equal((await server.signIn(email)).profileExists, true);
});

test('the stored hash of a code depends on the secret', async (t) => {
  const email = createTestEmail();
  const getCodeHash = async (authSecret) => {
    await (await startTestServer(t, database, { authSecret })).requestCode(email);
    const statement = 'DELETE FROM sign_in_codes WHERE email = $1 RETURNING code_hash';
    return (await database.pool.query(statement, [email])).rows[0].code_hash;
  };

  assert.notEqual(await getCodeHash('first secret'), await getCodeHash('second secret'));
});

test('the stored hash of a token is not accepted as a token', async (t) => {
  const server = await startTestServer(t, database);
  const { accountId } = await server.signIn();
  const statement = 'SELECT token_hash FROM auth_tokens WHERE account_id = $1';
  const { rows } = await database.pool.query(statement, [accountId]);

  await server.api.get('/changes').auth(rows[0].token_hash, { type: 'bearer' }).expect(401);
});

test('a token expires 90 days after sign-in when it is not used', async (t) => {
  const server = await startTestServer(t, database);
  const { api } = await server.signIn();
  server.advanceTime(90 * DAY_MS);

  await api.get('/changes').expect(401);
});

test('a token expires 90 days after its last use', async (t) => {
  const server = await startTestServer(t, database);
  const { api } = await server.signIn();

  for (const idleMs of [90 * DAY_MS - 1, MINUTE_MS, 90 * DAY_MS - 1]) {
    server.advanceTime(idleMs);
    await api.get('/changes').expect(200);
  }
  server.advanceTime(90 * DAY_MS);
  await api.get('/changes').expect(401);
});

test('a request renews only its own token', async (t) => {
  const server = await startTestServer(t, database);
  const firstPhone = await server.signIn();
  const secondPhone = await server.signIn(firstPhone.email);
  server.advanceTime(45 * DAY_MS);
  await firstPhone.api.get('/changes').expect(200);
  server.advanceTime(45 * DAY_MS);

  await secondPhone.api.get('/changes').expect(401);
});

test('sign-out revokes only the token of the request', async (t) => {
  const server = await startTestServer(t, database);
  const firstPhone = await server.signIn();
  const secondPhone = await server.signIn(firstPhone.email);

  await firstPhone.api.post('/auth/sign-out').expect(204);

  await firstPhone.api.get('/changes').expect(401);
  await secondPhone.api.get('/changes').expect(200);
});
