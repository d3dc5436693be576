import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestEmail, saveRecords } from './support/apiClient.js';
import { createTestRecord } from './support/entities.js';
import { setUpDatabase, startTestServer, VALID_CODE } from './support/testServer.js';

const database = await setUpDatabase();

const NOTE = 'confidential-note';

function assertNotLogged({ logLines }, texts) {
  assert.ok(logLines.length > 0);
  assert.deepEqual(
    texts.filter((text) => logLines.join('').includes(text)),
    [],
  );
}

test('a request is logged as JSON with its method, path and status', async (t) => {
  const server = await startTestServer(t, database);

  await server.api.get('/changes?cursor=5');

  const { req, res } = JSON.parse(server.logLines[0]);
  assert.deepEqual([req.method, req.path, res.statusCode], ['GET', '/changes', 401]);
});

test('logs hold no address, code, token or training data', async (t) => {
  const server = await startTestServer(t, database);
  const { api, email, token } = await server.signIn();

  await saveRecords(api, 'injuries', [createTestRecord('injuries', { note: NOTE })]);

  assertNotLogged(server, [email, `"${VALID_CODE}`, token, NOTE]);
});

test('logs hold no query string or redirect target', async (t) => {
  const server = await startTestServer(t, database);

  await server.api.get('/strava/callback?code=secret-code&state=secret-state').expect(302);

  assertNotLogged(server, ['secret-code', 'secret-state']);
});

test('logs hold no part of a malformed body', async (t) => {
  const server = await startTestServer(t, database);

  await server.api.post('/auth/verify').type('json').send(`{"note": ${NOTE}}`).expect(400);

  assertNotLogged(server, [NOTE]);
});

test('a database error is logged without its row', async (t) => {
  const server = await startTestServer(t, database);
  const { api } = await server.signIn();
  await database.pool.query("ALTER TABLE injuries ADD CHECK (id <> 'refused')");
  const records = [createTestRecord('injuries', { id: 'refused', note: NOTE })];

  await api.post('/injuries').send({ records }).expect(500);

  assert.match(JSON.parse(server.logLines.at(-1)).err.message, /violates check constraint/);
  assertNotLogged(server, [NOTE]);
});

test('a mail error is logged without its recipient', async (t) => {
  const email = createTestEmail();
  const mailError = Object.assign(new Error(`550 ${email} is unknown`), { responseCode: 550 });
  const mailer = { sendMail: () => Promise.reject(mailError) };
  const server = await startTestServer(t, database, { mailer });

  await server.requestCode(email).expect(502);

  assert.equal(JSON.parse(server.logLines[0]).err.cause.responseCode, 550);
  assertNotLogged(server, [email]);
});
