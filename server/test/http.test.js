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

test('an idle connection is kept for 120 seconds', async (t) => {
  const { api } = await startTestServer(t, database);

  await api.get('/health').set('Connection', 'keep-alive').expect('Keep-Alive', 'timeout=120');
});

test('an unknown route returns a JSON 404', async (t) => {
  const api = await startSignedInApi(t, database);

  assert.equal(summarizeError(await api.get('/unknown/%E0%A4')), '404 routeNotFound');
});

for (const [description, contentType, body] of [
  ['malformed JSON', 'application/json', '{"records": ['],
  ['an array', 'application/json', '[]'],
  ['UTF-16', 'application/json; charset=utf-16le', '{\0}\0'],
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

function createFields(fieldCount) {
  return Array.from({ length: fieldCount }, (_, index) => `"field${index}" : 0`);
}

const ARRAY_OF_3999 = JSON.stringify(Array(3999).fill(0));

// No body here is valid JSON, so one that reaches the parser returns 400.
for (const [description, body, expectedError] of [
  ['16 nested arrays', '['.repeat(16), '400 invalidInput body'],
  ['17 nested arrays', '['.repeat(17), '413 bodyTooComplex'],
  ['17 nested objects', '{"a":'.repeat(17), '413 bodyTooComplex'],
  ['5,000 values in an array', `[${Array(5000).fill('[]')}`, '400 invalidInput body'],
  ['5,001 values in an array', `[${Array(5001).fill('[]')}`, '413 bodyTooComplex'],
  ['400,000 values', `[${Array(100).fill(ARRAY_OF_3999)}`, '400 invalidInput body'],
  ['400,001 values', `[0,${Array(100).fill(ARRAY_OF_3999)}`, '413 bodyTooComplex'],
  ['1,000 field names', `{${createFields(1000)}`, '400 invalidInput body'],
  ['1,001 field names', `{${createFields(1001)}`, '413 bodyTooComplex'],
  ['17 brackets after an escaped quote', `["\\"${'['.repeat(17)}"`, '400 invalidInput body'],
  ['17 arrays after an escaped backslash', `["\\\\",${'['.repeat(17)}`, '413 bodyTooComplex'],
]) {
  test(`a body with ${description} returns ${expectedError}`, async (t) => {
    const api = await startSignedInApi(t, database);

    const response = await api.put('/plan').type('json').send(body);

    assert.equal(summarizeError(response), expectedError);
  });
}
