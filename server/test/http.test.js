import assert from 'node:assert/strict';
import { test } from 'node:test';

import { summarizeError } from './support/apiClient.js';
import { setUpDatabase, startSignedInApi, startTestServer } from './support/testServer.js';

const database = await setUpDatabase();

for (const [method, path] of [
  ['get', '/health'],
  ['head', '/health'],
  ['get', '/ready'],
]) {
  test(`${method.toUpperCase()} ${path} returns 204 without a token`, async (t) => {
    const { api } = await startTestServer(t, database);

    await api[method](path).expect(204);
  });
}

test('replies carry security headers', async (t) => {
  const api = await startSignedInApi(t, database);

  await api
    .get('/changes')
    .expect('Cache-Control', 'no-store')
    .expect('Strict-Transport-Security', /max-age=/)
    .expect('X-Content-Type-Options', 'nosniff');
});

test('an unknown route returns a JSON 404', async (t) => {
  const api = await startSignedInApi(t, database);

  assert.equal(summarizeError(await api.get('/unknown/%E0%A4')), '404 routeNotFound');
});

for (const [description, contentType, body] of [
  ['malformed JSON', 'application/json', '{"records": ['],
  ['an array', 'application/json', '[]'],
  ['deeply nested arrays', 'application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['an unsupported charset', 'application/json; charset=latin1', '{}'],
  ['another content type', 'text/plain', 'records'],
]) {
  test(`a body of ${description} returns 400`, async (t) => {
    const api = await startSignedInApi(t, database);

    const response = await api.post('/logs').set('Content-Type', contentType).send(body);

    assert.equal(summarizeError(response), '400 invalidInput body');
  });
}

for (const [method, path, limitKb] of [
  ['post', '/auth/request-code', 16],
  ['put', '/profile', 16],
  ['post', '/logs', 1024],
  ['put', '/plan', 5 * 1024],
]) {
  test(`a body over ${limitKb} kB for ${path} returns 413`, async (t) => {
    const api = await startSignedInApi(t, database);

    const response = await api[method](path).send({ padding: 'a'.repeat(limitKb * 1024) });

    assert.equal(summarizeError(response), '413 bodyTooLarge');
  });
}
